import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBookedDetails } from '../../api/booking-queries';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { getBookingBadge } from '../../components/booking/booking-labels';
import { getExactPin, listDirectionsUrls } from '../../components/booking/directions';
import { joinParts } from '../../components/join-parts';
import { ListingPhoto } from '../../components/listing/listing-photo';
import { useTitleLineCount } from '../../components/listing/use-title-line-count';
import { useAppNavigation } from '../../components/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TimeLeftBadge } from './time-left';
import { NextStepNotice } from './viewing/next-step-notice';

export function ActiveBookingCard({ booking, expiresAt }: { booking: Booking; expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { data: details } = useBookedDetails(booking);
  const titleLineCount = useTitleLineCount();
  const phone = details?.contacts[0]?.phone;
  const pin = getExactPin(details);
  const callContact = (): Promise<void> => openUrl(`tel:${phone}`);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
        <ListingPhoto photos={booking.listing} style={styles.photo} />
        <View style={styles.text}>
          <Text weight="bold" numberOfLines={titleLineCount}>
            {booking.listing?.title ?? t('listingParts.removedTitle')}
          </Text>
          <Caption>
            {joinParts([booking.listing?.areaName, t('bookings.list.until', { time: formatDateTime(expiresAt) })])}
          </Caption>
        </View>
        <View style={styles.text}>
          <NextStepNotice booking={booking} />
        </View>
        <View style={styles.badge}>
          <TimeLeftBadge badge={getBookingBadge(booking)} expiresAt={expiresAt} />
        </View>
      </Touchable>
      <Row gap="sm" wrap style={styles.buttons}>
        <Button
          label={t('bookings.list.call')}
          icon={PhoneIcon}
          variant="secondary"
          isSmall
          fill
          isDisabled={!phone}
          onPress={callContact}
        />
        <Button
          label={t('bookings.list.directions')}
          icon={NavigationIcon}
          isSmall
          fill
          isDisabled={!pin}
          onPress={() => pin && openUrl(...listDirectionsUrls(pin, 'driving'))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: 2.5 },
  text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  badge: { position: 'absolute', top: SPACING.md, left: SPACING.md, right: SPACING.md },
  buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
