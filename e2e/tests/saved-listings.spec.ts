import { expect } from '@playwright/test';
import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  createUser,
} from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { expectListingCards, getListingCard } from './support/browse.ts';
import { restartWithoutServer, waitUntilStored } from './support/device.ts';

async function createSavedListing(server, seeker, overrides) {
  const listing = await createApprovedListing(server, overrides);
  await callApi(server, seeker, 'PUT', `/saved-listings/${listing.id}`);
  return listing;
}

test('a saved home is readable after a restart without the server', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await app.launchApp(await createUser(server));
  await app.tapButton('Save this home');
  await waitUntilStored(app, '"savedListings":[{');

  await restartWithoutServer(app);
  await app.tapButton('Saved homes');

  await expect(app.getByRole('heading', 'Saved homes')).toBeVisible();
  await expectListingCards(app, [listing]);
});

test('saved homes show which is reserved and which is gone', async ({ app, server }) => {
  const seeker = await createUser(server);
  const lockedListing = await createSavedListing(server, seeker, { title: 'Garden flat' });
  const letListing = await createSavedListing(server, seeker, { title: 'Corner flat' });
  await createPaidBooking(server, { listing: lockedListing });
  await callApi(server, letListing.owner, 'POST', `/listings/${letListing.id}/mark-let`, { tenantBookingIds: [] });
  await app.launchApp(seeker);

  await app.tapButton('Saved homes');

  await expect(getListingCard(app, lockedListing)).toContainText('Reserved');
  await expect(getListingCard(app, letListing)).toContainText('No longer listed');
});

test('a seeker is notified when a saved home is free again', async ({ app, server }) => {
  const seeker = await createUser(server);
  const listing = await createSavedListing(server, seeker);
  const booking = await createPaidBooking(server, { listing });
  await callApi(server, booking.seeker, 'POST', `/bookings/${booking.id}/release`);
  await server.runQueuedJobs();
  await app.launchApp(seeker);

  await app.tapButton('Notifications, 1 unread');
  await app.tapButton(/^A saved home is available again/);

  await expect(app.getByRole('heading', listing.title)).toBeVisible();
  await expect(app.getButton('Book')).toBeEnabled();
});
