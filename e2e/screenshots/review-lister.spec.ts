import {
  createApprovedListing,
  createDispute,
  createPaidBooking,
  createUser,
  createVerifier,
  editListing,
} from '../../apps/server/test/support/factories.ts';
import { reportListing, takeDownListing } from '../../apps/server/test/support/moderation-requests.ts';
import { scrollToText, test } from './support/screenshot-test.ts';

test('a listing that returns after a takedown, and its lister', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server);
  await createApprovedListing(server, { owner: listing.owner, title: 'Garden flat near the market' });
  await createDispute(server, await createPaidBooking(server, { listing }));
  await takeDownListing(server, listing, 'This listing appears to be a scam. The building does not exist.');
  await editListing(server, listing, {});
  await reportListing(server, await createUser(server), listing);
  await app.launchApp(await createVerifier(server));
  await app.openTab('Review');

  await app.tapButton(/^Disputes/);
  await captureScreen('review-disputes-refund-due', 'Refund due');
  await app.tapButton(/Refund due/);
  await captureScreen('review-dispute-refund-due', 'View lister');
  await app.tapButton('Check listing');
  await captureScreen('review-after-takedown', 'Submitted again after a takedown');
  await scrollToText(app, 'Earlier decisions');
  await captureScreen('review-earlier-decisions', 'Earlier decisions');
  await app.tapButton('View lister');
  await captureScreen('review-lister', 'Garden flat near the market');
});

test('a search for a lister', async ({ app, server, captureScreen }) => {
  const { input } = await createApprovedListing(server);
  await app.launchApp(await createVerifier(server));
  await app.openTab('Review');
  await captureScreen('review-overview-empty', 'Last 7 days');

  await app.tapButton('Find a payment or lister');
  await app.fillField('Receipt, phone or booking number', input.contacts[0].phone);
  await captureScreen('review-lister-search', 'Gave this number as a contact');
});
