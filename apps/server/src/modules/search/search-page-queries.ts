import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { MAX_LISTING_COUNT } from '@house-hunting/domain/search/search-schemas';
import { sql, type RawBuilder } from 'kysely';
import { decodeCursor } from '../../database/paging.ts';
import { selectUnion, type SearchMatches } from './search-matches.ts';
import type { SearchOrder } from './search-orders.ts';

export interface OrderedPageQuery extends PageQuery {
  order: SearchOrder;
}

interface SortedMatch {
  listingId: string;
  sortValue: number | Date;
}

/** A subquery that has the page's listings, in no order and possibly with later ones. Each row has the capped count. */
export type PageCandidates = RawBuilder<SortedMatch & { listingCount: number }>;

// Limits are literals, because the plan of a prepared statement does not know the values of parameters.
const COUNT_LIMIT = sql.lit(MAX_LISTING_COUNT + 1);

function isAfterCursor({ order, cursor }: OrderedPageQuery): RawBuilder<boolean> {
  if (cursor === undefined) return sql`true`;
  const [sortValue, id] = decodeCursor(cursor);
  const operator = order.direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${order.sortValue}, id) ${operator} (${order.toOperand(sortValue)}, ${id})`;
}

/** The `limit + 1` matches after the cursor, and any that tie with the last of them. */
export function selectNextMatches(matches: SearchMatches, pageQuery: OrderedPageQuery): RawBuilder<SortedMatch> {
  const { sortValue, direction, indexType } = pageQuery.order;
  const sortKeys = indexType === 'btree' ? `sort_value ${direction}, id ${direction}` : `sort_value ${direction}`;
  return sql`(
    SELECT id AS listing_id, ${sortValue} AS sort_value FROM ${matches} AS matches WHERE ${isAfterCursor(pageQuery)}
    ORDER BY ${sql.raw(sortKeys)} FETCH FIRST ${sql.lit(pageQuery.limit + 1)} ROWS WITH TIES
  )`;
}

/** Reads every match once, for both the page and the count. */
export function selectPageOfAllMatches(matches: SearchMatches, pageQuery: OrderedPageQuery): PageCandidates {
  return sql`(
    WITH all_matches AS MATERIALIZED ${matches}
    SELECT *, (SELECT least(count(*), ${COUNT_LIMIT}) FROM all_matches) AS listing_count
    FROM ${selectNextMatches(sql`all_matches`, pageQuery)} AS next_matches
  )`;
}

/**
 * Counts first. Below the cap, the counted rows are all the matches, and the page is among them. At the cap, matches
 * are frequent, so a scan of each subset in the page's order ends early. With few matches it would read a whole index.
 */
export function selectPageAfterCount(
  { matchesToCount, subsets }: { matchesToCount: SearchMatches; subsets: SearchMatches[] },
  pageQuery: OrderedPageQuery,
): PageCandidates {
  return sql`(
    WITH counted_matches AS MATERIALIZED (SELECT * FROM ${matchesToCount} AS matches LIMIT ${COUNT_LIMIT})
    SELECT * FROM (SELECT count(*) AS listing_count FROM counted_matches) AS total, LATERAL (
      SELECT * FROM ${selectNextMatches(sql`counted_matches`, pageQuery)} AS sorted WHERE listing_count < ${COUNT_LIMIT}
      UNION ALL
      SELECT * FROM ${selectUnion(subsets.map((subset) => selectNextMatches(subset, pageQuery)))} AS scanned
      WHERE listing_count = ${COUNT_LIMIT}
    ) AS next_matches
  )`;
}
