import { calculateDistanceKm, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { Availability, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import LockIcon from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { CARD_PHOTO_STYLE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { createEnumLookup } from '../create-enum-lookup';
import { formatDaysAgo } from '../format-time';
import { joinParts } from '../join-parts';
import { useAppNavigation } from '../routes';
import { formatDistance, formatSize, formatWaterDays } from './listing-labels';
import { ListingPhoto } from './listing-photo';
import { RentText } from './rent-text';
import { SaveButton } from './save-button';

const getAvailabilityBadge = createEnumLookup<Availability, BadgeProps>(
  {
    bookable: { label: 'Verified', tone: 'primary', icon: BadgeCheckIcon },
    locked: { label: 'Reserved', tone: 'warning', icon: LockIcon },
    unavailable: { label: 'No longer listed', tone: 'neutral' },
  },
  { label: 'Not available', tone: 'neutral' },
);

const UNDER_REVIEW_BADGE: BadgeProps = { label: 'Under review', tone: 'warning', icon: ClockIcon };

interface ListingCardProps {
  listing: ListingSummary;
  availability?: Availability;
  isUnderReview?: boolean;
  /** The user's position, for the distance. */
  origin?: Coordinates;
}

export const ListingCard = memo(function ListingCard({
  listing,
  availability = 'bookable',
  isUnderReview,
  origin,
}: ListingCardProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useServerTime();
  const { waterDaysPerWeek } = listing;

  return (
    <View>
      <Touchable
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id, summary: listing })}
        style={styles.card}
      >
        <ListingPhoto photos={listing} style={[styles.photo, availability === 'unavailable' && styles.faded]} />
        <Row justify="space-between" wrap style={styles.priceRow}>
          <RentText rentKes={listing.rentKes} />
          {availability === 'bookable' && (
            <Caption weight="bold" color="primary">
              Confirmed {formatDaysAgo(listing.vacancyConfirmedAt, now)}
            </Caption>
          )}
          {isUnderReview && <Caption weight="bold">We&apos;ll tell you when it is back</Caption>}
        </Row>
        <Text weight="semibold" numberOfLines={2}>
          {listing.title}
        </Text>
        <Caption>
          {joinParts([
            listing.areaName,
            origin ? `${formatDistance(calculateDistanceKm(origin, listing))} away` : formatSize(listing),
            waterDaysPerWeek !== null && `Water ${formatWaterDays(waterDaysPerWeek).toLowerCase()}`,
          ])}
        </Caption>
        <View style={styles.badge}>
          <Badge {...(isUnderReview ? UNDER_REVIEW_BADGE : getAvailabilityBadge(availability))} isOnPhoto />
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
  faded: { opacity: 0.45 },
  priceRow: { columnGap: SPACING.sm },
  badge: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  saveButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
