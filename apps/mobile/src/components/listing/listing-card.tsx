import { calculateDistanceKm, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import type { SearchResult } from '@house-hunting/domain/search/search-schemas';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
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
import { CardPhotos } from './card-photos';
import { formatDistance, formatWaterSupply } from './listing-labels';
import { RentText } from './rent-text';
import { SaveButton } from './save-button';
import { useTitleLineCount } from './use-title-line-count';

interface ListingCardProps {
  listing: SearchResult;
  /** The user's position, for the distance. */
  origin?: Coordinates;
}

/** Fills the width between the screen's margins. */
export const ListingCard = memo(function ListingCard({ listing, origin }: ListingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime();
  const titleLineCount = useTitleLineCount();
  const { waterDaysPerWeek, commute } = listing;
  const photoWidth = useSafeAreaFrame().width - 2 * SPACING.screen;
  const photoHeight = photoWidth / CARD_PHOTO_STYLE.aspectRatio;
  const openListing = (): void => navigation.navigate('ListingDetail', { listingId: listing.id, summary: listing });

  return (
    <View>
      <CardPhotos listing={listing} size={{ width: photoWidth, height: photoHeight }} onPress={openListing} />
      <Touchable onPress={openListing} style={styles.details}>
        <Row justify="space-between" wrap style={styles.priceRow}>
          <RentText rentKes={listing.rentKes} />
          <Caption weight="bold" color="primary">
            {t('listingParts.card.confirmed', { daysAgo: formatDaysAgo(listing.vacancyConfirmedAt, now) })}
          </Caption>
        </Row>
        <Text weight="semibold" numberOfLines={titleLineCount}>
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
        {/* The badge lies on the photo, but screen readers read it as part of this button. */}
        <View style={[styles.badge, { top: SPACING.md - photoHeight }]}>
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
  details: { gap: 1, paddingTop: SPACING.sm },
  priceRow: { columnGap: SPACING.sm },
  badge: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  saveButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
