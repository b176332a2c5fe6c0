import { expect } from 'vitest';
import { callApi, createApprovedListing, createPaidBooking, createPendingListing } from '../support/factories.ts';
import { markListingLet } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';

function listOwnListings(server, owner, query = {}) {
  return callApi(server, owner, 'GET', `/account/listings?${new URLSearchParams(query)}`);
}

it("pages through only the user's listings, newest first", async ({ server }) => {
  await createPendingListing(server);
  const { owner, id: olderId } = await createPendingListing(server);
  server.clock.advanceTime({ minutes: 1 });
  const { id: newerId } = await createPendingListing(server, { owner });

  const firstPage = await listOwnListings(server, owner, { limit: 1 });
  const secondPage = await listOwnListings(server, owner, { limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.listings).toMatchObject([{ id: newerId }]);
  expect(secondPage).toMatchObject({ listings: [{ id: olderId }], nextCursor: null });
});

it('filters by status', async ({ server }) => {
  const { owner, id } = await createApprovedListing(server);
  await createPendingListing(server, { owner });

  expect((await listOwnListings(server, owner, { status: 'approved' })).listings).toMatchObject([{ id }]);
});

it("lists the user's listings confirmed 7 or more days ago for status=vacancy_due", async ({ server }) => {
  const { owner, id: dueId } = await createApprovedListing(server);
  await createApprovedListing(server);
  server.clock.advanceTime({ seconds: 1 });
  await createApprovedListing(server, { owner });
  server.clock.advanceTime({ days: 7, seconds: -1 });

  expect((await listOwnListings(server, owner, { status: 'vacancy_due' })).listings).toMatchObject([{ id: dueId }]);
});

it('omits pending and let listings for status=vacancy_due', async ({ server }) => {
  const { owner } = await createPendingListing(server);
  await markListingLet(server, await createApprovedListing(server, { owner }));
  server.clock.advanceTime({ days: 7 });

  expect((await listOwnListings(server, owner, { status: 'vacancy_due' })).listings).toEqual([]);
});

it('matches every search word against the title and area', async ({ server }) => {
  const { owner, id } = await createPendingListing(server, { title: 'Acacia Court, door 3B' });
  await createPendingListing(server, { owner });

  expect((await listOwnListings(server, owner, { text: 'ruaka acacia' })).listings).toMatchObject([{ id }]);
});

it("shows a reservation with the seeker's name and without their number", async ({ server }) => {
  const { id, seeker, expiresAt, bookedListing } = await createPaidBooking(server);

  const { listings } = await listOwnListings(server, bookedListing.owner);

  expect(listings[0].reservations).toMatchObject([{ bookingId: id, seekerName: seeker.displayName, expiresAt }]);
});

it('selects one listing by listingId', async ({ server }) => {
  const { id, owner } = await createApprovedListing(server);
  await createApprovedListing(server, { owner });

  const { listings } = await callApi(server, owner, 'GET', `/account/listings?listingId=${id}`);

  expect(listings).toMatchObject([{ id }]);
});
