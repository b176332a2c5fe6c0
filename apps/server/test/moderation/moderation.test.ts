import { describe, expect } from 'vitest';
import {
  approveListing,
  callApi,
  callApiAsVerifier,
  createApprovedListing,
  createPendingListing,
  createUser,
  createVerifier,
  searchListingIds,
} from '../support/factories.ts';
import { getListing } from '../support/listing-requests.ts';
import {
  liftSuspension,
  listReviewQueue,
  reportListing,
  suspendLister,
  takeDownListing,
} from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

async function listListingReports(server) {
  return (await callApiAsVerifier(server, 'GET', '/listing-reports')).listingReports;
}

async function createReportedListing(server, overrides) {
  const listing = await createApprovedListing(server, overrides);
  await reportListing(server, await createUser(server), listing);
  return listing;
}

describe('listing reports', () => {
  it('lists an open report with its listing and note', async ({ server }) => {
    const listing = await createApprovedListing(server);
    const reporter = await createUser(server);

    await reportListing(server, reporter, listing, 'They asked for a deposit.');

    expect(await listListingReports(server)).toMatchObject([
      { listingId: listing.id, listing: { title: listing.title }, note: 'They asked for a deposit.' },
    ]);
  });

  it('leaves a reported listing in Browse', async ({ server }) => {
    const listing = await createReportedListing(server);

    expect(await searchListingIds(server)).toEqual([listing.id]);
  });

  it('closes only the report that a verifier dismisses', async ({ server }) => {
    await reportListing(server, await createUser(server), await createReportedListing(server));
    const [dismissedReport, otherReport] = await listListingReports(server);

    await callApiAsVerifier(server, 'POST', `/listing-reports/${dismissedReport.id}/dismiss`);

    expect(await listListingReports(server)).toEqual([otherReport]);
  });

  it('does not let a verifier dismiss a report of their own listing', async ({ server }) => {
    const { owner } = await createReportedListing(server, { owner: await createVerifier(server) });
    const [report] = await listListingReports(server);

    const { body } = await server.sendRequest(owner, 'POST', `/listing-reports/${report.id}/dismiss`);

    expect(body.code).toBe('conflict_of_interest');
  });

  it.for([
    ['a takedown', takeDownListing],
    ["the listing's deletion", (server, { id, owner }) => callApi(server, owner, 'DELETE', `/listings/${id}`)],
  ])('closes the reports after %s', async ([, removeListing], { server }) => {
    await removeListing(server, await createReportedListing(server));

    expect(await listListingReports(server)).toEqual([]);
  });
});

describe('blocking a lister', () => {
  it("hides all of that lister's listings from that user only", async ({ server }) => {
    const { id, owner } = await createApprovedListing(server);
    await createApprovedListing(server, { owner });
    const otherListing = await createApprovedListing(server);
    const seeker = await createUser(server);

    await callApi(server, seeker, 'POST', `/listings/${id}/block-owner`);

    expect(await searchListingIds(server, {}, seeker)).toEqual([otherListing.id]);
    expect(await searchListingIds(server)).toHaveLength(3);
  });

  it('is reversible', async ({ server }) => {
    const { id } = await createApprovedListing(server);
    const seeker = await createUser(server);
    await callApi(server, seeker, 'POST', `/listings/${id}/block-owner`);

    await callApi(server, seeker, 'DELETE', '/account/blocked-users');

    expect(await searchListingIds(server, {}, seeker)).toEqual([id]);
  });
});

describe('takedown', () => {
  it("returns 403 for the verifier's own listing", async ({ server }) => {
    const { id, owner } = await createApprovedListing(server, { owner: await createVerifier(server) });

    const response = await server.sendRequest(owner, 'POST', `/listings/${id}/take-down`, { reason: 'Let.' });

    expect(response).toMatchObject({ status: 403, body: { code: 'conflict_of_interest' } });
  });

  it('makes the listing rejected, with the reason', async ({ server }) => {
    const listing = await createApprovedListing(server);

    await takeDownListing(server, listing, 'This is a hotel.');

    expect(await getListing(server, listing)).toMatchObject({
      status: 'rejected',
      availability: 'unavailable',
      rejectReason: 'This is a hotel.',
    });
  });
});

describe('suspension', () => {
  it("removes the lister's listings from Browse and from the review queue", async ({ server }) => {
    const { owner } = await createApprovedListing(server);
    await createPendingListing(server, { owner });

    await suspendLister(server, owner);

    expect(await searchListingIds(server)).toEqual([]);
    expect(await listReviewQueue(server)).toEqual([]);
  });

  it('refuses a new listing', async ({ server }) => {
    const owner = await createUser(server);
    await suspendLister(server, owner);

    await expect(createPendingListing(server, { owner })).rejects.toThrow('lister_suspended');
  });

  it('refuses the approval of an earlier listing', async ({ server }) => {
    const listing = await createPendingListing(server);
    await suspendLister(server, listing.owner);

    await expect(approveListing(server, listing)).rejects.toThrow('lister_suspended');
  });

  it('is listed for verifiers with its reason', async ({ server }) => {
    const lister = await createUser(server);
    await suspendLister(server, lister, 'Fake listings.');

    const { suspensions } = await callApiAsVerifier(server, 'GET', '/suspensions');

    expect(suspensions).toMatchObject([{ userId: lister.id, reason: 'Fake listings.' }]);
  });

  it('returns the listings to the review queue when it is lifted', async ({ server }) => {
    const { id, owner } = await createApprovedListing(server);
    await suspendLister(server, owner);

    await liftSuspension(server, owner);

    expect(await listReviewQueue(server)).toMatchObject([{ id }]);
  });
});

it('records each moderation decision with its reason', async ({ server }) => {
  const listing = await createPendingListing(server);
  await takeDownListing(server, listing, 'Copied photos.');
  await suspendLister(server, listing.owner, 'Fake listings.');
  await liftSuspension(server, listing.owner, 'Ownership was proven.');

  const decisions = await server.database.selectFrom('moderationDecisions').selectAll().orderBy('id').execute();

  expect(decisions).toMatchObject([
    { action: 'take_down', reason: 'Copied photos.' },
    { action: 'suspend', reason: 'Fake listings.' },
    { action: 'lift_suspension', reason: 'Ownership was proven.' },
  ]);
});
