import ClockIcon from 'lucide-react-native/icons/clock';
import HouseIcon from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { ERROR_MESSAGES } from '../../api/error-messages';
import { useSavedListings } from '../../api/shared-queries';
import { BrowseButton } from '../../components/browse-button';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { EmptyState } from '../../ui/empty-state';

const UNDER_REVIEW_CONTENT = {
  icon: ClockIcon,
  title: 'This home is under review.',
  message: "We are checking its details. You saved it, so we'll tell you when it is back.",
};

const REMOVED_CONTENT = {
  icon: HouseIcon,
  title: ERROR_MESSAGES.listing_not_found,
  message: 'It may have been let, or its lister is updating it.',
};

/** The server tells only those who saved a listing that it is under review. */
export function MissingListingScreen({ listingId }: { listingId: string }): ReactElement {
  const savedListing = useSavedListings().data?.savedListings.find(({ id }) => id === listingId);
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <EmptyState tone="neutral" {...(savedListing?.isUnderReview ? UNDER_REVIEW_CONTENT : REMOVED_CONTENT)}>
          <BrowseButton />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
