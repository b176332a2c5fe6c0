import { expect } from 'vitest';
import {
  createApprovedListing,
  createPendingBooking,
  createUser,
  listNotificationTypes,
} from '../support/factories.ts';
import { listRefundPayouts } from '../support/payment-factories.ts';
import { enqueueQueryJobAfter, it, POLL_OPTIONS } from './process-test.ts';

/** Sends one request for each of `items` concurrently, alternating between the processes. */
function sendConcurrently(processes, items, sendRequest) {
  return Promise.all(items.map((item, index) => sendRequest(processes[index % processes.length], item)));
}

it('sends one prompt for 200 concurrent startBooking calls', async ({ server, processes }) => {
  const listing = await createApprovedListing(server);
  const seekers = await Promise.all(Array.from({ length: 200 }, () => createUser(server)));

  const statuses = await sendConcurrently(processes, seekers, ({ startBooking }, seeker) =>
    startBooking(seeker, listing),
  );

  expect(statuses.toSorted()).toEqual([201, ...Array(199).fill(409)]);
  expect(server.daraja.prompts).toHaveLength(1);
});

it('settles once for 50 concurrent duplicate callbacks', async ({ server, processes }) => {
  const booking = await createPendingBooking(server);
  server.daraja.completePrompt(booking.id, 0);

  const statuses = await sendConcurrently(processes, Array(50).fill(booking.id), ({ sendCallback }, id) =>
    sendCallback(id),
  );

  expect(statuses).toEqual(Array(50).fill(200));
  expect(await listNotificationTypes(server, booking.seeker)).toEqual(['payment_confirmed']);
  expect(await listRefundPayouts(server)).toEqual([]);
});

it('requests one Daraja token for concurrent prompts from both processes', async ({ server, processes }) => {
  const listings = await Promise.all(Array.from({ length: 6 }, () => createApprovedListing(server)));

  await sendConcurrently(processes, listings, async ({ startBooking }, listing) =>
    startBooking(await createUser(server), listing),
  );

  expect(server.daraja.requestCounts).toMatchObject({ token: 1, push: 6 });
});

it('registers one schedule for each booking job, which outlives a process', async ({ server, processes }) => {
  await processes[0].killProcess();

  const schedules = await server.dependencies.jobQueue.getSchedules();

  expect(Object.groupBy(schedules, (schedule) => schedule.name)).toMatchObject({
    'query-unresolved-payments': [{ cron: '* * * * *' }],
    'expire-bookings': [{ cron: '*/5 * * * *' }],
    'warn-expiring-bookings': [{ cron: '*/5 * * * *' }],
  });
});

it('queries Daraja once in the scheduled job, and sends each resulting SMS once', async ({ server, processes }) => {
  const { jobQueue } = server.dependencies;
  const booking = await createPendingBooking(server);
  server.daraja.completePrompt(booking.id, 0);

  await enqueueQueryJobAfter(server, processes, { seconds: 120 });

  await expect
    .poll(() => jobQueue.findJobs('send-sms'), POLL_OPTIONS)
    .toMatchObject([{ state: 'completed' }, { state: 'completed' }]);
  expect(server.daraja.requestCounts.query).toBe(1);
  expect(server.inbox.messages.filter(({ text }) => text.includes(booking.id))).toHaveLength(2);
});
