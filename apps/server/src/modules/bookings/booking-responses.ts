import type { Booking, ExtraPayment } from '@house-hunting/domain/bookings/booking-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { BookingRow, DisputeRow, RefundPayoutRow } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toListingPreview } from '../listings/listing-mappers.ts';
import { toDispute } from './disputes/dispute-mappers.ts';
import { listBookingDisputes } from './disputes/dispute-repository.ts';
import { findPaybillInstructions } from './payments/paybill-instructions.ts';
import { listFeeRefundPayouts } from './refunds/refund-payout-repository.ts';
import { listBookingPayments, type BookingPaymentRow } from './transactions/booking-payment-repository.ts';

interface RefundRows {
  disputes: DisputeRow[];
  payouts: RefundPayoutRow[];
  payments: BookingPaymentRow[];
}

async function getRefundRows({ database }: Dependencies, rows: BookingRow[]): Promise<RefundRows> {
  const bookingIds = rows.filter((row) => row.paidAt !== null).map((row) => row.id);
  if (bookingIds.length === 0) return { disputes: [], payouts: [], payments: [] };
  return {
    disputes: await listBookingDisputes(database, bookingIds),
    payouts: await listFeeRefundPayouts(database, bookingIds),
    payments: await listBookingPayments(database, bookingIds),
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
  { disputes, payouts, payments }: RefundRows,
): Promise<Booking> {
  const { clock, config } = dependencies;
  const bookingDisputes = disputes.filter(({ bookingId }) => bookingId === row.id).map(toDispute);
  const payout = payouts.find(({ bookingId }) => bookingId === row.id);
  const bookingPayments = payments.filter(({ bookingId }) => bookingId === row.id);
  return {
    id: row.id,
    listingId: row.listingId,
    listing: row.listingTerms && { ...row.listingTerms, ...toListingPreview(row.listingTerms, config.publicUrl) },
    listingVersion: row.listingVersion,
    status: getBookingStatus(row, clock.now()),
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
  };
}

export async function toBooking(dependencies: Dependencies, row: BookingRow): Promise<Booking> {
  return mapBooking(dependencies, row, await getRefundRows(dependencies, [row]));
}

export async function toBookings(dependencies: Dependencies, rows: BookingRow[]): Promise<Booking[]> {
  const refundRows = await getRefundRows(dependencies, rows);
  return Promise.all(rows.map((row) => mapBooking(dependencies, row, refundRows)));
}
