import { createApprovedListing, createPendingListing } from '../../apps/server/test/support/factories.ts';
import { test } from './support/screenshot-test.ts';

test('a card with one photo', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server);
  await app.launchApp(listing.owner);
  await captureScreen('browse-one-photo', listing.title);
});

test('an own listing while it loads', async ({ app, server, captureScreen }) => {
  const listing = await createPendingListing(server);
  await app.launchApp(listing.owner);
  await app.openTab('My Listings');
  await app.page.route(`**/listings/${listing.id}`, () => {});
  await app.getText(listing.title).click();
  await captureScreen('detail-own-loading', 'Your listing');
});
