import { describe, expect } from 'vitest';
import { callApi, createDispute, getBooking, listNotificationTypes, resolveDispute } from '../support/factories.ts';
import { suspendLister } from '../support/moderation-requests.ts';
import { releaseBooking } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import { answerViewing, createViewingBooking } from '../support/viewing-factories.ts';

const END_ACTIONS = {
  release: releaseBooking,
  'Mark let': (server, { id, bookedListing }) =>
    callApi(server, bookedListing.owner, 'POST', `/bookings/${id}/mark-let`, { isLetToSeeker: false }),
  refund: async (server, booking) => resolveDispute(server, await createDispute(server, booking), { refund: true }),
  suspension: (server, { bookedListing }) => suspendLister(server, bookedListing.owner),
};

describe.for(Object.entries(END_ACTIONS))('%s', ([, endBooking]) => {
  it('ends the viewing', async ({ server }) => {
    const booking = await createViewingBooking(server);

    await endBooking(server, booking);

    expect(await getBooking(server, booking)).toMatchObject({ viewing: null, answerDueAt: null, outcomeDueAt: null });
  });

  it('notifies the lister', async ({ server }) => {
    const booking = await createViewingBooking(server);

    await endBooking(server, booking);

    expect(await listNotificationTypes(server, booking.bookedListing.owner)).toContain('viewing_cancelled');
  });
});

it('ends the viewing at expiresAt, before any job runs', async ({ server }) => {
  const booking = await createViewingBooking(server);

  server.clock.setTime(booking.expiresAt);

  expect((await getBooking(server, booking)).viewing).toBeNull();
  expect((await answerViewing(server, booking)).body.code).toBe('booking_not_active');
});

it('does not cancel a slot that has ended', async ({ server }) => {
  const booking = await createViewingBooking(server);
  server.clock.advanceTime({ hours: 7 });

  await releaseBooking(server, booking);

  expect(await listNotificationTypes(server, booking.bookedListing.owner)).not.toContain('viewing_cancelled');
});
