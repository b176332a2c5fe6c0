import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useValueAtServerTime } from '../../api/use-server-time';
import { getPaymentState, getPaymentStateDeadline, type PaymentState } from './payment-attempts';

/** `getPaymentState` at the server's time, also offline and while the booking is on screen. */
export function usePaymentState(booking: Booking): PaymentState {
  const deadline = booking.paidAt ? null : getPaymentStateDeadline(booking);
  return useValueAtServerTime(deadline, (now) => getPaymentState(booking, now));
}
