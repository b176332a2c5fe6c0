import { expect, it, onTestFinished, vi } from 'vitest';
import { HttpError } from '../../src/http/http-error.ts';
import { createRetryQueue } from '../../src/jobs/retry-queue.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestClock } from '../support/test-clock.ts';

const OUTAGE_ERROR = new Error('Connection terminated');

/** Returns a queue of at most 2 writes, after it ran each of `writes` once. */
async function createQueueWith(writes, clock = createTestClock()) {
  const queue = createRetryQueue(clock, createLogger('silent'), 2);
  onTestFinished(queue.closeQueue);
  await Promise.allSettled(writes.map(queue.runWrite));
  return queue;
}

function createWriteThatFailsOnce() {
  return vi.fn().mockRejectedValueOnce(OUTAGE_ERROR);
}

it('stops retrying a write that succeeded', async () => {
  const write = createWriteThatFailsOnce();
  const queue = await createQueueWith([write]);

  await queue.retryWrites();
  await queue.retryWrites();

  expect(write).toHaveBeenCalledTimes(2);
});

it('does not retry a write that was refused', async () => {
  const write = vi.fn().mockRejectedValue(new HttpError('not_found', 'No such booking'));
  const queue = await createQueueWith([write]);

  await queue.retryWrites();

  expect(write).toHaveBeenCalledTimes(1);
});

it('discards a write when it is full', async () => {
  const writes = Array.from({ length: 3 }, createWriteThatFailsOnce);
  const queue = await createQueueWith(writes);

  await queue.retryWrites();

  expect(writes.map((write) => write.mock.calls.length)).toEqual([2, 2, 1]);
});

it('reaches the writes behind one that always fails', async () => {
  const write = createWriteThatFailsOnce();
  const queue = await createQueueWith([vi.fn().mockRejectedValue(OUTAGE_ERROR), write]);

  await queue.retryWrites();
  await queue.retryWrites();

  expect(write).toHaveBeenCalledTimes(2);
});

it('discards a write that still fails after an hour', async () => {
  const clock = createTestClock();
  const write = vi.fn().mockRejectedValue(OUTAGE_ERROR);
  const queue = await createQueueWith([write], clock);
  clock.advanceTime({ hours: 1 });

  await queue.retryWrites();
  await queue.retryWrites();

  expect(write).toHaveBeenCalledTimes(2);
});

it('makes a last attempt when it closes', async () => {
  const write = createWriteThatFailsOnce();
  const queue = await createQueueWith([write]);

  await queue.closeQueue();

  expect(write).toHaveBeenCalledTimes(2);
});
