import { expect } from '@playwright/test';
import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  getBooking,
} from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { expectEmptyBrowse, expectListingCards } from './support/browse.ts';
import { submitFromDetailsStep } from './support/listing-form.ts';
import { getListingRow, launchTab, openBooking, selectListingAction, tapSheetButton } from './support/screens.ts';

test('editing the rent returns the listing to review', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await launchTab(app, listing.owner, 'My Listings');

  await selectListingAction(app, listing, 'Edit');
  await app.tapButton('Next');
  await app.fillField('Rent per month', 'KSh 26,000/=');
  await submitFromDetailsStep(app);

  await expect(getListingRow(app, listing)).toContainText('KES 26,000');
  await expect(getListingRow(app, listing)).toContainText('Pending review');
});

test('Mark let removes the listing from Browse', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await launchTab(app, listing.owner, 'My Listings');

  await selectListingAction(app, listing, 'Mark let');
  await tapSheetButton(app, 'Mark as let?', 'Mark let');

  await expect(getListingRow(app, listing)).toContainText('Let');
  await app.openTab('Browse');
  await expectEmptyBrowse(app);
});

test('Mark available returns a let listing to Browse', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await callApi(server, listing.owner, 'POST', `/listings/${listing.id}/mark-let`, { tenantBookingIds: [] });
  await launchTab(app, listing.owner, 'My Listings');

  await selectListingAction(app, listing, 'Mark available');
  await tapSheetButton(app, 'How many are vacant?', 'Mark available');

  await expect(getListingRow(app, listing)).toContainText('Live');
  await app.openTab('Browse');
  await expectListingCards(app, [listing]);
});

test('Delete removes the listing from My Listings and Browse', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await launchTab(app, listing.owner, 'My Listings');

  await selectListingAction(app, listing, 'Delete');
  await tapSheetButton(app, 'Delete this listing?', 'Delete');

  await expect(app.getText('No listings yet.')).toBeVisible();
  await app.openTab('Browse');
  await expectEmptyBrowse(app);
});

test('a duplicate submits a second listing without entering its photos, pin or contacts again', async ({
  app,
  server,
}) => {
  const listing = await createApprovedListing(server);
  const title = 'Second unit in the same block';
  await launchTab(app, listing.owner, 'My Listings');

  await selectListingAction(app, listing, 'Make a copy');
  await app.fillField('Title', title);
  await submitFromDetailsStep(app);

  await expect(getListingRow(app, { title })).toContainText('Pending review');
  await expect(getListingRow(app, listing)).toContainText('Live');
});

test('adding a vacant unit returns a reserved listing to Browse without a review', async ({ app, server }) => {
  const { bookedListing } = await createPaidBooking(server);
  await launchTab(app, bookedListing.owner, 'My Listings');

  await selectListingAction(app, bookedListing, 'Vacant homes');
  await app.tapButton('Increase homes');
  await app.tapButton('Save');

  await expect(getListingRow(app, bookedListing)).toContainText('Live');
  await app.openTab('Browse');
  await expectListingCards(app, [bookedListing]);
});

test('a unit let to someone else ends only its booking and opens a dispute', async ({ app, server }) => {
  const listing = await createApprovedListing(server, { vacantUnitCount: 3 });
  const keptBooking = await createPaidBooking(server, { listing });
  const endedBooking = await createPaidBooking(server, { listing });
  await launchTab(app, listing.owner, 'My Listings');

  await app.tapButton('Home taken');
  await app.getText(`Did Achieng Otieno take it? (${endedBooking.id})`).waitFor();
  await app.tapRadio('No, someone else did');
  await tapSheetButton(app, 'Is this home taken?', 'Mark let');

  await expect(getListingRow(app, listing)).toContainText('2 homes vacant');
  expect(await getBooking(server, keptBooking)).toMatchObject({ status: 'paid' });
  await openBooking(app, endedBooking);
  await expect(app.getText('The lister marked this home as let.')).toBeVisible();
  await expect(app.getText('We asked for a refund for you')).toBeVisible();
});
