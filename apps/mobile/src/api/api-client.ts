import type { BlockedUserCount, Session, User, VerifyCodeInput } from '@house-hunting/domain/accounts/account-schemas';
import type { Booking, BookingPage, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import type { DisputeCase, DisputePage } from '@house-hunting/domain/disputes/dispute-case-schemas';
import type { Dispute, OpenDisputeInput, ResolveDisputeInput } from '@house-hunting/domain/disputes/dispute-schemas';
import { roundCoordinates, type Bounds, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { ListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { MarkLetInput, OwnListingPage, OwnListingQuery } from '@house-hunting/domain/listings/own-listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { NotificationPage } from '@house-hunting/domain/notifications/notification-schemas';
import type { PaymentPage, RefundPayoutPage } from '@house-hunting/domain/payments/payment-schemas';
import type { UploadedPhoto } from '@house-hunting/domain/photos/photo-schemas';
import type {
  ListingReportPage,
  ReportListingInput,
  SuspensionPage,
} from '@house-hunting/domain/reviews/moderation-schemas';
import type {
  ListingReview,
  ReviewCounts,
  ReviewListingInput,
  ReviewQueuePage,
} from '@house-hunting/domain/reviews/review-schemas';
import type { SavedListingList, SearchAlert, SearchAlertList } from '@house-hunting/domain/search/saved-search-schemas';
import type {
  ListingCount,
  MapMarkerList,
  NearbyAreaList,
  RentHistogram,
  SearchFilters,
  SearchPage,
  SearchSort,
} from '@house-hunting/domain/search/search-schemas';
import type { AppSettings, LegalPageName } from '@house-hunting/domain/settings/settings-schemas';
import { createHttpClient, type HttpClient } from './http-client';

export interface SearchParameters extends SearchFilters {
  sort?: SearchSort;
  near?: Coordinates;
  bounds?: Bounds;
}

export interface ApiClient extends Pick<HttpClient, 'setToken' | 'subscribeToEvents'> {
  getHealth(): Promise<unknown>;
  getAppSettings(): Promise<AppSettings>;
  getLegalPageUrl(pageName: LegalPageName): string;

  sendCode(phone: string): Promise<void>;
  verifyCode(input: VerifyCodeInput): Promise<Session>;
  signOut(): Promise<void>;
  getAccount(): Promise<User>;
  updateAccount(input: { displayName: string }): Promise<User>;
  exportUserData(): Promise<unknown>;
  requestDeletion(): Promise<void>;
  listNotifications(cursor?: string): Promise<NotificationPage>;
  markNotificationsRead(lastId: number): Promise<void>;

  searchListings(parameters: SearchParameters, cursor?: string): Promise<SearchPage>;
  getListingCount(filters: SearchFilters): Promise<ListingCount>;
  getRentHistogram(filters: SearchFilters): Promise<RentHistogram>;
  listNearbyAreas(filters: SearchFilters): Promise<NearbyAreaList>;
  listMapMarkers(parameters: SearchParameters): Promise<MapMarkerList>;
  listSavedListings(): Promise<SavedListingList>;
  addSavedListing(listingId: string): Promise<void>;
  removeSavedListing(listingId: string): Promise<void>;
  listSearchAlerts(): Promise<SearchAlertList>;
  createSearchAlert(filters: SearchFilters): Promise<SearchAlert>;
  deleteSearchAlert(alertId: string): Promise<void>;

  getListing(listingId: string): Promise<Listing>;
  getUnlockedListing(listingId: string, bookingId?: string): Promise<UnlockedListing>;
  reportListing(listingId: string, input: ReportListingInput): Promise<void>;
  blockListingOwner(listingId: string): Promise<void>;
  getBlockedUserCount(): Promise<BlockedUserCount>;
  unblockUsers(): Promise<void>;

  listOwnListings(filters: Pick<OwnListingQuery, 'text' | 'status'>, cursor?: string): Promise<OwnListingPage>;
  uploadPhoto(jpegBytes: ArrayBuffer, onProgress: (fraction: number) => void): Promise<UploadedPhoto>;
  saveListing(listingId: string, input: ListingInput): Promise<Listing>;
  deleteListing(listingId: string): Promise<void>;
  markListingLet(listingId: string, input: MarkLetInput): Promise<Listing>;
  markUnitLet(bookingId: string, isLetToSeeker: boolean): Promise<Listing>;
  markListingAvailable(listingId: string): Promise<Listing>;
  updateVacantUnitCount(listingId: string, vacantUnitCount: number): Promise<Listing>;
  confirmVacancy(listingId: string): Promise<Listing>;
  confirmDueVacancies(): Promise<void>;

  startBooking(input: StartBookingInput): Promise<Booking>;
  getBooking(bookingId: string): Promise<Booking>;
  listBookings(cursor?: string): Promise<BookingPage>;
  releaseBooking(bookingId: string): Promise<Booking>;
  openDispute(bookingId: string, input: OpenDisputeInput): Promise<Dispute>;

  getReviewCounts(): Promise<ReviewCounts>;
  listReviewQueue(cursor?: string): Promise<ReviewQueuePage>;
  getListingReview(listingId: string): Promise<ListingReview>;
  reviewListing(listingId: string, input: ReviewListingInput): Promise<Listing>;
  listOpenDisputes(cursor?: string): Promise<DisputePage>;
  getDisputeCase(disputeId: string): Promise<DisputeCase>;
  resolveDispute(disputeId: string, input: ResolveDisputeInput): Promise<Dispute>;
  listRefundPayouts(cursor?: string): Promise<RefundPayoutPage>;
  recordRefundPayout(payoutId: string, payoutCode: string): Promise<void>;
  searchPayments(text: string, cursor?: string): Promise<PaymentPage>;
  listListingReports(cursor?: string): Promise<ListingReportPage>;
  dismissListingReport(reportId: string): Promise<void>;
  takeDownListing(listingId: string, reason: string): Promise<void>;
  listSuspensions(cursor?: string): Promise<SuspensionPage>;
  suspendLister(userId: string, reason: string): Promise<void>;
  liftSuspension(userId: string, reason: string): Promise<void>;
}

function toQueryParameters({ amenities, near, bounds, ...parameters }: SearchParameters): object {
  const roundedNear = near && roundCoordinates(near);
  return {
    ...parameters,
    amenities: amenities?.join(',') || undefined,
    near: roundedNear && `${roundedNear.lat},${roundedNear.lng}`,
    bounds:
      bounds && [bounds.south, bounds.west, bounds.north, bounds.east].map((degrees) => degrees.toFixed(4)).join(','),
  };
}

export function createApiClient(baseUrl: string): ApiClient {
  const { sendRequest, setToken, subscribeToEvents } = createHttpClient(baseUrl);
  return {
    setToken,
    subscribeToEvents,
    getHealth: () => sendRequest('GET', '/health'),
    getAppSettings: () => sendRequest('GET', '/settings'),
    getLegalPageUrl: (pageName) => `${baseUrl}/legal/${pageName}`,

    sendCode: (phone) => sendRequest('POST', '/auth/send-code', { data: { phone } }),
    verifyCode: (data) => sendRequest('POST', '/auth/verify', { data }),
    signOut: () => sendRequest('POST', '/auth/sign-out'),
    getAccount: () => sendRequest('GET', '/account'),
    updateAccount: (data) => sendRequest('PATCH', '/account', { data }),
    exportUserData: () => sendRequest('GET', '/account/data'),
    requestDeletion: () => sendRequest('POST', '/account/deletion-request'),
    listNotifications: (cursor) => sendRequest('GET', '/notifications', { params: { cursor } }),
    markNotificationsRead: (lastId) => sendRequest('POST', '/notifications/mark-read', { data: { lastId } }),

    searchListings: (parameters, cursor) =>
      sendRequest('GET', '/listings', { params: { ...toQueryParameters(parameters), cursor } }),
    getListingCount: (filters) => sendRequest('GET', '/search/count', { params: toQueryParameters(filters) }),
    getRentHistogram: (filters) => sendRequest('GET', '/search/rent-histogram', { params: toQueryParameters(filters) }),
    listNearbyAreas: (filters) => sendRequest('GET', '/search/nearby-areas', { params: toQueryParameters(filters) }),
    listMapMarkers: (filters) => sendRequest('GET', '/search/map-markers', { params: toQueryParameters(filters) }),
    listSavedListings: () => sendRequest('GET', '/saved-listings'),
    addSavedListing: (id) => sendRequest('PUT', `/saved-listings/${id}`),
    removeSavedListing: (id) => sendRequest('DELETE', `/saved-listings/${id}`),
    listSearchAlerts: () => sendRequest('GET', '/search-alerts'),
    createSearchAlert: (data) => sendRequest('POST', '/search-alerts', { data }),
    deleteSearchAlert: (id) => sendRequest('DELETE', `/search-alerts/${id}`),

    getListing: (id) => sendRequest('GET', `/listings/${id}`),
    getUnlockedListing: (id, bookingId) => sendRequest('GET', `/listings/${id}/unlocked`, { params: { bookingId } }),
    reportListing: (id, data) => sendRequest('POST', `/listings/${id}/reports`, { data }),
    blockListingOwner: (id) => sendRequest('POST', `/listings/${id}/block-owner`),
    getBlockedUserCount: () => sendRequest('GET', '/account/blocked-users'),
    unblockUsers: () => sendRequest('DELETE', '/account/blocked-users'),

    listOwnListings: (filters, cursor) => sendRequest('GET', '/account/listings', { params: { ...filters, cursor } }),
    uploadPhoto: (jpegBytes, onProgress) => sendRequest('POST', '/photos', { upload: { jpegBytes, onProgress } }),
    saveListing: (id, data) => sendRequest('PUT', `/listings/${id}`, { data }),
    deleteListing: (id) => sendRequest('DELETE', `/listings/${id}`),
    markListingLet: (id, data) => sendRequest('POST', `/listings/${id}/mark-let`, { data }),
    markUnitLet: (id, isLetToSeeker) => sendRequest('POST', `/bookings/${id}/mark-let`, { data: { isLetToSeeker } }),
    markListingAvailable: (id) => sendRequest('POST', `/listings/${id}/mark-available`),
    updateVacantUnitCount: (id, vacantUnitCount) =>
      sendRequest('PUT', `/listings/${id}/vacant-unit-count`, { data: { vacantUnitCount } }),
    confirmVacancy: (id) => sendRequest('POST', `/listings/${id}/confirm-vacancy`),
    confirmDueVacancies: () => sendRequest('POST', '/account/listings/confirm-vacancy'),

    startBooking: (data) => sendRequest('POST', '/bookings', { data }),
    getBooking: (id) => sendRequest('GET', `/bookings/${id}`),
    listBookings: (cursor) => sendRequest('GET', '/bookings', { params: { cursor } }),
    releaseBooking: (id) => sendRequest('POST', `/bookings/${id}/release`),
    openDispute: (id, data) => sendRequest('POST', `/bookings/${id}/disputes`, { data }),

    getReviewCounts: () => sendRequest('GET', '/review/counts'),
    listReviewQueue: (cursor) => sendRequest('GET', '/review/listings', { params: { cursor } }),
    getListingReview: (id) => sendRequest('GET', `/review/listings/${id}`),
    reviewListing: (id, data) => sendRequest('POST', `/listings/${id}/review`, { data }),
    listOpenDisputes: (cursor) => sendRequest('GET', '/disputes', { params: { cursor } }),
    getDisputeCase: (id) => sendRequest('GET', `/disputes/${id}`),
    resolveDispute: (id, data) => sendRequest('POST', `/disputes/${id}/resolve`, { data }),
    listRefundPayouts: (cursor) => sendRequest('GET', '/refund-payouts', { params: { cursor } }),
    recordRefundPayout: (id, payoutCode) =>
      sendRequest('POST', `/refund-payouts/${id}/record`, { data: { payoutCode } }),
    searchPayments: (text, cursor) => sendRequest('GET', '/payments', { params: { text, cursor } }),
    listListingReports: (cursor) => sendRequest('GET', '/listing-reports', { params: { cursor } }),
    dismissListingReport: (id) => sendRequest('POST', `/listing-reports/${id}/dismiss`),
    takeDownListing: (id, reason) => sendRequest('POST', `/listings/${id}/take-down`, { data: { reason } }),
    listSuspensions: (cursor) => sendRequest('GET', '/suspensions', { params: { cursor } }),
    suspendLister: (id, reason) => sendRequest('POST', `/users/${id}/suspend`, { data: { reason } }),
    liftSuspension: (id, reason) => sendRequest('POST', `/users/${id}/lift-suspension`, { data: { reason } }),
  };
}
