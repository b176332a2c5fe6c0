import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { RefundPayout, RefundPayoutPage } from '@house-hunting/domain/payments/payment-schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { requireVerifier } from '../../users/authorization.ts';
import { recordBookingEvent } from '../booking-event-repository.ts';
import { notifySeeker } from '../booking-notifications.ts';
import {
  findMpesaTransaction,
  insertMpesaTransaction,
  lockReceipt,
} from '../transactions/mpesa-transaction-repository.ts';
import { lockRefundPayout, requireNoOtherClaim, requireUnpaid } from './lock-refund-payout.ts';
import {
  getUnpaidRefundPayout,
  listUnpaidRefundPayouts,
  updateRefundPayout,
  type UnpaidPayoutRow,
} from './refund-payout-repository.ts';

// A claim never expires, because its verifier may have sent the money. After this time another can take it over.
const TAKEOVER_DELAY_MINUTES = 30;

function canTakeOver(claimedAt: Date | null, now: Date): boolean {
  return claimedAt !== null && now >= addMinutes(claimedAt, TAKEOVER_DELAY_MINUTES);
}

function toRefundPayout(row: UnpaidPayoutRow, verifier: User, now: Date): RefundPayout {
  const isPayerKnown = row.paymentType === 'booking_fee' && row.isPaidByPrompt;
  return {
    id: row.id,
    bookingId: row.bookingId ?? '',
    phone: isPayerKnown ? row.payerPhone : null,
    amountKes: row.amountKes,
    receiptCode: row.receiptCode,
    isExtraPayment: row.paymentType === 'extra_payment',
    isUnmatched: row.paymentType === 'unmatched_payment',
    accountNumber: row.accountNumber,
    debitedAt: row.debitedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    claim: row.claimedAt && {
      isOwn: row.claimedBy === verifier.id,
      verifierName: row.verifierName ?? '',
      claimedAt: row.claimedAt.toISOString(),
      canTakeOver: canTakeOver(row.claimedAt, now),
    },
  };
}

export async function listRefundPayouts(
  { database, clock }: Dependencies,
  user: User,
  pageQuery: PageQuery,
): Promise<RefundPayoutPage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listUnpaidRefundPayouts(database, pageQuery);
  return { refundPayouts: rows.map((row) => toRefundPayout(row, user, clock.now())), nextCursor };
}

/** Makes `user` the only verifier who is told to send the refund, if it is still due. */
export function claimRefundPayout(
  dependencies: Dependencies,
  user: User,
  payoutId: string,
  isTakeover: boolean,
): Promise<RefundPayout> {
  requireVerifier(user);
  return runTransaction(dependencies, async ({ transaction, now }) => {
    const { payout } = await lockRefundPayout(transaction, user, payoutId);
    requireUnpaid(payout);
    if (!(isTakeover && canTakeOver(payout.claimedAt, now))) requireNoOtherClaim(payout, user);

    await updateRefundPayout(transaction, payoutId, { claimedBy: user.id, claimedAt: now });
    return toRefundPayout(await getUnpaidRefundPayout(transaction, payoutId), user, now);
  });
}

export async function releaseRefundPayout(dependencies: Dependencies, user: User, payoutId: string): Promise<void> {
  requireVerifier(user);
  await runTransaction(dependencies, async ({ transaction }) => {
    const { payout } = await lockRefundPayout(transaction, user, payoutId);
    if (payout.claimedBy === user.id)
      await updateRefundPayout(transaction, payoutId, { claimedBy: null, claimedAt: null });
  });
}

/** Records the M-Pesa code of a refund that was paid outside the app. It needs no claim, because the money has left. */
export async function recordRefundPayout(
  dependencies: Dependencies,
  user: User,
  payoutId: string,
  payoutCode: string,
): Promise<void> {
  requireVerifier(user);
  await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    const { payout, payment, booking } = await lockRefundPayout(transaction, user, payoutId);
    if (payout.payoutCode === payoutCode) return;
    requireUnpaid(payout);

    await lockReceipt(transaction, payoutCode);
    if (await findMpesaTransaction(transaction, payoutCode))
      throw new HttpError('payout_code_used', `payoutCode belongs to another transaction: payoutId=${payoutId}`);

    await insertMpesaTransaction(transaction, {
      type: 'refund',
      receiptCode: payoutCode,
      bookingId: payout.bookingId,
      amountKes: -payout.amountKes,
      occurredAt: now,
      refundedTransactionId: payment.id,
    });
    await updateRefundPayout(transaction, payoutId, { payoutCode, paidAt: now, recordedBy: user.id });
    if (!booking) return;
    await recordBookingEvent(context, booking.id, 'refund_sent', payoutCode);
    await notifySeeker(context, booking, 'refund_sent');
  });
}
