import { expect } from 'vitest';
import { createPaidBooking, createPendingBooking, editListing, getBooking } from '../support/factories.ts';
import { createUnreachableBooking, registerPaybill } from '../support/paybill-factories.ts';
import { createCancelledBooking, createTimedOutBooking } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

it('offers Paybill when the prompt did not arrive', async ({ server }) => {
  await registerPaybill(server);

  const { id, paybill } = await createUnreachableBooking(server);

  expect(paybill).toEqual({ businessNumber: '174379', accountNumber: id, amountKes: 200 });
});

it('does not offer it before the registration', async ({ server }) => {
  expect((await createUnreachableBooking(server)).paybill).toBeNull();
});

it.for([
  ['cancelled', createCancelledBooking],
  ['timed out', createTimedOutBooking],
])('does not offer it for a prompt that was %s', async ([, createBooking], { server }) => {
  await registerPaybill(server);

  expect((await createBooking(server)).paybill).toBeNull();
});

it('does not offer it while an earlier attempt is inconclusive', async ({ server }) => {
  await registerPaybill(server);
  const { seeker, bookedListing } = await createTimedOutBooking(server);

  expect((await createUnreachableBooking(server, { seeker, listing: bookedListing })).paybill).toBeNull();
});

it.for([
  ['the seeker starts another attempt', (server, listing, seeker) => createPendingBooking(server, { listing, seeker })],
  ['another seeker reserves the listing', (server, listing) => createPaidBooking(server, { listing })],
  ['the terms change', (server, listing) => editListing(server, listing, { toilet: 'shared' })],
  ['45 minutes pass', (server) => server.clock.advanceTime({ minutes: 45 })],
])('withdraws it when %s', async ([, causeChange], { server }) => {
  await registerPaybill(server);
  const booking = await createUnreachableBooking(server);

  await causeChange(server, booking.bookedListing, booking.seeker);

  expect((await getBooking(server, booking)).paybill).toBeNull();
});
