import type { ApiClient } from '../src/api/api-client';
import { mockAccountEndpoints } from './in-memory-api/account-endpoints';
import { mockBookingEndpoints } from './in-memory-api/booking-endpoints';
import { mockImportEndpoints } from './in-memory-api/import-endpoints';
import { createInMemoryServer, type ServerState } from './in-memory-api/in-memory-server';
import { mockListingEndpoints } from './in-memory-api/listing-endpoints';
import { mockReviewEndpoints } from './in-memory-api/review-endpoints';
import { mockSearchEndpoints } from './in-memory-api/search-endpoints';
import { mockViewingEndpoints } from './in-memory-api/viewing-endpoints';

/**
 * An ApiClient that answers from `state`, which a test may change at any time. It applies none of the server's rules.
 * Each request function is a Jest mock, so a test can read its calls or replace its result.
 */
export function createInMemoryApiClient(initialState: Partial<ServerState> = {}) {
  const server = createInMemoryServer(initialState);
  const apiClient = {
    setToken: jest.fn(),
    subscribeToEvents: server.subscribeToEvents,
    ...mockAccountEndpoints(server),
    ...mockBookingEndpoints(server),
    ...mockImportEndpoints(server),
    ...mockListingEndpoints(server),
    ...mockReviewEndpoints(server),
    ...mockSearchEndpoints(server),
    ...mockViewingEndpoints(server),
  } satisfies ApiClient;

  return { ...apiClient, state: server.state, emitEvent: server.emitEvent };
}
