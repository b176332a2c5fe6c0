import { countCalendarDays, formatDate, formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../../api/use-paged-query';
import { usePreference } from '../../../api/use-preferences';
import { ListingCard } from '../../../components/listing/listing-card';
import { QueryList } from '../../../components/queries/query-list';
import { CardListSkeleton } from '../../../components/queries/skeletons';
import { Screen } from '../../../components/screen/screen';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useSearchFilters } from '../use-search-filters';
import { useUserLocation } from '../use-user-location';
import { BrowseHeader } from './browse-header';
import { CreateAlertButton } from './create-alert-button';
import { NoResults } from './no-results';
import { ResultsHeader } from './results-header';

// Reloading a long list costs data, so returning from a listing reloads it only after this long.
const RESULTS_STALE_AFTER_MS = 5 * millisecondsInMinute;

function formatCacheAge(fetchedAtMs: number): string {
  const isToday = countCalendarDays(fetchedAtMs, Date.now()) === 0;
  const time = isToday ? formatNairobiTime(fetchedAtMs, 'h:mm aaa') : formatDate(fetchedAtMs);
  return t('browse.list.cacheAge', { time });
}

export function BrowseList({ onOpenMap, onOpenFilters }: { onOpenMap(): void; onOpenFilters(): void }): ReactElement {
  const { t } = useTranslation();
  const [filters] = useSearchFilters();
  const { permission, coordinates } = useUserLocation();
  const preferredSort = usePreference('sort');
  const near = usePreference('near');
  const sort = preferredSort === 'nearest' && permission === 'denied' ? 'newest' : preferredSort;
  const parameters = { ...filters, sort, near: sort === 'nearest' ? near : undefined };

  const query = usePagedQuery(
    ['search', parameters],
    async (apiClient, cursor) => ({ ...(await apiClient.searchListings(parameters, cursor)), fetchedAtMs: Date.now() }),
    { staleAfterMs: RESULTS_STALE_AFTER_MS },
  );
  const listings = useMemo(() => query.data?.flatMap((page) => page.listings), [query.data]);
  const firstPage = query.data?.[0];
  const listingCount = firstPage?.listingCount ?? 0;

  return (
    <Screen offlineDetail={firstPage && formatCacheAge(firstPage.fetchedAtMs)}>
      <BrowseHeader onOpenFilters={onOpenFilters} />
      <QueryList
        key={JSON.stringify(parameters)}
        query={query}
        items={listings}
        getKey={(listing) => listing.id}
        renderItem={(listing) => <ListingCard listing={listing} origin={parameters.near ?? coordinates} />}
        gap="screen"
        skeleton={<CardListSkeleton />}
        header={listingCount > 0 && <ResultsHeader listingCount={listingCount} sort={sort} />}
        footer={
          listingCount > 0 && (
            <Column gap="md" style={styles.endOfList}>
              <Caption align="center">{t('browse.list.end')}</Caption>
              <CreateAlertButton />
            </Column>
          )
        }
        emptyState={<NoResults />}
      />
      {listingCount > 0 && (
        <Button
          label={t('browse.list.openMap')}
          icon={MapIcon}
          variant="inverse"
          isSmall
          onPress={onOpenMap}
          style={styles.mapButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  endOfList: { paddingBottom: 64 },
  mapButton: { position: 'absolute', bottom: SPACING.lg, alignSelf: 'center', minHeight: 44 },
});
