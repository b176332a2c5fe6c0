import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config/config.ts';
import type { Database } from './database/database.ts';
import type { DarajaClient } from './integrations/daraja-client.ts';
import type { PhotoStorage } from './integrations/disk-photo-storage.ts';
import type { SmsSender } from './integrations/smtp-sms-sender.ts';
import type { BackgroundTasks } from './jobs/background-tasks.ts';
import type { JobQueue } from './jobs/job-queue.ts';
import type { RetryQueue } from './jobs/retry-queue.ts';

export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  /** A second pool, which other work cannot exhaust. See `toPaymentDependencies`. */
  paymentDatabase: Database;
  /** A third pool, for the most frequent reads. See `createPreparedDatabase`. */
  preparedDatabase: Database;
  jobQueue: JobQueue;
  backgroundTasks: BackgroundTasks;
  /** Separate, because a callback is unauthenticated during an outage, and forged ones could fill a shared queue. */
  retryQueues: { pushResponses: RetryQueue; callbacks: RetryQueue };
  darajaClient: DarajaClient;
  smsSender: SmsSender;
  photoStorage: PhotoStorage;
}

/** Routes and jobs that start, report or settle a payment call their services with the result. */
export function toPaymentDependencies(dependencies: Dependencies): Dependencies {
  const { paymentDatabase } = dependencies;
  return { ...dependencies, database: paymentDatabase, preparedDatabase: paymentDatabase };
}

/** What one state transition needs. Daraja and SMTP are absent, because neither is called inside a transaction. */
export interface TransactionContext {
  transaction: Database;
  jobQueue: JobQueue;
  config: Config;
  now: Date;
}

export function runTransaction<Result>(
  { database, jobQueue, config, clock }: Dependencies,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute((transaction) => callback({ transaction, jobQueue, config, now: clock.now() }));
}
