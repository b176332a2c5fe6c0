import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useNavigationState } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useBookings } from '../../api/booking-queries';
import { useReloadQueries } from '../../api/use-api-query';
import { useForegroundPolling } from '../../api/use-polling';
import { useServerTime } from '../../api/use-server-time';
import { getPaymentState, isAwaitingResult } from '../../components/booking/payment-attempts';
import { useDevice } from '../../device/device-context';
import { useToast } from '../../ui/toast';
import { findPaymentResult } from './payment-results';

const PENDING_POLL_INTERVAL_MS = 5000;
const RECENT_POLL_INTERVAL_MS = 10_000;
const SLOW_POLL_INTERVAL_MS = millisecondsInMinute;
const RECENT_ATTEMPT_AGE_MS = 15 * millisecondsInMinute;

function getPollIntervalMs(bookings: Booking[], now: Date): number | undefined {
  const openAttempts = bookings.filter((booking) => isAwaitingResult(getPaymentState(booking, now)));
  if (openAttempts.length === 0) return undefined;
  if (openAttempts.some((booking) => getPaymentState(booking, now) === 'pending')) return PENDING_POLL_INTERVAL_MS;

  const isRecent = openAttempts.some(({ createdAt }) => now.getTime() - Date.parse(createdAt) < RECENT_ATTEMPT_AGE_MS);
  return isRecent ? RECENT_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
}

/** Returns the id of the booking that the top screen shows. */
function useVisibleBookingId(): unknown {
  return useNavigationState(({ routes, index }) => {
    const params = routes[index]?.params;
    return params && 'bookingId' in params ? params.bookingId : undefined;
  });
}

/**
 * Polls My Bookings from any screen while a payment has no result, and reports each result. The reloaded list is
 * stored on the phone, and its active bookings load their contacts.
 */
export function usePaymentTracking(): void {
  const device = useDevice();
  const showToast = useToast();
  const reloadQueries = useReloadQueries();
  const visibleBookingId = useVisibleBookingId();
  const now = useServerTime();
  const query = useBookings();
  const bookings = query.data?.[0]?.bookings;
  const previousBookingsRef = useRef(bookings);

  // A list that failed to load may lack a payment whose response was lost.
  useForegroundPolling(
    query,
    getPollIntervalMs(bookings ?? [], now) ?? (query.error ? SLOW_POLL_INTERVAL_MS : undefined),
  );

  const reportResult = useEffectEvent((previousBookings: Booking[], currentBookings: Booking[]) => {
    const result = findPaymentResult(previousBookings, currentBookings, now);
    if (!result) return;

    reloadQueries('booking', 'listing', 'notifications');
    if (result.bookingId === visibleBookingId) return;
    device.triggerHaptic(result.haptic);
    showToast(result.getMessage);
  });

  useEffect(() => {
    if (previousBookingsRef.current && bookings) reportResult(previousBookingsRef.current, bookings);
    previousBookingsRef.current = bookings;
  }, [bookings]);
}
