import { secondsInHour } from 'date-fns/constants';
import { expect, onTestFinished, vi } from 'vitest';
import { startJobWorkers } from '../../src/jobs/job-workers.ts';
import { createTestServer } from '../support/create-test-server.ts';
import { createPaidBooking } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

const BOOKING_COUNT = 5;
// One for the owner and one for the contact.
const SMS_COUNT_PER_BOOKING = 2;

/** Each worker fetches when it starts, and its next poll is after the end of the test. */
function startWorkersWithoutPolling(dependencies) {
  const { jobQueue } = dependencies;
  const registerWorker = jobQueue.work.bind(jobQueue);
  vi.spyOn(jobQueue, 'work').mockImplementation((name, options, handler) =>
    registerWorker(name, { ...options, pollingIntervalSeconds: secondsInHour }, handler),
  );
  return startJobWorkers(dependencies);
}

it('runs more queued jobs than it has workers without waiting for a poll', async ({ testDatabase }) => {
  await testDatabase.clearDatabase();
  // This server has its own connections, so that stopping it stops the workers.
  const server = await createTestServer(testDatabase.url);
  onTestFinished(server.stopServer);
  for (let index = 0; index < BOOKING_COUNT; index += 1) await createPaidBooking(server);

  await startWorkersWithoutPolling(server.dependencies);

  await expect.poll(() => server.inbox.messages).toHaveLength(BOOKING_COUNT * SMS_COUNT_PER_BOOKING);
});
