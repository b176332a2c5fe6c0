import { createVerifier } from '../../apps/server/test/support/factories.ts';
import { listRefundPayouts } from '../../apps/server/test/support/payment-factories.ts';
import { payByPaybill, sendPayoutAction } from '../../apps/server/test/support/transaction-factories.ts';
import { demoTest } from './support/demo-test.ts';

demoTest('unmatched payments', async ({ app, server, demo, captureScreen }) => {
  const feePayout = (await listRefundPayouts(server)).find((payout) => !payout.isUnmatched);
  await sendPayoutAction(server, await createVerifier(server), feePayout, 'claim', {});
  await app.launchApp(demo.verifier);
  await app.openTab('Review');
  await app.tapButton(/^Refunds to pay/);
  await captureScreen('review-refunds-unmatched', 'No booking');
  await app.tapButton('Assign to a booking');
  await app.fillField('Booking number', 'BK7Q2');
  await app.tapButton('Assign payment');
  await captureScreen('review-assign-payment', 'Enter the 10-character booking number');
  await app.tapButton('Cancel');
  await app.tapButton('Not a booking fee');
  await captureScreen('review-dismiss-payment', 'What was it for?');
  await app.tapButton('Cancel');
  await app.tapButton('Pay refund');
  await captureScreen('review-reverse-payment', 'Reverse payment');
  await app.tapButton('Cancel');
  await captureScreen('review-refunds-claimed', 'You are paying this');
});

demoTest('the refund of a fee', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.verifier);
  await app.openTab('Review');
  await app.tapButton(/^Refunds to pay/);
  await app.page.getByRole('button', { name: 'Pay refund' }).first().click();
  await captureScreen('review-send-refund', 'Send refund');
});

demoTest('an unmatched payment in the search', async ({ app, server, demo, captureScreen }) => {
  await payByPaybill(server);
  await app.launchApp(demo.verifier);
  await app.openTab('Review');
  await app.tapButton('Find a payment or lister');
  await app.fillField(
    'Receipt, phone or booking number',
    'SPB0000001 Confirmed. Ksh200.00 sent to HOUSE HUNTING for account RENT on 9/1/27 at 9:41 AM',
  );
  await captureScreen('review-payments-unmatched', 'Not linked to a booking');
});
