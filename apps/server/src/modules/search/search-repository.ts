import { MAX_LISTING_COUNT } from '@house-hunting/domain/search/search-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toRowPage, type RowPage } from '../../database/paging.ts';
import { SUMMARY_COLUMNS, type SummaryRow } from '../listings/listing-mappers.ts';
import type { SearchMatches } from './search-matches.ts';
import type { OrderedPageQuery, PageCandidates } from './search-page-queries.ts';

const PHOTO_COUNT_COLUMN = sql<number>`jsonb_array_length(listings.photos)`.as('photoCount');

/** Reads the table rows of one page. `listingCount` is 0 for an empty page. */
export async function readPage(
  database: Database,
  candidates: PageCandidates,
  { order, limit }: OrderedPageQuery,
): Promise<RowPage<SummaryRow & { photoCount: number }> & { listingCount: number }> {
  const rows = await database
    .selectFrom(candidates.as('candidates'))
    .innerJoin('listings', 'id', 'listingId')
    .select([...SUMMARY_COLUMNS, PHOTO_COUNT_COLUMN, 'sortValue', 'listingCount'])
    .orderBy('sortValue', order.direction)
    .orderBy('id', order.direction)
    .limit(limit + 1)
    .execute();
  const page = toRowPage(rows, limit, (row) => [Number(row.sortValue), row.id]);
  return { ...page, listingCount: rows[0]?.listingCount ?? 0 };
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
