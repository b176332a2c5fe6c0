import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { encodeMessage } from '@house-hunting/domain/i18n/validation-messages';
import type {
  AssignPaymentInput,
  DismissPaymentInput,
  PaymentAssignment,
} from '@house-hunting/domain/payments/payment-schemas';
import type { Database } from '../../../database/database.ts';
import type { MpesaTransactionRow } from '../../../database/tables.ts';
import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { requireNotParty, requireVerifier } from '../../users/authorization.ts';
import { findBookingRow } from '../booking-repository.ts';
import { lockBooking } from '../lock-booking.ts';
import { applyPayment } from '../payments/settle-payment.ts';
import {
  findMpesaTransaction,
  lockReceipt,
  setDecidingVerifier,
  updateMpesaTransaction,
} from '../transactions/mpesa-transaction-repository.ts';
import { lockRefundPayout, requireNoOtherClaim, requireUnpaid } from './lock-refund-payout.ts';
import { deleteRefundPayout } from './refund-payout-repository.ts';

async function lockUnmatchedPayment(
  transaction: Database,
  verifier: User,
  payoutId: string,
): Promise<MpesaTransactionRow & { receiptCode: string }> {
  const { payout, payment } = await lockRefundPayout(transaction, verifier, payoutId);
  if (payment.type !== 'unmatched_payment' || payment.receiptCode === null)
    throw new HttpError('already_decided', `Payment already has a booking: payoutId=${payoutId}`);
  requireUnpaid(payout);
  requireNoOtherClaim(payout, verifier);
  return { ...payment, receiptCode: payment.receiptCode };
}

/** The payment with `receiptCode`, if `verifier` has already assigned or dismissed it. */
async function findDecidedPayment(
  transaction: Database,
  verifier: User,
  receiptCode: string | null | undefined,
): Promise<MpesaTransactionRow | undefined> {
  if (!receiptCode) return undefined;
  await lockReceipt(transaction, receiptCode);
  const payment = await findMpesaTransaction(transaction, receiptCode);
  return payment?.decidedBy === verifier.id ? payment : undefined;
}

/** Settles the payout's unmatched payment on `bookingId`, by the rules of any other payment. */
export function assignUnmatchedPayment(
  dependencies: Dependencies,
  user: User,
  payoutId: string,
  input: AssignPaymentInput,
): Promise<PaymentAssignment> {
  requireVerifier(user);
  return runTransaction(dependencies, async (context) => {
    const { transaction } = context;
    const { bookingId } = input;
    const decidedPayment = await findDecidedPayment(transaction, user, input.receiptCode);
    if (decidedPayment?.bookingId === bookingId) return { outcome: 'duplicate' };

    const { receiptCode, amountKes, occurredAt } = await lockUnmatchedPayment(transaction, user, payoutId);
    if (!(await findBookingRow(transaction, bookingId))) {
      throw new HttpError('validation_failed', `No such booking: bookingId=${bookingId}`, {
        fieldErrors: { bookingId: encodeMessage('unknownBookingId') },
      });
    }
    const { listing, booking } = await lockBooking(transaction, bookingId);
    requireNotParty(user, [booking.seekerId, listing.ownerId]);

    const details = { receiptCode, amountKes, debitedAt: occurredAt };
    const outcome = await applyPayment(context, bookingId, 'verifier', details);
    if (outcome === 'reversed' || outcome === 'duplicate' || outcome === 'receipt_of_other_booking')
      throw new Error(`Unmatched payment was not settled: payoutId=${payoutId}, outcome=${outcome}`);
    await setDecidingVerifier(transaction, receiptCode, user.id);
    return { outcome };
  });
}

/** Records that the payout's unmatched payment is not a booking fee, so that it stays in the ledger and is not refunded. */
export async function dismissUnmatchedPayment(
  dependencies: Dependencies,
  user: User,
  payoutId: string,
  { note, receiptCode }: DismissPaymentInput,
): Promise<void> {
  requireVerifier(user);
  await runTransaction(dependencies, async ({ transaction }) => {
    const decidedPayment = await findDecidedPayment(transaction, user, receiptCode);
    if (decidedPayment?.type === 'other_payment' && decidedPayment.note === note) return;

    const payment = await lockUnmatchedPayment(transaction, user, payoutId);
    await deleteRefundPayout(transaction, payoutId);
    await updateMpesaTransaction(transaction, payment.id, { type: 'other_payment', decidedBy: user.id, note });
  });
}
