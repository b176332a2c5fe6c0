import { expect } from '@playwright/test';
import {
  callApi,
  createApprovedListing,
  createUser,
  createVerifier,
  searchListingIds,
} from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { expectEmptyBrowse } from './support/browse.ts';
import { getListingRow, launchTab, tapSheetButton } from './support/screens.ts';

/** Reports `listing` as a seeker, then opens it from the verifier's list of reports. */
async function openReportedListing(app, server, listing) {
  await callApi(server, await createUser(server), 'POST', `/listings/${listing.id}/reports`, {
    reason: 'scam',
    note: '',
  });
  await launchTab(app, await createVerifier(server), 'Review');
  await app.tapButton(/^Reports, 1 /);
  await app.tapButton('Check listing');
}

test('a takedown closes the report and removes the listing from Browse', async ({ app, server }) => {
  await openReportedListing(app, server, await createApprovedListing(server));

  await app.tapButton('Take down');
  await app.tapRadio('This listing appears to be a scam.');
  await tapSheetButton(app, 'Take down listing', 'Take down');

  await app.getByRole('heading', 'Lister').waitFor();
  await app.tapButton('Go back');
  await expect(app.getText('No open reports.')).toBeVisible();
  await app.tapButton('Go back');
  await app.openTab('Browse');
  await expectEmptyBrowse(app);
});

test('a suspended lister sees the reason and cannot add a listing', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await openReportedListing(app, server, listing);

  await app.tapButton('View lister');
  await app.tapButton('Suspend this lister');
  await app.tapRadio('You posted listings that are not real.');
  await app.tapButton('Suspend');
  await app.getText('This lister is suspended').waitFor();

  expect(await searchListingIds(server)).toEqual([]);
  await launchTab(app, listing.owner, 'My Listings');
  await expect(app.getText(/^You posted listings that are not real/)).toBeVisible();
  await expect(app.getButton('Add listing')).toBeHidden();
});

test("lifting a suspension returns the lister's listings to the review queue", async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  const verifier = await createVerifier(server);
  await callApi(server, verifier, 'POST', `/users/${listing.owner.id}/suspend`, { reason: 'Listings are not real.' });
  await launchTab(app, verifier, 'Review');

  await app.tapButton(/^Suspended listers/);
  await app.tapButton('View lister');
  await app.tapButton('Lift suspension');
  await app.fillField('Reason', 'The lister proved ownership.');
  await tapSheetButton(app, 'Lift suspension', 'Lift suspension');

  await app.getButton('Suspend this lister').waitFor();
  await app.tapButton('Go back');
  await expect(app.getText('Nobody is suspended.')).toBeVisible();
  await app.tapButton('Go back');
  await app.tapButton(/^Listings, 1 /);
  await expect(getListingRow(app, listing)).toBeVisible();
});
