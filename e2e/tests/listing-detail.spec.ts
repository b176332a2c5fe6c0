import { expect } from '@playwright/test';
import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  createUser,
  createVerifier,
} from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { expectEmptyBrowse, expectListingCards, getListingCard } from './support/browse.ts';
import { getDetailValue } from './support/screens.ts';

test('shows the monthly cost and the cost to move in', async ({ app, server }) => {
  const listing = await createApprovedListing(server, { rentKes: 24_000, monthlyChargesKes: 1500, depositKes: 26_000 });

  await app.launchApp(await createUser(server), { listingId: listing.id });

  await expect(getDetailValue(app, 'Every month')).toHaveText('KES 25,500');
  await expect(getDetailValue(app, 'To move in')).toHaveText('KES 51,500');
});

test('shows an omitted cost as "Not stated" and the total as a lower bound', async ({ app, server }) => {
  const listing = await createApprovedListing(server, { rentKes: 24_000 });

  await app.launchApp(await createUser(server), { listingId: listing.id });

  await expect(getDetailValue(app, 'Water, garbage, service')).toHaveText('Not stated');
  await expect(getDetailValue(app, 'Deposits')).toHaveText('Not stated');
  await expect(getDetailValue(app, 'To move in')).toHaveText('From KES 24,000');
});

test('a listing that turns out to be reserved is gone from Browse on going back', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await app.launchApp(await createUser(server));
  await getListingCard(app, listing).waitFor();
  await createPaidBooking(server, { listing });

  await getListingCard(app, listing).click();
  await app.getText('Reserved — check back later.').waitFor();
  await app.tapButton('Go back');

  await expectEmptyBrowse(app);
});

test("reporting a listing can hide all of its lister's homes", async ({ app, server }) => {
  const otherListing = await createApprovedListing(server, { title: 'Flat of another lister' });
  const { owner } = await createApprovedListing(server, { title: 'Flat of the same lister' });
  const reportedListing = await createApprovedListing(server, { owner, title: 'Suspicious flat' });
  await app.launchApp(await createUser(server));
  await getListingCard(app, reportedListing).click();

  await app.tapButton('Report listing');
  await app.tapRadio('It looks like a scam');
  await app.tapCheckbox("Hide this lister's homes from me");
  await app.tapButton('Send report');

  await expectListingCards(app, [otherListing]);
  const { listingReports } = await callApi(server, await createVerifier(server), 'GET', '/listing-reports');
  expect(listingReports).toMatchObject([{ listingId: reportedListing.id, reason: 'scam' }]);
});
