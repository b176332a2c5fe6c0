import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  createUser,
  createVerifier,
  editListing,
} from '../../apps/server/test/support/factories.ts';
import { scrollToText, test } from './support/screenshot-test.ts';

test('a listing that its lister changed', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server);
  const saver = await createUser(server);
  await callApi(server, saver, 'PUT', `/saved-listings/${listing.id}`);
  const booking = await createPaidBooking(server, { listing });
  await editListing(server, listing, {
    rentKes: 26_000,
    description: 'Viewing fee applies. Ask @gracehomes for 5123456.',
  });

  await app.launchApp(booking.seeker, { listingId: listing.id });
  await scrollToText(app, 'As you booked it');
  await captureScreen('detail-as-booked', 'As you booked it');

  await app.launchApp(saver);
  await app.tapButton('Saved homes');
  await captureScreen('saved-under-review', 'Under review');
  await app.tapButton(/Under review/);
  await captureScreen('detail-under-review', 'This home is under review.');

  await app.launchApp(await createVerifier(server));
  await app.openTab('Review');
  await app.tapButton(/^Listings/);
  await app.tapButton(new RegExp(listing.title));
  await captureScreen('review-text-flags', 'New digits in the description');
});
