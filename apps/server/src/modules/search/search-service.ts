import type { User } from '@house-hunting/domain/accounts/account-schemas';
import {
  RENT_BUCKET_BOUNDS_KES,
  type ListingCount,
  type MapMarkerList,
  type MapQuery,
  type RentHistogram,
  type SearchFilters,
  type SearchPage,
  type SearchQuery,
} from '@house-hunting/domain/search/search-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toBox } from '../../database/geometry.ts';
import type { RowPage } from '../../database/paging.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toListingSummary, type SummaryRow } from '../listings/listing-mappers.ts';
import { listGridCells } from './map-grid.ts';
import { countListingsByRentBucket, listCellMarkers } from './search-aggregate-repository.ts';
import { createSearchPredicate, type SearchPredicate } from './search-predicate.ts';
import { countListings, listCheapestListings, listNearestListings, listNewestListings } from './search-repository.ts';

function listSortedListings(
  database: Database,
  predicate: SearchPredicate,
  query: SearchQuery,
): Promise<RowPage<SummaryRow>> {
  const { sort, near, area, bounds } = query;
  if (sort === 'cheapest') return listCheapestListings(database, predicate, query);
  if (sort === 'newest' || !near) return listNewestListings(database, predicate, query);
  return listNearestListings(database, predicate, { ...query, near, isLocalized: Boolean(area || bounds) });
}

export async function searchListings(
  { database, clock, config }: Dependencies,
  user: User,
  query: SearchQuery,
): Promise<SearchPage> {
  let predicate = createSearchPredicate(query, user.id, clock.now());
  if (query.bounds) predicate = sql`${predicate} AND listings.public_point <@ ${toBox(query.bounds)}::box`;

  const { rows, nextCursor } = await listSortedListings(database, predicate, query);
  const listings = rows.map((row) => toListingSummary(row, config.publicUrl));
  if (query.cursor !== undefined) return { listings, nextCursor };
  return { listings, nextCursor, listingCount: nextCursor ? await countListings(database, predicate) : rows.length };
}

export async function getListingCount(
  { database, clock }: Dependencies,
  user: User,
  filters: SearchFilters,
): Promise<ListingCount> {
  return { listingCount: await countListings(database, createSearchPredicate(filters, user.id, clock.now())) };
}

/** Ignores `min` and `max`, so that the histogram shows what lies outside the selected range. */
export async function getRentHistogram(
  { database, clock }: Dependencies,
  user: User,
  { min, max, ...filters }: SearchFilters,
): Promise<RentHistogram> {
  const rows = await countListingsByRentBucket(database, createSearchPredicate(filters, user.id, clock.now()));
  return {
    bucketCounts: RENT_BUCKET_BOUNDS_KES.map(
      (_, index) => rows.find((row) => row.bucketNumber === index + 1)?.listingCount ?? 0,
    ),
  };
}

export async function listMapMarkers(
  { database, clock }: Dependencies,
  user: User,
  query: MapQuery,
): Promise<MapMarkerList> {
  const predicate = createSearchPredicate(query, user.id, clock.now());
  return { markers: await listCellMarkers(database, predicate, listGridCells(query.bounds)) };
}
