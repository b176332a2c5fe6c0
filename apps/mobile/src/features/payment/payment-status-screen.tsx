import { isDefinitiveFailure } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useEffect, type ReactElement } from 'react';
import { useBooking } from '../../api/booking-queries';
import { useReloadQueries } from '../../api/use-api-query';
import { usePolling } from '../../api/use-polling';
import { useHasPassed } from '../../api/use-server-time';
import { QueryFallbackScreen } from '../../components/queries/query-fallback-screen';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { useDevice } from '../../device/device-context';
import { AwaitingPayment } from './awaiting-payment';
import { PaymentFailure } from './payment-failure';

const FAST_POLL_INTERVAL_MS = 3000;
const FAST_POLL_DURATION_MS = 90_000;
const SLOW_POLL_INTERVAL_MS = 10_000;

function getPollIntervalMs(booking: Booking | undefined, isOverdue: boolean): number | undefined {
  // After an inconclusive failure a late success can still arrive.
  if (booking?.failReason) return isDefinitiveFailure(booking.failReason) ? undefined : SLOW_POLL_INTERVAL_MS;
  return isOverdue ? SLOW_POLL_INTERVAL_MS : FAST_POLL_INTERVAL_MS;
}

export function PaymentStatusScreen({ navigation, route }: ScreenProps<'PaymentStatus'>): ReactElement {
  const { bookingId, input } = route.params;
  const device = useDevice();
  const reloadQueries = useReloadQueries();
  const query = useBooking(bookingId);
  const { data: booking } = query;
  const isOverdue = useHasPassed(booking && Date.parse(booking.createdAt) + FAST_POLL_DURATION_MS);
  const isDebited = Boolean(booking?.paidAt);
  usePolling(query, getPollIntervalMs(booking, isOverdue));

  useEffect(() => {
    if (!isDebited) return;
    device.triggerHaptic('success');
    reloadQueries('bookings', 'notifications', 'listing');
    navigation.replace('Booking', { bookingId });
  }, [isDebited, bookingId, device, navigation, reloadQueries]);

  if (!booking) return <QueryFallbackScreen query={query} />;
  return (
    <Screen>
      <ScreenHeader isClose />
      {booking.failReason ? (
        <PaymentFailure booking={booking} failReason={booking.failReason} input={input} />
      ) : (
        <AwaitingPayment booking={booking} isOverdue={isOverdue} />
      )}
    </Screen>
  );
}
