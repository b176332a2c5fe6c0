import { randomUUID } from 'node:crypto';
import { getDemoListing } from '../../apps/server/dev/demo-data/demo-listings.ts';
import { approveListing, createPaidBooking, createPendingBooking } from '../../apps/server/test/support/factories.ts';
import { demoTest } from './support/demo-test.ts';
import { createExtremeListing, scrollToText } from './support/screenshot-test.ts';

function openDemoListing(app, user, listingKey) {
  return app.launchApp(user, { listingId: getDemoListing(listingKey).id });
}

demoTest('listing detail', async ({ app, server, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await app.tapButton(/Sunny one-bedroom with balcony/);
  await captureScreen('detail', 'Amenities');
  await app.tapButton('Open photo 1');
  await captureScreen('detail-photo-viewer', /^1 \/ \d/);
  await app.tapButton('Close');
  await scrollToText(app, 'The area');
  await captureScreen('detail-scrolled', 'The area');
  await scrollToText(app, 'Report listing');
  await captureScreen('detail-before-you-book', 'Before you book');
  await app.tapButton('Report listing');
  await captureScreen('detail-report', 'Send report');

  await createPendingBooking(server, { listing: getDemoListing('also-saved') });
  await openDemoListing(app, demo.seeker, 'also-saved');
  await captureScreen('detail-someone-paying', /Someone is paying/);
  await openDemoListing(app, demo.seeker, 'locked');
  await captureScreen('detail-reserved', 'Reserved — check back later.');
  await openDemoListing(app, demo.seeker, 'booked');
  await captureScreen('detail-booked', 'Contacts');
  await openDemoListing(app, demo.seeker, 'expired');
  await captureScreen('detail-reservation-ended', 'Contacts');
  await openDemoListing(app, demo.lister, 'rejected');
  await captureScreen('detail-own', 'Your listing');
  await app.launchApp(demo.seeker, { listingId: randomUUID() });
  await captureScreen('detail-no-longer-listed', 'This home is no longer listed.');
});

demoTest('extreme content', async ({ app, server, demo, captureScreen }) => {
  const listing = await approveListing(server, await createExtremeListing(server, demo.lister));
  await app.launchApp(demo.seeker);
  await captureScreen('extreme-card', listing.title);
  await app.tapButton(/Magnificent/);
  await captureScreen('extreme-detail', 'Deposit not stated');

  await app.page.route(/\/\d+\/\d+\/\d+|\/photos\//, (route) => route.fulfill({ status: 403 }));
  await app.launchApp(demo.seeker, { listingId: listing.id });
  await captureScreen('detail-broken-photo', 'Deposit not stated');
  await scrollToText(app, 'The area');
  await captureScreen('detail-map-without-tiles', 'The area');
  await app.page.unroute(/\/\d+\/\d+\/\d+|\/photos\//);

  await createPaidBooking(server, { listing, seeker: demo.seeker });
  await app.launchApp(demo.seeker, { listingId: listing.id });
  await app.tapButton('Your booking');
  await captureScreen('extreme-booking', 'Get Directions');
  await app.launchApp(demo.lister);
  await app.openTab('My Listings');
  await captureScreen('extreme-my-listings', /listings still vacant/);
});
