import { addHours } from 'date-fns/addHours';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { HttpError } from '../http/http-error.ts';

/** Keeps database writes in memory through an outage, during which the job queue is unavailable too. */
export interface RetryQueue {
  /** Runs `write`, which must be idempotent. If it fails, this rejects, and `write` is retried in the background. */
  runWrite(write: () => Promise<void>): Promise<void>;
  /** Retries the queued writes in order, until one fails. */
  retryWrites(): Promise<void>;
  /** Makes a last attempt, and discards the writes that remain. */
  closeQueue(): Promise<void>;
}

interface QueuedWrite {
  write: () => Promise<void>;
  expiresAt: Date;
}

const DEFAULT_MAX_WRITE_COUNT = 5000;
const RETRY_INTERVAL_MS = 2000;
const RETRY_PERIOD_HOURS = 1;

/** An `HttpError` is a refusal, which a retry would repeat. */
function isRetryable(error: unknown): boolean {
  return !(error instanceof HttpError && error.statusCode < 500);
}

export function createRetryQueue(clock: Clock, logger: Logger, maxWriteCount = DEFAULT_MAX_WRITE_COUNT): RetryQueue {
  const queuedWrites: QueuedWrite[] = [];
  let runningRetry: Promise<void> | undefined;

  function enqueueWrite(queuedWrite: QueuedWrite): void {
    if (clock.now() >= queuedWrite.expiresAt) return logger.error('Write discarded: its retry period ended');
    if (queuedWrites.length >= maxWriteCount) return logger.error({ maxWriteCount }, 'Write discarded: queue is full');
    queuedWrites.push(queuedWrite);
  }

  async function runQueuedWrites(): Promise<void> {
    for (let queuedWrite = queuedWrites.shift(); queuedWrite; queuedWrite = queuedWrites.shift()) {
      try {
        await queuedWrite.write();
      } catch (error) {
        if (!isRetryable(error)) continue;
        logger.warn({ err: error, queuedWriteCount: queuedWrites.length + 1 }, 'Retry of a write failed');
        // It moves to the end, so that a write that always fails does not block the others.
        return enqueueWrite(queuedWrite);
      }
    }
  }

  function retryWrites(): Promise<void> {
    runningRetry ??= runQueuedWrites().finally(() => {
      runningRetry = undefined;
    });
    return runningRetry;
  }

  const retryTimer = setInterval(retryWrites, RETRY_INTERVAL_MS).unref();

  return {
    async runWrite(write) {
      try {
        await write();
      } catch (error) {
        if (isRetryable(error)) enqueueWrite({ write, expiresAt: addHours(clock.now(), RETRY_PERIOD_HOURS) });
        throw error;
      }
    },
    retryWrites,
    async closeQueue() {
      clearInterval(retryTimer);
      await retryWrites();
      if (queuedWrites.length > 0) logger.error({ writeCount: queuedWrites.length }, 'Writes discarded at shutdown');
    },
  };
}
