import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useHasPassed } from '../../api/use-server-time';

/** Returns `booking` as `expired` from `expiresAt` on, also offline and while it is on screen. */
export function useCurrentBooking(booking: Booking): Booking {
  const hasExpired = useHasPassed(booking.expiresAt);
  return hasExpired && booking.status === 'paid' ? { ...booking, status: 'expired' } : booking;
}
