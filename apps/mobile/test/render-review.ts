import { createInMemoryApiClient } from './create-in-memory-api-client';
import {
  createDispute,
  createListing,
  createListingReview,
  createPaidBooking,
  createUser,
  LISTING_TITLE,
  START_TIME,
} from './factories';
import { renderSignedInApp } from './render-app';
import { createListerHistory } from './review-factories';
import { openListItem, openTab, pressButton } from './user-actions';

import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';

export function createVerifierClient() {
  const apiClient = createInMemoryApiClient({ user: createUser({ role: 'verifier' }) });
  apiClient.getListerHistory.mockResolvedValue(createListerHistory());
  apiClient.getListingReview.mockResolvedValue(createListingReview());
  return apiClient;
}

export async function renderOverview(apiClient = createVerifierClient()) {
  const app = await renderSignedInApp({ apiClient });
  await openTab('Review');
  return app;
}

export async function renderListingReview(overrides: Partial<ListingReview> = {}) {
  const apiClient = createVerifierClient();
  const queueItem = { ...createListing(), submittedAt: START_TIME, wasApproved: false, reviewFlagCount: 0 };
  apiClient.listReviewQueue.mockResolvedValue({ listings: [queueItem], nextCursor: null });
  apiClient.getListingReview.mockResolvedValue({ ...createListingReview(), ...overrides });
  const app = await renderOverview(apiClient);
  await pressButton(/^Listings/);
  await openListItem(LISTING_TITLE);
  return app;
}

export async function renderDisputeCase({ dispute = createDispute(), ...overrides } = {}) {
  const apiClient = createVerifierClient();
  apiClient.listOpenDisputes.mockResolvedValue({
    disputes: [{ ...dispute, listing: createListing(), isRefundDue: false }],
    nextCursor: null,
  });
  apiClient.getDisputeCase.mockResolvedValue({
    dispute,
    booking: createPaidBooking(),
    bookedTerms: null,
    viewingEvents: [],
    listerReply: null,
    isListingDeleted: false,
    seeker: null,
    lister: { ...createListerHistory().lister, earlierDisputes: [] },
    ...overrides,
  });
  await renderOverview(apiClient);
  await pressButton(/^Disputes/);
  await openListItem(LISTING_TITLE);
}
