import { expect } from 'vitest';
import {
  callApi,
  callApiAsVerifier,
  createApprovedListing,
  createPendingListing,
  createUser,
  createVerifier,
  editListing,
} from '../support/factories.ts';
import { getListing } from '../support/listing-requests.ts';
import { liftSuspension, takeDownListing } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

const EXPECTED_TEXT = 'Move the pin to where the home is. It is in a forest.';
const EXPECTED_PARTS = { code: 'wrong_pin', note: 'It is in a forest.' };

async function createRejectedListing(server) {
  const listing = await createPendingListing(server);
  const body = { version: 1, approve: false, reasonCode: 'wrong_pin', reason: 'It is in a forest.' };
  await callApiAsVerifier(server, 'POST', `/listings/${listing.id}/review`, body);
  return listing;
}

async function createSuspendedLister(server) {
  const lister = await createUser(server);
  await callApiAsVerifier(server, 'POST', `/users/${lister.id}/suspend`, { reasonCode: 'fake_listings' });
  return lister;
}

it('gives a rejected listing the code, the note and their text', async ({ server }) => {
  const listing = await createRejectedListing(server);

  const expectedFields = { rejectReason: EXPECTED_TEXT, rejectReasonParts: EXPECTED_PARTS };
  expect(await getListing(server, listing)).toMatchObject(expectedFields);
  expect(await callApi(server, listing.owner, 'GET', '/account/listings')).toMatchObject({
    listings: [expectedFields],
  });
});

it("gives the lister's notification the code, the note and their text", async ({ server }) => {
  const { owner } = await createRejectedListing(server);

  const { notifications } = await callApi(server, owner, 'GET', '/notifications');

  expect(notifications).toMatchObject([{ note: EXPECTED_TEXT, noteParts: EXPECTED_PARTS }]);
});

it('clears the code when the listing is resubmitted', async ({ server }) => {
  const listing = await createRejectedListing(server);

  expect(await editListing(server, listing, {})).toMatchObject({ rejectReasonParts: null });
});

it('stores the code of a preset that release 1.0.0 sends as text', async ({ server }) => {
  const listing = await createApprovedListing(server);

  await takeDownListing(server, listing, 'This listing appears to be a scam.');

  expect((await getListing(server, listing)).rejectReasonParts).toEqual({ code: 'scam', note: '' });
});

it('gives a suspended account the code and its text', async ({ server }) => {
  const lister = await createSuspendedLister(server);

  expect(await callApi(server, lister, 'GET', '/account')).toMatchObject({
    suspensionReason: 'You posted listings that are not real.',
    suspensionReasonParts: { code: 'fake_listings', note: '' },
  });
});

it('clears the code when the suspension is lifted', async ({ server }) => {
  const lister = await createSuspendedLister(server);

  await liftSuspension(server, lister);

  expect(await callApi(server, lister, 'GET', '/account')).toMatchObject({ suspensionReasonParts: null });
});

it('refuses a suspension with neither a code nor a note', async ({ server }) => {
  const { id } = await createUser(server);

  const { body } = await server.sendRequest(await createVerifier(server), 'POST', `/users/${id}/suspend`, {
    reason: '',
  });

  expect(body.fieldErrors).toEqual({ reason: 'Give a reason' });
});
