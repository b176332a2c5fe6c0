import { FAIL_REASONS, isDefinitiveFailure, type FailReason } from '@house-hunting/domain/bookings/booking-enums';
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

/** A reason that only a newer server knows counts as inconclusive, because the payer may have been debited. */
function findFailReason(booking: Booking | undefined): FailReason | undefined {
  if (!booking?.failReason) return undefined;
  return FAIL_REASONS.includes(booking.failReason) ? booking.failReason : 'unknown_result';
}

function getPollIntervalMs(failReason: FailReason | undefined, isOverdue: boolean): number | undefined {
  // After an inconclusive failure a late success can still arrive.
  if (failReason) return isDefinitiveFailure(failReason) ? undefined : SLOW_POLL_INTERVAL_MS;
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
  const failReason = findFailReason(booking);
  usePolling(query, getPollIntervalMs(failReason, isOverdue));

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
      {failReason ? (
        <PaymentFailure booking={booking} failReason={failReason} input={input} />
      ) : (
        <AwaitingPayment booking={booking} isOverdue={isOverdue} />
      )}
    </Screen>
  );
}
