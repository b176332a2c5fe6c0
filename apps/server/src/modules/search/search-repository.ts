import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { MAX_LISTING_COUNT } from '@house-hunting/domain/search/search-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toPoint } from '../../database/geometry.ts';
import { decodeCursor, pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';
import { SUMMARY_COLUMNS, type SummaryRow } from '../listings/listing-mappers.ts';
import type { SearchPredicate } from './search-predicate.ts';

interface NearestQuery extends PageQuery {
  near: Coordinates;
  /** Whether the predicate restricts the location. */
  isLocalized: boolean;
}

export async function listNewestListings(
  database: Database,
  predicate: SearchPredicate,
  pageQuery: PageQuery,
): Promise<RowPage<SummaryRow>> {
  const query = database
    .selectFrom('listings')
    .select([...SUMMARY_COLUMNS, 'publishedAt'])
    .where(predicate)
    .$narrowType<{ publishedAt: Date }>();
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'publishedAt',
    idColumn: 'id',
    direction: 'desc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.publishedAt.getTime(), row.id]);
}

export async function listCheapestListings(
  database: Database,
  predicate: SearchPredicate,
  { cursor, limit }: PageQuery,
): Promise<RowPage<SummaryRow>> {
  let query = database
    .selectFrom('listings')
    .select(SUMMARY_COLUMNS)
    .where(predicate)
    .orderBy('rentKes')
    .orderBy('id')
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [rentKes, id] = decodeCursor(cursor);
    query = query.where(sql<boolean>`(rent_kes, id) > (${Math.trunc(rentKes)}::bigint, ${id})`);
  }
  return toRowPage(await query.execute(), limit, (row) => [row.rentKes, row.id]);
}

export async function listNearestListings(
  database: Database,
  predicate: SearchPredicate,
  { near, isLocalized, cursor, limit }: NearestQuery,
): Promise<RowPage<SummaryRow>> {
  // `<->` walks the GiST index outward from `near`, which visits every listing on the way to a distant area.
  // The equivalent function has no index support, so PostgreSQL filters by area first and then sorts.
  const distance = isLocalized
    ? sql<number>`point_distance(public_point, ${toPoint(near)}::point)`
    : sql<number>`public_point <-> ${toPoint(near)}::point`;

  // `ORDER BY distance, id` cannot use the index. The inner query keeps ties, and the outer query orders them.
  let nearestQuery = database
    .selectFrom('listings')
    .select([...SUMMARY_COLUMNS, distance.as('distance')])
    .where(predicate)
    .orderBy('distance')
    .fetch(limit + 1, 'with ties');
  if (cursor !== undefined) {
    const [lastDistance, id] = decodeCursor(cursor);
    nearestQuery = nearestQuery.where(sql<boolean>`(${distance}, id) > (${lastDistance}, ${id})`);
  }

  const rows = await database
    .selectFrom(nearestQuery.as('nearest'))
    .selectAll()
    .orderBy('distance')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toRowPage(rows, limit, (row) => [row.distance, row.id]);
}

/** Stops at `MAX_LISTING_COUNT + 1`, because an exact count reads every matching row. */
export async function countListings(database: Database, predicate: SearchPredicate): Promise<number> {
  const matches = database
    .selectFrom('listings')
    .select(sql`1`.as('match'))
    .where(predicate)
    .limit(MAX_LISTING_COUNT + 1);
  const { listingCount } = await database
    .selectFrom(matches.as('matches'))
    .select(database.fn.countAll<number>().as('listingCount'))
    .executeTakeFirstOrThrow();
  return listingCount;
}
