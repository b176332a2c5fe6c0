import { calculateDistanceKm, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { SearchResult } from '@house-hunting/domain/search/search-schemas';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { CARD_PHOTO_STYLE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CommuteLine } from '../commute/commute-line';
import { formatDaysAgo } from '../format-time';
import { joinParts } from '../join-parts';
import { useAppNavigation } from '../routes';
import { formatDistance, formatSize, formatWaterSupply } from './listing-labels';
import { ListingPhoto } from './listing-photo';
import { RentText } from './rent-text';
import { SaveButton } from './save-button';

interface ListingCardProps {
  listing: SearchResult;
  /** The user's position, for the distance. */
  origin?: Coordinates;
}

export const ListingCard = memo(function ListingCard({ listing, origin }: ListingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime();
  const { waterDaysPerWeek, commute } = listing;

  return (
    <View>
      <Touchable
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id, summary: listing })}
        style={styles.card}
      >
        <ListingPhoto photos={listing} style={styles.photo} />
        <Row justify="space-between" wrap style={styles.priceRow}>
          <RentText rentKes={listing.rentKes} />
          <Caption weight="bold" color="primary">
            {t('listingParts.card.confirmed', { daysAgo: formatDaysAgo(listing.vacancyConfirmedAt, now) })}
          </Caption>
        </Row>
        <Text weight="semibold" numberOfLines={2}>
          {listing.title}
        </Text>
        <Caption>
          {joinParts([
            listing.areaName,
            formatSize(listing),
            origin &&
              !commute &&
              t('listingParts.card.distance', { distance: formatDistance(calculateDistanceKm(origin, listing)) }),
            waterDaysPerWeek !== null && formatWaterSupply(waterDaysPerWeek),
          ])}
        </Caption>
        {commute && <CommuteLine commute={commute} />}
        <View style={styles.badge}>
          <Badge label={t('listingParts.availability.bookable')} tone="primary" icon={BadgeCheckIcon} isOnPhoto />
        </View>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveButton listing={listing} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 1 },
  photo: { ...CARD_PHOTO_STYLE, marginBottom: SPACING.sm },
  priceRow: { columnGap: SPACING.sm },
  badge: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  saveButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
