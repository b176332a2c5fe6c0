import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { MAX_LISTING_COUNT } from '@house-hunting/domain/search/search-schemas';
import { sql, type AliasableExpression } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toPoint } from '../../database/geometry.ts';
import { decodeCursor, pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';
import { SUMMARY_COLUMNS, type SummaryRow } from '../listings/listing-mappers.ts';
import type { SearchMatches } from './search-matches.ts';

interface NearestQuery extends PageQuery {
  near: Coordinates;
  /** Whether the matches can be expected around `near`, and not only far from it. */
  hasNearbyMatches: boolean;
}

/** Reads the table rows of one page of matches. */
async function readPage(
  database: Database,
  page: AliasableExpression<{ listingId: string; sortValue: number | Date }>,
  direction: 'asc' | 'desc',
  limit: number,
): Promise<RowPage<SummaryRow>> {
  const rows = await database
    .selectFrom(page.as('page'))
    .innerJoin('listings', 'id', 'listingId')
    .select([...SUMMARY_COLUMNS, 'sortValue'])
    .orderBy('sortValue', direction)
    .orderBy('id', direction)
    .limit(limit + 1)
    .execute();
  return toRowPage(rows, limit, (row) => [Number(row.sortValue), row.id]);
}

export function listNewestListings(
  database: Database,
  matches: SearchMatches,
  pageQuery: PageQuery,
): Promise<RowPage<SummaryRow>> {
  const query = database.selectFrom(matches.as('matches')).select(['id as listingId', 'publishedAt as sortValue']);
  const page = pageByTime(query, pageQuery, { timeColumn: 'publishedAt', idColumn: 'id', direction: 'desc' });
  return readPage(database, page, 'desc', pageQuery.limit);
}

export function listCheapestListings(
  database: Database,
  matches: SearchMatches,
  { cursor, limit }: PageQuery,
): Promise<RowPage<SummaryRow>> {
  let page = database
    .selectFrom(matches.as('matches'))
    .select(['id as listingId', 'rentKes as sortValue'])
    .orderBy('rentKes')
    .orderBy('id')
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [rentKes, id] = decodeCursor(cursor);
    page = page.where(sql<boolean>`(rent_kes, id) > (${Math.trunc(rentKes)}::bigint, ${id})`);
  }
  return readPage(database, page, 'asc', limit);
}

export function listNearestListings(
  database: Database,
  matches: SearchMatches,
  { near, hasNearbyMatches, cursor, limit }: NearestQuery,
): Promise<RowPage<SummaryRow>> {
  // `<->` walks the GiST index outward from `near`, which visits every listing on the way to a distant area.
  // The equivalent function has no index support, so PostgreSQL filters first and then sorts.
  const distance = hasNearbyMatches
    ? sql<number>`public_point <-> ${toPoint(near)}::point`
    : sql<number>`point_distance(public_point, ${toPoint(near)}::point)`;

  // `ORDER BY distance, id` cannot use the index. This query keeps ties, and `readPage` orders them.
  let page = database
    .selectFrom(matches.as('matches'))
    .select(['id as listingId', distance.as('sortValue')])
    .orderBy('sortValue')
    .fetch(limit + 1, 'with ties');
  if (cursor !== undefined) {
    const [lastDistance, id] = decodeCursor(cursor);
    page = page.where(sql<boolean>`(${distance}, id) > (${lastDistance}, ${id})`);
  }
  return readPage(database, page, 'asc', limit);
}

/** Stops at `MAX_LISTING_COUNT + 1`, because an exact count reads every match. */
export async function countListings(database: Database, matches: SearchMatches): Promise<number> {
  const cappedMatches = database
    .selectFrom(matches.as('matches'))
    .select('id')
    .limit(MAX_LISTING_COUNT + 1);
  const { listingCount } = await database
    .selectFrom(cappedMatches.as('cappedMatches'))
    .select(database.fn.countAll<number>().as('listingCount'))
    .executeTakeFirstOrThrow();
  return listingCount;
}
