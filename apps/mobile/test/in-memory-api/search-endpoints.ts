import { calculateDistanceKm, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { listingSummarySchema } from '@house-hunting/domain/listings/listing-schemas';
import type { CommuteList, WorkplaceSuggestionList } from '@house-hunting/domain/search/commute-schemas';
import { savedListingListSchema } from '@house-hunting/domain/search/saved-search-schemas';
import type { NearestRent, ResultBounds } from '@house-hunting/domain/search/search-schemas';
import type { SearchEndpoints } from '../../src/api/endpoints/search-endpoints';
import { throwMissingResult, type InMemoryServer } from './in-memory-server';

export function mockSearchEndpoints(server: InMemoryServer) {
  const { state, mockRequest, mockWrite, mockEmptyWrite, getListing } = server;
  return {
    searchListings: mockRequest(() => ({
      listings: state.listings.map((listing) => listingSummarySchema.parse(listing)),
      listingCount: state.listings.length,
      nextCursor: null,
    })),
    getListingCount: mockRequest(() => ({ listingCount: state.listings.length })),
    getRentHistogram: mockRequest(() => ({ bucketCounts: [] })),
    listNearbyAreas: mockRequest(() => ({ areas: [] })),
    getNearestRent: mockRequest((): NearestRent => ({ rentKes: null, isOutsideAreas: false })),
    getResultBounds: mockRequest((): ResultBounds => ({ bounds: null })),
    listMapMarkers: mockRequest(() => ({ markers: [] })),
    listCommutes: mockRequest((workplace: Coordinates, origins: Coordinates[]): CommuteList => ({
      commutes: origins.map((origin) => ({ distanceKm: calculateDistanceKm(origin, workplace), rides: [] })),
      source: { name: 'Digital Matatus', year: 2019 },
    })),
    suggestWorkplaces: mockRequest((): WorkplaceSuggestionList => ({ workplaces: [] })),
    listSavedListings: mockRequest(() =>
      savedListingListSchema.parse({
        savedListings: state.savedListingIds
          .map(getListing)
          .map((listing) => ({ ...listing, terms: listing, note: state.notesByListingId[listing.id] ?? '' })),
      }),
    ),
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
