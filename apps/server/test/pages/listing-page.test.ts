import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createApprovedListing,
  createPaidBooking,
  createPendingBooking,
  createPendingListing,
  editListing,
  requestDeletion,
} from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { deleteListing, markListingLet } from '../support/listing-requests.ts';
import { suspendLister, takeDownListing } from '../support/moderation-requests.ts';
import { getPage } from '../support/page-requests.ts';
import { it } from '../support/server-test.ts';

const STORE_URLS = { playStoreUrl: 'https://play.example.com/app', appStoreUrl: 'https://apple.example.com/app' };

describe('a bookable listing', () => {
  it('gives a link preview the cover as a JPEG, the title, rent and area', async ({ server }) => {
    const { id, title, photoUrls } = await createApprovedListing(server);

    expect((await getPage(server, `/homes/${id}`)).preview).toMatchObject({
      title,
      description: 'KES\u00a024,000 / month · Ruaka',
      image: `${photoUrls[0]}/preview.jpg`,
    });
  });

  it('shows its facts and every cost', async ({ server }) => {
    const terms = { monthlyChargesKes: 800, depositKes: 24_000, agentFeeKes: 5000, furnishing: 'partial' };
    const { id } = await createApprovedListing(server, terms);

    const { text } = await getPage(server, `/homes/${id}`);

    expect(text).toContain('Furniture Partly furnished');
    expect(text).toContain("Every month KES 24,800 Deposits 24,000 Agent's fee 5,000 To move in KES 53,800");
  });

  it.for([
    ['Android', STORE_URLS, STORE_URLS.playStoreUrl],
    ['iPhone', STORE_URLS, STORE_URLS.appStoreUrl],
    ['iPhone', { playStoreUrl: STORE_URLS.playStoreUrl }, undefined],
    ['Android', undefined, undefined],
  ])('links to the app, and on %s with %j to the store %s', async ([userAgent, storeUrls, expectedUrl], { server }) => {
    const { id } = await createApprovedListing(server);
    server.dependencies.config.publishedApp = storeUrls;

    const { html } = await getPage(server, `/homes/${id}`, { 'user-agent': userAgent });

    expect(html).toContain(`href="househunting://homes/${id}">Open in the app`);
    expect(/href="([^"]*)">Get the app/.exec(html)?.[1]).toBe(expectedUrl);
  });

  it('contains no contact, coordinates or arrival note', async ({ server }) => {
    const { id } = await createApprovedListing(server);

    expect((await getPage(server, `/homes/${id}`)).html).not.toMatch(/Joseph|700000101|-1\.20|36\.78|Acacia/);
  });

  it("escapes the lister's text", async ({ server }) => {
    const text = '"><script>1</script>';
    const { id } = await createApprovedListing(server, {
      title: text,
      areaName: text,
      description: text,
      depositNote: text,
    });

    const { html } = await getPage(server, `/homes/${id}`);

    expect(html).toContain('<h1>&quot;&gt;&lt;script&gt;1&lt;/script&gt;</h1>');
    expect(html).not.toContain('<script');
  });

  it('opens from a link with trailing punctuation', async ({ server }) => {
    const { id, title } = await createApprovedListing(server);

    expect((await getPage(server, `/homes/${id}).`)).preview.title).toBe(title);
  });
});

it('says in the page and its preview that a listing is reserved', async ({ server }) => {
  const listing = await createApprovedListing(server);
  await createPaidBooking(server, { listing });

  const { text, preview } = await getPage(server, `/homes/${listing.id}`);

  expect(preview.title).toBe(`Reserved: ${listing.title}`);
  expect(text).toContain('Reserved — check back later');
  expect(text).not.toContain('Vacancy confirmed');
});

it('says in the page and its preview that someone is paying', async ({ server }) => {
  const listing = await createApprovedListing(server);
  await createPendingBooking(server, { listing });

  const { text, preview } = await getPage(server, `/homes/${listing.id}`);

  expect(preview.description).toMatch(/^Someone is paying/);
  expect(text).toContain('Someone is paying');
});

describe('a listing that is gone', () => {
  async function bookAndEditListing(server, listing) {
    await createPaidBooking(server, { listing });
    await editListing(server, listing, { rentKes: 9000 });
  }

  it.for([
    ['is not confirmed', (server) => server.clock.advanceTime({ days: 14 }), 'This home may no longer be vacant'],
    ['is edited', (server, listing) => editListing(server, listing, { rentKes: 9000 }), 'This home is under review'],
    ['is reserved and edited', bookAndEditListing, 'This home is under review'],
    ['is let', markListingLet, 'This home has been let'],
    ['is taken down', takeDownListing, 'This home is no longer listed'],
    ['is deleted', deleteListing, 'This home is no longer listed'],
    ['has a suspended lister', (server, { owner }) => suspendLister(server, owner), 'This home is no longer listed'],
    ['has a deleted lister', (server, { owner }) => requestDeletion(server, owner), 'This home is no longer listed'],
  ])('shows only the reason when it %s', async ([, changeListing, expectedTitle], { server }) => {
    const listing = await createApprovedListing(server);
    await changeListing(server, listing);

    const { status, html, preview } = await getPage(server, `/homes/${listing.id}`);

    expect({ status, title: preview.title }).toEqual({ status: 404, title: expectedTitle });
    expect(html).not.toMatch(new RegExp(`${listing.title}|${listing.photoUrls[0]}`));
  });

  it('offers bookable listings that resemble its approved terms', async ({ server }) => {
    const listing = await createApprovedListing(server);
    const [similarId] = await insertListingCopies(server, listing, [{}, { rentKes: 90_000 }, { status: 'let' }]);
    await editListing(server, listing, { rentKes: 90_000 });

    const { text, listingIds } = await getPage(server, `/homes/${listing.id}`);

    expect(text).toContain('Similar homes nearby');
    expect(listingIds).toEqual([similarId]);
  });

  it('has the page of an unknown id if it was never public', async ({ server }) => {
    const { id: otherId } = await createApprovedListing(server);
    const listing = await createPendingListing(server);

    const page = await getPage(server, `/homes/${listing.id}`);

    const { status, html } = await getPage(server, `/homes/${randomUUID()}`);
    expect(page).toMatchObject({ status, html });
    expect(page).toMatchObject({ text: expect.stringContaining('Newest homes'), listingIds: [otherId] });
  });
});
