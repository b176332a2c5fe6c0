import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInMinute } from 'date-fns/constants';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import ClockIcon from 'lucide-react-native/icons/clock';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canViewContacts, useBookedDetails, useBooking } from '../../api/booking-queries';
import type { ApiQuery } from '../../api/use-api-query';
import { usePolling } from '../../api/use-polling';
import { formatBookingGreeting } from '../../components/booking/contact-list';
import { getExactPin } from '../../components/booking/directions';
import { ReceiptCard } from '../../components/booking/receipt-card';
import { UnlockedDetails } from '../../components/booking/unlocked-details';
import { CostBreakdown } from '../../components/listing/cost-breakdown';
import { ReloadNotice } from '../../components/queries/error-state';
import { QueryFallbackScreen } from '../../components/queries/query-fallback-screen';
import { useAppNavigation, type ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen/screen';
import { RefreshableBody } from '../../components/screen/screen-body';
import { IconButton } from '../../ui/icon-button';
import { Column, Row, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { BookingActions } from './booking-actions';
import { DirectionsFooter } from './directions-footer';
import { DisputeTimeline } from './dispute-timeline';
import { ExtraPaymentTimeline } from './extra-payment-timeline';
import { listDisputes } from './list-disputes';
import { TimeLeftNotice } from './time-left';
import { useCurrentBooking } from './use-current-booking';

const RECEIPT_POLL_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = millisecondsInMinute;

function BookingStatusNotice({
  booking: { status, expiresAt, endReason, paidAmountKes, feeKes, reversedAt },
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useTranslation();
  const paidAmount = formatKes(paidAmountKes ?? feeKes);
  if (reversedAt)
    return (
      <Notice
        tone="neutral"
        icon={UndoIcon}
        title={t('bookings.status.reversedTitle')}
        message={t('bookings.status.reversedMessage', { time: formatDateTime(reversedAt), amount: paidAmount })}
      />
    );
  if (status === 'disputed')
    return (
      <Notice
        tone="warning"
        icon={BanknoteIcon}
        title={t('bookings.status.notReservedTitle')}
        message={t('bookings.status.notReservedMessage', { amount: paidAmount })}
      />
    );
  if (expiresAt === null) return null;
  if (status === 'paid') return <TimeLeftNotice expiresAt={expiresAt} />;
  if (status !== 'expired') return null;
  return (
    <Notice
      tone="neutral"
      icon={ClockIcon}
      title={t('bookings.status.endedTitle')}
      message={
        endReason
          ? t([`bookings.endReasons.${endReason}`, 'bookings.endReasons.unknown'])
          : t('bookings.status.expiredOn', { time: formatDateTime(expiresAt) })
      }
    />
  );
}

function BookingView({ storedBooking, query }: { storedBooking: Booking; query: ApiQuery<Booking> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const booking = useCurrentBooking(storedBooking);
  const detailsQuery = useBookedDetails(booking);
  const pin = getExactPin(detailsQuery.data);
  const { status, listing, dispute } = booking;
  const listingTitle = listing?.title ?? t('listingParts.removedTitle');
  usePolling(query, booking.receiptCode === null ? RECEIPT_POLL_INTERVAL_MS : POLL_INTERVAL_MS);

  return (
    <Screen>
      <Row gap="md" align="flex-start" style={styles.header}>
        <Column fill>
          <Heading variant="title">
            {status === 'paid' ? t('bookings.screen.confirmedTitle') : t('bookings.screen.title')}
          </Heading>
          <Text color="textSecondary" numberOfLines={1}>
            {listingTitle}
          </Text>
        </Column>
        <IconButton icon={XIcon} label={t('common.close')} onPress={navigation.goBack} />
      </Row>
      {/* The key scrolls back to the top, where a new status or dispute appears. */}
      <RefreshableBody key={`${status} ${dispute?.id}`} onRefresh={query.reloadData}>
        <ReloadNotice query={query} />
        <BookingStatusNotice booking={booking} />

        {listDisputes(booking).map((listedDispute, index) => (
          <DisputeTimeline key={listedDispute.id} booking={booking} dispute={listedDispute} isLatest={index === 0} />
        ))}
        {canViewContacts(status) && (
          <UnlockedDetails query={detailsQuery} greeting={formatBookingGreeting(listingTitle, booking.id)} />
        )}
        <ReceiptCard booking={booking} />
        {booking.extraPayments.map((payment) => (
          <ExtraPaymentTimeline key={payment.receiptCode} payment={payment} />
        ))}
        <BookingActions booking={booking} />
        {listing && (
          <Section title={t('bookings.screen.costs')}>
            <CostBreakdown costs={listing} />
          </Section>
        )}
      </RefreshableBody>
      {pin ? <DirectionsFooter pin={pin} /> : <View style={{ height: insets.bottom }} />}
    </Screen>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return query.data?.paidAt ? (
    <BookingView storedBooking={query.data} query={query} />
  ) : (
    <QueryFallbackScreen title={t('bookings.screen.title')} query={query} />
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm } });
