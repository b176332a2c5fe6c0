import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { findArea } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import {
  RENT_BUCKET_BOUNDS_KES,
  type ListingCount,
  type MapMarkerList,
  type MapQuery,
  type RentHistogram,
  type ResultBounds,
  type SearchFilters,
  type SearchPage,
  type SearchQuery,
} from '@house-hunting/domain/search/search-schemas';
import type { Database } from '../../database/database.ts';
import type { RowPage } from '../../database/paging.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getOneRideBounds } from '../commutes/one-ride-grid.ts';
import { summarizeCommute } from '../commutes/plan-commute.ts';
import { toListingSummary, type SummaryRow } from '../listings/listing-mappers.ts';
import { listGridCells } from './map-grid.ts';
import { countListingsByRentBucket, findMatchBounds, listCellMarkers } from './search-aggregate-repository.ts';
import { toSearchCriteria } from './search-criteria.ts';
import { restrictMatches, selectMatches, selectMatchesToCount, type SearchMatches } from './search-matches.ts';
import { countListings, listCheapestListings, listNearestListings, listNewestListings } from './search-repository.ts';

/** True for a search of the whole country, or of the county that contains `point`. */
function coversCountyOf(point: Coordinates, filters: SearchFilters): boolean {
  const { areas = [] } = normalizeSearchFilters(filters);
  return areas.map(findArea).every((area) => area?.kind === 'county' && area.county === findNearestArea(point).county);
}

function listSortedListings(
  database: Database,
  matches: SearchMatches,
  query: SearchQuery,
): Promise<RowPage<SummaryRow>> {
  const { sort } = query;
  const near = query.near ?? query.workplace;
  if (sort === 'cheapest') return listCheapestListings(database, matches, query);
  if (sort === 'newest' || !near) return listNewestListings(database, matches, query);

  // Without bounds, a search with few matches would walk the index of the whole country.
  const bounds = query.workplace && query.maxRides && getOneRideBounds(query.workplace);
  const hasNearbyMatches = coversCountyOf(near, query);
  return listNearestListings(database, restrictMatches(matches, bounds), { ...query, near, hasNearbyMatches });
}

export async function searchListings(
  { database, clock, config }: Dependencies,
  viewer: User | undefined,
  query: SearchQuery,
): Promise<SearchPage> {
  const now = clock.now();
  const matches = selectMatches(query, viewer?.id, now);
  const { rows, nextCursor } = await listSortedListings(database, matches, query);
  const listings = rows
    .map((row) => toListingSummary(row, config.publicUrl))
    .map((listing) => ({ ...listing, commute: query.workplace && summarizeCommute(listing, query.workplace) }));
  if (query.cursor !== undefined) return { listings, nextCursor };
  if (!nextCursor) return { listings, nextCursor, listingCount: rows.length };
  return {
    listings,
    nextCursor,
    listingCount: await countListings(database, selectMatchesToCount(query, viewer?.id, now)),
  };
}

export async function getListingCount(
  { database, clock }: Dependencies,
  viewer: User | undefined,
  filters: SearchFilters,
): Promise<ListingCount> {
  return { listingCount: await countListings(database, selectMatchesToCount(filters, viewer?.id, clock.now())) };
}

/** Ignores `min` and `max`, so that the histogram shows what lies outside the selected range. */
export async function getRentHistogram(
  { database, clock }: Dependencies,
  viewer: User | undefined,
  { min, max, ...filters }: SearchFilters,
): Promise<RentHistogram> {
  const rows = await countListingsByRentBucket(database, selectMatches(filters, viewer?.id, clock.now()));
  return {
    bucketCounts: RENT_BUCKET_BOUNDS_KES.map(
      (_, index) => rows.find((row) => row.bucketNumber === index + 1)?.listingCount ?? 0,
    ),
  };
}

export async function getResultBounds(
  { database, clock }: Dependencies,
  viewer: User | undefined,
  filters: SearchFilters,
): Promise<ResultBounds> {
  return { bounds: (await findMatchBounds(database, selectMatches(filters, viewer?.id, clock.now()))) ?? null };
}

export async function listMapMarkers(
  { database, clock }: Dependencies,
  viewer: User | undefined,
  { bounds, ...filters }: MapQuery,
): Promise<MapMarkerList> {
  const matches = selectMatches(filters, viewer?.id, clock.now());
  const { areaCircles, counties } = toSearchCriteria(filters);
  const isSmallArea = areaCircles.length > 0 && counties.length === 0;
  return { markers: await listCellMarkers(database, matches, { cells: listGridCells(bounds), isSmallArea }) };
}
