import { MAX_SAVED_NOTE_LENGTH } from '@house-hunting/domain/search/saved-search-schemas';
import { describe, expect } from 'vitest';
import { eraseAccount } from '../support/erase-account.ts';
import { callApi, createApprovedListing, createPendingListing, createUser, editListing } from '../support/factories.ts';
import { listTablesContaining } from '../support/list-tables-containing.ts';
import { deleteListing } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';

const NOTE = 'Close to Mum. Call Otieno on 0722 000 111.';

function setNote(server, user, listing, note) {
  return server.sendRequest(user, 'PUT', `/saved-listings/${listing.id}/note`, { note });
}

async function createAnnotatedListing(server, overrides = {}) {
  const listing = await createApprovedListing(server, overrides);
  const seeker = await createUser(server);
  await callApi(server, seeker, 'PUT', `/saved-listings/${listing.id}`);
  await setNote(server, seeker, listing, NOTE);
  return { listing, seeker };
}

async function listNotes(server, user) {
  const { savedListings } = await callApi(server, user, 'GET', '/saved-listings');
  return savedListings.map(({ note }) => note);
}

describe('a note', () => {
  it('is returned only to its author', async ({ server }) => {
    const { listing, seeker } = await createAnnotatedListing(server);
    const otherSeeker = await createUser(server);

    await setNote(server, otherSeeker, listing, 'Too far');

    expect(await listNotes(server, seeker)).toEqual([NOTE]);
    expect(await listNotes(server, otherSeeker)).toEqual(['Too far']);
  });

  it('is removed by an empty text, and the listing stays saved', async ({ server }) => {
    const { listing, seeker } = await createAnnotatedListing(server);

    await setNote(server, seeker, listing, ' ');

    expect(await listNotes(server, seeker)).toEqual(['']);
  });

  it('remains when the listing is saved a second time', async ({ server }) => {
    const { listing, seeker } = await createAnnotatedListing(server);

    await callApi(server, seeker, 'PUT', `/saved-listings/${listing.id}`);

    expect(await listNotes(server, seeker)).toEqual([NOTE]);
  });

  it('can be edited after the owner deletes the listing', async ({ server }) => {
    const { listing, seeker } = await createAnnotatedListing(server);
    await deleteListing(server, listing);

    await setNote(server, seeker, listing, 'Ask about the next block');

    expect(await listNotes(server, seeker)).toEqual(['Ask about the next block']);
  });

  it('is refused beyond the maximum length', async ({ server }) => {
    const { listing, seeker } = await createAnnotatedListing(server);

    const { status } = await setNote(server, seeker, listing, 'a'.repeat(MAX_SAVED_NOTE_LENGTH + 1));

    expect(status).toBe(422);
  });

  it('is in the data export', async ({ server }) => {
    const { seeker } = await createAnnotatedListing(server);

    expect(await callApi(server, seeker, 'GET', '/account/data')).toMatchObject({ savedListings: [{ note: NOTE }] });
  });

  it('is erased with the account', async ({ server }) => {
    const { seeker } = await createAnnotatedListing(server);
    await eraseAccount(server, seeker);

    expect(await listTablesContaining(server, NOTE)).toEqual([]);
  });
});

describe('a note for a listing that is not saved', () => {
  it.for([
    { note: NOTE, expectedNotes: [NOTE] },
    { note: '', expectedNotes: [] },
  ])('saves the listing unless it is empty: note=$note', async ({ note, expectedNotes }, { server }) => {
    const seeker = await createUser(server);

    await setNote(server, seeker, await createApprovedListing(server), note);

    expect(await listNotes(server, seeker)).toEqual(expectedNotes);
  });

  it('returns 404 when the listing was never approved', async ({ server }) => {
    const { status } = await setNote(server, await createUser(server), await createPendingListing(server), NOTE);

    expect(status).toBe(404);
  });
});

it('returns the approved terms for a comparison while an edit awaits review', async ({ server }) => {
  const terms = { monthlyChargesKes: 500, depositKes: 24_000, toilet: 'private', floor: 3, hasLift: false };
  const { listing, seeker } = await createAnnotatedListing(server, terms);

  await editListing(server, listing, { rentKes: 20_000, monthlyChargesKes: 9000, depositKes: 1000 });

  expect(await callApi(server, seeker, 'GET', '/saved-listings')).toMatchObject({ savedListings: [{ terms }] });
});
