import { expect } from 'vitest';
import { createSimulatorPageServer } from '../../dev/simulator-page/create-simulator-page-server.ts';
import { startSimulatedPayer } from '../../dev/simulator-page/simulated-payer.ts';
import { createPendingBooking, getBooking } from '../support/factories.ts';
import { registerPaybill } from '../support/paybill-factories.ts';
import { it as serverTest } from '../support/server-test.ts';

const it = serverTest.extend('page', ({ server }) => {
  const { daraja, inbox, dependencies } = server;
  const skipDelay = async () => {};
  const payer = startSimulatedPayer(daraja, dependencies.backgroundTasks, skipDelay);
  const pageServer = createSimulatorPageServer({ daraja, inbox, payer });
  return {
    getState: (headers) => pageServer.inject({ url: '/state', headers }),
    sendAction: (url, payload) => pageServer.inject({ method: 'POST', url, payload }),
  };
});

async function attemptPayment(server) {
  const booking = await createPendingBooking(server);
  await server.dependencies.backgroundTasks.waitForAll();
  return getBooking(server, booking);
}

it.for([
  ['cancelled', { status: 'failed', failReason: 'cancelled' }],
  ['noAnswer', { status: 'awaiting_pin' }],
  ['earlyCallback', { status: 'paid' }],
])('applies the outcome %s to the next payment', async ([outcomeName, expectedBooking], { server, page }) => {
  await page.sendAction('/select-outcome', { outcomeName });

  expect(await attemptPayment(server)).toMatchObject(expectedBooking);
});

it('returns to success after one prompt', async ({ server, page }) => {
  await page.sendAction('/select-outcome', { outcomeName: 'cancelled' });
  await attemptPayment(server);

  expect(await attemptPayment(server)).toMatchObject({ status: 'paid' });
});

it('debits the payer without telling the server when the callback is lost', async ({ server, page }) => {
  await page.sendAction('/select-outcome', { outcomeName: 'lostCallback' });

  const booking = await attemptPayment(server);

  expect(booking.status).toBe('awaiting_pin');
  expect(server.daraja.listDebits()).toMatchObject([{ accountReference: booking.id }]);
});

it('confirms a payment whose callback is lost', async ({ server, page }) => {
  await registerPaybill(server);
  await page.sendAction('/select-outcome', { outcomeName: 'confirmationOnly' });

  expect(await attemptPayment(server)).toMatchObject({ status: 'paid' });
});

it('pays a booking by Paybill', async ({ server, page }) => {
  await registerPaybill(server);
  await page.sendAction('/select-outcome', { outcomeName: 'phoneUnreachable' });
  const booking = await attemptPayment(server);

  await page.sendAction('/pay-by-paybill', { ...booking.paybill, isConfirmed: true });

  expect(await getBooking(server, booking)).toMatchObject({ status: 'paid' });
});

it('answers a listed pending prompt', async ({ server, page }) => {
  await page.sendAction('/select-outcome', { outcomeName: 'noAnswer' });
  const booking = await attemptPayment(server);
  const [{ bookingId }] = (await page.getState()).json().pendingPrompts;

  await page.sendAction('/answer-prompt', { bookingId, resultCode: 2001 });

  expect(await getBooking(server, booking)).toMatchObject({ failReason: 'wrong_pin' });
});

it('applies a queued fault to the next push', async ({ server, page }) => {
  await page.sendAction('/queue-fault', { endpoint: 'push', faultName: 'systemBusy' });

  expect(await attemptPayment(server)).toMatchObject({ status: 'failed' });
});

it('clears the queued faults', async ({ server, page }) => {
  await page.sendAction('/queue-fault', { endpoint: 'push', faultName: 'systemBusy' });

  await page.sendAction('/clear-faults', {});

  expect(await attemptPayment(server)).toMatchObject({ status: 'paid' });
});

it('lists text messages newest first', async ({ server, page }) => {
  await server.dependencies.smsSender.sendSms('+254712345678', 'First');
  await server.dependencies.smsSender.sendSms('+254712345678', 'Second');

  const response = await page.getState();

  expect(response.json().messages).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
});

it('returns 403 when the Host header is not loopback', async ({ page }) => {
  const response = await page.getState({ host: 'example.com' });

  expect(response.statusCode).toBe(403);
});
