import type { DailyFees, Overview } from '@house-hunting/domain/reviews/overview-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { COUNTS_IN_ANSWER_RATE } from '../bookings/viewings/viewing-statistics.ts';

/** One element for each of the `dayCount` days from `startsAt`. A reversed fee is not counted. */
export async function listDailyFees(database: Database, startsAt: Date, dayCount: number): Promise<DailyFees[]> {
  const { rows } = await sql<Omit<DailyFees, 'startsAt'> & { startsAt: Date }>`
    SELECT starts_at, fees.*
    FROM generate_series(0, ${dayCount - 1}) AS day_index,
      LATERAL (SELECT ${startsAt}::timestamptz + day_index * interval '24 hours' AS starts_at) AS day,
      LATERAL (
        SELECT count(*), coalesce(sum(amount_kes), 0) AS amount_kes FROM mpesa_transactions AS fee
        WHERE type = 'booking_fee' AND occurred_at >= starts_at AND occurred_at < starts_at + interval '24 hours'
          AND NOT EXISTS (SELECT FROM mpesa_transactions WHERE reversed_receipt_code = fee.receipt_code)
      ) AS fees
    ORDER BY day_index
  `.execute(database);
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

export function sumRefundsSince(database: Database, startsAt: Date): Promise<Overview['activity']['refunds']> {
  return database
    .selectFrom('mpesaTransactions as refund')
    .innerJoin('mpesaTransactions as payment', 'payment.id', 'refund.refundedTransactionId')
    .select([sql<number>`count(*)`.as('count'), sql<number>`coalesce(sum(-refund.amount_kes), 0)`.as('amountKes')])
    .where('payment.type', '=', 'booking_fee')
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
