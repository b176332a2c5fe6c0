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
    WITH entries (type, mpesa_code, booking_id, amount_kes, occurred_at, refunded_receipt_code) AS (
      SELECT 'booking_fee', receipt_code, id, paid_amount_kes, debited_at, NULL
      FROM bookings WHERE debited_at IS NOT NULL
      UNION ALL
      SELECT 'extra_payment', receipt_code, booking_id, amount_kes, debited_at, NULL FROM extra_payments
      UNION ALL
      SELECT 'refund', payout_code, booking_id, -amount_kes, payouts.paid_at, coalesce(extra_receipt_code, receipt_code)
      FROM refund_payouts AS payouts JOIN bookings ON bookings.id = booking_id WHERE payouts.paid_at IS NOT NULL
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
