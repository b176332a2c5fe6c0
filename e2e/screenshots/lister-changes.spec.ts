import { createApprovedListing, createPaidBooking, editListing } from '../../apps/server/test/support/factories.ts';
import { markListingLet } from '../../apps/server/test/support/listing-requests.ts';
import { takeDownListing } from '../../apps/server/test/support/moderation-requests.ts';
import { launchTab, selectListingAction } from '../tests/support/screens.ts';
import { test } from './support/screenshot-test.ts';

test('letting units', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server, { vacantUnitCount: 3 });
  await launchTab(app, listing.owner, 'My Listings');
  await selectListingAction(app, listing, 'Mark let');
  await captureScreen('my-listings-mark-let-units', 'How many are taken?');

  await createPaidBooking(server, { listing });
  await app.tapRadio('All 3 homes');
  await app.tapButton('Mark let');
  await captureScreen('my-listings-mark-let-stale', /The reservations have just changed/);
});

test('a rejected listing that is let', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server);
  await takeDownListing(server, listing);
  await markListingLet(server, listing);
  await launchTab(app, listing.owner, 'My Listings');
  await selectListingAction(app, listing, 'Mark available');
  await captureScreen('my-listings-mark-available', 'How many are vacant?');

  await app.tapButton('Cancel');
  await selectListingAction(app, listing, 'Edit');
  await captureScreen('form-edit-rejected', 'Why it was rejected');
});

test('an edit conflict', async ({ app, server, captureScreen }) => {
  const { bookedListing: listing } = await createPaidBooking(server);
  await launchTab(app, listing.owner, 'My Listings');
  await selectListingAction(app, listing, 'Edit');
  await app.tapButton('Next');
  await app.fillField('Title', 'Bright flat near the stage');
  await app.fillField('Rent per month', '26,000');
  await app.tapButton('Close');
  await editListing(server, listing, { title: 'Sunny flat with a balcony', amenities: ['water', 'parking'] });
  await app.getText('Changes not sent').click();
  await captureScreen('form-edit-conflict', 'This listing has changed');

  await app.tapButton('Keep my changes');
  await captureScreen('form-edit-active-booking', /1 active reservation/);

  await app.tapButton('Next');
  await app.fillField('Area', 'Kilimani');
  await captureScreen('form-location-distant-pin', /far from Kilimani/);
  await app.tapButton('Kilimani, Nairobi');
  await captureScreen('form-location-unset-pin', 'Tap the map to set the pin');
});

test("a notification's listing", async ({ app, server, captureScreen }) => {
  const { bookedListing: listing } = await createPaidBooking(server);
  await app.launchApp(listing.owner);
  await app.tapButton(/^Notifications/);
  await app.getText('Your home was reserved').click();
  await captureScreen('my-listings-selected', 'Show all listings');
});
