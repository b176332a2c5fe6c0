import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useBookingStatus } from '../../api/booking-queries';

/** Returns `booking` with its status at the server's time. */
export function useCurrentBooking(booking: Booking): Booking {
  return { ...booking, status: useBookingStatus(booking) };
}
