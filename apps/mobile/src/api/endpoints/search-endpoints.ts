import { roundCoordinates, type Bounds, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { UsualRent, UsualRentQuery } from '@house-hunting/domain/listings/usual-rent-schemas';
import type { CommuteList, WorkplaceSuggestionList } from '@house-hunting/domain/search/commute-schemas';
import type {
  MergedListingList,
  SavedListingList,
  SavedListingMerge,
  SavedNoteInput,
  SearchAlert,
  SearchAlertList,
} from '@house-hunting/domain/search/saved-search-schemas';
import type {
  ListingCount,
  MapMarkerList,
  NearbyAreaList,
  NearestRent,
  RentHistogram,
  ResultBounds,
  SearchFilters,
  SearchPage,
  SearchSort,
} from '@house-hunting/domain/search/search-schemas';
import type { HttpClient } from '../http-client';

export interface SearchParameters extends SearchFilters {
  sort?: SearchSort;
  near?: Coordinates;
  bounds?: Bounds;
}

/** Search, saved listings and search alerts. */
export interface SearchEndpoints {
  searchListings(parameters: SearchParameters, cursor?: string): Promise<SearchPage>;
  getListingCount(filters: SearchFilters): Promise<ListingCount>;
  getRentHistogram(filters: SearchFilters): Promise<RentHistogram>;
  listNearbyAreas(filters: SearchFilters): Promise<NearbyAreaList>;
  getNearestRent(filters: SearchFilters): Promise<NearestRent>;
  getUsualRent(query: UsualRentQuery): Promise<UsualRent>;
  getResultBounds(filters: SearchFilters): Promise<ResultBounds>;
  listMapMarkers(parameters: SearchParameters): Promise<MapMarkerList>;
  /** Gives one commute for each of up to 50 `origins`, in their order. */
  listCommutes(workplace: Coordinates, origins: Coordinates[]): Promise<CommuteList>;
  suggestWorkplaces(text: string): Promise<WorkplaceSuggestionList>;
  listSavedListings(): Promise<SavedListingList>;
  /** Needs no session. Gives up to 50 listings as saved ones, in the order of `listingIds`, without deleted ones. */
  listListingSummaries(listingIds: string[]): Promise<SavedListingList>;
  mergeSavedListings(input: SavedListingMerge): Promise<MergedListingList>;
  addSavedListing(listingId: string): Promise<void>;
  setSavedNote(listingId: string, input: SavedNoteInput): Promise<void>;
  removeSavedListing(listingId: string): Promise<void>;
  listSearchAlerts(): Promise<SearchAlertList>;
  createSearchAlert(filters: SearchFilters): Promise<SearchAlert>;
  deleteSearchAlert(alertId: string): Promise<void>;
}

function toCoordinatesParameter(coordinates: Coordinates): string {
  const { lat, lng } = roundCoordinates(coordinates);
  return `${lat},${lng}`;
}

function toQueryParameters({ bedrooms, amenities, near, workplace, bounds, ...parameters }: SearchParameters): object {
  return {
    ...parameters,
    bedrooms: bedrooms?.join(',') || undefined,
    amenities: amenities?.join(',') || undefined,
    near: near && toCoordinatesParameter(near),
    workplace: workplace && toCoordinatesParameter(workplace),
    bounds:
      bounds && [bounds.south, bounds.west, bounds.north, bounds.east].map((degrees) => degrees.toFixed(4)).join(','),
  };
}

export function createSearchEndpoints({ sendRequest }: HttpClient): SearchEndpoints {
  return {
    searchListings: (parameters, cursor) =>
      sendRequest('GET', '/listings', { params: { ...toQueryParameters(parameters), cursor } }),
    getListingCount: (filters) => sendRequest('GET', '/search/count', { params: toQueryParameters(filters) }),
    getRentHistogram: (filters) => sendRequest('GET', '/search/rent-histogram', { params: toQueryParameters(filters) }),
    listNearbyAreas: (filters) => sendRequest('GET', '/search/nearby-areas', { params: toQueryParameters(filters) }),
    getNearestRent: (filters) => sendRequest('GET', '/search/nearest-rent', { params: toQueryParameters(filters) }),
    getUsualRent: ({ near, ...size }) =>
      sendRequest('GET', '/usual-rent', { params: { ...size, near: toCoordinatesParameter(near) } }),
    getResultBounds: (filters) => sendRequest('GET', '/search/bounds', { params: toQueryParameters(filters) }),
    listMapMarkers: (filters) => sendRequest('GET', '/search/map-markers', { params: toQueryParameters(filters) }),
    listCommutes: (workplace, origins) =>
      sendRequest('GET', '/commutes', {
        params: { workplace: toCoordinatesParameter(workplace), origins: origins.map(toCoordinatesParameter) },
      }),
    suggestWorkplaces: (text) => sendRequest('GET', '/workplaces', { params: { text } }),
    listSavedListings: () => sendRequest('GET', '/saved-listings'),
    listListingSummaries: (ids) => sendRequest('GET', '/listing-summaries', { params: { ids } }),
    mergeSavedListings: (data) => sendRequest('POST', '/saved-listings/merge', { data }),
    addSavedListing: (id) => sendRequest('PUT', `/saved-listings/${id}`),
    setSavedNote: (id, data) => sendRequest('PUT', `/saved-listings/${id}/note`, { data }),
    removeSavedListing: (id) => sendRequest('DELETE', `/saved-listings/${id}`),
    listSearchAlerts: () => sendRequest('GET', '/search-alerts'),
    createSearchAlert: (data) => sendRequest('POST', '/search-alerts', { data }),
    deleteSearchAlert: (id) => sendRequest('DELETE', `/search-alerts/${id}`),
  };
}
