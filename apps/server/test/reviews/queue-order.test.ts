import { describe, expect } from 'vitest';
import {
  approveListing,
  callApiAsVerifier,
  createApprovedListing,
  createPendingListing,
  createUser,
  editListing,
} from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { listReviewQueue, reportListing } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

/** Submits `count` listings from one account. */
async function createAgentListings(server, count) {
  const listings = [await createPendingListing(server)];
  const { owner, input } = listings[0];
  while (listings.length < count)
    listings.push(await createPendingListing(server, { owner, photoIds: input.photoIds }));
  return listings;
}

function getIds(items) {
  return items.map((item) => item.id);
}

describe('the listing queue', () => {
  it("puts another account's listing second, after 150 from an agent", async ({ server }) => {
    await createAgentListings(server, 150);
    server.clock.advanceTime({ minutes: 5 });

    const listing = await createPendingListing(server);

    expect(getIds(await listReviewQueue(server)).indexOf(listing.id)).toBe(1);
  });

  it("advances an agent's waiting listings by one an hour", async ({ server }) => {
    const agentListings = await createAgentListings(server, 3);
    server.clock.advanceTime({ minutes: 90 });

    const listing = await createPendingListing(server);

    expect(getIds(await listReviewQueue(server))).toEqual(getIds(agentListings.toSpliced(2, 0, listing)));
  });

  it("puts an edited listing behind its owner's waiting listings", async ({ server }) => {
    const approvedListing = await createApprovedListing(server);
    const waitingListing = await createPendingListing(server, { owner: approvedListing.owner });
    await editListing(server, approvedListing, { rentKes: 25_000 });
    server.clock.advanceTime({ minutes: 5 });

    const otherListing = await createPendingListing(server);

    expect(getIds(await listReviewQueue(server))).toEqual(getIds([waitingListing, otherListing, approvedListing]));
  });

  it('skips no listing when the first page is decided before the second is read', async ({ server }) => {
    const listings = await createAgentListings(server, 4);
    const { nextCursor } = await callApiAsVerifier(server, 'GET', '/review/listings?limit=2');
    await approveListing(server, listings[0]);
    await approveListing(server, listings[1]);

    const secondPage = await callApiAsVerifier(server, 'GET', `/review/listings?limit=2&cursor=${nextCursor}`);

    expect(getIds(secondPage.listings)).toEqual(getIds(listings.slice(2)));
  });
});

describe('the report queue', () => {
  /** Reports `count` listings concurrently from one account. */
  async function reportManyListings(server, count) {
    const listingIds = await insertListingCopies(server, await createApprovedListing(server), Array(count).fill({}));
    const reporter = await createUser(server);
    await Promise.all(listingIds.map((id) => reportListing(server, reporter, { id })));
  }

  it("puts another account's report second, after many from one account", async ({ server }) => {
    await reportManyListings(server, 55);
    server.clock.advanceTime({ minutes: 5 });

    await reportListing(server, await createUser(server), await createApprovedListing(server), 'The gate is locked.');

    const { listingReports } = await callApiAsVerifier(server, 'GET', '/listing-reports');
    expect(listingReports[1].note).toBe('The gate is locked.');
  });

  it('repeats no report on the second page', async ({ server }) => {
    await reportManyListings(server, 4);
    const firstPage = await callApiAsVerifier(server, 'GET', '/listing-reports?limit=2');

    const secondPage = await callApiAsVerifier(server, 'GET', `/listing-reports?cursor=${firstPage.nextCursor}`);

    expect(new Set(getIds([...firstPage.listingReports, ...secondPage.listingReports])).size).toBe(4);
    expect(secondPage.listingReports).toHaveLength(2);
  });
});
