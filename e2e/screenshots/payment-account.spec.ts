import { getDemoListing } from '../../apps/server/dev/demo-data/demo-listings.ts';
import {
  findOrInsertPaymentRegistration,
  updatePaymentRegistration,
} from '../../apps/server/src/modules/bookings/payments/payment-registration-repository.ts';
import { createDispute, createPaidBooking, resolveDispute } from '../../apps/server/test/support/factories.ts';
import { takeDownListing } from '../../apps/server/test/support/moderation-requests.ts';
import { createTimedOutBooking } from '../../apps/server/test/support/payment-factories.ts';
import { payByPaybill, reverseTransaction } from '../../apps/server/test/support/transaction-factories.ts';
import { getLatestBookingId, openDemoBooking, PIN_PROMPT } from './support/demo-bookings.ts';
import { demoTest } from './support/demo-test.ts';
import { scrollToText } from './support/screenshot-test.ts';

const listing = getDemoListing('saved');

async function payAndAnswerPrompt(app, server, resultCode) {
  await app.tapButton(/^Pay KES/);
  await app.getText(PIN_PROMPT).waitFor();
  await server.daraja.answerPrompt(getLatestBookingId(server), resultCode);
}

demoTest('an inconclusive attempt', async ({ app, server, demo, captureScreen }) => {
  const booking = await createTimedOutBooking(server, { listing, seeker: demo.seeker });
  await app.launchApp(demo.seeker);
  await app.openTab('My Bookings');
  await captureScreen('my-bookings-confirming', 'Still confirming');
  await app.tapButton(new RegExp(listing.title));
  await app.tapButton('Retry');
  await captureScreen('pay-earlier-attempt', 'Another payment is still confirming');
  await payAndAnswerPrompt(app, server, 1032);
  await captureScreen('payment-failed-earlier-attempt', 'Payment cancelled');
  await server.daraja.answerPrompt(booking.id, 0);
  await captureScreen('payment-failed-already-reserved', /You have already paid/);
});

demoTest('an attempt that M-Pesa never confirmed', async ({ app, server, demo, captureScreen }) => {
  await createTimedOutBooking(server, { listing, seeker: demo.seeker });
  await createPaidBooking(server, { listing });
  server.clock.advanceTime({ hours: 24 });
  await openDemoBooking(app, demo.seeker, 'saved');
  await captureScreen('payment-unconfirmed', /This home is now reserved/);
});

demoTest('a lost response to Pay', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker, { listingId: listing.id });
  await app.tapButton('Book');
  await app.page.route(/\/bookings$/, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await app.tapButton(/^Pay KES/);
  await captureScreen('pay-response-lost', 'Checking your payment');
  await app.page.unrouteAll();
  await app.getText(PIN_PROMPT).waitFor();
});

demoTest('Paybill', async ({ app, server, demo, captureScreen }) => {
  const { database, config } = server.dependencies;
  await findOrInsertPaymentRegistration(database, config.daraja.shortcode, 'secret');
  await updatePaymentRegistration(database, config.daraja.shortcode, { registeredAt: server.clock.now() });
  await app.launchApp(demo.seeker, { listingId: listing.id });
  await app.tapButton('Book');
  await payAndAnswerPrompt(app, server, 1037);
  await captureScreen('payment-paybill', 'Pay by Paybill instead');
  await app.tapButton('Close');
  await payByPaybill(server, { accountNumber: getLatestBookingId(server) });
  await captureScreen('payment-confirmed-toast', /^Payment confirmed\. Your contacts/);
});

demoTest('extra payments, reports and reversals', async ({ app, server, demo, captureScreen }) => {
  const booking = await createPaidBooking(server, { listing, seeker: demo.seeker });
  await payByPaybill(server, { accountNumber: booking.id, amountKes: 5000 });
  await openDemoBooking(app, demo.seeker, 'saved');
  await scrollToText(app, 'M-Pesa receipt');
  await captureScreen('booking-extra-payment', 'Extra payment');

  const report = await createDispute(server, booking, { note: 'A family was moving in when I came.' });
  await resolveDispute(server, report, { refund: false, note: 'They took the flat next door.' });
  await takeDownListing(server, listing);
  await openDemoBooking(app, demo.seeker, 'saved');
  await captureScreen('booking-report-and-refund', 'Your report');

  await reverseTransaction(server, booking.receiptCode);
  await openDemoBooking(app, demo.seeker, 'saved');
  await captureScreen('booking-reversed', 'M-Pesa reversed this payment');
});
