import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { ListingReview, ReviewCounts } from '@house-hunting/domain/reviews/review-schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';
import type { ListingRow, Tables } from '../../database/tables.ts';
import { PREVIEW_COLUMNS, type PreviewRow } from '../listings/listing-mappers.ts';
import { isUserOrFormerAccount } from '../users/former-account-repository.ts';

type QueueRow = PreviewRow & Pick<ListingRow, 'id' | 'submittedAt' | 'queueTime' | 'verifiedAt' | 'reviewFlagCount'>;

/** Excludes what the verifier cannot approve: their own listings and those of suspended listers. */
function selectReviewQueue(database: Database, verifierId: string): SelectQueryBuilder<Tables, 'listings', object> {
  const suspendedUserIds = database.selectFrom('users').select('id').where('suspendedAt', 'is not', null);
  return database
    .selectFrom('listings')
    .where('status', '=', 'pending')
    .where('ownerId', '<>', verifierId)
    .where('ownerId', 'not in', suspendedUserIds);
}

export async function listReviewQueueRows(
  database: Database,
  verifierId: string,
  pageQuery: PageQuery,
): Promise<RowPage<QueueRow>> {
  const query = selectReviewQueue(database, verifierId).select([
    ...PREVIEW_COLUMNS,
    'id',
    'submittedAt',
    'queueTime',
    'verifiedAt',
    'reviewFlagCount',
  ]);
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'queueTime',
    idColumn: 'id',
    direction: 'asc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.queueTime.getTime(), row.id]);
}

export function countReviewItems(database: Database, verifierId: string): Promise<ReviewCounts> {
  return selectReviewQueue(database, verifierId)
    .select([
      sql<number>`count(*)`.as('listingCount'),
      sql<number>`(SELECT count(*) FROM disputes WHERE status = 'open')`.as('disputeCount'),
      sql<number>`(SELECT count(*) FROM listing_reports WHERE resolved_at IS NULL)`.as('listingReportCount'),
      sql<number>`(SELECT count(*) FROM refund_payouts WHERE paid_at IS NULL)`.as('refundPayoutCount'),
    ])
    .executeTakeFirstOrThrow();
}

export function getListerRecord(database: Database, listerId: string): Promise<ListingReview['lister']> {
  return database
    .selectFrom('users')
    .leftJoin('moderationDecisions', (join) => join.on(isUserOrFormerAccount('listerId', listerId)))
    .select(({ fn }) => [
      'users.id',
      'displayName',
      sql<boolean>`suspended_at IS NOT NULL`.as('isSuspended'),
      fn.count<number>('listingId').distinct().filterWhere('action', '=', 'approve').as('approvedCount'),
      fn.count<number>('listingId').distinct().filterWhere('action', 'in', ['reject', 'take_down']).as('rejectedCount'),
    ])
    .where('users.id', '=', listerId)
    .groupBy('users.id')
    .executeTakeFirstOrThrow();
}
