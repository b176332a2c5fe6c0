import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useBookings } from '../../api/booking-queries';

/** The newest bookings of My Bookings, without `excludedBookingId`. Undefined until they have loaded. */
export function useOtherAttempts(excludedBookingId?: string): Booking[] | undefined {
  return useBookings().data?.[0]?.bookings.filter(({ id }) => id !== excludedBookingId);
}
