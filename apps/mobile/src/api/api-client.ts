import { createAccountEndpoints, type AccountEndpoints } from './endpoints/account-endpoints';
import { createBookingEndpoints, type BookingEndpoints } from './endpoints/booking-endpoints';
import { createImportEndpoints, type ImportEndpoints } from './endpoints/import-endpoints';
import { createListingEndpoints, type ListingEndpoints } from './endpoints/listing-endpoints';
import { createReviewEndpoints, type ReviewEndpoints } from './endpoints/review-endpoints';
import { createSearchEndpoints, type SearchEndpoints } from './endpoints/search-endpoints';
import { createViewingEndpoints, type ViewingEndpoints } from './endpoints/viewing-endpoints';
import { createHttpClient, type HttpClient } from './http-client';

/** Each endpoint method needs a case in e2e/contract, which calls it against the real server. */
export type ApiClient = Pick<HttpClient, 'setToken' | 'subscribeToEvents'> &
  AccountEndpoints &
  BookingEndpoints &
  ImportEndpoints &
  ListingEndpoints &
  ReviewEndpoints &
  SearchEndpoints &
  ViewingEndpoints;

export function createApiClient(baseUrl: string): ApiClient {
  const httpClient = createHttpClient(baseUrl);
  return {
    setToken: httpClient.setToken,
    subscribeToEvents: httpClient.subscribeToEvents,
    ...createAccountEndpoints(httpClient, baseUrl),
    ...createBookingEndpoints(httpClient),
    ...createImportEndpoints(httpClient),
    ...createListingEndpoints(httpClient),
    ...createReviewEndpoints(httpClient),
    ...createSearchEndpoints(httpClient),
    ...createViewingEndpoints(httpClient),
  };
}
