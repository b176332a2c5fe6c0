import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { REASON_TEXTS } from '@house-hunting/domain/reviews/moderation-reasons';
import type { BookingRow, ListingRow, MpesaTransactionRow } from '../../../database/tables.ts';
import type { TransactionContext } from '../../../dependencies.ts';
import { sendNotification } from '../../notifications/send-notification.ts';
import { recordBookingEvent } from '../booking-event-repository.ts';
import { notifySeeker } from '../booking-notifications.ts';
import type { BookingChanges } from '../booking-repository.ts';
import { updateOpenDisputes } from '../disputes/dispute-repository.ts';
import { lockBooking } from '../lock-booking.ts';
import { findPaymentPayout, insertRefundPayout, updateRefundPayout } from '../refunds/refund-payout-repository.ts';
import { transitionBooking } from '../transition-booking.ts';
import { findReversal, getMpesaTransaction, updateMpesaTransaction } from './mpesa-transaction-repository.ts';

export type ReversalEffect = 'reversed' | 'refunded_twice' | 'refund_returned';

async function refundReversedBooking(
  context: TransactionContext,
  { listing, booking }: { listing: ListingRow; booking: BookingRow },
  reversal: MpesaTransactionRow,
  changes?: BookingChanges,
): Promise<void> {
  const { transaction, now } = context;
  await transitionBooking(context, booking, 'payment_reversed', { detail: reversal.receiptCode ?? undefined, changes });
  // No verifier upheld these disputes, so they do not count against the lister.
  await updateOpenDisputes(transaction, booking.id, {
    status: 'resolved_refund',
    resolutionNote: REASON_TEXTS.payment_reversed,
    resolvedAt: now,
  });
  await insertRefundPayout(transaction, {
    bookingId: booking.id,
    amountKes: -reversal.amountKes,
    payoutCode: reversal.receiptCode,
    paidAt: now,
    createdAt: now,
  });
  await notifySeeker(context, booking, 'refund_sent', REASON_TEXTS.payment_reversed);
  if (getBookingStatus(booking, now) === 'paid')
    await sendNotification(context, { type: 'listing_released', userIds: [listing.ownerId], listingId: listing.id });
}

/** The reversal is the payment's refund. */
async function reversePayment(
  context: TransactionContext,
  payment: MpesaTransactionRow,
  reversal: MpesaTransactionRow,
  bookingChanges?: BookingChanges,
): Promise<ReversalEffect> {
  const { transaction, now } = context;
  const locked = payment.bookingId === null ? undefined : await lockBooking(transaction, payment.bookingId);
  const payout = await findPaymentPayout(transaction, payment);
  if (locked && !payout) {
    await refundReversedBooking(context, locked, reversal, bookingChanges);
    return 'reversed';
  }

  const isRefunded = Boolean(payout?.paidAt);
  if (payout && !isRefunded)
    await updateRefundPayout(transaction, payout.id, { payoutCode: reversal.receiptCode, paidAt: now });
  if (locked) {
    const eventType = isRefunded ? 'refunded_twice' : 'payment_reversed';
    await recordBookingEvent(context, locked.booking.id, eventType, reversal.receiptCode ?? undefined);
    if (!isRefunded) await notifySeeker(context, locked.booking, 'refund_sent', REASON_TEXTS.payment_reversed);
  }
  return isRefunded ? 'refunded_twice' : 'reversed';
}

/** The refund is due again, unless the payment itself was also reversed. */
async function reverseRefund(
  context: TransactionContext,
  paymentId: string,
  reversal: MpesaTransactionRow,
): Promise<ReversalEffect> {
  const { transaction } = context;
  const payment = await getMpesaTransaction(transaction, paymentId);
  const locked = payment.bookingId === null ? undefined : await lockBooking(transaction, payment.bookingId);
  const payout = await findPaymentPayout(transaction, payment);
  if (!payout) throw new Error(`Refunded payment has no payout: paymentId=${paymentId}`);
  if (locked)
    await recordBookingEvent(context, locked.booking.id, 'refund_returned', reversal.receiptCode ?? undefined);

  const paymentReversal = await findWholeReversal(context, payment);
  if (paymentReversal) {
    await updateRefundPayout(transaction, payout.id, { payoutCode: paymentReversal.receiptCode, recordedBy: null });
    return 'reversed';
  }
  await updateRefundPayout(transaction, payout.id, {
    payoutCode: null,
    paidAt: null,
    recordedBy: null,
    claimedBy: null,
    claimedAt: null,
  });
  if (locked) await notifySeeker(context, locked.booking, 'refund_approved', REASON_TEXTS.refund_returned);
  return 'refund_returned';
}

async function findWholeReversal(
  { transaction }: TransactionContext,
  original: MpesaTransactionRow,
): Promise<MpesaTransactionRow | undefined> {
  const reversal = original.receiptCode === null ? undefined : await findReversal(transaction, original.receiptCode);
  return reversal?.amountKes === -original.amountKes ? reversal : undefined;
}

/**
 * Applies the stored reversal of the whole amount of `original`, and returns undefined when there is none. Call it
 * when either of the two is stored, under the lock of the receipt of `original`. `bookingChanges` are the payment
 * columns of a booking that is still unpaid.
 */
export async function applyReversal(
  context: TransactionContext,
  original: MpesaTransactionRow,
  bookingChanges?: BookingChanges,
): Promise<ReversalEffect | undefined> {
  const reversal = await findWholeReversal(context, original);
  if (!reversal) return undefined;

  await updateMpesaTransaction(context.transaction, reversal.id, { bookingId: original.bookingId });
  return original.refundedTransactionId === null
    ? reversePayment(context, original, reversal, bookingChanges)
    : reverseRefund(context, original.refundedTransactionId, reversal);
}
