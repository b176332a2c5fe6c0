import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { MpesaTransactionRow } from '../../../database/tables.ts';

export interface BookingPaymentRow extends Pick<
  MpesaTransactionRow,
  'bookingId' | 'type' | 'receiptCode' | 'amountKes' | 'occurredAt'
> {
  /** Null after a partial reversal, which has no effect on the booking. */
  reversedAt: Date | null;
  /** The payout's code and time are set only for an extra payment. */
  payoutCode: string | null;
  refundedAt: Date | null;
}

/** The fees and extra payments of the bookings, oldest first. */
export function listBookingPayments(database: Database, bookingIds: string[]): Promise<BookingPaymentRow[]> {
  return database
    .selectFrom('mpesaTransactions as payments')
    .leftJoin('mpesaTransactions as reversals', (join) =>
      join
        .onRef('reversals.reversedReceiptCode', '=', 'payments.receiptCode')
        .on(sql<boolean>`reversals.amount_kes = -payments.amount_kes`),
    )
    .leftJoin('refundPayouts as payouts', 'payouts.extraReceiptCode', 'payments.receiptCode')
    .select([
      'payments.bookingId',
      'payments.type',
      'payments.receiptCode',
      'payments.amountKes',
      'payments.occurredAt',
    ])
    .select(['reversals.occurredAt as reversedAt', 'payouts.payoutCode', 'payouts.paidAt as refundedAt'])
    .where('payments.bookingId', '=', sql<string>`ANY(${bookingIds})`)
    .where('payments.type', 'in', ['booking_fee', 'extra_payment'])
    .orderBy('payments.occurredAt')
    .orderBy('payments.receiptCode')
    .execute();
}
