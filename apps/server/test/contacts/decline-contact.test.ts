import { describe, expect } from 'vitest';
import { eraseDeletedAccounts } from '../../src/modules/privacy/erasure-service.ts';
import { CARETAKER, createListingWithContactLink, getOwnDetails, LANDLORD } from '../support/contact-factories.ts';
import { eraseAccount } from '../support/erase-account.ts';
import {
  approveListing,
  callApi,
  callApiAsVerifier,
  createApprovedListing,
  createPendingBooking,
  createPendingListing,
  createUser,
  createVerifier,
  editListing,
  getBooking,
  listNotificationTypes,
  requestDeletion,
  searchListingIds,
} from '../support/factories.ts';
import { listTablesContaining } from '../support/list-tables-containing.ts';
import { getListing, markListingAvailable, markListingLet } from '../support/listing-requests.ts';
import { getListingReview } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';
import { signIn } from '../support/sign-in-requests.ts';
import { createLinkedBooking, createViewingBooking, requestLinkPage } from '../support/viewing-factories.ts';

async function createApprovedListingWithLink(server, contacts = [CARETAKER, LANDLORD]) {
  return approveListing(server, await createListingWithContactLink(server, { contacts }));
}

function declineContact(server, { linkPath }) {
  return requestLinkPage(server, linkPath, { answer: 'decline' });
}

async function createDeclinedListing(server, contacts) {
  const listing = await createApprovedListingWithLink(server, contacts);
  await declineContact(server, listing);
  return { ...listing, ...(await getListing(server, listing)) };
}

async function requestApproval(server, { id, version }) {
  return server.sendRequest(await createVerifier(server), 'POST', `/listings/${id}/review`, { version, approve: true });
}

describe('the listing', () => {
  it('loses the number in every table', async ({ server }) => {
    await createDeclinedListing(server);

    expect(await listTablesContaining(server, CARETAKER.phone)).toEqual([]);
  });

  it('returns to review', async ({ server }) => {
    expect(await getListingReview(server, await createDeclinedListing(server))).toMatchObject({
      listing: { status: 'pending' },
      queueReason: 'contact_declined',
    });
  });

  it('shows a verifier who declined', async ({ server }) => {
    const { id } = await createDeclinedListing(server);

    expect(await callApiAsVerifier(server, 'GET', `/listings/${id}/unlocked`)).toMatchObject({
      contacts: [LANDLORD],
      declinedContacts: [{ name: CARETAKER.name, role: 'caretaker' }],
    });
  });

  it('no longer names who declined after its next approval', async ({ server }) => {
    const listing = await approveListing(server, await createDeclinedListing(server));

    expect((await getOwnDetails(server, listing)).declinedContacts).toEqual([]);
  });

  it("leaves Browse with the lister's other listings that name the number, and no others", async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);
    await createApprovedListing(server, { owner: listing.owner });
    const listingWithoutNumber = await createApprovedListing(server, { owner: listing.owner, contacts: [LANDLORD] });
    const otherListerListing = await createApprovedListing(server);

    await declineContact(server, listing);

    expect((await searchListingIds(server)).toSorted()).toEqual(
      [listingWithoutNumber.id, otherListerListing.id].toSorted(),
    );
  });

  it('refuses an approval of the version before the refusal', async ({ server }) => {
    const listing = await createListingWithContactLink(server, { contacts: [CARETAKER, LANDLORD] });

    await declineContact(server, listing);

    expect((await requestApproval(server, listing)).body.code).toBe('listing_changed');
  });

  it('cannot be approved without a contact', async ({ server }) => {
    const listing = await createDeclinedListing(server, [CARETAKER]);

    expect((await requestApproval(server, listing)).body.code).toBe('listing_has_no_contact');
  });

  it('can be approved once the lister adds another contact', async ({ server }) => {
    const listing = await editListing(server, await createDeclinedListing(server, [CARETAKER]), {
      contacts: [LANDLORD],
    });

    expect((await requestApproval(server, listing)).body.status).toBe('approved');
  });

  it('needs a review when it was let and is offered again', async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);
    await markListingLet(server, listing);

    await declineContact(server, listing);

    const { status } = await markListingAvailable(server, listing);
    expect(status).toBe('pending');
  });
});

describe('the lister', () => {
  it('is notified once for concurrent submissions', async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);

    await Promise.all([declineContact(server, listing), declineContact(server, listing)]);
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, listing.owner)).toEqual(['contact_declined', 'listing_approved']);
    expect(server.inbox.listTexts(listing.owner.phone)).toEqual([expect.stringContaining('removed their number')]);
  });

  it('cannot add the number again', async ({ server }) => {
    const { owner, id, input } = await createDeclinedListing(server);

    const { body } = await server.sendRequest(owner, 'PUT', `/listings/${id}`, input);

    expect(body.fieldErrors).toEqual({ 'contacts.0.phone': expect.stringContaining('Joseph Mwangi declined') });
  });

  it('cannot add it from a new account with the same number', async ({ server }) => {
    const { owner } = await createDeclinedListing(server);
    await eraseAccount(server, owner);

    const newOwner = await signIn(server, owner.phone);

    await expect(createPendingListing(server, { owner: newOwner })).rejects.toThrow('declined');
  });

  it('can add it after the contact allows it again', async ({ server }) => {
    const listing = await createDeclinedListing(server);

    await requestLinkPage(server, listing.linkPath, { answer: 'confirm' });
    await editListing(server, listing, { contacts: [CARETAKER] });

    expect((await getOwnDetails(server, listing)).contactAnswers).toMatchObject([{ status: 'confirmed' }]);
  });
});

describe('an active booking', () => {
  it('continues with the other contacts only', async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);
    const { seeker } = await createViewingBooking(server, { listing });

    await declineContact(server, listing);

    expect((await callApi(server, seeker, 'GET', `/listings/${listing.id}/unlocked`)).contacts).toEqual([LANDLORD]);
  });

  it('keeps the number as evidence for a verifier', async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);
    const { id } = await createViewingBooking(server, { listing });

    await declineContact(server, listing);

    const { contacts } = await callApiAsVerifier(server, 'GET', `/listings/${listing.id}/unlocked?bookingId=${id}`);
    expect(contacts).toEqual([CARETAKER, LANDLORD]);
  });

  it('sends its queued SMS to the other contacts only', async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);
    await createViewingBooking(server, { listing });

    await declineContact(server, listing);
    await server.runQueuedJobs();

    expect(server.inbox.listTexts(CARETAKER.phone).join()).not.toContain('reserved');
    expect(server.inbox.listTexts(LANDLORD.phone).join()).toContain('reserved');
  });

  it("ends the contact's link to the seeker", async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);
    const booking = await createLinkedBooking(server, { listing });

    await declineContact(server, listing);

    expect((await requestLinkPage(server, booking.linkPath)).status).toBe(410);
  });

  it('is disputed when the listing has no contact left', async ({ server }) => {
    const listing = await createApprovedListingWithLink(server, [CARETAKER]);
    const booking = await createViewingBooking(server, { listing });

    await declineContact(server, listing);

    expect((await getBooking(server, booking)).status).toBe('disputed');
  });
});

it('disputes a payment that was in progress', async ({ server }) => {
  const listing = await createApprovedListingWithLink(server);
  const booking = await createPendingBooking(server, { listing });

  await declineContact(server, listing);
  await server.daraja.answerPrompt(booking.id, 0);

  expect((await getBooking(server, booking)).status).toBe('disputed');
});

describe('personal data', () => {
  it("exports the answers on a lister's listings", async ({ server }) => {
    const { owner } = await createDeclinedListing(server);

    expect((await callApi(server, owner, 'GET', '/account/data')).listings).toMatchObject([
      { contactAnswers: [{ phone: LANDLORD.phone, status: 'waiting' }], declinedContacts: [{ name: CARETAKER.name }] },
    ]);
  });

  it("exports a contact's own answers", async ({ server }) => {
    await createDeclinedListing(server);
    const contact = await createUser(server, { phone: CARETAKER.phone });

    expect((await callApi(server, contact, 'GET', '/account/data')).contactRequests).toMatchObject([
      { status: 'declined' },
    ]);
  });

  it("omits the number from a seeker's export", async ({ server }) => {
    const listing = await createApprovedListingWithLink(server);
    const { seeker } = await createViewingBooking(server, { listing });

    await declineContact(server, listing);

    expect(JSON.stringify(await callApi(server, seeker, 'GET', '/account/data'))).not.toContain(CARETAKER.phone);
  });

  it.for([
    [0, [{ status: 'declined' }]],
    [366, []],
  ])("keeps %i days after the lister's deletion only %j", async ([days, expectedRows], { server }) => {
    await requestDeletion(server, (await createDeclinedListing(server)).owner);
    server.clock.advanceTime({ days });

    await eraseDeletedAccounts(server.dependencies);

    expect(await server.database.selectFrom('contactConfirmations').select('status').execute()).toEqual(expectedRows);
    expect(await listTablesContaining(server, CARETAKER.name)).toEqual([]);
  });
});
