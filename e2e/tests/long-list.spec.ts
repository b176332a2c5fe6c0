import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { insertListingCopies } from '../../apps/server/test/support/insert-listing-copies.ts';
import { test } from '../support/app-test.ts';
import { chooseFile, openImport } from './support/import.ts';

const LISTING_COUNT = 1000;
const MAX_MOUNTED_CARD_COUNT = 20;

/** Creates one listing through the API and inserts copies of its row. */
async function insertListings(server) {
  const listing = await createApprovedListing(server);
  const copies = Array.from({ length: LISTING_COUNT - 1 }, (_, index) => ({
    title: `Flat number ${index + 2}`,
    publishedAt: new Date(Date.parse(listing.createdAt) - index - 1),
  }));
  await insertListingCopies(server, listing, copies);
}

/** Runs in the page. Scrolls the list around `header` until `lastTitle` is mounted, and returns the peak card count. */
async function scrollThroughList(header, lastTitle) {
  let scrollView = header;
  while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement;

  let peakCardCount = 0;
  while (!scrollView.textContent.includes(lastTitle)) {
    scrollView.scrollTop = scrollView.scrollHeight;
    await new Promise(requestAnimationFrame);
    peakCardCount = Math.max(peakCardCount, scrollView.querySelectorAll('[aria-label="Save this home"]').length);
  }
  return peakCardCount;
}

test('scrolling 1,000 results keeps a bounded number of cards mounted', async ({ app, server }) => {
  await insertListings(server);
  await app.launchApp(await createUser(server));

  const peakCardCount = await app
    .getText('1,000 verified homes')
    .evaluate(scrollThroughList, `Flat number ${LISTING_COUNT}`);

  await expect(app.getText("That's every home that matches.")).toBeVisible();
  expect(peakCardCount).toBeGreaterThan(0);
  expect(peakCardCount).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});

test('imported drafts behind the form keep a bounded number of rows mounted', async ({ app, server }) => {
  const rows = Array.from({ length: 60 }, (_, index) => `Court ${index},Ruaka,Bedsitter,9000`);
  await openImport(app, await createUser(server));
  await chooseFile(app, ['Building,Area,Unit type,Rent', ...rows].join('\n'));
  await app.tapButton('Save 60 homes');
  await app.tapButton('Finish the drafts');

  await app.page.getByRole('button', { name: 'Set pin' }).first().click();
  await app.getMap().getByText('OpenStreetMap').waitFor();

  expect(await app.page.getByText(/^Court \d+$/).count()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});
