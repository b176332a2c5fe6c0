import { calculateDistanceKm, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { listingSummarySchema } from '@house-hunting/domain/listings/listing-schemas';
import type { CommuteList, WorkplaceSuggestionList } from '@house-hunting/domain/search/commute-schemas';
import { savedListingListSchema, type SavedListingMerge } from '@house-hunting/domain/search/saved-search-schemas';
import type { NearestRent, ResultBounds } from '@house-hunting/domain/search/search-schemas';
import type { SearchEndpoints } from '../../src/api/endpoints/search-endpoints';
import { throwMissingResult, type InMemoryServer } from './in-memory-server';

export function mockSearchEndpoints(server: InMemoryServer) {
  const { state, mockRequest, mockWrite, mockEmptyWrite, getListing } = server;

  function toSavedListingList(ids: string[], notesByListingId: Record<string, string> = {}) {
    return savedListingListSchema.parse({
      savedListings: ids
        .map(getListing)
        .map((listing) => ({ ...listing, terms: listing, note: notesByListingId[listing.id] ?? '' })),
    });
  }

  return {
    searchListings: mockRequest(() => ({
      listings: state.listings.map((listing) => ({
        ...listingSummarySchema.parse(listing),
        photoCount: listing.photoUrls.length,
      })),
      listingCount: state.listings.length,
      nextCursor: null,
    })),
    getListingCount: mockRequest(() => ({ listingCount: state.listings.length })),
    getRentHistogram: mockRequest(() => ({ bucketCounts: [] })),
    listNearbyAreas: mockRequest(() => ({ areas: [] })),
    getNearestRent: mockRequest((): NearestRent => ({ rentKes: null, isOutsideAreas: false })),
    getUsualRent: mockRequest(() => ({ range: null })),
    getResultBounds: mockRequest((): ResultBounds => ({ bounds: null })),
    listMapMarkers: mockRequest(() => ({ markers: [] })),
    listCommutes: mockRequest((workplace: Coordinates, origins: Coordinates[]): CommuteList => ({
      commutes: origins.map((origin) => ({ distanceKm: calculateDistanceKm(origin, workplace), rides: [] })),
      source: { name: 'Digital Matatus', year: 2019 },
    })),
    suggestWorkplaces: mockRequest((): WorkplaceSuggestionList => ({ workplaces: [] })),
    listSavedListings: mockRequest(() => toSavedListingList(state.savedListingIds, state.notesByListingId)),
    listListingSummaries: mockRequest((ids: string[]) =>
      toSavedListingList(ids.filter((id) => state.listings.some((listing) => listing.id === id))),
    ),
    mergeSavedListings: mockWrite(({ savedListings }: SavedListingMerge) => {
      state.savedListingIds = [...new Set([...savedListings.map(({ id }) => id), ...state.savedListingIds])];
      savedListings.forEach(({ id, note }) => (state.notesByListingId[id] = note));
      return { ...toSavedListingList(state.savedListingIds, state.notesByListingId), excessCount: 0 };
    }),
    addSavedListing: mockWrite((id: string) => {
      state.savedListingIds = [id, ...state.savedListingIds];
    }),
    setSavedNote: mockWrite((id: string, { note }: { note: string }) => {
      state.notesByListingId[id] = note;
    }),
    removeSavedListing: mockWrite((id: string) => {
      state.savedListingIds = state.savedListingIds.filter((savedId) => savedId !== id);
    }),
    listSearchAlerts: mockRequest(() => ({ searchAlerts: [] })),
    createSearchAlert: mockWrite(throwMissingResult),
    deleteSearchAlert: mockEmptyWrite(),
  } satisfies SearchEndpoints;
}
