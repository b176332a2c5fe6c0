import ClockIcon from 'lucide-react-native/icons/clock';
import HouseIcon from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedListings } from '../../api/shared-queries';
import { BrowseButton } from '../../components/browse-button';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { EmptyState } from '../../ui/empty-state';

/** The server tells only those who saved a listing that it is under review. */
export function MissingListingScreen({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const savedListing = useSavedListings().data?.savedListings.find(({ id }) => id === listingId);
  const content = savedListing?.isUnderReview
    ? {
        icon: ClockIcon,
        title: t('listingDetail.missing.underReviewTitle'),
        message: t('listingDetail.missing.underReviewMessage'),
      }
    : {
        icon: HouseIcon,
        title: t('errors.codes.listing_not_found'),
        message: t('listingDetail.missing.removedMessage'),
      };

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <EmptyState tone="neutral" {...content}>
          <BrowseButton />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
