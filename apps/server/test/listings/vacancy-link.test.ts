import { describe, expect } from 'vitest';
import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  createUser,
  getBooking,
  searchListingIds,
} from '../support/factories.ts';
import { getListing, markListingAvailable } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';
import { createRemindedListings } from '../support/vacancy-factories.ts';
import { requestLinkPage } from '../support/viewing-factories.ts';

async function createRemindedListing(server, overrides = {}) {
  const [listing] = await createRemindedListings(server, [overrides]);
  return listing;
}

function submitAnswer(server, { linkPath, id }, form) {
  return requestLinkPage(server, linkPath, { listingId: id, ...form });
}

async function countDueListings(server, { owner }) {
  return (await callApi(server, owner, 'GET', '/account/listings')).vacancyDueCount;
}

const listListingIds = (html) => [...new Set(html.match(/(?<=name="listingId" value=")[\w-]+/g))];

describe('the page', () => {
  it('lists each due listing and changes nothing', async ({ server }) => {
    const listings = await createRemindedListings(server, [{}, {}]);

    const { html } = await requestLinkPage(server, listings[0].linkPath);

    expect(listListingIds(html).toSorted()).toEqual(listings.map(({ id }) => id).toSorted());
    expect(await countDueListings(server, listings[0])).toBe(2);
  });

  it.for([
    ['short', { title: 'A room' }],
    ['longest', { title: '"'.repeat(80), areaName: '"'.repeat(60), vacantUnitCount: 99 }],
  ])('stays under 10 kB with a notice and %s listings', async ([, overrides], { server }) => {
    const [listing] = await createRemindedListings(server, Array(8).fill(overrides));

    const { html } = await requestLinkPage(server, `${listing.linkPath}?lang=sw`, {
      answer: 'confirm',
      listingId: listing.id,
    });

    expect(Buffer.byteLength(html)).toBeLessThan(10_000);
  });

  it('keeps the question under 10 kB with 10 bookings', async ({ server }) => {
    const listing = await createRemindedListing(server, { title: '"'.repeat(80), vacantUnitCount: 10 });
    for (let index = 0; index < 10; index += 1)
      await createPaidBooking(server, { listing, seeker: await createUser(server, { displayName: '"'.repeat(50) }) });

    const { html } = await submitAnswer(server, listing, { answer: 'taken' });

    expect(html.match(/type="checkbox"/g)).toHaveLength(10);
    expect(Buffer.byteLength(html)).toBeLessThan(10_000);
  });

  it('displays the next listings on request', async ({ server }) => {
    const [{ linkPath }] = await createRemindedListings(server, Array(6).fill({}));
    const firstIds = listListingIds((await requestLinkPage(server, linkPath)).html);

    const { html } = await requestLinkPage(server, linkPath, { offset: firstIds.length });

    expect(new Set([...firstIds, ...listListingIds(html)]).size).toBe(6);
  });

  it("refuses another lister's listing", async ({ server }) => {
    const otherListing = await createApprovedListing(server);
    const { linkPath } = await createRemindedListing(server);

    const { status } = await submitAnswer(server, { ...otherListing, linkPath }, { answer: 'taken', bookingIds: '' });

    expect(status).toBe(403);
  });

  it('expires after 14 days', async ({ server }) => {
    const listing = await createRemindedListing(server);
    server.clock.advanceTime({ days: 14 });

    expect((await submitAnswer(server, listing, { answer: 'confirm' })).status).toBe(410);
  });
});

describe('still vacant', () => {
  it('confirms that listing only', async ({ server }) => {
    const [listing, otherListing] = await createRemindedListings(server, [{}, {}]);

    const { html } = await submitAnswer(server, listing, { answer: 'confirm' });

    expect(listListingIds(html)).toEqual([otherListing.id]);
  });

  it('confirms all listings at once', async ({ server }) => {
    const [listing] = await createRemindedListings(server, [{}, {}]);

    await requestLinkPage(server, listing.linkPath, { answer: 'confirm_all' });

    expect(await countDueListings(server, listing)).toBe(0);
  });

  it('returns a hidden listing to Browse', async ({ server }) => {
    const listing = await createRemindedListing(server);
    server.clock.advanceTime({ days: 8 });

    await submitAnswer(server, listing, { answer: 'confirm' });

    expect(await searchListingIds(server)).toEqual([listing.id]);
  });

  it('keeps its first time when the form is sent again', async ({ server }) => {
    const listing = await createRemindedListing(server);
    const expectedTime = server.clock.now().toISOString();
    await submitAnswer(server, listing, { answer: 'confirm' });
    server.clock.advanceTime({ days: 1 });

    await submitAnswer(server, listing, { answer: 'confirm' });

    expect((await getListing(server, listing)).vacancyConfirmedAt).toBe(expectedTime);
  });
});

describe('how many are left', () => {
  it('sets the count and confirms the listing', async ({ server }) => {
    const listing = await createRemindedListing(server, { vacantUnitCount: 4 });

    await submitAnswer(server, listing, { answer: 'confirm', vacantUnitCount: 2 });

    expect((await getListing(server, listing)).vacantUnitCount).toBe(2);
    expect(await countDueListings(server, listing)).toBe(0);
  });

  it.for(['5', '-1', '1.5', ''])('refuses the count %j', async (vacantUnitCount, { server }) => {
    const listing = await createRemindedListing(server, { vacantUnitCount: 4 });

    const { html } = await submitAnswer(server, listing, { answer: 'confirm', vacantUnitCount });

    expect(html).toContain('Nothing was changed');
    expect(await countDueListings(server, listing)).toBe(1);
  });

  it('refuses a count below the active bookings', async ({ server }) => {
    const listing = await createRemindedListing(server, { vacantUnitCount: 4 });
    await Promise.all([createPaidBooking(server, { listing }), createPaidBooking(server, { listing })]);

    const { html } = await submitAnswer(server, listing, { answer: 'confirm', vacantUnitCount: 1 });

    expect(html).toContain('More homes than that are reserved');
  });
});

describe('taken', () => {
  it.for([{ answer: 'taken' }, { answer: 'confirm', vacantUnitCount: 0 }])(
    'asks once more after %j',
    async (form, { server }) => {
      const listing = await createRemindedListing(server, { vacantUnitCount: 2 });

      const { html } = await submitAnswer(server, listing, form);

      expect(html).toContain('Mark it let?');
      expect((await getListing(server, listing)).status).toBe('approved');
    },
  );

  it('marks the listing let', async ({ server }) => {
    const listing = await createRemindedListing(server);

    await submitAnswer(server, listing, { answer: 'taken', bookingIds: '' });

    expect((await getListing(server, listing)).status).toBe('let');
  });

  it('is idempotent', async ({ server }) => {
    const listing = await createRemindedListing(server);
    const firstPage = await submitAnswer(server, listing, { answer: 'taken', bookingIds: '' });

    const secondPage = await submitAnswer(server, listing, { answer: 'taken', bookingIds: '' });

    expect(secondPage.html).toBe(firstPage.html);
    expect((await getListing(server, listing)).status).toBe('let');
  });

  it('corrects an earlier "still vacant"', async ({ server }) => {
    const listing = await createRemindedListing(server);
    await submitAnswer(server, listing, { answer: 'confirm' });

    await submitAnswer(server, listing, { answer: 'taken', bookingIds: '' });

    expect((await getListing(server, listing)).status).toBe('let');
  });

  it('is refused when the form is sent again after the listing was marked available', async ({ server }) => {
    const listing = await createRemindedListing(server);
    await submitAnswer(server, listing, { answer: 'taken', bookingIds: '' });
    await markListingAvailable(server, listing);

    await submitAnswer(server, listing, { answer: 'taken', bookingIds: '' });

    expect((await getListing(server, listing)).status).toBe('approved');
  });

  it('opens a refund for each seeker but the tenant', async ({ server }) => {
    const listing = await createRemindedListing(server, { vacantUnitCount: 2 });
    const tenantBooking = await createPaidBooking(server, { listing });
    const otherBooking = await createPaidBooking(server, { listing });
    const bookingIds = [tenantBooking.id, otherBooking.id].join();

    await submitAnswer(server, listing, { answer: 'taken', bookingIds, [`tenant.${tenantBooking.id}`]: 'on' });

    expect(await getBooking(server, tenantBooking)).toMatchObject({ endReason: 'let_to_seeker', dispute: null });
    expect((await getBooking(server, otherBooking)).dispute).toMatchObject({ reason: 'already_let', status: 'open' });
  });

  it('is refused when a booking arrived after the question', async ({ server }) => {
    const listing = await createRemindedListing(server);
    const booking = await createPaidBooking(server, { listing });

    const { html } = await submitAnswer(server, listing, { answer: 'taken', bookingIds: '' });

    expect(html).toContain('Its reservations have just changed');
    expect((await getBooking(server, booking)).status).toBe('paid');
  });
});
