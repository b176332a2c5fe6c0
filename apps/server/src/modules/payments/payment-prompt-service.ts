import type { BookingRow } from '../../database/tables.ts';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { recordBookingEvent } from '../bookings/booking-event-repository.ts';
import { updateBooking } from '../bookings/booking-repository.ts';
import { lockBooking } from '../bookings/booking-transitions.ts';
import { failPayment } from './fail-payment.ts';

interface PaymentPrompt {
  booking: BookingRow;
  phone: string;
  callbackToken: string;
}

async function recordAcceptedPush(
  dependencies: Dependencies,
  bookingId: string,
  checkoutRequestId: string,
): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const { booking } = await lockBooking(context.transaction, bookingId);
    // A callback can arrive before the push response. Its status must remain.
    const status = booking.status === 'initiated' ? 'awaiting_pin' : booking.status;
    await updateBooking(context.transaction, bookingId, { checkoutRequestId, status });
    if (status === 'awaiting_pin') await recordBookingEvent(context, bookingId, 'prompt_sent');
  });
}

/** Sends one STK push and records Daraja's response. It never repeats an unanswered push, which could debit twice. */
export async function sendPaymentPrompt(
  dependencies: Dependencies,
  { booking, phone, callbackToken }: PaymentPrompt,
): Promise<void> {
  const { darajaClient, config, logger } = dependencies;
  const result = await darajaClient.sendStkPush({
    phone,
    amountKes: booking.feeKes,
    accountReference: booking.id,
    callbackUrl: `${config.publicUrl}/payments/callback/${callbackToken}`,
  });
  if (result.isAccepted) return recordAcceptedPush(dependencies, booking.id, result.checkoutRequestId);

  logger.error(
    { bookingId: booking.id, failReason: result.failReason, diagnostic: result.diagnostic },
    'STK push was not accepted',
  );
  return failPayment(dependencies, booking.id, result.failReason);
}
