import { describe, expect } from 'vitest';
import { sendDeferredContactRequests } from '../../src/modules/listings/contact-confirmations/request-confirmations.ts';
import { CARETAKER, createListingWithContactLink, getOwnDetails, LANDLORD } from '../support/contact-factories.ts';
import { callApi, createPaidBooking, createPendingListing, createUser, editListing } from '../support/factories.ts';
import { listSmsTexts } from '../support/list-sms-texts.ts';
import { it } from '../support/server-test.ts';
import { requestLinkPage } from '../support/viewing-factories.ts';

async function listAnswerStatuses(server, listing) {
  return (await getOwnDetails(server, listing)).contactAnswers.map(({ status }) => status);
}

/** Each listing has another lister. Returns the last one. */
async function createListingsNamingCaretaker(server, listingCount) {
  for (let index = 1; index < listingCount; index += 1) await createPendingListing(server);
  return createPendingListing(server);
}

describe('the request', () => {
  it('names the lister and has a link', async ({ server }) => {
    const { linkPath } = await createListingWithContactLink(server);

    expect(await listSmsTexts(server, CARETAKER)).toEqual([
      `House Hunting: Grace Wanjiru listed your number for a home to let. Confirm or remove it: ${server.url}${linkPath}`,
    ]);
  });

  it("skips the lister's own number", async ({ server }) => {
    const owner = await createUser(server);

    const listing = await createPendingListing(server, { owner, contacts: [{ ...LANDLORD, phone: owner.phone }] });

    expect(await listSmsTexts(server, owner)).toEqual([]);
    expect(await listAnswerStatuses(server, listing)).toEqual(['own_number']);
  });

  it("is sent once for all of a lister's listings and edits", async ({ server }) => {
    const listing = await createListingWithContactLink(server);

    await createPendingListing(server, { owner: listing.owner });
    await editListing(server, await editListing(server, listing, { contacts: [LANDLORD] }), { contacts: [CARETAKER] });

    expect(await listSmsTexts(server, CARETAKER)).toHaveLength(1);
  });

  it('goes to a contact that an edit adds', async ({ server }) => {
    await editListing(server, await createPendingListing(server), { contacts: [CARETAKER, LANDLORD] });

    expect(await listSmsTexts(server, LANDLORD)).toHaveLength(1);
  });

  it('is omitted when the number was removed before the job ran', async ({ server }) => {
    await editListing(server, await createPendingListing(server), { contacts: [LANDLORD] });

    expect(await listSmsTexts(server, CARETAKER)).toEqual([]);
  });
});

describe('the daily limits', () => {
  it('allow 3 requests to a number', async ({ server }) => {
    const lastListing = await createListingsNamingCaretaker(server, 4);

    expect(await listSmsTexts(server, CARETAKER)).toHaveLength(3);
    expect(await listAnswerStatuses(server, lastListing)).toEqual(['not_asked']);
  });

  it('allow 20 requests from a lister', async ({ server }) => {
    const owner = await createUser(server);
    const contacts = Array.from({ length: 21 }, (_, index) => ({ ...CARETAKER, phone: `+2547110000${index + 10}` }));

    for (let index = 0; index < contacts.length; index += 3)
      await createPendingListing(server, { owner, contacts: contacts.slice(index, index + 3) });
    await server.runQueuedJobs();

    expect(server.inbox.messages).toHaveLength(20);
  });

  it('defer a request to the next day, when it is sent once', async ({ server }) => {
    await createListingsNamingCaretaker(server, 4);
    server.clock.advanceTime({ hours: 24 });

    await Promise.all([
      sendDeferredContactRequests(server.dependencies),
      sendDeferredContactRequests(server.dependencies),
    ]);

    expect(await listSmsTexts(server, CARETAKER)).toHaveLength(4);
  });
});

describe('contactAnswers', () => {
  it("has each contact's answer", async ({ server }) => {
    const listing = await createListingWithContactLink(server, { contacts: [CARETAKER, LANDLORD] });

    await requestLinkPage(server, listing.linkPath, { answer: 'confirm' });

    expect(await listAnswerStatuses(server, listing)).toEqual(['confirmed', 'waiting']);
  });

  it('does not carry a confirmation over to another lister', async ({ server }) => {
    await requestLinkPage(server, (await createListingWithContactLink(server)).linkPath, { answer: 'confirm' });

    expect(await listAnswerStatuses(server, await createPendingListing(server))).toEqual(['waiting']);
  });

  it('is withheld from a seeker', async ({ server }) => {
    const { seeker, bookedListing } = await createPaidBooking(server);

    const details = await callApi(server, seeker, 'GET', `/listings/${bookedListing.id}/unlocked`);

    expect(details).not.toHaveProperty('contactAnswers');
  });
});

describe('the page', () => {
  it('changes nothing on GET', async ({ server }) => {
    const listing = await createListingWithContactLink(server);

    const { html } = await requestLinkPage(server, listing.linkPath);

    expect(html).toContain('May Grace Wanjiru list your number?');
    expect(await listAnswerStatuses(server, listing)).toEqual(['waiting']);
  });

  it("escapes the listing's title", async ({ server }) => {
    const { linkPath } = await createListingWithContactLink(server, { title: '<b>"Flat"' });

    expect((await requestLinkPage(server, linkPath)).html).toContain('&lt;b&gt;&quot;');
  });

  it('stays under 10 kB with the longest escaped title', async ({ server }) => {
    const { linkPath } = await createListingWithContactLink(server, { title: '"'.repeat(80) });

    const { html } = await requestLinkPage(server, `${linkPath}?lang=sw`);

    expect(Buffer.byteLength(html)).toBeLessThan(10_000);
  });

  it('refuses an answer of another kind of link', async ({ server }) => {
    const { linkPath } = await createListingWithContactLink(server);

    expect((await requestLinkPage(server, linkPath, { answer: 'taken' })).status).toBe(422);
  });

  it('expires after 30 days', async ({ server }) => {
    const { linkPath } = await createListingWithContactLink(server);
    server.clock.advanceTime({ days: 30 });

    expect((await requestLinkPage(server, linkPath, { answer: 'decline' })).status).toBe(410);
  });
});
