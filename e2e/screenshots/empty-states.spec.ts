import { randomUUID } from 'node:crypto';
import { getComparisonPath } from '@house-hunting/domain/links/shared-links';
import { createApprovedListing, createUser, createVerifier } from '../../apps/server/test/support/factories.ts';
import { openSearch, submitSearch } from '../tests/support/browse.ts';
import { launchTab } from '../tests/support/screens.ts';
import { demoTest } from './support/demo-test.ts';
import { test } from './support/screenshot-test.ts';

test("a verifier's empty queues", async ({ app, server, captureScreen }) => {
  await app.launchApp(await createVerifier(server));
  await app.openTab('Review');

  for (const [name, buttonName, expectedText] of [
    ['review-queue', /^Listings/, 'No listings to review.'],
    ['disputes', /^Disputes/, 'No open disputes.'],
    ['reports', /^Reports/, 'No open reports.'],
    ['refunds', /^Refunds to pay/, 'No refunds to pay.'],
    ['suspensions', /^Suspended listers/, 'Nobody is suspended.'],
  ]) {
    await app.tapButton(buttonName);
    await captureScreen(`state-${name}-empty`, expectedText);
    await app.tapButton('Go back');
  }
});

test('a payment search without matches', async ({ app, server, captureScreen }) => {
  await launchTab(app, await createVerifier(server), 'Review');
  await app.tapButton('Find a payment or lister');
  await app.fillField('Receipt, phone or booking number', '0712 999 999');
  await captureScreen('state-payments-empty', 'No payment found.');
});

test('a map without listings', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server);
  await app.launchApp(listing.owner);
  await app.tapButton('Map');
  await submitSearch(app, 'Kisumu');
  await captureScreen('state-map-empty', /^No homes here/);
});

test('a comparison link without listings', async ({ app, server, captureScreen }) => {
  await app.page.goto(`${server.url}/#${getComparisonPath([randomUUID(), randomUUID()])}`);
  await captureScreen('state-compare-empty', 'Nothing to compare.');
});

demoTest('a search of My Listings without matches', async ({ app, demo, captureScreen }) => {
  await launchTab(app, demo.lister, 'My Listings');
  await app.fillField('Search my listings', 'penthouse');
  await captureScreen('state-my-listings-no-match', 'No listings match.');
});

test('a workplace search without matches', async ({ app, server, captureScreen }) => {
  await app.launchApp(await createUser(server));
  await openSearch(app);
  await app.tapButton(/^Search from where I work/);
  await app.fillField('Area, stage or landmark', 'Xyzzy Towers');
  await captureScreen('state-workplace-empty', /^We don't know/);
});
