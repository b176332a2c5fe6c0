import { expect } from '@playwright/test';
import {
  createApprovedListing,
  createPendingListing,
  createUser,
  createVerifier,
  editListing,
} from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { uploadDemoPhotos } from '../support/demo-photos.ts';
import { createListingWithPhotos } from '../support/listing-with-photos.ts';
import { LOCATIONS } from './support/locations.ts';
import { getDetailValue, getListingRow, launchTab, tapSheetButton } from './support/screens.ts';

async function openReview(app, server, listing) {
  await launchTab(app, await createVerifier(server), 'Review');
  await app.tapButton(/^Listings/);
  await getListingRow(app, listing).click();
}

test('the queue starts with the oldest listing and moves to the next after a decision', async ({ app, server }) => {
  const olderListing = await createPendingListing(server, { title: 'Garden flat' });
  const newerListing = await createPendingListing(server, { title: 'Corner flat' });
  await openReview(app, server, olderListing);
  await expect(app.getByRole('heading', 'Review · 1 of 2')).toBeVisible();

  await app.tapButton('Approve');

  await expect(app.getByRole('heading', newerListing.title)).toBeVisible();
  await expect(app.getByRole('heading', 'Review · 1 of 1')).toBeVisible();
});

test('the lister sees the reason for a rejection', async ({ app, server }) => {
  const listing = await createPendingListing(server);
  await openReview(app, server, listing);

  await app.tapButton('Reject');
  await app.tapRadio('Use your own photos of this home.');
  await tapSheetButton(app, 'Reject listing', 'Reject');
  await app.getText('No listings to review.').waitFor();

  await launchTab(app, listing.owner, 'My Listings');
  await expect(getListingRow(app, listing)).toContainText('Rejected');
  await expect(app.getText('Use your own photos of this home.')).toBeVisible();
});

test('an edited listing shows what changed since its approval', async ({ app, server }) => {
  const listing = await createApprovedListing(server, { rentKes: 24_000, arrivalNote: 'Door 3B' });
  await editListing(server, listing, { rentKes: 28_000, arrivalNote: 'Door 5A' });

  await openReview(app, server, listing);

  await expect(getDetailValue(app, 'Changed since approval')).toHaveText(
    ['Rent 24,000 28,000', 'How to find it Door 3B Door 5A'],
    { useInnerText: true },
  );
});

test('the changes since approval include water days, floor and toilet', async ({ app, server }) => {
  const listing = await createApprovedListing(server, { rentKes: 24_000, waterDaysPerWeek: 7, toilet: 'private' });
  await editListing(server, listing, { rentKes: 28_000, waterDaysPerWeek: 2, floor: 3, toilet: 'shared' });

  await openReview(app, server, listing);

  await expect(getDetailValue(app, 'Changed since approval')).toHaveText(
    ['Rent 24,000 28,000', 'Water Every day 2 days a week', 'Floor Not stated 3rd floor', 'Toilet Private Shared'],
    { useInnerText: true },
  );
});

test("flags a photo from another account's listing and shows that listing", async ({ app, server }) => {
  const originalListing = await createListingWithPhotos(server, ['studio-1']);
  const copiedPhoto = await uploadDemoPhotos(server, await createUser(server), ['studio-1']);
  await openReview(
    app,
    server,
    await createPendingListing(server, { ...copiedPhoto, title: 'Flat with a copied photo' }),
  );

  await expect(app.getText('Photo 1 appears in another listing')).toBeVisible();
  await app.tapButton('Compare');

  await expect(app.getByRole('dialog', 'Compare photos')).toContainText(originalListing.title);
});

test('flags a pin far from the named area, in another county', async ({ app, server }) => {
  const listing = await createPendingListing(server, { ...LOCATIONS.thika, areaName: 'Kilimani' });

  await openReview(app, server, listing);

  await expect(app.getText('The pin is far from Kilimani')).toBeVisible();
  await expect(app.getText(/away, near Thika/)).toBeVisible();
});
