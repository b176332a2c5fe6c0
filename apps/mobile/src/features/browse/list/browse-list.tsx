import { countCalendarDays, formatDate, formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import InfoIcon from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingCard } from '../../../components/listing/listing-card';
import { QueryList } from '../../../components/queries/query-list';
import { CardListSkeleton } from '../../../components/queries/skeletons';
import { Screen } from '../../../components/screen/screen';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Caption, CompactTextProvider } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useSearchFilters } from '../use-search-filters';
import { BrowseHeader } from './browse-header';
import { CreateAlertButton } from './create-alert-button';
import { NoResults } from './no-results';
import { ResultsHeader } from './results-header';
import type { SearchResults } from './use-search-results';
import { useUnmatchedText } from './use-unmatched-text';

function formatCacheAge(fetchedAtMs: number): string {
  const isToday = countCalendarDays(fetchedAtMs, Date.now()) === 0;
  const time = isToday ? formatNairobiTime(fetchedAtMs, 'h:mm aaa') : formatDate(fetchedAtMs);
  return t('browse.list.cacheAge', { time });
}

interface BrowseListProps {
  results: SearchResults;
  onOpenMap(): void;
  onOpenFilters(): void;
}

export function BrowseList({ results, onOpenMap, onOpenFilters }: BrowseListProps): ReactElement {
  const { t } = useTranslation();
  const [filters] = useSearchFilters();
  const { parameters, sort, query, pages, hasSortFailed, position } = results;
  const { ignoredText, isChecking } = useUnmatchedText(filters);
  const listings = useMemo(() => pages?.flatMap((page) => page.listings), [pages]);
  const firstPage = pages?.[0];
  const listingCount = firstPage?.listingCount ?? 0;

  const header = (
    <>
      {ignoredText !== undefined && (
        <Notice
          tone="neutral"
          icon={InfoIcon}
          title={t('browse.list.ignoredText', { ignoredText })}
          message={t('browse.list.ignoredMessage')}
        />
      )}
      {listingCount > 0 && <ResultsHeader listingCount={listingCount} sort={sort} />}
      {listingCount > 0 && hasSortFailed && (
        <Notice
          tone="neutral"
          icon={ArrowUpDownIcon}
          title={t('browse.list.unsorted')}
          message={t('browse.list.unsortedMessage')}
        />
      )}
    </>
  );

  return (
    <Screen offlineDetail={firstPage && formatCacheAge(firstPage.fetchedAtMs)}>
      <BrowseHeader onOpenFilters={onOpenFilters} />
      <QueryList
        key={JSON.stringify(parameters)}
        query={query}
        items={listings}
        getKey={(listing) => listing.id}
        renderItem={(listing) => <ListingCard listing={listing} origin={position} />}
        gap="screen"
        skeleton={<CardListSkeleton />}
        header={header}
        footer={
          listingCount > 0 && (
            <Column gap="md" style={styles.endOfList}>
              <Caption align="center">{t('browse.list.end')}</Caption>
              <CreateAlertButton />
            </Column>
          )
        }
        emptyState={isChecking ? <CardListSkeleton /> : <NoResults />}
      />
      {listingCount > 0 && (
        <CompactTextProvider>
          <Button
            label={t('browse.list.openMap')}
            icon={MapIcon}
            variant="inverse"
            isSmall
            onPress={onOpenMap}
            style={styles.mapButton}
          />
        </CompactTextProvider>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  endOfList: { paddingBottom: 64 },
  mapButton: { position: 'absolute', bottom: SPACING.lg, alignSelf: 'center', minHeight: 44 },
});
