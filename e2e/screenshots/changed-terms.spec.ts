import { createApprovedListing, createUser, editListing } from '../../apps/server/test/support/factories.ts';
import { test } from './support/screenshot-test.ts';

test('terms that change on Pay', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server, { toilet: 'private', waterDaysPerWeek: 7 });
  await app.launchApp(await createUser(server), { listingId: listing.id });
  await app.getText('Bright rooms on a quiet street.').waitFor();
  await app.tapButton('Book');
  await app.getText('Booking fee').waitFor();
  await editListing(server, listing, { toilet: 'shared', waterDaysPerWeek: 0 });
  await app.tapButton(/^Pay KES/);
  await captureScreen('pay-terms-changed', 'This home has changed');
});
