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
import type { Dependencies } from '../../dependencies.ts';
import { summarizeCommute } from '../commutes/plan-commute.ts';
import { toListingSummary } from '../listings/listing-mappers.ts';
import { listGridCells } from './map-grid.ts';
import { countListingsByRentBucket, findMatchBounds, listCellMarkers } from './search-aggregate-repository.ts';
import { listMatchSubsets, selectMatches, selectMatchesInOneScan, selectMatchesToCount } from './search-matches.ts';
import { CHEAPEST_FIRST, createNearestFirstOrder, NEWEST_FIRST, type SearchOrder } from './search-orders.ts';
import {
  selectPageAfterCount,
  selectPageOfAllMatches,
  type OrderedPageQuery,
  type PageCandidates,
} from './search-page-queries.ts';
import type { MatchFilters } from './search-predicate.ts';
import { countListings, readPage } from './search-repository.ts';

/** True for a search of estates and towns only, whose matches are few enough to read in full. */
function isSmallArea(filters: SearchFilters): boolean {
  const { areas } = normalizeSearchFilters(filters);
  return areas !== undefined && areas.map(findArea).every((area) => area !== undefined && area.kind !== 'county');
}

/** True for a search of the whole country, or of the county that contains `point`. */
function coversCountyOf(point: Coordinates, filters: SearchFilters): boolean {
  const { areas = [] } = normalizeSearchFilters(filters);
  return areas.map(findArea).every((area) => area?.kind === 'county' && area.county === findNearestArea(point).county);
}

function getSearchOrder(query: SearchQuery): SearchOrder {
  const near = query.near ?? query.workplace;
  if (query.sort === 'cheapest') return CHEAPEST_FIRST;
  if (query.sort === 'newest' || !near) return NEWEST_FIRST;
  return createNearestFirstOrder(near, coversCountyOf(near, query));
}

function selectCandidates(
  filters: MatchFilters,
  pageQuery: OrderedPageQuery,
  viewerId: string | undefined,
  now: Date,
): PageCandidates {
  const matchesToCount = selectMatchesToCount(filters, viewerId, now);
  // Every area has recent listings, but an area's cheapest or nearest ones can be anywhere in the country's order.
  if (pageQuery.order === NEWEST_FIRST) {
    return selectPageAfterCount(
      { matchesToCount, subsets: [selectMatchesInOneScan(filters, viewerId, now)] },
      pageQuery,
    );
  }
  if (isSmallArea(filters)) return selectPageOfAllMatches(matchesToCount, pageQuery);
  return selectPageAfterCount({ matchesToCount, subsets: listMatchSubsets(filters, viewerId, now) }, pageQuery);
}

export async function searchListings(
  { database, clock, config }: Dependencies,
  viewer: User | undefined,
  query: SearchQuery,
): Promise<SearchPage> {
  const pageQuery = { order: getSearchOrder(query), cursor: query.cursor, limit: query.limit };
  const candidates = selectCandidates(query, pageQuery, viewer?.id, clock.now());
  const { rows, nextCursor, listingCount } = await readPage(database, candidates, pageQuery);
  const listings = rows
    .map((row) => ({ ...toListingSummary(row, config.publicUrl), photoCount: row.photoCount }))
    .map((listing) => ({ ...listing, commute: query.workplace && summarizeCommute(listing, query.workplace) }));
  return { listings, nextCursor, listingCount: query.cursor === undefined ? listingCount : undefined };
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
  const grid = { cells: listGridCells(bounds), isSmallArea: isSmallArea(filters) };
  return { markers: await listCellMarkers(database, matches, grid) };
}
