import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { getFailReasonTexts } from '../../components/booking/booking-labels';
import { getFailReason, getPaymentState } from '../../components/booking/payment-attempts';
import type { ToastMessage } from '../../ui/toast';

export interface PaymentResult {
  bookingId: string;
  getMessage: ToastMessage;
  haptic: 'success' | 'error';
}

function toDebitResult({ id, status }: Booking): PaymentResult {
  return status === 'paid'
    ? { bookingId: id, getMessage: (t) => t('payment.result.paid'), haptic: 'success' }
    : { bookingId: id, getMessage: (t) => t('payment.result.notReserved'), haptic: 'error' };
}

function toFailureResult(booking: Booking): PaymentResult {
  return {
    bookingId: booking.id,
    getMessage: (t) => t('payment.result.failed', { reason: getFailReasonTexts(getFailReason(booking)).title }),
    haptic: 'error',
  };
}

/** Compares two loads of My Bookings, both newest first. A debit takes precedence over a failure. */
export function findPaymentResult(
  previousBookings: Booking[],
  bookings: Booking[],
  now: Date,
): PaymentResult | undefined {
  const previousBookingsById = new Map(previousBookings.map((booking) => [booking.id, booking]));
  const oldestTime = previousBookings.at(-1)?.createdAt ?? '';

  const debitedBooking = bookings.find(({ id, status, paidAt, createdAt }) => {
    if (paidAt === null || (status !== 'paid' && status !== 'disputed')) return false;
    const previousBooking = previousBookingsById.get(id);
    // An older booking enters the page when another leaves it.
    return previousBooking ? previousBooking.paidAt === null : createdAt >= oldestTime;
  });
  if (debitedBooking) return toDebitResult(debitedBooking);

  const failedBooking = bookings.find((booking) => {
    const previousBooking = previousBookingsById.get(booking.id);
    const previousState = previousBooking && getPaymentState(previousBooking, now);
    const state = getPaymentState(booking, now);
    return (
      (previousState === 'pending' || previousState === 'confirming') &&
      (state === 'failed' || state === 'awaiting_paybill')
    );
  });
  return failedBooking && toFailureResult(failedBooking);
}
