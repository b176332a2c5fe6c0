import type { Bounds } from '@house-hunting/domain/geography/coordinates';
import {
  MAX_MARKER_LISTING_COUNT,
  RENT_BUCKET_BOUNDS_KES,
  type MapMarker,
} from '@house-hunting/domain/search/search-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toBox } from '../../database/geometry.ts';
import type { SearchMatches } from './search-matches.ts';

// The histogram's shape and the map's first view need no exact figures, so a sample is enough.
const SAMPLE_SIZE = 2000;

/** `bucketNumber` starts at 1. Empty buckets have no row. */
export function countListingsByRentBucket(
  database: Database,
  matches: SearchMatches,
): Promise<{ bucketNumber: number; listingCount: number }[]> {
  // Without ORDER BY, PostgreSQL can read an index in rent order, and the sample would be the cheapest listings.
  const sample = database
    .selectFrom(matches.as('matches'))
    .select(sql<number>`width_bucket(rent_kes, ${RENT_BUCKET_BOUNDS_KES}::integer[])`.as('bucketNumber'))
    .orderBy('publishedAt', 'desc')
    .limit(SAMPLE_SIZE);
  return database
    .selectFrom(sample.as('sample'))
    .select(['bucketNumber', database.fn.countAll<number>().as('listingCount')])
    .groupBy('bucketNumber')
    .execute();
}

/** Returns undefined when nothing matches. */
export function findMatchBounds(database: Database, matches: SearchMatches): Promise<Bounds | undefined> {
  const sample = database
    .selectFrom(matches.as('matches'))
    .select('publicPoint')
    .orderBy('publishedAt', 'desc')
    .limit(SAMPLE_SIZE);
  return database
    .selectFrom(sample.as('sample'))
    .select([
      sql<number>`min(public_point[1])`.as('south'),
      sql<number>`min(public_point[0])`.as('west'),
      sql<number>`max(public_point[1])`.as('north'),
      sql<number>`max(public_point[0])`.as('east'),
    ])
    .having(database.fn.countAll(), '>', 0)
    .executeTakeFirst();
}

/** Returns the lowest rent for `asc`, and the highest for `desc`. */
export async function findExtremeRentKes(
  database: Database,
  matches: SearchMatches,
  direction: 'asc' | 'desc',
): Promise<number | undefined> {
  const row = await database
    .selectFrom(matches.as('matches'))
    .select('rentKes')
    .orderBy('rentKes', direction)
    .limit(1)
    .executeTakeFirst();
  return row?.rentKes;
}

/** Returns one marker for each cell that has a match. The cap per cell bounds the work at any zoom. */
export async function listCellMarkers(
  database: Database,
  matches: SearchMatches,
  { cells, isSmallArea }: { cells: Bounds[]; isSmallArea: boolean },
): Promise<MapMarker[]> {
  // A small area's matches are read once. Otherwise each cell has its own index scan, which stops at the cap.
  const materialization = isSmallArea ? sql`MATERIALIZED` : sql`NOT MATERIALIZED`;
  const { rows } = await sql<MapMarker>`
    WITH matches AS ${materialization} ${matches}
    SELECT cell.bounds, marker.*
    FROM unnest(${cells.map(toBox)}::text[]::box[], ${cells}::json[]) AS cell (box, bounds)
    JOIN LATERAL (
      SELECT count(*) AS listing_count, min(rent_kes) AS min_rent_kes,
        round(avg(public_point[1])::numeric, 3) AS lat, round(avg(public_point[0])::numeric, 3) AS lng
      FROM (
        SELECT rent_kes, public_point FROM matches
        WHERE public_point <@ cell.box
        LIMIT ${MAX_MARKER_LISTING_COUNT + 1}
      ) AS cell_listings
    ) AS marker ON marker.listing_count > 0
  `.execute(database);
  return rows;
}
