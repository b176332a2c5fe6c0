import { expect } from 'vitest';
import { DARAJA_FAULTS } from '../../dev/daraja-simulator/daraja-faults.ts';
import { queryUnresolvedPayments } from '../../src/modules/bookings/payments/payment-query-service.ts';
import { createPaidBooking, createPendingBooking, getBooking } from '../support/factories.ts';
import { createCancelledBooking, createTimedOutBooking, queryPaymentsAfter } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

it('does not query before 120 s', async ({ server }) => {
  const booking = await createPendingBooking(server);

  await queryPaymentsAfter(server, { seconds: 119 });

  expect(server.daraja.requestCounts.query).toBe(0);
  expect(await getBooking(server, booking)).toMatchObject({ status: 'awaiting_pin' });
});

it("queries once at 120 s, in the booking's own job, and fails an unanswered prompt with timeout", async ({
  server,
}) => {
  const booking = await createPendingBooking(server);
  server.clock.advanceTime({ seconds: 120 });

  await server.runQueuedJobs({ ignoreStartAfter: true });

  expect(server.daraja.requestCounts.query).toBe(1);
  expect(await getBooking(server, booking)).toMatchObject({ status: 'failed', failReason: 'timeout' });
});

it('sends one query when two jobs run concurrently', async ({ server }) => {
  await createPendingBooking(server);
  server.clock.advanceTime({ seconds: 120 });

  await Promise.all([queryUnresolvedPayments(server.dependencies), queryUnresolvedPayments(server.dependencies)]);

  expect(server.daraja.requestCounts.query).toBe(1);
});

it('pays with a null receipt when the callback is lost and the query returns "0"', async ({ server }) => {
  const booking = await createPendingBooking(server);
  server.daraja.completePrompt(booking.id, 0);

  await queryPaymentsAfter(server, { seconds: 120 });

  expect(await getBooking(server, booking)).toMatchObject({ status: 'paid', receiptCode: null });
});

it('fills in that receipt from a later callback, and changes nothing else', async ({ server }) => {
  const booking = await createPendingBooking(server);
  server.daraja.completePrompt(booking.id, 0);
  await queryPaymentsAfter(server, { seconds: 120 });
  const paidBooking = await getBooking(server, booking);
  server.clock.advanceTime({ minutes: 5 });

  await server.daraja.sendCallback(booking.id);

  const [{ receiptCode }] = server.daraja.listDebits();
  expect(await getBooking(server, booking)).toEqual({ ...paidBooking, receiptCode });
});

it.for(['stillProcessing', 'beingProcessed'])(
  'pays on a callback that follows the query reply %s',
  async (faultName, { server }) => {
    server.daraja.queueFault('query', DARAJA_FAULTS[faultName]);
    const booking = await createTimedOutBooking(server);

    await server.daraja.answerPrompt(booking.id, 0);

    expect(await getBooking(server, booking)).toMatchObject({ status: 'paid' });
  },
);

it.for([
  ['ResultCode 4999', DARAJA_FAULTS.stillProcessing],
  ['an unknown ResultCode', { status: 200, body: { ResponseCode: '0', ResultCode: '7777' } }],
  ['"does not Exist"', DARAJA_FAULTS.unknownTransaction],
  ['an empty errorMessage', DARAJA_FAULTS.emptyErrorMessage],
  ['HTTP 400', DARAJA_FAULTS.emptyBadRequest],
  ['HTTP 429', DARAJA_FAULTS.spikeArrest],
  ['a lost response', 'lost_response'],
])('times out on %s and finds the payment with the next query', async ([, fault], { server }) => {
  server.daraja.queueFault('query', fault);
  const booking = await createTimedOutBooking(server);
  server.daraja.completePrompt(booking.id, 0);

  await queryPaymentsAfter(server, { minutes: 2 });

  expect(booking.failReason).toBe('timeout');
  expect(await getBooking(server, booking)).toMatchObject({ status: 'paid' });
});

it('replaces timeout with the definitive failure that a later query returns', async ({ server }) => {
  const booking = await createTimedOutBooking(server);
  server.daraja.completePrompt(booking.id, 1032);

  await queryPaymentsAfter(server, { minutes: 2 });

  expect(await getBooking(server, booking)).toMatchObject({ status: 'failed', failReason: 'cancelled' });
});

it.for([
  ['paid', createPaidBooking],
  ['cancelled', createCancelledBooking],
])('does not query a %s booking', async ([, createBooking], { server }) => {
  await createBooking(server);

  await queryPaymentsAfter(server, { hours: 1 });

  expect(server.daraja.requestCounts.query).toBe(0);
});

/** Runs the query job every minute, and returns the minutes at which it queried Daraja. */
async function listQueryMinutes(server, minuteCount) {
  const queryMinutes = [];
  for (let minute = 1; minute <= minuteCount; minute += 1) {
    await queryPaymentsAfter(server, { minutes: 1 });
    if (server.daraja.requestCounts.query > queryMinutes.length) queryMinutes.push(minute);
  }
  return queryMinutes;
}

it('queries an unknown outcome at doubling intervals for 24 hours', async ({ server }) => {
  await createPendingBooking(server);

  const queryMinutes = await listQueryMinutes(server, 25 * 60);

  expect(queryMinutes).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 512, 1024, 1440]);
});
