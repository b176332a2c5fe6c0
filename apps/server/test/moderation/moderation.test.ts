import { describe, expect } from 'vitest';
import {
  approveListing,
  callApiAsVerifier,
  createApprovedListing,
  createPendingListing,
  createUser,
  createVerifier,
  searchListingIds,
} from '../support/factories.ts';
import { getListing } from '../support/listing-requests.ts';
import { liftSuspension, listReviewQueue, suspendLister, takeDownListing } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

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
