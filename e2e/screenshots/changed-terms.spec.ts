import { createApprovedListing, editListing } from '../../apps/server/test/support/factories.ts';
import { demoTest } from './support/demo-test.ts';

demoTest('terms that change on Pay', async ({ app, server, demo, captureScreen }) => {
  const listing = await createApprovedListing(server, { toilet: 'private', waterDaysPerWeek: 7 });
  await app.launchApp(demo.seeker, { listingId: listing.id });
  await app.getText('Bright rooms on a quiet street.').waitFor();
  await app.tapButton('Book');
  await app.page.waitForLoadState('networkidle');
  await editListing(server, listing, { toilet: 'shared', waterDaysPerWeek: 0 });
  await app.tapButton(/^Pay KES/);
  await captureScreen('pay-terms-changed', 'This home has changed');
});
