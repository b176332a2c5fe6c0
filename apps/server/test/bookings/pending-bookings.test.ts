import { expect } from 'vitest';
import { JOB_HANDLERS } from '../../src/jobs/job-workers.ts';
import { queryUnresolvedPayments } from '../../src/modules/bookings/payments/payment-query-service.ts';
import {
  createApprovedListing,
  createPaidBooking,
  createPendingBooking,
  createUser,
  getBooking,
} from '../support/factories.ts';
import { getListing } from '../support/listing-requests.ts';
import { sendBookingRequest } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

it('accepts one of concurrent requests for each free unit', async ({ server }) => {
  const listing = await createApprovedListing(server, { vacantUnitCount: 3 });
  await createPaidBooking(server, { listing });
  const seekers = await Promise.all(Array.from({ length: 4 }, () => createUser(server)));

  const responses = await Promise.all(seekers.map((seeker) => sendBookingRequest(server, seeker, listing)));

  expect(responses.map(({ body }) => body.code ?? body.status).toSorted()).toEqual([
    'awaiting_pin',
    'awaiting_pin',
    'payment_in_progress',
    'payment_in_progress',
  ]);
});

it.for([
  [1, true],
  [2, false],
])('with one prompt and %i units, sets hasPendingBooking to %s', async ([vacantUnitCount, expected], { server }) => {
  const listing = await createApprovedListing(server, { vacantUnitCount });

  await createPendingBooking(server, { listing });

  expect((await getListing(server, listing)).hasPendingBooking).toBe(expected);
});

it('frees the unit at 120 s without any job', async ({ server }) => {
  const { bookedListing } = await createPendingBooking(server);

  server.clock.advanceTime({ seconds: 120 });

  expect((await sendBookingRequest(server, await createUser(server), bookedListing)).status).toBe(201);
});

it('fails the booking with timeout while its STK query hangs', async ({ server }) => {
  const booking = await createPendingBooking(server);
  const queryResponse = Promise.withResolvers();
  server.daraja.onQuery = () => queryResponse.promise;
  server.clock.advanceTime({ seconds: 120 });
  const queryRun = queryUnresolvedPayments(server.dependencies);

  const [job] = await server.dependencies.jobQueue.fetch('time-out-payment', { ignoreStartAfter: true });
  await JOB_HANDLERS['time-out-payment'](server.dependencies, job.data);

  expect(await getBooking(server, booking)).toMatchObject({ status: 'failed', failReason: 'timeout' });
  queryResponse.resolve();
  await queryRun;
});
