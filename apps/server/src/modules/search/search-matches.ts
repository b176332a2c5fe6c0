import { sql, type RawBuilder } from 'kysely';
import { createOneRideJoin } from '../commutes/one-ride-predicate.ts';
import {
  createSearchConditions,
  createSearchPredicate,
  listSearchPredicates,
  type IndexType,
  type MatchFilters,
  type SearchConditions,
} from './search-predicate.ts';

/** A subquery for the listings that a search finds. The search indexes include its columns, so it reads no table row. */
export type SearchMatches = RawBuilder<{ id: string; publishedAt: Date; rentKes: number; publicPoint: unknown }>;

function selectWhere(source: RawBuilder<unknown>, predicate: RawBuilder<boolean>): SearchMatches {
  return sql`(SELECT id, published_at, rent_kes, public_point FROM ${source} WHERE ${predicate})`;
}

/** UNION ALL lets each query have its own index-only scan. OR needs a bitmap scan, which reads the table. */
export function selectUnion<Row>(queries: RawBuilder<Row>[]): RawBuilder<Row> {
  return sql`(${sql.join(queries, sql` UNION ALL `)})`;
}

/** Disjoint subqueries, whose union is `selectMatches`. */
export function listMatchSubsets(conditions: SearchConditions, indexType: IndexType): SearchMatches[] {
  return listSearchPredicates(conditions, indexType).map(({ predicate, isByName }) => {
    const subset = selectWhere(sql`listings`, predicate);
    // A scan in order of distance would visit every listing on the way to the named ones. OFFSET makes PostgreSQL sort.
    return indexType === 'gist' && isByName ? sql`(${subset} OFFSET 0)` : subset;
  });
}

export function selectMatches(filters: MatchFilters, viewerId: string | undefined, now: Date): SearchMatches {
  return selectUnion(listMatchSubsets(createSearchConditions(filters, viewerId, now), 'btree'));
}

/** The same listings as `selectMatches`, for one scan of an index that covers every area. */
export function selectMatchesInOneScan(conditions: SearchConditions): SearchMatches {
  return selectWhere(sql`listings`, createSearchPredicate(conditions));
}

/** The same listings as `selectMatches`. With `maxRides` this is twice as fast to count, and slower to page through. */
export function selectMatchesToCount(
  { maxRides, ...filters }: MatchFilters,
  viewerId: string | undefined,
  now: Date,
): SearchMatches {
  const source = filters.workplace && maxRides ? sql`listings ${createOneRideJoin(filters.workplace)}` : sql`listings`;
  const predicates = listSearchPredicates(createSearchConditions(filters, viewerId, now), 'btree');
  return selectUnion(predicates.map(({ predicate }) => selectWhere(source, predicate)));
}
