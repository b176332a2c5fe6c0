import { MAX_LISTING_COUNT } from '@house-hunting/domain/search/search-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toRowPage, type Cursor, type RowPage } from '../../database/paging.ts';
import { type SummaryRow } from '../listings/listing-mappers.ts';
import type { SearchMatches } from './search-matches.ts';
import type { OrderedPageQuery, PageCandidates } from './search-page-queries.ts';

/** A `SummaryRow` as JSON, with what the page needs besides. */
interface PageRow extends Omit<SummaryRow, 'vacancyConfirmedAt'> {
  vacancyConfirmedAt: string;
  photoCount: number;
  sortValue: number | string;
  listingCount: number;
}

function getCursor({ sortValue, id }: PageRow): Cursor {
  return [typeof sortValue === 'string' ? Date.parse(sortValue) : sortValue, id];
}

/**
 * Reads the table rows of one page. `listingCount` is 0 for an empty page. The rows come as one JSON value, and without
 * the plugins, because parsing and renaming each column took a fifth of the time that a search spends in Node.
 */
export async function readPage(
  database: Database,
  candidates: PageCandidates,
  { order, limit }: OrderedPageQuery,
): Promise<RowPage<PageRow> & { listingCount: number }> {
  const direction = sql.raw(order.direction);
  const result = await sql<{ rows: PageRow[] | null }>`
    SELECT json_agg(page ORDER BY "sortValue" ${direction}, id ${direction}) AS rows FROM (
      SELECT id, title, type, bedrooms, rent_kes AS "rentKes", area_name AS "areaName", county,
        public_lat AS "publicLat", public_lng AS "publicLng", water_days_per_week AS "waterDaysPerWeek",
        vacancy_confirmed_at AS "vacancyConfirmedAt", jsonb_path_query_array(photos, '$[0]') AS photos,
        jsonb_array_length(photos) AS "photoCount", sort_value AS "sortValue", listing_count AS "listingCount"
      FROM (
        SELECT * FROM ${candidates} AS candidates
        ORDER BY sort_value ${direction}, listing_id ${direction} LIMIT ${sql.lit(limit + 1)}
      ) AS page_matches
      JOIN listings ON id = listing_id
    ) AS page
  `.execute(database.withoutPlugins());
  const rows = result.rows[0]?.rows ?? [];
  return { ...toRowPage(rows, limit, getCursor), listingCount: rows[0]?.listingCount ?? 0 };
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
