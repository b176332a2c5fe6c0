import { bulkhead, isBulkheadRejectedError } from 'cockatiel';
import { createServerBusyError } from './server-busy-error.ts';

type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs one task at a time, and throws `server_busy` while `maxQueuedCount` tasks wait. */
export function createSerialQueue(queueName: string, maxQueuedCount: number): SerialQueue {
  const policy = bulkhead(1, maxQueuedCount);
  return (task) =>
    policy.execute(task).catch((error) => {
      if (!isBulkheadRejectedError(error)) throw error;
      throw createServerBusyError(`The ${queueName} queue is full: maxQueuedCount=${maxQueuedCount}`);
    });
}
