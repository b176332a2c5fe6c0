import { getDemoListing } from '../../apps/server/dev/demo-data/demo-listings.ts';
import { editListing } from '../../apps/server/test/support/factories.ts';
import { demoTest } from './support/demo-test.ts';
import { createExtremeListing, scrollToText } from './support/screenshot-test.ts';

demoTest('review queue', async ({ app, server, demo, captureScreen }) => {
  const extremeListing = await createExtremeListing(server, demo.lister);
  await app.launchApp(demo.verifier);
  await app.openTab('Review');
  await captureScreen('review-queue', /\d flags/);
  await app.tapButton(/quick deal/);
  await captureScreen('review-flags', 'Compare');
  await app.tapButton('Compare');
  await captureScreen('review-compare-photos', 'Compare photos');
  await app.tapButton('Close');
  await app.tapButton('Reject');
  await app.tapRadio('Use your own photos of this home.');
  await captureScreen('review-reject', 'Reject listing');
  await app.tapButton('Cancel');
  await app.tapButton('Suspend this lister');
  await app.tapRadio('You posted listings that are not real.');
  await captureScreen('review-suspend', 'Suspend lister');
  await app.tapButton('Suspend');
  await app.getText('Lister suspended').waitFor();
  await app.getText('Lister suspended').waitFor({ state: 'hidden' });

  await app.tapButton(new RegExp(getDemoListing('edited').title));
  await captureScreen('review-edit', 'Changed since approval');
  await app.tapButton('Go back');
  await app.tapButton(/Magnificent/);
  await app.getText(/Bartholomew/).waitFor();
  await editListing(server, extremeListing, { bedrooms: 7 });
  await app.tapButton('Approve');
  await captureScreen('review-changed-meanwhile', /The lister changed this listing/);
  await app.tapButton('Go back');
  await app.tapCheckbox('Suspended');
  await captureScreen('review-suspended', 'Lift suspension');
});

demoTest('disputes, reports and payments', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.verifier);
  await app.openTab('Review');
  await app.tapCheckbox(/^Disputes/);
  await captureScreen('review-disputes', 'Not as listed');
  await app.tapButton(/Not as listed/);
  await captureScreen('review-dispute', 'Seeker');
  await scrollToText(app, 'The listing as it was booked');
  await captureScreen('review-dispute-listing', 'Seeker');
  await app.tapButton('Refund');
  await captureScreen('review-dispute-decision', 'Approve refund');
  await app.tapButton('Cancel');
  await app.tapButton('Go back');

  await app.tapCheckbox(/^Reports/);
  await captureScreen('review-reports', 'Check listing');
  await app.tapButton('Check listing');
  await app.tapButton('Take down');
  await captureScreen('review-take-down', 'Take down listing');
  await app.tapButton('Cancel');
  await app.tapButton('Go back');

  await app.tapCheckbox(/^Refunds to pay/);
  await captureScreen('review-refunds', 'Pay refund');
  await app.tapButton('Pay refund');
  await captureScreen('review-record-refund', 'M-Pesa code');
  await app.tapButton('Cancel');
  await app.tapCheckbox('Payments');
  await captureScreen('review-payments-empty', 'Find a payment');
  await app.fillField('Receipt, phone or booking number', '0712 345 678');
  await captureScreen('review-payments', 'Payment received');
});
