import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Database } from '../../../database/database.ts';
import type { BookingRow, MpesaTransactionRow, RefundPayoutRow } from '../../../database/tables.ts';
import { HttpError } from '../../../http/http-error.ts';
import { requireNotParty } from '../../users/authorization.ts';
import { getBookingRow } from '../booking-repository.ts';
import { lockReceipt } from '../transactions/mpesa-transaction-repository.ts';
import { getRefundedPayment, getRefundPayoutForUpdate } from './refund-payout-repository.ts';

export interface LockedPayout {
  payout: RefundPayoutRow;
  payment: MpesaTransactionRow;
  /** Undefined for an unmatched payment. */
  booking: BookingRow | undefined;
}

/** Locks the payout against other verifiers and against a reversal of its payment. Refuses its recipient as `verifier`. */
export async function lockRefundPayout(transaction: Database, verifier: User, payoutId: string): Promise<LockedPayout> {
  const payment = await getRefundedPayment(transaction, payoutId);
  if (payment.receiptCode !== null) await lockReceipt(transaction, payment.receiptCode);
  const payout = await getRefundPayoutForUpdate(transaction, payoutId);
  const booking = payout.bookingId === null ? undefined : await getBookingRow(transaction, payout.bookingId);
  if (booking) requireNotParty(verifier, [booking.seekerId]);
  return { payout, payment, booking };
}

export function requireUnpaid({ id, paidAt, recordedBy }: RefundPayoutRow): void {
  if (paidAt === null) return;
  throw recordedBy === null
    ? new HttpError('payment_reversed', `Payment is already reversed: payoutId=${id}`)
    : new HttpError('payout_already_recorded', `Payout is already recorded: payoutId=${id}`);
}

export function requireNoOtherClaim({ id, claimedBy }: RefundPayoutRow, verifier: User): void {
  if (claimedBy !== null && claimedBy !== verifier.id)
    throw new HttpError('payout_claimed', `Another verifier claimed the payout: payoutId=${id}`);
}
