import type { SystemDisputeReason } from '@house-hunting/domain/disputes/dispute-schemas';
import type { PaymentSource } from '@house-hunting/domain/payments/payment-schemas';
import { addHours } from 'date-fns/addHours';
import type { BookingRow, ListingRow } from '../../../database/tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../../dependencies.ts';
import type { PaymentDetails } from '../../../integrations/daraja-results.ts';
import { toPrivateDetails } from '../../listings/listing-mappers.ts';
import { getListingAvailability, listContacts } from '../../listings/listing-repository.ts';
import { findUser } from '../../users/user-repository.ts';
import { recordBookingEvent } from '../booking-event-repository.ts';
import { notifyContacts, notifySeeker } from '../booking-notifications.ts';
import { listActiveBookings, updateBooking } from '../booking-repository.ts';
import { openSystemDispute } from '../disputes/create-dispute.ts';
import { lockBooking } from '../lock-booking.ts';
import { insertRefundPayout } from '../refunds/refund-payout-repository.ts';
import { applyReversal } from '../transactions/apply-reversal.ts';
import {
  deleteUnmatchedPayment,
  findMpesaTransaction,
  getBookingFee,
  insertMpesaTransaction,
  lockReceipt,
  updateMpesaTransaction,
} from '../transactions/mpesa-transaction-repository.ts';
import { transitionBooking } from '../transition-booking.ts';
import { expireOverdueBookings, getFreeUnitNumber } from '../unit-locks.ts';
import { startAnswerTimeout } from '../viewings/viewing-lifecycle.ts';

export type SettlementOutcome =
  'locked' | 'disputed' | 'receipt_added' | 'extra_payment' | 'reversed' | 'duplicate' | 'receipt_of_other_booking';

type PaymentColumns = Pick<BookingRow, 'receiptCode' | 'paidAmountKes' | 'paidAt' | 'failReason' | 'nextQueryAt'>;

const MAX_BOOKING_AGE_HOURS = 1;

/** Returns why the payment cannot lock a unit, or undefined when it can. */
export async function findDisputeReason(
  { transaction, now }: Pick<TransactionContext, 'transaction' | 'now'>,
  listing: ListingRow,
  booking: BookingRow,
  amountKes: number,
): Promise<SystemDisputeReason | undefined> {
  if (amountKes !== booking.feeKes) return 'amount_mismatch';
  if (!(await findUser(transaction, booking.seekerId))) return 'seeker_deleted';

  const activeBookings = await listActiveBookings(transaction, listing.id, now);
  if (activeBookings.some(({ seekerId }) => seekerId === booking.seekerId)) return 'already_booked';
  if (listing.version !== booking.listingVersion) return 'listing_changed';
  if ((await getListingAvailability(transaction, listing.id, now)) !== 'bookable') return 'listing_unavailable';
  if (now >= addHours(booking.createdAt, MAX_BOOKING_AGE_HOURS)) return 'late_payment';
  return undefined;
}

async function lockUnit(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
  payment: PaymentColumns,
): Promise<void> {
  const { transaction, now } = context;
  const changes = {
    ...payment,
    expiresAt: addHours(now, booking.lockHours),
    unitNumber: getFreeUnitNumber(await listActiveBookings(transaction, listing.id, now), listing.vacantUnitCount),
    privateDetails: toPrivateDetails(listing, await listContacts(transaction, listing.id)),
  };
  const paidBooking = await transitionBooking(context, booking, 'locked', { changes });
  await startAnswerTimeout(context, paidBooking);
  await notifySeeker(context, booking, 'payment_confirmed');
  await notifyContacts(context, paidBooking, 'listing_booked');
}

async function settleFirstPayment(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
  details: PaymentDetails,
): Promise<SettlementOutcome> {
  const payment = {
    receiptCode: details.receiptCode ?? null,
    paidAmountKes: details.amountKes ?? booking.feeKes,
    paidAt: context.now,
    failReason: null,
    nextQueryAt: null,
  };
  const fee = await insertMpesaTransaction(context.transaction, {
    type: 'booking_fee',
    bookingId: booking.id,
    receiptCode: payment.receiptCode,
    amountKes: payment.paidAmountKes,
    // A prompt expires within two minutes, so the booking's creation approximates an unreported transaction time.
    occurredAt: details.debitedAt ?? booking.createdAt,
  });

  if (await applyReversal(context, fee, payment)) return 'reversed';

  await expireOverdueBookings(context, listing.id);
  const disputeReason = await findDisputeReason(context, listing, booking, payment.paidAmountKes);
  if (disputeReason) {
    await openSystemDispute(context, booking, disputeReason, payment);
  } else {
    await lockUnit(context, listing, booking, payment);
  }
  return disputeReason ? 'disputed' : 'locked';
}

/** The booking already has a payment, and `receiptCode` is not recorded yet. */
async function settleNewReceipt(
  context: TransactionContext,
  booking: BookingRow,
  receiptCode: string,
  { amountKes = booking.feeKes, debitedAt }: PaymentDetails,
): Promise<SettlementOutcome> {
  const { transaction, now } = context;
  if (booking.receiptCode === null && amountKes === booking.paidAmountKes) {
    const { id: feeId } = await getBookingFee(transaction, booking.id);
    const fee = await updateMpesaTransaction(transaction, feeId, { receiptCode, occurredAt: debitedAt });
    await updateBooking(transaction, booking.id, { receiptCode });
    await recordBookingEvent(context, booking.id, 'receipt_added', receiptCode);
    return (await applyReversal(context, fee)) ? 'reversed' : 'receipt_added';
  }

  const extraPayment = await insertMpesaTransaction(transaction, {
    type: 'extra_payment',
    receiptCode,
    bookingId: booking.id,
    amountKes,
    occurredAt: debitedAt ?? now,
  });
  await insertRefundPayout(transaction, {
    bookingId: booking.id,
    extraReceiptCode: receiptCode,
    amountKes,
    createdAt: now,
  });
  await recordBookingEvent(context, booking.id, 'extra_payment_received', receiptCode);
  return (await applyReversal(context, extraPayment)) ? 'reversed' : 'extra_payment';
}

/** `settlePayment` within the caller's transaction. */
export async function applyPayment(
  context: TransactionContext,
  bookingId: string,
  source: PaymentSource,
  details: PaymentDetails,
): Promise<SettlementOutcome> {
  const { receiptCode } = details;
  if (receiptCode) await lockReceipt(context.transaction, receiptCode);
  const { listing, booking } = await lockBooking(context.transaction, bookingId);

  const recorded = receiptCode && (await findMpesaTransaction(context.transaction, receiptCode));
  if (recorded && !(await deleteUnmatchedPayment(context.transaction, recorded)))
    return recorded.bookingId === bookingId ? 'duplicate' : 'receipt_of_other_booking';
  if (booking.paidAt !== null)
    return receiptCode ? settleNewReceipt(context, booking, receiptCode, details) : 'duplicate';

  await recordBookingEvent(context, bookingId, 'payment_received', source);
  return settleFirstPayment(context, listing, booking, details);
}

/**
 * Records a successful payment as either a lock or a refund case. The callback, the STK query and statement
 * reconciliation all call it, in any order and any number of times.
 */
export function settlePayment(
  dependencies: Dependencies,
  bookingId: string,
  source: PaymentSource,
  details: PaymentDetails,
): Promise<SettlementOutcome> {
  return runTransaction(dependencies, (context) => applyPayment(context, bookingId, source, details));
}
