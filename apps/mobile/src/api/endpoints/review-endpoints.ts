import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { ListerHistory, ListerList, ListerListingPage } from '@house-hunting/domain/reviews/lister-schemas';
import type {
  ListingReportPage,
  ModerationReasonInput,
  SuspensionPage,
} from '@house-hunting/domain/reviews/moderation-schemas';
import type { Overview } from '@house-hunting/domain/reviews/overview-schemas';
import type {
  ListingReview,
  ReviewCounts,
  ReviewListingInput,
  ReviewQueuePage,
} from '@house-hunting/domain/reviews/review-schemas';
import type { HttpClient } from '../http-client';

/** Listing review and moderation, for verifiers. */
export interface ReviewEndpoints {
  getOverview(): Promise<Overview>;
  getReviewCounts(): Promise<ReviewCounts>;
  listReviewQueue(cursor?: string): Promise<ReviewQueuePage>;
  getListingReview(listingId: string): Promise<ListingReview>;
  reviewListing(listingId: string, input: ReviewListingInput): Promise<Listing>;

  searchListers(phone: string): Promise<ListerList>;
  getListerHistory(listerId: string): Promise<ListerHistory>;
  listListerListings(listerId: string, cursor?: string): Promise<ListerListingPage>;

  listListingReports(cursor?: string): Promise<ListingReportPage>;
  dismissListingReport(reportId: string): Promise<void>;
  takeDownListing(listingId: string, input: ModerationReasonInput): Promise<void>;
  listSuspensions(cursor?: string): Promise<SuspensionPage>;
  suspendLister(userId: string, input: ModerationReasonInput): Promise<void>;
  liftSuspension(userId: string, input: ModerationReasonInput): Promise<void>;
}

export function createReviewEndpoints({ sendRequest }: HttpClient): ReviewEndpoints {
  return {
    getOverview: () => sendRequest('GET', '/review/overview'),
    getReviewCounts: () => sendRequest('GET', '/review/counts'),
    listReviewQueue: (cursor) => sendRequest('GET', '/review/listings', { params: { cursor } }),
    getListingReview: (id) => sendRequest('GET', `/review/listings/${id}`),
    reviewListing: (id, data) => sendRequest('POST', `/listings/${id}/review`, { data }),

    searchListers: (phone) => sendRequest('GET', '/review/listers', { params: { phone } }),
    getListerHistory: (id) => sendRequest('GET', `/review/listers/${id}`),
    listListerListings: (id, cursor) => sendRequest('GET', `/review/listers/${id}/listings`, { params: { cursor } }),

    listListingReports: (cursor) => sendRequest('GET', '/listing-reports', { params: { cursor } }),
    dismissListingReport: (id) => sendRequest('POST', `/listing-reports/${id}/dismiss`),
    takeDownListing: (id, data) => sendRequest('POST', `/listings/${id}/take-down`, { data }),
    listSuspensions: (cursor) => sendRequest('GET', '/suspensions', { params: { cursor } }),
    suspendLister: (id, data) => sendRequest('POST', `/users/${id}/suspend`, { data }),
    liftSuspension: (id, data) => sendRequest('POST', `/users/${id}/lift-suspension`, { data }),
  };
}
