import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { BookingRow } from '../../database/tables.ts';

/** A recorded movement of money. */
export interface LedgerEntry {
  type: 'booking_fee' | 'extra_payment' | 'refund';
  /** Null for a fee that only an STK query confirmed. */
  mpesaCode: string | null;
  bookingId: string;
  listingTitle: string;
  /** Negative for a refund. */
  amountKes: number;
  /** M-Pesa's time for a payment. For a refund, the time at which a verifier recorded the payout. */
  occurredAt: Date;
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
        refunded.receipt_code AS refunded_receipt_code
      FROM mpesa_transactions AS own LEFT JOIN mpesa_transactions AS refunded ON refunded.id = own.refunded_transaction_id
    )
    SELECT entries.*, listings.title AS listing_title
    FROM entries JOIN bookings ON bookings.id = booking_id JOIN listings ON listings.id = listing_id
    WHERE ${condition}
    ORDER BY occurred_at, entries.type, booking_id, mpesa_code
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
