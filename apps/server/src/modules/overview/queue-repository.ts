import type { Overview, QueueSummary } from '@house-hunting/domain/reviews/overview-schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { selectOpenDisputes } from '../bookings/disputes/dispute-repository.ts';
import { selectReviewQueue } from '../reviews/review-repository.ts';

async function summarizeQueue<Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, object>,
  timeColumn: string,
): Promise<QueueSummary> {
  const { count, oldestAt } = await query
    .select([sql`count(*)`.as('count'), sql`min(${sql.ref(timeColumn)})`.as('oldestAt')])
    .$castTo<{ count: number; oldestAt: Date | null }>()
    .executeTakeFirstOrThrow();
  return { count, oldestAt: oldestAt?.toISOString() ?? null };
}

/** Each queue has the rows of the list that it opens. */
export async function summarizeQueues(database: Database, verifierId: string): Promise<Overview['queues']> {
  const unpaidRefunds = database.selectFrom('refundPayouts').where('paidAt', 'is', null);
  const [listings, disputes, listingReports, refundPayouts, { amountKes }] = await Promise.all([
    summarizeQueue(selectReviewQueue(database, verifierId), 'submittedAt'),
    summarizeQueue(selectOpenDisputes(database), 'createdAt'),
    summarizeQueue(database.selectFrom('listingReports').where('resolvedAt', 'is', null), 'createdAt'),
    summarizeQueue(unpaidRefunds, 'createdAt'),
    unpaidRefunds.select(sql<number>`coalesce(sum(amount_kes), 0)`.as('amountKes')).executeTakeFirstOrThrow(),
  ]);
  return { listings, disputes, listingReports, refundPayouts: { ...refundPayouts, amountKes } };
}

export async function countSuspensions(database: Database): Promise<number> {
  const { count } = await database
    .selectFrom('users')
    .select(database.fn.countAll<number>().as('count'))
    .where('suspendedAt', 'is not', null)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}
