import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { getListingCard, submitSearch } from './support/browse.ts';
import { recordRequests } from './support/device.ts';
import { dragElement } from './support/gestures.ts';
import { LOCATIONS } from './support/locations.ts';
import { simulateOutdatedWebView } from './support/outdated-web-view.ts';

function getMarker(app, label) {
  return app.getMap().getByRole('button', { name: label, exact: true });
}

/** The third makes the map open at the zoom of a city, where the first two form a cluster. They separate at the next zoom. */
async function createClusteredListings(server) {
  await createApprovedListing(server, { ...LOCATIONS.westlands, rentKes: 30_000 });
  await createApprovedListing(server, { ...LOCATIONS.westlands, lng: 36.84, rentKes: 45_000 });
  await createApprovedListing(server, { ...LOCATIONS.westlands, lng: 36.95, rentKes: 15_000 });
}

test('the map loads only when it is opened', async ({ app, server }) => {
  const listing = await createApprovedListing(server, LOCATIONS.westlands);
  const requests = recordRequests(app);
  const listMapRequests = () => requests.filter(({ path }) => /^\/tiles\/|map-markers/.test(path));
  await app.launchApp(await createUser(server));
  await getListingCard(app, listing).waitFor();
  expect(listMapRequests()).toEqual([]);

  await app.tapButton('Map');

  await expect(getMarker(app, '24K')).toBeVisible();
  expect(listMapRequests()).not.toEqual([]);
});

test('a cluster separates into price markers, whose card opens the listing', async ({ app, server }) => {
  await createClusteredListings(server);
  await app.launchApp(await createUser(server));
  await app.tapButton('Map');

  await getMarker(app, '2 homes').click();
  await getMarker(app, '45K').click();
  await app.tapButton(/KES\s45,000/);

  await expect(app.getButton('Book')).toBeVisible();
  await expect(app.getText('KES 45,000 / month')).toBeVisible();
});

test('a cluster separates again after the user zooms back out', async ({ app, server }) => {
  await createClusteredListings(server);
  await app.launchApp(await createUser(server));
  await app.tapButton('Map');
  await getMarker(app, '2 homes').click();
  await getMarker(app, '45K').waitFor();
  await app.getMap().locator('#map').press('Minus');

  await getMarker(app, '2 homes').click();

  await expect(getMarker(app, '45K')).toBeVisible();
});

test('moving the map searches the visible area', async ({ app, server }) => {
  await createApprovedListing(server, { ...LOCATIONS.kilimani, rentKes: 30_000 });
  await createApprovedListing(server, { ...LOCATIONS.kilimani, areaName: 'Upper Hill', lng: 36.812, rentKes: 45_000 });
  await app.launchApp(await createUser(server));
  await submitSearch(app, 'Kilimani');
  await app.tapButton('Map');
  await expect(app.getMap().getByRole('button')).toHaveText(['30K']);

  await dragElement(app.getMap().locator('#map'), { offsetX: -180 });

  await expect(getMarker(app, '45K')).toBeVisible();
});

test('the map shows the circle and area names when tiles return 403', async ({ app, server }) => {
  const listing = await createApprovedListing(server, LOCATIONS.ruaka);
  app.allowConsoleError(/status of 403.*\/tiles\//);
  await app.page.route('**/tiles/**', (route) => route.fulfill({ status: 403 }));
  const tileResponse = app.page.waitForResponse('**/tiles/**');

  await app.launchApp(await createUser(server), { listingId: listing.id });
  await tileResponse;

  await expect(app.getMap().locator('.approximate-circle')).toBeVisible();
  await expect(app.getMap().getByText('Ruaka', { exact: true })).toBeVisible();
  await expect(app.getMap().locator('img').filter({ visible: true })).toHaveCount(0);
});

test("the map's labels use the app's font", async ({ app, server }) => {
  const listing = await createApprovedListing(server, LOCATIONS.ruaka);

  await app.launchApp(await createUser(server), { listingId: listing.id });

  const label = app.getMap().getByText('Ruaka', { exact: true });
  const loadedFamilies = await label.evaluate(async (element) => {
    const fontFaces = await document.fonts.load(getComputedStyle(element).font);
    return fontFaces.map(({ family }) => family);
  });
  expect(loadedFamilies).toEqual(['Figtree']);
});

test('the map asks for an update in a WebView older than Chrome 69', async ({ app, server }) => {
  const listing = await createApprovedListing(server, LOCATIONS.ruaka);
  await simulateOutdatedWebView(app);

  await app.launchApp(await createUser(server), { listingId: listing.id });

  await expect(app.getText(/update Android System WebView/)).toBeVisible();
});
