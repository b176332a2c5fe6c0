import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedListings } from '../../../api/shared-queries';
import { BrowseButton } from '../../../components/browse-button';
import { ListingCard } from '../../../components/listing/listing-card';
import { QueryList } from '../../../components/queries/query-list';
import { CardListSkeleton } from '../../../components/queries/skeletons';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { EmptyState } from '../../../ui/empty-state';

export function SavedListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSavedListings();
  return (
    <Screen>
      <ScreenHeader title={t('browse.saved.title')} />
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
          <EmptyState icon={HeartIcon} title={t('browse.saved.emptyTitle')} message={t('browse.saved.emptyMessage')}>
            <BrowseButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
