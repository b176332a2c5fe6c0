import { expect } from 'vitest';
import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  createPendingListing,
  createUser,
  listNotificationTypes,
} from '../support/factories.ts';
import { liftSuspension, rejectListing, suspendLister, takeDownListing } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

function getFeed(server, user, query = {}) {
  return callApi(server, user, 'GET', `/notifications?${new URLSearchParams(query)}`);
}

it("lists a lister's events, newest first", async ({ server }) => {
  const { bookedListing } = await createPaidBooking(server);
  await takeDownListing(server, bookedListing);
  await suspendLister(server, bookedListing.owner);
  await liftSuspension(server, bookedListing.owner);

  expect(await listNotificationTypes(server, bookedListing.owner)).toEqual([
    'suspension_lifted',
    'account_suspended',
    'listing_taken_down',
    'listing_booked',
    'listing_approved',
  ]);
});

it("identifies a payment's booking and listing", async ({ server }) => {
  const { id, seeker, bookedListing } = await createPaidBooking(server);

  expect((await getFeed(server, seeker)).notifications).toMatchObject([
    { type: 'payment_confirmed', bookingId: id, listingId: bookedListing.id, listingTitle: bookedListing.title },
  ]);
});

it("includes a rejection's reason", async ({ server }) => {
  const listing = await createPendingListing(server);

  await rejectListing(server, listing, 'The pin is on a road.');

  expect((await getFeed(server, listing.owner)).notifications).toMatchObject([
    { type: 'listing_rejected', note: 'The pin is on a road.' },
  ]);
});

it('continues from a cursor after a newer notification arrives', async ({ server }) => {
  const { id, owner } = await createApprovedListing(server);
  await createApprovedListing(server, { owner });
  const { nextCursor } = await getFeed(server, owner, { limit: 1 });
  await createApprovedListing(server, { owner });

  expect(await getFeed(server, owner, { cursor: nextCursor })).toMatchObject({
    notifications: [{ listingId: id }],
    nextCursor: null,
  });
});

it('marks as read only the notifications up to lastId', async ({ server }) => {
  const { owner } = await createApprovedListing(server);
  const { notifications } = await getFeed(server, owner);
  await createApprovedListing(server, { owner });

  await callApi(server, owner, 'POST', '/notifications/mark-read', { lastId: notifications[0].id });

  expect(await getFeed(server, owner)).toMatchObject({
    notifications: [{ isRead: false }, { isRead: true }],
    unreadCount: 1,
  });
});

it("does not mark another user's notifications as read", async ({ server }) => {
  const { owner } = await createApprovedListing(server);

  await callApi(server, await createUser(server), 'POST', '/notifications/mark-read', {
    lastId: Number.MAX_SAFE_INTEGER,
  });

  expect((await getFeed(server, owner)).unreadCount).toBe(1);
});
