import { expect } from 'vitest';
import { callApi, getBooking, listNotificationTypes } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { createViewingBooking, recordOutcome } from '../support/viewing-factories.ts';

it('is due at the end of the slot', async ({ server }) => {
  expect((await createViewingBooking(server)).outcomeDueAt).toBe('2027-01-09T13:00:00.000Z');
});

it('keeps the booking active after took_it', async ({ server }) => {
  const { body } = await recordOutcome(server, await createViewingBooking(server), { outcome: 'took_it' });

  expect(body).toMatchObject({ status: 'paid', outcome: 'took_it', outcomeDueAt: null });
});

it('notifies the lister once of a repeated took_it', async ({ server }) => {
  const booking = await createViewingBooking(server);
  await recordOutcome(server, booking, { outcome: 'took_it' });

  const { body } = await recordOutcome(server, booking, { outcome: 'took_it' });

  expect(body).toMatchObject({ status: 'paid', outcome: 'took_it' });
  expect(await listNotificationTypes(server, booking.bookedListing.owner)).toEqual([
    'let_requested',
    'listing_booked',
    'listing_approved',
  ]);
});

it('treats Mark let after took_it as let to the seeker', async ({ server }) => {
  const booking = await createViewingBooking(server);
  await recordOutcome(server, booking, { outcome: 'took_it' });

  await callApi(server, booking.bookedListing.owner, 'POST', `/listings/${booking.listingId}/mark-let`, {});

  expect((await getBooking(server, booking)).endReason).toBe('let_to_seeker');
  expect(await listNotificationTypes(server, booking.seeker)).toEqual(['let_to_seeker', 'payment_confirmed']);
});

it('releases the booking after not_for_me', async ({ server }) => {
  const { body } = await recordOutcome(server, await createViewingBooking(server), { outcome: 'not_for_me' });

  expect(body).toMatchObject({ status: 'expired', endReason: 'released' });
});

it.for([
  ['could_not_view', 200],
  ['not_for_me', 409],
])('answers took_it after %s with %i', async ([outcome, expectedStatus], { server }) => {
  const booking = await createViewingBooking(server);
  await recordOutcome(server, booking, { outcome });

  expect((await recordOutcome(server, booking, { outcome: 'took_it' })).status).toBe(expectedStatus);
});

it.for([
  [8, 200],
  [9, 409],
])('answers an outcome %i days after the payment with %i', async ([days, expectedStatus], { server }) => {
  const booking = await createViewingBooking(server);
  server.clock.advanceTime({ days });

  expect((await recordOutcome(server, booking, { outcome: 'not_for_me' })).status).toBe(expectedStatus);
});
