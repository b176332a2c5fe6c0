import type { SearchFilters, SearchQuery } from '@house-hunting/domain/search/search-schemas';
import { sql, type RawBuilder } from 'kysely';
import { listSearchPredicates } from './search-predicate.ts';

/** A subquery for the listings that a search finds. The search indexes include its columns, so it reads no table row. */
export type SearchMatches = RawBuilder<{ id: string; publishedAt: Date; rentKes: number; publicPoint: unknown }>;

export function selectMatches(
  filters: SearchFilters & Pick<SearchQuery, 'bounds'>,
  viewerId: string,
  now: Date,
): SearchMatches {
  // UNION ALL lets each predicate have its own index-only scan. OR needs a bitmap scan, which reads the table.
  const queries = listSearchPredicates(filters, viewerId, now).map(
    (predicate) => sql`SELECT id, published_at, rent_kes, public_point FROM listings WHERE ${predicate}`,
  );
  return sql`(${sql.join(queries, sql` UNION ALL `)})`;
}
