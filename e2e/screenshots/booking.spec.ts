import { DARAJA_FAULTS } from '../../apps/server/dev/daraja-simulator/daraja-faults.ts';
import { getDemoListing } from '../../apps/server/dev/demo-data/demo-listings.ts';
import { callApi, resolveDispute } from '../../apps/server/test/support/factories.ts';
import {
  createDisputedBooking,
  listRefundPayouts,
  queryPaymentsAfter,
} from '../../apps/server/test/support/payment-factories.ts';
import { getLatestBookingId, openDemoBooking, PIN_PROMPT } from './support/demo-bookings.ts';
import { demoTest } from './support/demo-test.ts';
import { scrollToText } from './support/screenshot-test.ts';

const PAYER_RESULT_CODES = [1032, 1, 4, 17, 1001, 1019, 1037, 2001, 8006, 9999];

demoTest('payment failures', async ({ app, server, demo, captureScreen }) => {
  await app.launchApp(demo.seeker, { listingId: getDemoListing('saved').id });
  await app.tapButton('Book');
  server.daraja.queueFault('push', DARAJA_FAULTS.firewallUnavailable);
  await app.tapButton(/^Pay KES/);
  await captureScreen('payment-unreachable', 'M-Pesa is not responding, try later');

  for (const resultCode of PAYER_RESULT_CODES) {
    server.clock.advanceTime({ minutes: 15 });
    await app.tapButton('Retry');
    await app.getText(PIN_PROMPT).waitFor();
    await server.daraja.answerPrompt(getLatestBookingId(server), resultCode);
    await captureScreen(`payment-failed-${resultCode}`, 'Use another number');
  }

  await app.tapButton('Retry');
  await app.getText(PIN_PROMPT).waitFor();
  await queryPaymentsAfter(server, { minutes: 2 });
  await captureScreen('payment-timeout', /^Payment timed out/);
});

demoTest('payment and booking', async ({ app, server, demo, captureScreen }) => {
  await app.launchApp(demo.seeker, { listingId: getDemoListing('saved').id });
  await app.tapButton('Book');
  await captureScreen('pay', 'M-Pesa number');
  await app.page.context().setOffline(true);
  await captureScreen('pay-offline', "You're offline.");
  await app.page.context().setOffline(false);
  await app.fillField('M-Pesa number', '020 123 4567');
  await app.tapButton(/^Pay KES/);
  await captureScreen('pay-invalid-number', 'Enter a Safaricom M-Pesa number', {
    scrollTarget: app.getText('M-Pesa number'),
  });
  await app.fillField('M-Pesa number', '712 345 678');
  await app.tapButton(/^Pay KES/);
  await captureScreen('payment-awaiting-pin', PIN_PROMPT);
  server.clock.advanceTime({ seconds: 95 });
  await captureScreen('payment-still-confirming', 'Still confirming');

  server.daraja.completePrompt(getLatestBookingId(server), 0);
  await queryPaymentsAfter(server, { seconds: 30 });
  await captureScreen('booking-no-receipt', 'Not received yet');
  await openDemoBooking(app, demo.seeker, 'booked');
  await captureScreen('booking-active', 'Get Directions');
  await scrollToText(app, 'Costs when you booked');
  await captureScreen('booking-active-scrolled', 'Get Directions');
  await app.tapButton('Release reservation');
  await captureScreen('booking-release', 'Release this home?');
  await app.tapButton('Cancel');
  await app.tapButton('Report problem');
  await app.tapRadio('Already let');
  await captureScreen('booking-report', 'Send report');
});

demoTest('bookings and refunds', async ({ app, server, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await app.openTab('My Bookings');
  await captureScreen('my-bookings', 'Earlier');
  await openDemoBooking(app, demo.seeker, 'expired');
  await captureScreen('booking-expired', /It expired on/);
  await openDemoBooking(app, demo.seeker, 'disputed');
  await captureScreen('booking-disputed', 'Being reviewed');
  await openDemoBooking(app, demo.seeker, 'refunded');
  await captureScreen('booking-refund-approved', 'Sending your refund');

  const [payout] = await listRefundPayouts(server);
  await callApi(server, demo.verifier, 'POST', `/refund-payouts/${payout.id}/record`, { payoutCode: 'SBK7XY12AB' });
  await openDemoBooking(app, demo.seeker, 'refunded');
  await captureScreen('booking-refund-sent', /SBK7XY12AB/);

  const { disputes } = await callApi(server, demo.verifier, 'GET', '/disputes');
  await resolveDispute(server, disputes[0], {
    refund: false,
    note: 'The caretaker will show you the listed flat today.',
  });
  await openDemoBooking(app, demo.seeker, 'disputed');
  await captureScreen('booking-refund-declined', 'Refund declined');

  await createDisputedBooking(server, { listing: getDemoListing('saved'), seeker: demo.seeker });
  await openDemoBooking(app, demo.seeker, 'saved');
  await captureScreen('booking-paid-but-not-reserved', 'You paid, but the home is not reserved');
});
