import type { Bounds } from '@house-hunting/domain/geography/coordinates';
import type { SearchFilters, SearchQuery } from '@house-hunting/domain/search/search-schemas';
import { sql, type RawBuilder } from 'kysely';
import { toBox } from '../../database/geometry.ts';
import { createOneRideJoin } from '../commutes/one-ride-predicate.ts';
import { listSearchPredicates } from './search-predicate.ts';

/** A subquery for the listings that a search finds. The search indexes include its columns, so it reads no table row. */
export type SearchMatches = RawBuilder<{ id: string; publishedAt: Date; rentKes: number; publicPoint: unknown }>;

function selectUnion(source: RawBuilder<unknown>, predicates: RawBuilder<boolean>[]): SearchMatches {
  // UNION ALL lets each predicate have its own index-only scan. OR needs a bitmap scan, which reads the table.
  const queries = predicates.map(
    (predicate) => sql`SELECT id, published_at, rent_kes, public_point FROM ${source} WHERE ${predicate}`,
  );
  return sql`(${sql.join(queries, sql` UNION ALL `)})`;
}

export function selectMatches(
  filters: SearchFilters & Pick<SearchQuery, 'bounds'>,
  viewerId: string | undefined,
  now: Date,
): SearchMatches {
  return selectUnion(sql`listings`, listSearchPredicates(filters, viewerId, now));
}

/** The same listings as `selectMatches`. With `maxRides` this is twice as fast to count, and slower to page through. */
export function selectMatchesToCount(
  { maxRides, ...filters }: SearchFilters & Pick<SearchQuery, 'bounds'>,
  viewerId: string | undefined,
  now: Date,
): SearchMatches {
  const source = filters.workplace && maxRides ? sql`listings ${createOneRideJoin(filters.workplace)}` : sql`listings`;
  return selectUnion(source, listSearchPredicates(filters, viewerId, now));
}

/** Makes PostgreSQL read `matches` through the GiST index, and no farther than `bounds`. */
export function restrictMatches(matches: SearchMatches, bounds: Bounds | undefined): SearchMatches {
  return bounds ? sql`(SELECT * FROM ${matches} AS matches WHERE public_point <@ ${toBox(bounds)}::box)` : matches;
}
