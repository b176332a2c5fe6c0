import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import {
  expectEmptyBrowse,
  expectListingCards,
  getListingCard,
  openSearch,
  submitSearch,
  typeSearch,
} from './support/browse.ts';
import { disconnectNetwork, setDeviceLocation } from './support/device.ts';
import { LOCATIONS } from './support/locations.ts';

const BEDSITTER = { type: 'bedsitter', bedrooms: 0 };

test("an area search finds a listing within the area's radius that has another area name", async ({ app, server }) => {
  const nearbyListing = await createApprovedListing(server, { ...LOCATIONS.ruaka, areaName: 'Acacia Gardens' });
  await createApprovedListing(server, { ...LOCATIONS.thika, title: 'Flat outside the radius' });
  await app.launchApp(await createUser(server));

  await typeSearch(app, 'ruak');
  await app.tapButton('Ruaka Kiambu');

  await expectListingCards(app, [nearbyListing]);
});

test('a county search finds the listings of the whole county', async ({ app, server }) => {
  const ruakaListing = await createApprovedListing(server, { ...LOCATIONS.ruaka, title: 'Flat in Ruaka' });
  const thikaListing = await createApprovedListing(server, { ...LOCATIONS.thika, title: 'Flat in Thika' });
  await createApprovedListing(server, { ...LOCATIONS.westlands, title: 'Flat in another county' });
  await app.launchApp(await createUser(server));

  await typeSearch(app, 'kiambu');
  await app.tapButton(/Whole county/);

  await expectListingCards(app, [thikaListing, ruakaListing]);
});

test('a name that is not in the gazetteer falls back to a text search', async ({ app, server }) => {
  const matchingListing = await createApprovedListing(server, {
    areaName: 'Upper Zawadi',
    title: 'Flat in a new estate',
  });
  await createApprovedListing(server);
  await app.launchApp(await createUser(server));

  await typeSearch(app, 'zawadi');
  await app.tapButton('Search for “zawadi”');

  await expectListingCards(app, [matchingListing]);
});

test('suggests the area for a misspelled name while offline', async ({ app, server }) => {
  await app.launchApp(await createUser(server));
  await openSearch(app);
  await disconnectNetwork(app);

  await app.fillField('Area, size or budget', 'kilinani');

  await expect(app.getText('Popular areas')).toBeHidden();
  await expect(app.getButton('Kilimani Nairobi')).toBeVisible();
});

test('a typed phrase sets filters that their chips remove', async ({ app, server }) => {
  const cheapBedsitter = await createApprovedListing(server, { ...BEDSITTER, title: 'Cheap bedsitter', rentKes: 9000 });
  const costlyBedsitter = await createApprovedListing(server, {
    ...BEDSITTER,
    title: 'Costly bedsitter',
    rentKes: 14_000,
  });
  await createApprovedListing(server, { title: 'Cheap one-bedroom', rentKes: 9000 });
  await createApprovedListing(server, { ...BEDSITTER, ...LOCATIONS.thika, title: 'Thika bedsitter', rentKes: 9000 });
  await app.launchApp(await createUser(server));

  await submitSearch(app, 'bedsitter ruaka 10k');
  await expectListingCards(app, [cheapBedsitter]);

  await app.tapButton('Remove Up to KES 10,000');
  await expectListingCards(app, [costlyBedsitter, cheapBedsitter]);
});

test('offers popular areas before anything is typed', async ({ app, server }) => {
  const kilimaniListing = await createApprovedListing(server, { ...LOCATIONS.kilimani, title: 'Flat in Kilimani' });
  await createApprovedListing(server, { ...LOCATIONS.thika, title: 'Flat in Thika' });
  await app.launchApp(await createUser(server));

  await openSearch(app);
  await app.tapButton('Kilimani Nairobi');

  await expectListingCards(app, [kilimaniListing]);
});

test('offers recent searches before anything is typed', async ({ app, server }) => {
  const kilimaniListing = await createApprovedListing(server, { ...LOCATIONS.kilimani, title: 'Flat in Kilimani' });
  const thikaListing = await createApprovedListing(server, { ...LOCATIONS.thika, title: 'Flat in Thika' });
  await app.launchApp(await createUser(server));
  await submitSearch(app, '1br thika');
  await submitSearch(app, 'kilimani');
  await getListingCard(app, kilimaniListing).waitFor();

  await openSearch(app);
  await app.tapButton('Thika 1 bedroom');

  await expectListingCards(app, [thikaListing]);
});

test('an empty result for KES 12,000 in Westlands is two taps from a bookable home nearby', async ({ app, server }) => {
  await createApprovedListing(server, { ...LOCATIONS.westlands, rentKes: 60_000 });
  const nearbyListing = await createApprovedListing(server, {
    ...LOCATIONS.kangemi,
    title: 'Flat in Kangemi',
    rentKes: 11_000,
  });
  await app.launchApp(await createUser(server));
  await submitSearch(app, 'westlands 12,000');
  await expectEmptyBrowse(app);

  await app.tapButton(/^Kangemi 1 home · [\d.]+\skm$/);
  await getListingCard(app, nearbyListing).click();

  await expect(app.getText('Before you book')).toBeVisible();
  await expect(app.getButton('Book')).toBeEnabled();
});

test('Nearest first orders the cards by their distance', async ({ app, server }) => {
  const nearListing = await createApprovedListing(server, { ...LOCATIONS.kilimani, title: 'Flat in Kilimani' });
  const farListing = await createApprovedListing(server, { ...LOCATIONS.thika, title: 'Flat in Thika' });
  await setDeviceLocation(app, LOCATIONS.westlands);
  await app.launchApp(await createUser(server));

  await app.tapButton('Newest first');
  await app.tapRadio('Nearest first');

  await expectListingCards(app, [nearListing, farListing]);
  await expect(getListingCard(app, nearListing)).toContainText('3.7 km away');
});
