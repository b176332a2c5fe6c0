import { expect } from '@playwright/test';
import { createPaidBooking, createVerifier } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { getDetailValue, getListingRow, launchTab, openBooking } from './support/screens.ts';

async function reportProblem(app, booking) {
  await openBooking(app, booking);
  await app.tapButton('Report problem');
  await app.tapRadio('Already let');
  await app.fillField('What happened?', 'Someone moved in last week.');
  await app.tapButton('Send report');
  await app.getText('Being reviewed').waitFor();
}

async function approveRefund(app, booking) {
  await app.tapButton(/^Disputes, 1 /);
  await getListingRow(app, booking.bookedListing).click();
  await app.getText('“Someone moved in last week.”').waitFor();
  await app.tapButton('Refund');
  await app.tapButton('Approve refund');
  await app.getText('No open disputes.').waitFor();
  await app.tapButton('Go back');
}

async function recordPayout(app, payoutCode) {
  await app.tapButton(/^Refunds to pay, 1 /);
  await app.tapButton('Pay refund');
  await app.fillField('M-Pesa code', payoutCode);
  await app.tapButton('Record refund');
  await app.getText('No refunds to pay.').waitFor();
}

test("a reported problem, its refund and the payout appear on the seeker's timeline", async ({ app, server }) => {
  const booking = await createPaidBooking(server, { phone: '+254711222333' });
  // At its next launch, the seeker's app requests the contacts of the booking that it cached as active.
  app.allowConsoleError(/status of 403.*\/unlocked/);

  await reportProblem(app, booking);
  await launchTab(app, await createVerifier(server), 'Review');
  await approveRefund(app, booking);
  await recordPayout(app, 'SBK7XY12AB');

  await openBooking(app, booking);
  await expect(app.getText(/KES\s200 to the number that paid\sM-Pesa code SBK7XY12AB/)).toBeVisible();
  await expect(app.getText('Problem reported')).toBeVisible();
  await expect(app.getText('Refund approved')).toBeVisible();
  await expect(app.getText('Refund sent')).toBeVisible();
});

test('a verifier finds a payment by its receipt and sees its history', async ({ app, server }) => {
  const booking = await createPaidBooking(server, { phone: '+254711222333' });
  const otherBooking = await createPaidBooking(server);
  await launchTab(app, await createVerifier(server), 'Review');

  await app.tapButton('Find a payment or lister');
  await app.fillField('Receipt, phone or booking number', booking.receiptCode);

  await expect(app.getText(`Booking ${booking.id}`)).toBeVisible();
  await expect(app.getText(`Booking ${otherBooking.id}`)).toBeHidden();
  await expect(getDetailValue(app, 'Payer')).toHaveText('0711 222 333');
  await expect(app.getText('Payment received')).toBeVisible();
  await expect(app.getText('Home reserved')).toBeVisible();
});
