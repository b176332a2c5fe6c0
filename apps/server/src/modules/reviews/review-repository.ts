import { MAX_PAGE_SIZE, type PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';
import type { ListingRow, Tables } from '../../database/tables.ts';
import { PREVIEW_COLUMNS, type PreviewRow } from '../listings/listing-mappers.ts';
import { isUserOrFormerAccount } from '../users/former-account-repository.ts';

type QueueRow = PreviewRow & Pick<ListingRow, 'id' | 'submittedAt' | 'queueTime' | 'verifiedAt' | 'reviewFlagCount'>;

/** Excludes what the verifier cannot approve: their own listings and those of suspended listers. */
export function selectReviewQueue(
  database: Database,
  verifierId: string,
): SelectQueryBuilder<Tables, 'listings', object> {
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

/** The latest ones, newest first. */
export async function listOpenReports(database: Database, listingId: string): Promise<ListingReview['openReports']> {
  const rows = await database
    .selectFrom('listingReports')
    .select(['id', 'reason', 'note', 'createdAt'])
    .where('listingId', '=', listingId)
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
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
