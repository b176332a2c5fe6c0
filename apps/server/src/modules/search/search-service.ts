import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { findArea } from '@house-hunting/domain/gazetteer/areas';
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
  type SearchResult,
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
import { createSearchConditions, type MatchFilters } from './search-predicate.ts';
import { countListings, readPage } from './search-repository.ts';

/** True for a search of estates and towns only, whose matches are few enough to read in full. */
function isSmallArea(filters: SearchFilters): boolean {
  const { areas } = normalizeSearchFilters(filters);
  return areas !== undefined && areas.map(findArea).every((area) => area !== undefined && area.kind !== 'county');
}

function getSearchOrder(query: SearchQuery): SearchOrder {
  const near = query.near ?? query.workplace;
  if (query.sort === 'cheapest') return CHEAPEST_FIRST;
  if (query.sort === 'newest' || !near) return NEWEST_FIRST;
  return createNearestFirstOrder(near);
}

function selectCandidates(
  filters: MatchFilters,
  pageQuery: OrderedPageQuery,
  viewerId: string | undefined,
  now: Date,
): PageCandidates {
  const { order } = pageQuery;
  const matchesToCount = selectMatchesToCount(filters, viewerId, now);
  // An estate's cheapest listings can be anywhere in the country's order, whereas every area has recent ones.
  if (order === CHEAPEST_FIRST && isSmallArea(filters)) return selectPageOfAllMatches(matchesToCount, pageQuery);

  const conditions = createSearchConditions(filters, viewerId, now);
  const subsets =
    order === NEWEST_FIRST ? [selectMatchesInOneScan(conditions)] : listMatchSubsets(conditions, order.indexType);
  return selectPageAfterCount({ matchesToCount, subsets }, pageQuery);
}

/** The best index for a wider search depends on the values of its filters. */
function hasFixedPlan(query: SearchQuery): boolean {
  return isSmallArea(query) && !query.bounds && !query.maxRides;
}

export async function searchListings(
  { database, preparedDatabase, clock, config }: Dependencies,
  viewer: User | undefined,
  query: SearchQuery,
): Promise<SearchPage> {
  const pageQuery = { order: getSearchOrder(query), cursor: query.cursor, limit: query.limit };
  const candidates = selectCandidates(query, pageQuery, viewer?.id, clock.now());
  const pool = hasFixedPlan(query) ? preparedDatabase : database;
  const { rows, nextCursor, listingCount } = await readPage(pool, candidates, pageQuery);
  const listings = rows.map((row) => {
    const listing: SearchResult = toListingSummary(
      { ...row, vacancyConfirmedAt: new Date(row.vacancyConfirmedAt) },
      config.publicUrl,
    );
    listing.photoCount = row.photoCount;
    listing.commute = query.workplace && summarizeCommute(listing, query.workplace);
    return listing;
  });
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
