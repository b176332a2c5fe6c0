import type { DailyFees, Overview } from '@house-hunting/domain/reviews/overview-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { COUNTS_IN_ANSWER_RATE } from '../bookings/viewings/viewing-statistics.ts';

// PostgreSQL reads these once, into a hash table. NOT EXISTS makes an index lookup for each fee.
const REVERSED_RECEIPT_CODES = sql`
  SELECT reversed_receipt_code FROM mpesa_transactions WHERE reversed_receipt_code IS NOT NULL
`;

/** One element for each of the `dayCount` days from `startsAt`. A reversed fee is not counted. */
export async function listDailyFees(database: Database, startsAt: Date, dayCount: number): Promise<DailyFees[]> {
  const { rows } = await sql<Omit<DailyFees, 'startsAt'> & { startsAt: Date }>`
    SELECT starts_at, fees.*
    FROM generate_series(0, ${dayCount - 1}) AS day_index,
      LATERAL (SELECT ${startsAt}::timestamptz + day_index * interval '24 hours' AS starts_at) AS day,
      LATERAL (
        SELECT count(*), coalesce(sum(amount_kes), 0) AS amount_kes FROM mpesa_transactions
        WHERE type = 'booking_fee' AND occurred_at >= starts_at AND occurred_at < starts_at + interval '24 hours'
          AND (receipt_code IN (${REVERSED_RECEIPT_CODES})) IS NOT TRUE
      ) AS fees
    ORDER BY day_index
  `.execute(database);
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

export function sumRefundsSince(database: Database, startsAt: Date): Promise<Overview['activity']['refunds']> {
  // A subquery, because a join scans every payment.
  const paymentType = sql`(SELECT type FROM mpesa_transactions WHERE id = refund.refunded_transaction_id)`;
  return database
    .selectFrom('mpesaTransactions as refund')
    .select([sql<number>`count(*)`.as('count'), sql<number>`coalesce(sum(-refund.amount_kes), 0)`.as('amountKes')])
    .where('refund.type', '=', 'refund')
    .where(paymentType, '=', 'booking_fee')
    .where('refund.occurredAt', '>=', startsAt)
    .executeTakeFirstOrThrow();
}

/** A booking counts once, also when both parties said so. */
export async function countLetToSeekerSince(database: Database, startsAt: Date): Promise<number> {
  const listerEvents = database
    .selectFrom('bookingEvents')
    .select('bookingId')
    .where('detail', '=', 'let_to_seeker')
    .where('createdAt', '>=', startsAt);
  const seekerEvents = database
    .selectFrom('viewingEvents')
    .select('bookingId')
    .where('type', '=', 'took_it')
    .where('createdAt', '>=', startsAt);
  const { count } = await database
    .selectFrom(listerEvents.union(seekerEvents).as('takenBookings'))
    .select(database.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function countAnswersSince(database: Database, startsAt: Date): Promise<Overview['activity']['answerRate']> {
  return database
    .selectFrom('bookings')
    .innerJoin('viewings', 'viewings.bookingId', 'bookings.id')
    .select(({ fn }) => [fn.count<number>('answeredAt').as('answeredCount'), fn.countAll<number>().as('bookingCount')])
    .where('paidAt', '>=', startsAt)
    .where(COUNTS_IN_ANSWER_RATE)
    .executeTakeFirstOrThrow();
}
