import type { BookingRow } from '../../../database/tables.ts';
import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { updateBooking } from '../booking-repository.ts';
import { lockBooking } from '../lock-booking.ts';
import { transitionBooking } from '../transition-booking.ts';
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
    await updateBooking(context.transaction, bookingId, { checkoutRequestId });
    // A callback can arrive before the push response. Its status must remain.
    if (booking.status === 'initiated') await transitionBooking(context, booking, 'prompt_sent');
  });
}

/** Sends one STK push and records Daraja's response. It never repeats an unanswered push, which could debit twice. */
export async function sendPaymentPrompt(
  dependencies: Dependencies,
  { booking, phone, callbackToken }: PaymentPrompt,
): Promise<void> {
  const { darajaClient, config, logger, retryQueues } = dependencies;
  const result = await darajaClient.sendStkPush({
    phone,
    amountKes: booking.feeKes,
    accountReference: booking.id,
    callbackUrl: `${config.publicUrl}/payments/callback/${callbackToken}`,
  });
  if (result.isAccepted)
    return retryQueues.pushResponses.runWrite(() =>
      recordAcceptedPush(dependencies, booking.id, result.checkoutRequestId),
    );

  logger.error(
    { bookingId: booking.id, failReason: result.failReason, diagnostic: result.diagnostic },
    'STK push was not accepted',
  );
  return retryQueues.pushResponses.runWrite(() => failPayment(dependencies, booking.id, result.failReason));
}
