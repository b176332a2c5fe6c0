import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useSavedListings } from '../../../api/shared-queries';
import { BrowseButton } from '../../../components/browse-button';
import { ListingCard } from '../../../components/listing/listing-card';
import { QueryList } from '../../../components/queries/query-list';
import { CardListSkeleton } from '../../../components/queries/skeletons';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { EmptyState } from '../../../ui/empty-state';

export function SavedListingsScreen(): ReactElement {
  const query = useSavedListings();
  return (
    <Screen>
      <ScreenHeader title="Saved homes" />
      <QueryList
        query={query}
        items={query.data?.savedListings}
        getKey={(listing) => listing.id}
        renderItem={(listing) => (
          <ListingCard listing={listing} availability={listing.availability} isUnderReview={listing.isUnderReview} />
        )}
        gap="screen"
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon={HeartIcon}
            title="No saved homes yet."
            message="Tap the heart on a home to keep it here. If it is reserved or under review, we tell you when it is back."
          >
            <BrowseButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
