import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { ApiError, type ApiErrorCode } from '../../src/api/api-error';
import type { HttpEvent } from '../../src/api/http-client';
import { createUser } from '../factories';

export interface ServerState {
  user: User;
  listings: Listing[];
  savedListingIds: string[];
  notesByListingId: Record<string, string>;
  bookings: Booking[];
  isReachable: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

/** The state and the mock builders that the endpoints of every subject share. */
export function createInMemoryServer(initialState: Partial<ServerState>) {
  const state: ServerState = {
    user: createUser(),
    listings: [],
    savedListingIds: [],
    notesByListingId: {},
    bookings: [],
    isReachable: true,
    clockOffsetMs: 0,
    ...initialState,
  };
  const listeners = new Set<(event: HttpEvent) => void>();

  function emitEvent(event: HttpEvent) {
    listeners.forEach((listener) => listener(event));
  }

  function mockRequest<Arguments extends unknown[], Body>(getBody: (...args: Arguments) => Body, isWrite = false) {
    return jest.fn(async (...args: Arguments) => {
      if (!state.isReachable) {
        emitEvent({ type: 'unreachable' });
        throw new ApiError('offline');
      }
      emitEvent({ type: 'response', serverTimeMs: Date.now() + state.clockOffsetMs, isWrite });
      return getBody(...args);
    });
  }

  function mockWrite<Arguments extends unknown[], Body>(getBody: (...args: Arguments) => Body) {
    return mockRequest(getBody, true);
  }

  return {
    state,
    emitEvent,
    subscribeToEvents(listener: (event: HttpEvent) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    mockRequest,
    mockWrite,
    mockEmptyWrite: () => mockWrite(() => undefined),
    getListing: (id: string) =>
      state.listings.find((listing) => listing.id === id) ?? throwApiError('listing_not_found'),
    getBooking: (id: string) => state.bookings.find((booking) => booking.id === id) ?? throwApiError('not_found'),
  };
}

function throwApiError(code: ApiErrorCode): never {
  throw new ApiError(code);
}

export function throwMissingResult(): never {
  throw new Error('ServerState has no result for this request: set one with mockResolvedValue');
}
