import { expect } from 'vitest';
import { callApi } from '../support/factories.ts';
import { confirmVacancy } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';
import { createViewingBooking, recordOutcome } from '../support/viewing-factories.ts';

async function createTakenListing(server) {
  const booking = await createViewingBooking(server);
  server.clock.advanceTime({ hours: 4 });
  await recordOutcome(server, booking, { outcome: 'took_it' });
  return booking.bookedListing;
}

async function isReportedTaken(server, { owner }) {
  return (await callApi(server, owner, 'GET', '/account/listings')).listings[0].isReportedTaken;
}

it('is false while the booking is active', async ({ server }) => {
  expect(await isReportedTaken(server, await createTakenListing(server))).toBe(false);
});

it('is true after the booking expires without Mark let', async ({ server }) => {
  const listing = await createTakenListing(server);

  server.clock.advanceTime({ hours: 44 });

  expect(await isReportedTaken(server, listing)).toBe(true);
});

it('is false after the lister confirms the vacancy', async ({ server }) => {
  const listing = await createTakenListing(server);
  server.clock.advanceTime({ hours: 44 });

  await confirmVacancy(server, listing);

  expect(await isReportedTaken(server, listing)).toBe(false);
});
