import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { Database } from '../../database/database.ts';
import { SUMMARY_COLUMNS, type SummaryRow } from '../listings/listing-mappers.ts';
import type { SearchMatches } from './search-matches.ts';
import { createNearestFirstOrder } from './search-orders.ts';
import { selectNextMatches } from './search-page-queries.ts';

/** Stops at `limit` matches. A search's page also counts them, which can read every listing within its bounds. */
export function listNearestListings(
  database: Database,
  matches: SearchMatches,
  { near, limit }: { near: Coordinates; limit: number },
): Promise<SummaryRow[]> {
  const nearestMatches = selectNextMatches(matches, { order: createNearestFirstOrder(near), limit });
  return database
    .selectFrom(nearestMatches.as('nearestMatches'))
    .innerJoin('listings', 'id', 'listingId')
    .select(SUMMARY_COLUMNS)
    .orderBy('sortValue')
    .orderBy('id')
    .limit(limit)
    .execute();
}
