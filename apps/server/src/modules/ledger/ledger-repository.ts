import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { BookingRow, MpesaTransactionRow } from '../../database/tables.ts';

/** A recorded movement of money. */
export interface LedgerEntry {
  type: MpesaTransactionRow['type'];
  /** Null for a fee that only an STK query confirmed. */
  mpesaCode: string | null;
  bookingId: string | null;
  listingTitle: string | null;
  /** Negative for money that left the Paybill. */
  amountKes: number;
  /** M-Pesa's time for a payment. For a refund, the time at which a verifier recorded the payout. */
  occurredAt: Date;
  /** The transaction that a refund or reversal returns. */
  refundedReceiptCode: string | null;
}

export interface Period {
  start: Date;
  /** Exclusive. */
  end: Date;
}

export type AccountBooking = Pick<BookingRow, 'id' | 'createdAt'>;

async function listLedgerEntries(database: Database, condition: RawBuilder<unknown>): Promise<LedgerEntry[]> {
  const { rows } = await sql<LedgerEntry>`
    WITH entries AS (
      SELECT own.type, own.receipt_code AS mpesa_code, own.booking_id, own.amount_kes, own.occurred_at,
        coalesce(refunded.receipt_code, own.reversed_receipt_code) AS refunded_receipt_code
      FROM mpesa_transactions AS own LEFT JOIN mpesa_transactions AS refunded ON refunded.id = own.refunded_transaction_id
    )
    SELECT entries.*, listings.title AS listing_title
    FROM entries LEFT JOIN bookings ON bookings.id = booking_id LEFT JOIN listings ON listings.id = listing_id
    WHERE ${condition}
    ORDER BY occurred_at, amount_kes < 0, entries.type, booking_id, mpesa_code
  `.execute(database);
  return rows;
}

export function listLedgerEntriesInPeriod(database: Database, { start, end }: Period): Promise<LedgerEntry[]> {
  return listLedgerEntries(database, sql`occurred_at >= ${start} AND occurred_at < ${end}`);
}

export function listLedgerEntriesByCode(database: Database, mpesaCodes: string[]): Promise<LedgerEntry[]> {
  return listLedgerEntries(database, sql`mpesa_code = ANY(${mpesaCodes})`);
}

export function listAccountBookings(database: Database, bookingIds: string[]): Promise<AccountBooking[]> {
  return database
    .selectFrom('bookings')
    .select(['id', 'createdAt'])
    .where('id', '=', sql<string>`ANY(${bookingIds})`)
    .execute();
}

/** The payments of `amountKes` up to `time` that are on `bookingId` or on no booking. */
export function listPaymentsBefore(
  database: Database,
  amountKes: number,
  time: Date,
  bookingId: string,
): Promise<{ receiptCode: string; accountNumber: string }[]> {
  return database
    .selectFrom('mpesaTransactions')
    .select(['receiptCode', sql<string>`coalesce(booking_id, account_number, '')`.as('accountNumber')])
    .where((builder) => builder.or([builder('bookingId', '=', bookingId), builder('bookingId', 'is', null)]))
    .where('type', 'not in', ['refund', 'reversal'])
    .where('amountKes', '=', amountKes)
    .where('occurredAt', '<=', time)
    .where('receiptCode', 'is not', null)
    .$narrowType<{ receiptCode: string }>()
    .execute();
}
