import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { RefundPayoutPage } from '@house-hunting/domain/payments/payment-schemas';
import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { requireNotParty, requireVerifier } from '../../users/authorization.ts';
import { recordBookingEvent } from '../booking-event-repository.ts';
import { notifySeeker } from '../booking-notifications.ts';
import { getBookingRow } from '../booking-repository.ts';
import {
  findMpesaTransaction,
  getBookingFee,
  insertMpesaTransaction,
  lockReceipt,
} from '../transactions/mpesa-transaction-repository.ts';
import { getRefundPayoutForUpdate, listUnpaidRefundPayouts, updateRefundPayout } from './refund-payout-repository.ts';

export async function listRefundPayouts(
  { database }: Dependencies,
  user: User,
  pageQuery: PageQuery,
): Promise<RefundPayoutPage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listUnpaidRefundPayouts(database, pageQuery);
  const refundPayouts = rows.map((row) => ({
    id: row.id,
    bookingId: row.bookingId ?? '',
    phone: row.payerPhone,
    amountKes: row.amountKes,
    receiptCode: row.extraReceiptCode ?? row.receiptCode,
    isExtraPayment: row.extraReceiptCode !== null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { refundPayouts, nextCursor };
}

/** Records the M-Pesa code of a refund that was paid outside the app. */
export async function recordRefundPayout(
  dependencies: Dependencies,
  user: User,
  payoutId: string,
  payoutCode: string,
): Promise<void> {
  requireVerifier(user);
  await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    const payout = await getRefundPayoutForUpdate(transaction, payoutId);
    const booking = await getBookingRow(transaction, payout.bookingId ?? '');
    requireNotParty(user, [booking.seekerId]);
    if (payout.paidAt !== null)
      throw new HttpError('payout_already_recorded', `Payout is already recorded: payoutId=${payoutId}`);

    await lockReceipt(transaction, payoutCode);
    if (await findMpesaTransaction(transaction, payoutCode)) {
      throw new HttpError('payout_code_used', `payoutCode belongs to another transaction: payoutId=${payoutId}`);
    }

    const payment = payout.extraReceiptCode
      ? await findMpesaTransaction(transaction, payout.extraReceiptCode)
      : await getBookingFee(transaction, booking.id);
    await insertMpesaTransaction(transaction, {
      type: 'refund',
      receiptCode: payoutCode,
      bookingId: booking.id,
      amountKes: -payout.amountKes,
      occurredAt: now,
      refundedTransactionId: payment?.id,
    });
    await updateRefundPayout(transaction, payoutId, { payoutCode, paidAt: now, recordedBy: user.id });
    await recordBookingEvent(context, booking.id, 'refund_sent', payoutCode);
    await notifySeeker(context, booking, 'refund_sent');
  });
}
