import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { t } from 'i18next';
import { getFailReasonTexts } from '../../components/booking/booking-labels';
import { getFailReason, getPaymentState } from '../../components/booking/payment-attempts';

export interface PaymentResult {
  bookingId: string;
  message: string;
  haptic: 'success' | 'error';
}

function toDebitResult({ id, status }: Booking): PaymentResult {
  return status === 'paid'
    ? { bookingId: id, message: t('payment.result.paid'), haptic: 'success' }
    : {
        bookingId: id,
        message: t('payment.result.notReserved'),
        haptic: 'error',
      };
}

function toFailureResult(booking: Booking): PaymentResult {
  const { title } = getFailReasonTexts(getFailReason(booking));
  return { bookingId: booking.id, message: t('payment.result.failed', { reason: title }), haptic: 'error' };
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
