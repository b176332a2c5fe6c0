import { randomUUID } from 'node:crypto';
import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { listingSummarySchema, type Listing } from '@house-hunting/domain/listings/listing-schemas';
import { savedListingListSchema } from '@house-hunting/domain/search/saved-search-schemas';
import type { ApiClient } from '../src/api/api-client';
import { ApiError, type ApiErrorCode } from '../src/api/api-error';
import type { HttpEvent } from '../src/api/http-client';
import { createListing, createPendingBooking, createUnlockedListing, createUser } from './factories';

export interface ServerState {
  user: User;
  listings: Listing[];
  savedListingIds: string[];
  bookings: Booking[];
  isReachable: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

/**
 * An ApiClient that answers from `state`, which a test may change at any time. It applies none of the server's rules.
 * Each request function is a Jest mock, so a test can read its calls or replace its result.
 */
export function createInMemoryApiClient(initialState: Partial<ServerState> = {}) {
  const state: ServerState = {
    user: createUser(),
    listings: [],
    savedListingIds: [],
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

  const mockEmptyWrite = () => mockWrite(() => undefined);
  const getListing = (id: string) =>
    state.listings.find((listing) => listing.id === id) ?? throwApiError('listing_not_found');
  const getBooking = (id: string) => state.bookings.find((booking) => booking.id === id) ?? throwApiError('not_found');

  const apiClient = {
    setToken: jest.fn(),
    subscribeToEvents(listener: (event: HttpEvent) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getHealth: mockRequest(() => ({})),
    getAppSettings: mockRequest(() => ({
      bookingFeeKes: 200,
      lockHours: 48,
      mapTileUrl: 'https://tiles.example.com/{z}/{x}/{y}.png',
      supportEmail: 'support@example.com',
    })),
    getLegalPageUrl: (pageName: string) => `https://api.example.com/legal/${pageName}`,

    sendCode: mockEmptyWrite(),
    verifyCode: mockWrite(() => ({ token: 'new-token', user: state.user })),
    signOut: mockEmptyWrite(),
    getAccount: mockRequest(() => state.user),
    updateAccount: mockWrite((changes: Partial<User>) => {
      state.user = { ...state.user, ...changes };
      return state.user;
    }),
    exportUserData: mockRequest(() => ({ user: state.user })),
    requestDeletion: mockEmptyWrite(),
    listNotifications: mockRequest(() => ({ notifications: [], unreadCount: 0, nextCursor: null })),
    markNotificationsRead: mockEmptyWrite(),

    searchListings: mockRequest(() => ({
      listings: state.listings.map((listing) => listingSummarySchema.parse(listing)),
      listingCount: state.listings.length,
      nextCursor: null,
    })),
    getListingCount: mockRequest(() => ({ listingCount: state.listings.length })),
    getRentHistogram: mockRequest(() => ({ bucketCounts: [] })),
    listNearbyAreas: mockRequest(() => ({ areas: [] })),
    listMapMarkers: mockRequest(() => ({ markers: [] })),
    listSavedListings: mockRequest(() =>
      savedListingListSchema.parse({ savedListings: state.savedListingIds.map(getListing) }),
    ),
    addSavedListing: mockWrite((id: string) => {
      state.savedListingIds = [id, ...state.savedListingIds];
    }),
    removeSavedListing: mockWrite((id: string) => {
      state.savedListingIds = state.savedListingIds.filter((savedId) => savedId !== id);
    }),
    listSearchAlerts: mockRequest(() => ({ searchAlerts: [] })),
    createSearchAlert: mockWrite(throwMissingResult),
    deleteSearchAlert: mockEmptyWrite(),

    getListing: mockRequest(getListing),
    getUnlockedListing: mockRequest(createUnlockedListing),
    reportListing: mockEmptyWrite(),
    blockListingOwner: mockEmptyWrite(),
    getBlockedUserCount: mockRequest(() => ({ blockedUserCount: 0 })),
    unblockUsers: mockEmptyWrite(),

    listOwnListings: mockRequest(() => ({
      listings: state.listings.filter(({ isOwner }) => isOwner).map((listing) => ({ ...listing, reservations: [] })),
      vacancyDueCount: 0,
      nextCursor: null,
    })),
    uploadPhoto: mockWrite(() => ({ id: randomUUID(), url: 'https://api.example.com/photos/uploaded' })),
    saveListing: mockWrite((id: string, { title }: { title: string }) => {
      const listing = createListing({ id, title, status: 'pending', isOwner: true });
      state.listings = [listing, ...state.listings.filter((other) => other.id !== id)];
      return listing;
    }),
    deleteListing: mockEmptyWrite(),
    markListingLet: mockWrite(getListing),
    markUnitLet: mockWrite(throwMissingResult),
    markListingAvailable: mockWrite(getListing),
    updateVacantUnitCount: mockWrite(getListing),
    confirmVacancy: mockWrite(getListing),
    confirmDueVacancies: mockEmptyWrite(),

    startBooking: mockWrite(() => {
      const booking = createPendingBooking();
      state.bookings = [booking, ...state.bookings];
      return booking;
    }),
    getBooking: mockRequest(getBooking),
    listBookings: mockRequest(() => ({ bookings: state.bookings, nextCursor: null })),
    releaseBooking: mockWrite(getBooking),
    openDispute: mockWrite(throwMissingResult),

    getReviewCounts: mockRequest(() => ({
      listingCount: 0,
      disputeCount: 0,
      listingReportCount: 0,
      refundPayoutCount: 0,
    })),
    listReviewQueue: mockRequest(() => ({ listings: [], nextCursor: null })),
    getListingReview: mockRequest(throwMissingResult),
    reviewListing: mockWrite(getListing),
    listOpenDisputes: mockRequest(() => ({ disputes: [], nextCursor: null })),
    getDisputeCase: mockRequest(throwMissingResult),
    resolveDispute: mockWrite(throwMissingResult),
    listRefundPayouts: mockRequest(() => ({ refundPayouts: [], nextCursor: null })),
    recordRefundPayout: mockEmptyWrite(),
    searchPayments: mockRequest(() => ({ payments: [], nextCursor: null })),
    listListingReports: mockRequest(() => ({ listingReports: [], nextCursor: null })),
    dismissListingReport: mockEmptyWrite(),
    takeDownListing: mockEmptyWrite(),
    listSuspensions: mockRequest(() => ({ suspensions: [], nextCursor: null })),
    suspendLister: mockEmptyWrite(),
    liftSuspension: mockEmptyWrite(),
  } satisfies ApiClient;

  return { ...apiClient, state, emitEvent };
}

function throwApiError(code: ApiErrorCode): never {
  throw new ApiError(code);
}

function throwMissingResult(): never {
  throw new Error('ServerState has no result for this request: set one with mockResolvedValue');
}
