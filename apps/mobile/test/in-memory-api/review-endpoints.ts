import type { ReviewEndpoints } from '../../src/api/endpoints/review-endpoints';
import { createOverview } from '../review-factories';
import { throwMissingResult, type InMemoryServer } from './in-memory-server';

export function mockReviewEndpoints(server: InMemoryServer) {
  const { mockRequest, mockWrite, mockEmptyWrite, getListing } = server;
  return {
    getOverview: mockRequest(() => createOverview()),
    getReviewCounts: mockRequest(() => ({
      listingCount: 0,
      disputeCount: 0,
      listingReportCount: 0,
      refundPayoutCount: 0,
    })),
    listReviewQueue: mockRequest(() => ({ listings: [], nextCursor: null })),
    getListingReview: mockRequest(throwMissingResult),
    reviewListing: mockWrite(getListing),

    searchListers: mockRequest(() => ({ listers: [] })),
    getListerHistory: mockRequest(throwMissingResult),
    listListerListings: mockRequest(() => ({ listings: [], nextCursor: null })),

    listListingReports: mockRequest(() => ({ listingReports: [], nextCursor: null })),
    dismissListingReport: mockEmptyWrite(),
    takeDownListing: mockEmptyWrite(),
    listSuspensions: mockRequest(() => ({ suspensions: [], nextCursor: null })),
    suspendLister: mockEmptyWrite(),
    liftSuspension: mockEmptyWrite(),
  } satisfies ReviewEndpoints;
}
