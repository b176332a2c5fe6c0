import { expect } from '@playwright/test';
import {
  callApi,
  callApiAsVerifier,
  createApprovedListing,
  createPendingListing,
  createUser,
  createVerifier,
} from '../../../apps/server/test/support/factories.ts';
import { getListing } from '../../../apps/server/test/support/listing-requests.ts';
import { reportListing, suspendLister } from '../../../apps/server/test/support/moderation-requests.ts';

const REASON = 'The photos are copied.';

async function createListingReport(server) {
  await reportListing(server, await createUser(server), await createApprovedListing(server));
  const { listingReports } = await callApiAsVerifier(server, 'GET', '/listing-reports');
  return listingReports[0];
}

async function createSuspendedLister(server) {
  const lister = await createUser(server);
  await suspendLister(server, lister);
  return lister;
}

export const REVIEW_CASES = {
  async getOverview(server, callMethod) {
    await createPendingListing(server);
    expect(await callMethod(await createVerifier(server))).toMatchObject({ queues: { listings: { count: 1 } } });
  },

  async getReviewCounts(server, callMethod) {
    await createPendingListing(server);
    expect(await callMethod(await createVerifier(server))).toMatchObject({ listingCount: 1, disputeCount: 0 });
  },

  async listReviewQueue(server, callMethod) {
    const { id } = await createPendingListing(server);
    expect(await callMethod(await createVerifier(server))).toMatchObject({ listings: [{ id, wasApproved: false }] });
  },

  async getListingReview(server, callMethod) {
    const { id, owner } = await createPendingListing(server);
    const review = await callMethod(await createVerifier(server), id);
    expect(review).toMatchObject({ listing: { id }, lister: { id: owner.id } });
  },

  async reviewListing(server, callMethod) {
    const { id, version } = await createPendingListing(server);
    const listing = await callMethod(await createVerifier(server), id, { version, approve: false, reason: REASON });
    expect(listing).toMatchObject({ status: 'rejected', rejectReason: REASON });
  },

  async searchListers(server, callMethod) {
    const { owner } = await createPendingListing(server);
    expect(await callMethod(await createVerifier(server), owner.phone)).toMatchObject({ listers: [{ id: owner.id }] });
  },

  async getListerHistory(server, callMethod) {
    const { owner } = await createApprovedListing(server);
    const history = await callMethod(await createVerifier(server), owner.id);
    expect(history).toMatchObject({ lister: { id: owner.id }, approvedCount: 1 });
  },

  async listListerListings(server, callMethod) {
    const { id, owner } = await createPendingListing(server);
    expect(await callMethod(await createVerifier(server), owner.id)).toMatchObject({ listings: [{ id }] });
  },

  async listListingReports(server, callMethod) {
    const report = await createListingReport(server);
    expect(await callMethod(await createVerifier(server))).toEqual({ listingReports: [report], nextCursor: null });
  },

  async dismissListingReport(server, callMethod) {
    const { id } = await createListingReport(server);
    await callMethod(await createVerifier(server), id);
    expect(await callApiAsVerifier(server, 'GET', '/listing-reports')).toMatchObject({ listingReports: [] });
  },

  async takeDownListing(server, callMethod) {
    const listing = await createApprovedListing(server);
    await callMethod(await createVerifier(server), listing.id, { reason: REASON });
    expect(await getListing(server, listing)).toMatchObject({ status: 'rejected', rejectReason: REASON });
  },

  async listSuspensions(server, callMethod) {
    const { id } = await createSuspendedLister(server);
    expect(await callMethod(await createVerifier(server))).toMatchObject({ suspensions: [{ userId: id }] });
  },

  async suspendLister(server, callMethod) {
    const lister = await createUser(server);
    await callMethod(await createVerifier(server), lister.id, { reason: REASON });
    expect(await callApi(server, lister, 'GET', '/account')).toMatchObject({ suspensionReason: REASON });
  },

  async liftSuspension(server, callMethod) {
    const lister = await createSuspendedLister(server);
    await callMethod(await createVerifier(server), lister.id, { reason: 'Ownership was proven.' });
    expect(await callApi(server, lister, 'GET', '/account')).toMatchObject({ suspensionReason: null });
  },
};
