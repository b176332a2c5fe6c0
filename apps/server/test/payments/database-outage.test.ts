import { expect } from 'vitest';
import {
  endDatabaseOutage,
  retryQueuedWrites,
  runDuringDatabaseOutage,
  startDatabaseOutage,
} from '../support/database-outage.ts';
import { createApprovedListing, createPendingBooking, createUser, getBooking } from '../support/factories.ts';
import { queryPaymentsAfter, sendBookingRequest } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

/** The outage starts when the prompt is sent, and ends after `answerPrompt` and the response to the seeker. */
async function startBookingDuringOutage(server, answerPrompt) {
  const [seeker, listing] = [await createUser(server), await createApprovedListing(server)];
  server.daraja.onPrompt = async ({ accountReference }) => {
    await startDatabaseOutage(server);
    await answerPrompt(accountReference);
  };
  await sendBookingRequest(server, seeker, listing).finally(() => endDatabaseOutage(server));
  return { id: server.daraja.prompts[0].accountReference, seeker };
}

it('settles by a background retry when neither the push response nor the callback could be written', async ({
  server,
}) => {
  const booking = await startBookingDuringOutage(server, (bookingId) => server.daraja.answerPrompt(bookingId, 0));

  const [{ receiptCode }] = server.daraja.listDebits();
  await expect
    .poll(() => getBooking(server, booking), { timeout: 10_000 })
    .toMatchObject({ status: 'paid', receiptCode });
});

it('stores the push response afterwards, so that a query finds the payment', async ({ server }) => {
  const booking = await startBookingDuringOutage(server, (bookingId) => server.daraja.completePrompt(bookingId, 0));
  await retryQueuedWrites(server);

  await queryPaymentsAfter(server, { seconds: 120 });

  expect(await getBooking(server, booking)).toMatchObject({ status: 'paid' });
});

it('stores a cancellation afterwards', async ({ server }) => {
  const booking = await createPendingBooking(server);
  await runDuringDatabaseOutage(server, () => server.daraja.answerPrompt(booking.id, 1032));

  await retryQueuedWrites(server);

  expect(await getBooking(server, booking)).toMatchObject({ failReason: 'cancelled' });
});

it('does not acknowledge a callback that is not stored yet', async ({ server }) => {
  const booking = await createPendingBooking(server);

  expect(await runDuringDatabaseOutage(server, () => server.daraja.answerPrompt(booking.id, 0))).toBe(500);
});
