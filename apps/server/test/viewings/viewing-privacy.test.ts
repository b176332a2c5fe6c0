import { expect } from 'vitest';
import { eraseAccount } from '../support/erase-account.ts';
import { callApi, createUser, requestDeletion } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { createLinkedBooking, recordOutcome, SATURDAY_AFTERNOON } from '../support/viewing-factories.ts';

async function createViewedBooking(server) {
  const booking = await createLinkedBooking(server);
  await recordOutcome(server, booking, { outcome: 'took_it', hadWater: true });
  return booking;
}

const listRows = ({ database }, table) => database.selectFrom(table).selectAll().execute();

it("exports a seeker's viewing history and answers", async ({ server }) => {
  const { id, listingId, seeker } = await createViewedBooking(server);

  expect(await callApi(server, seeker, 'GET', '/account/data')).toMatchObject({
    viewingEvents: [{ bookingId: id, type: 'requested', slot: SATURDAY_AFTERNOON }, { type: 'took_it' }],
    viewerFeedback: [{ listingId, hadWater: true, matchedPhotos: null }],
  });
});

it("stops counting a seeker's answers at the deletion request", async ({ server }) => {
  const { listingId, seeker } = await createViewedBooking(server);

  await requestDeletion(server, seeker);

  expect((await callApi(server, await createUser(server), 'GET', `/listings/${listingId}`)).viewerFeedback).toBeNull();
});

it("erases a seeker's answers", async ({ server }) => {
  await eraseAccount(server, (await createViewedBooking(server)).seeker);

  expect(await listRows(server, 'viewerFeedback')).toEqual([]);
});

it.for(['viewerFeedback', 'linkTokens'])("erases the %s of a lister's listings", async (table, { server }) => {
  await eraseAccount(server, (await createViewedBooking(server)).bookedListing.owner);

  expect(await listRows(server, table)).toEqual([]);
});
