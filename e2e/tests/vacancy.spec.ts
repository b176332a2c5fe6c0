import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { expectListingCards, getListingCards } from './support/browse.ts';
import { getListingRow, launchTab } from './support/screens.ts';

/** Returns two listings of one owner that have left Browse because their vacancy was not confirmed. */
async function createStaleListings(server) {
  const owner = await createUser(server);
  const olderListing = await createApprovedListing(server, { owner, title: 'Garden flat' });
  const newerListing = await createApprovedListing(server, { owner, title: 'Corner flat' });
  server.clock.advanceTime({ days: 15 });
  return { owner, olderListing, newerListing };
}

test('confirming one vacancy returns only that listing to Browse', async ({ app, server }) => {
  const { owner, olderListing, newerListing } = await createStaleListings(server);
  await launchTab(app, owner, 'My Listings');

  await app.page.getByRole('button', { name: 'Yes, it is' }).nth(1).click();

  await expect(getListingRow(app, olderListing)).toContainText('Live');
  await expect(getListingRow(app, newerListing)).toContainText('Hidden until confirmed');
  await app.openTab('Browse');
  await expectListingCards(app, [olderListing]);
});

test('one tap confirms every vacancy that is due', async ({ app, server }) => {
  const { owner, olderListing } = await createStaleListings(server);
  await launchTab(app, owner, 'My Listings');

  await app.tapButton('All are still vacant');

  await expect(getListingRow(app, olderListing)).toContainText('Live');
  await app.openTab('Browse');
  await expect(getListingCards(app)).toHaveText([/Confirmed today/, /Confirmed today/]);
});
