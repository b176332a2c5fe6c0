import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { SearchParameters } from '../../../api/endpoints/search-endpoints';
import { useReloadQueries } from '../../../api/use-api-query';
import { usePagedQuery } from '../../../api/use-paged-query';
import { useServerTime } from '../../../api/use-server-time';
import { formatDaysAgo } from '../../../components/format-time';
import { joinParts } from '../../../components/join-parts';
import { ListingRow } from '../../../components/listing/listing-row';
import { RentText } from '../../../components/listing/rent-text';
import { useAppNavigation } from '../../../components/routes';
import { Card } from '../../../ui/card';
import { FLOATING_SHADOW, SPACING } from '../../../ui/tokens';
import { MapMessage, MapRetryButton } from './map-status';

// The visible part of the next card shows that the row scrolls.
const NEXT_CARD_PEEK = 28;

/** The listings of the selected marker. */
export function MarkerCards({ parameters }: { parameters: SearchParameters }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime();
  const { width } = useSafeAreaFrame();
  const query = usePagedQuery(['markerListings', parameters], (apiClient, cursor) =>
    apiClient.searchListings({ ...parameters, sort: 'cheapest' }, cursor),
  );
  const listings = query.data?.flatMap((page) => page.listings);

  const reloadQueries = useReloadQueries();
  const isMarkerStale = listings?.length === 0;
  useEffect(() => {
    if (isMarkerStale) reloadQueries('mapMarkers');
  }, [isMarkerStale, reloadQueries]);

  if (!listings) return query.error ? <MapRetryButton query={query} /> : <MapMessage text={t('browse.map.loading')} />;
  if (isMarkerStale) return <MapMessage text={t('browse.map.unavailable')} />;

  const cardWidth = width - 2 * SPACING.lg - (listings.length > 1 ? NEXT_CARD_PEEK : 0);
  return (
    <FlatList
      horizontal
      data={listings}
      snapToInterval={cardWidth + SPACING.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onEndReached={() => query.paging.loadMoreAction.runAction()}
      contentContainerStyle={styles.content}
      renderItem={({ item: listing }) => (
        <Card style={[styles.card, { width: cardWidth }]}>
          <ListingRow
            listing={listing}
            subtitle={joinParts([
              listing.areaName,
              t('listingParts.card.confirmed', { daysAgo: formatDaysAgo(listing.vacancyConfirmedAt, now) }),
            ])}
            onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id, summary: listing })}
          >
            <RentText rentKes={listing.rentKes} />
          </ListingRow>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-end', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  card: { padding: SPACING.md, boxShadow: FLOATING_SHADOW },
});
