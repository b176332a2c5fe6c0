import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApiClient, useConnectionStore } from '../../api/api-context';
import { hasErrorCode } from '../../api/api-error';
import { useBookings, useCacheBooking } from '../../api/booking-queries';
import { useReloadQueries } from '../../api/use-api-query';
import { usePolling } from '../../api/use-polling';
import { useHasPassed } from '../../api/use-server-time';
import { useAppNavigation } from '../../components/routes';

const LOOKUP_INTERVAL_MS = 3000;
// A request that timed out can still reach the server.
const LOOKUP_PERIOD_MS = 60_000;
// Covers the error of the app's estimate of the server's time.
const CLOCK_MARGIN_MS = 30_000;

/** A `startBooking` request that may have created a booking, although it failed. */
interface UnansweredRequest {
  input: StartBookingInput;
  sentAtMs: number;
  knownBookingIds: string[];
}

export interface PaymentStarter {
  /** Starts a booking and replaces the current screen with its status. */
  startPayment(input: StartBookingInput): Promise<void>;
  /** True from a lost response until My Bookings shows that the request created no booking. */
  isOutcomeUnknown: boolean;
}

function isBookingOfRequest(booking: Booking, { input, sentAtMs, knownBookingIds }: UnansweredRequest): boolean {
  if (booking.listingId !== input.listingId) return false;
  // The server answers with the seeker's pending or active booking, if there is one.
  if (isPendingStatus(booking.status) || booking.status === 'paid') return true;
  return !knownBookingIds.includes(booking.id) && Date.parse(booking.createdAt) >= sentAtMs - CLOCK_MARGIN_MS;
}

export function useStartPayment(): PaymentStarter {
  const apiClient = useApiClient();
  const connectionStore = useConnectionStore();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const reloadQueries = useReloadQueries();
  const cacheBooking = useCacheBooking();
  const query = useBookings();
  const bookings = query.data?.[0]?.bookings ?? [];

  const [request, setRequest] = useState<UnansweredRequest>();
  const isListUnavailable = Boolean(query.error);
  const isLookupOver = useHasPassed(request && request.sentAtMs + LOOKUP_PERIOD_MS);
  usePolling(query, request && (isListUnavailable || !isLookupOver) ? LOOKUP_INTERVAL_MS : undefined);

  const foundBookingId =
    request && !isListUnavailable ? bookings.find((booking) => isBookingOfRequest(booking, request))?.id : undefined;
  useEffect(() => {
    if (foundBookingId && isFocused)
      navigation.replace('PaymentStatus', { bookingId: foundBookingId, input: request?.input });
  }, [foundBookingId, isFocused, navigation, request]);

  async function startPayment(input: StartBookingInput): Promise<void> {
    setRequest(undefined);
    const sentAtMs = Date.now() + connectionStore.getState().clockOffsetMs;
    const booking = await apiClient.startBooking(input).catch(async (error: unknown) => {
      if (hasErrorCode(error, 'terms_changed', 'listing_locked', 'listing_unavailable')) await reloadQueries('listing');
      if (hasErrorCode(error, 'offline', 'timeout', 'internal_error', 'database_unavailable')) {
        await query.reloadData();
        setRequest({ input, sentAtMs, knownBookingIds: bookings.map(({ id }) => id) });
      }
      throw error;
    });
    await cacheBooking(booking);
    if (navigation.isFocused()) navigation.replace('PaymentStatus', { bookingId: booking.id, input });
  }

  return { startPayment, isOutcomeUnknown: Boolean(request) && (isListUnavailable || foundBookingId !== undefined) };
}
