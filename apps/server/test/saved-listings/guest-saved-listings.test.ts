import { MAX_SAVED_LISTING_COUNT, MAX_SAVED_NOTE_LENGTH } from '@house-hunting/domain/search/saved-search-schemas';
import { describe, expect } from 'vitest';
import { callApi, createApprovedListing, createPendingListing, createUser, editListing } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { deleteListing } from '../support/listing-requests.ts';
import { KILIMANI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

async function listSummaries(server, listings) {
  const query = listings.map(({ id }) => `ids=${id}`).join('&');
  return (await callApi(server, null, 'GET', `/listing-summaries?${query}`)).savedListings;
}

function mergeListings(server, user, listings) {
  const savedListings = listings.map(({ id, note = '' }) => ({ id, note }));
  return callApi(server, user, 'POST', '/saved-listings/merge', { savedListings });
}

async function createDeletedListing(server) {
  const listing = await createApprovedListing(server);
  await deleteListing(server, listing);
  return listing;
}

describe('listing summaries', () => {
  it('are in the requested order', async ({ server }) => {
    const first = await createApprovedListing(server);
    const second = await createApprovedListing(server);

    expect(await listSummaries(server, [second, first])).toMatchObject([{ id: second.id }, { id: first.id }]);
  });

  it('show the approved terms while an edit awaits review', async ({ server }) => {
    const listing = await createApprovedListing(server);

    await editListing(server, listing, KILIMANI);

    expect(await listSummaries(server, [listing])).toMatchObject([{ areaName: 'Ruaka', isUnderReview: true }]);
  });

  it("omit a saver's note", async ({ server }) => {
    const listing = await createApprovedListing(server);
    await mergeListings(server, await createUser(server), [{ id: listing.id, note: 'Close to Mum' }]);

    expect(await listSummaries(server, [listing])).toMatchObject([{ note: '' }]);
  });

  it('omit unpublished and deleted listings', async ({ server }) => {
    const listings = [await createPendingListing(server), await createDeletedListing(server)];

    expect(await listSummaries(server, listings)).toEqual([]);
  });
});

describe('merging', () => {
  it("puts the guest's listings above the account's, in their order", async ({ server }) => {
    const user = await createUser(server);
    const [ownId, firstId, secondId] = await insertListingCopies(server, await createApprovedListing(server), [
      {},
      {},
      {},
    ]);
    await callApi(server, user, 'PUT', `/saved-listings/${ownId}`);
    server.clock.advanceTime({ minutes: 1 });

    const { savedListings } = await mergeListings(server, user, [{ id: firstId }, { id: secondId }]);

    expect(savedListings.map(({ id }) => id)).toEqual([firstId, secondId, ownId]);
  });

  it("appends the guest's note to the account's once", async ({ server }) => {
    const user = await createUser(server);
    const { id } = await createApprovedListing(server);
    await callApi(server, user, 'PUT', `/saved-listings/${id}/note`, { note: 'Close to Mum' });
    await mergeListings(server, user, [{ id, note: 'Noisy road' }]);

    const { savedListings } = await mergeListings(server, user, [{ id, note: 'Noisy road' }]);

    expect(savedListings).toMatchObject([{ id, note: 'Close to Mum\nNoisy road' }]);
  });

  it('does not split an emoji when it truncates the merged note', async ({ server }) => {
    const user = await createUser(server);
    const { id } = await createApprovedListing(server);
    const accountNote = 'a'.repeat(MAX_SAVED_NOTE_LENGTH - 4);
    await callApi(server, user, 'PUT', `/saved-listings/${id}/note`, { note: accountNote });

    const { savedListings } = await mergeListings(server, user, [{ id, note: 'ok👍' }]);

    expect(savedListings[0].note).toBe(`${accountNote}\nok`);
  });

  it('skips unpublished and deleted listings', async ({ server }) => {
    const listings = [await createPendingListing(server), await createDeletedListing(server)];

    expect(await mergeListings(server, await createUser(server), listings)).toEqual({
      savedListings: [],
      excessCount: 0,
    });
  });

  async function mergeNewListings(server, user, count) {
    const copyIds = await insertListingCopies(server, await createApprovedListing(server), Array(count).fill({}));
    return mergeListings(
      server,
      user,
      copyIds.map((id) => ({ id })),
    );
  }

  it("keeps a guest's full list beside a full account", async ({ server }) => {
    const user = await createUser(server);
    await mergeNewListings(server, user, MAX_SAVED_LISTING_COUNT);

    const { savedListings, excessCount } = await mergeNewListings(server, user, MAX_SAVED_LISTING_COUNT);

    expect([savedListings.length, excessCount]).toEqual([2 * MAX_SAVED_LISTING_COUNT, 0]);
  });

  it('accepts a repeated save in an account above the limit', async ({ server }) => {
    const user = await createUser(server);
    await mergeNewListings(server, user, MAX_SAVED_LISTING_COUNT);
    const { savedListings } = await mergeNewListings(server, user, 1);

    expect((await server.sendRequest(user, 'PUT', `/saved-listings/${savedListings[0].id}`)).status).toBe(204);
  });

  it('counts the listings beyond twice the limit', async ({ server }) => {
    const user = await createUser(server);
    await mergeNewListings(server, user, MAX_SAVED_LISTING_COUNT);
    await mergeNewListings(server, user, MAX_SAVED_LISTING_COUNT);

    expect((await mergeNewListings(server, user, 1)).excessCount).toBe(1);
  });
});
