import type { Booking, ExtraPayment } from '@house-hunting/domain/bookings/booking-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { MAX_VIEWING_CHANGE_COUNT } from '@house-hunting/domain/viewings/viewing-schemas';
import type { BookingRow, DisputeRow, RefundPayoutRow } from '../../database/tables.ts';
import type { ViewingRow } from '../../database/viewing-tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toContactRoles, toListingPreview } from '../listings/listing-mappers.ts';
import { toDispute } from './disputes/dispute-mappers.ts';
import { listBookingDisputes } from './disputes/dispute-repository.ts';
import { findPaybillInstructions } from './payments/paybill-instructions.ts';
import { listFeeRefundPayouts } from './refunds/refund-payout-repository.ts';
import { listBookingPayments, type BookingPaymentRow } from './transactions/booking-payment-repository.ts';
import { findOutcomeDueTime, toViewingState } from './viewings/viewing-mappers.ts';
import { listViewingRows } from './viewings/viewing-repository.ts';

interface RelatedRows {
  disputes: DisputeRow[];
  payouts: RefundPayoutRow[];
  payments: BookingPaymentRow[];
  viewings: ViewingRow[];
}

async function getRelatedRows({ database }: Dependencies, rows: BookingRow[]): Promise<RelatedRows> {
  const viewings = await listViewingRows(
    database,
    rows.map((row) => row.id),
  );
  const bookingIds = rows.filter((row) => row.paidAt !== null).map((row) => row.id);
  if (bookingIds.length === 0) return { disputes: [], payouts: [], payments: [], viewings };
  return {
    disputes: await listBookingDisputes(database, bookingIds),
    payouts: await listFeeRefundPayouts(database, bookingIds),
    payments: await listBookingPayments(database, bookingIds),
    viewings,
  };
}

function toExtraPayment(payment: BookingPaymentRow): ExtraPayment {
  return {
    receiptCode: payment.receiptCode,
    amountKes: payment.amountKes,
    paidAt: payment.occurredAt.toISOString(),
    returnedAt: (payment.refundedAt ?? payment.reversedAt)?.toISOString() ?? null,
    payoutCode: payment.payoutCode,
  };
}

async function mapBooking(
  dependencies: Dependencies,
  row: BookingRow,
  { disputes, payouts, payments, viewings }: RelatedRows,
): Promise<Booking> {
  const { clock, config } = dependencies;
  const bookingDisputes = disputes.filter(({ bookingId }) => bookingId === row.id).map(toDispute);
  const payout = payouts.find(({ bookingId }) => bookingId === row.id);
  const bookingPayments = payments.filter(({ bookingId }) => bookingId === row.id);
  const viewing = viewings.find(({ bookingId }) => bookingId === row.id);
  const now = clock.now();
  return {
    id: row.id,
    listingId: row.listingId,
    listing: row.listingTerms && {
      ...row.listingTerms,
      ...toListingPreview(row.listingTerms, config.publicUrl),
      contactRoles: toContactRoles(row.privateDetails?.contacts ?? []),
    },
    listingVersion: row.listingVersion,
    status: getBookingStatus(row, now),
    feeKes: row.feeKes,
    paidAmountKes: row.paidAmountKes,
    payerPhone: row.payerPhone,
    receiptCode: row.receiptCode,
    failReason: row.failReason,
    endReason: row.endReason,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    expiresAt: row.expiresAt?.toISOString() ?? null,
    dispute: bookingDisputes.at(-1) ?? null,
    disputes: bookingDisputes,
    refundPayout: payout ? { ...payout, paidAt: payout.paidAt?.toISOString() ?? null } : null,
    reversedAt: bookingPayments.find(({ type }) => type === 'booking_fee')?.reversedAt?.toISOString() ?? null,
    extraPayments: bookingPayments.filter(({ type }) => type === 'extra_payment').map(toExtraPayment),
    paybill: await findPaybillInstructions(dependencies, row),
    ...toViewingState(row, viewing, now),
    remainingViewingChangeCount: MAX_VIEWING_CHANGE_COUNT - (viewing?.changeCount ?? 0),
    outcomeDueAt: findOutcomeDueTime(row, viewing, bookingDisputes.length > 0, now)?.toISOString() ?? null,
  };
}

export async function toBooking(dependencies: Dependencies, row: BookingRow): Promise<Booking> {
  return mapBooking(dependencies, row, await getRelatedRows(dependencies, [row]));
}

export async function toBookings(dependencies: Dependencies, rows: BookingRow[]): Promise<Booking[]> {
  const relatedRows = await getRelatedRows(dependencies, rows);
  return Promise.all(rows.map((row) => mapBooking(dependencies, row, relatedRows)));
}
