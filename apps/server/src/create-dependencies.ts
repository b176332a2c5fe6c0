import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config/config.ts';
import { createDatabase, createPreparedDatabase, type PoolLimits } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import type { Dependencies } from './dependencies.ts';
import './i18n/set-up-i18n.ts';
import { createDarajaClient } from './integrations/daraja-client.ts';
import { createDarajaTokenStore } from './integrations/daraja-token-store.ts';
import { createDiskPhotoStorage } from './integrations/disk-photo-storage.ts';
import { createSmtpSmsSender } from './integrations/smtp-sms-sender.ts';
import { createBackgroundTasks } from './jobs/background-tasks.ts';
import { startJobQueue } from './jobs/job-queue.ts';
import { createRetryQueue } from './jobs/retry-queue.ts';

// Longer than a Daraja token request, for whose advisory lock another process may be waiting.
const STATEMENT_TIMEOUT_MS = 30_000;
const GENERAL_POOL_LIMITS: PoolLimits = {
  maxConnectionCount: 10,
  connectionTimeoutMs: 10_000,
  statementTimeoutMs: STATEMENT_TIMEOUT_MS,
};
// Few, because each connection makes and keeps its own plans.
const PREPARED_POOL_LIMITS: PoolLimits = { ...GENERAL_POOL_LIMITS, maxConnectionCount: 4 };
// Daraja does not retry a callback, so a payment waits longer for a connection.
const PAYMENT_POOL_LIMITS: PoolLimits = {
  maxConnectionCount: 6,
  connectionTimeoutMs: 30_000,
  statementTimeoutMs: STATEMENT_TIMEOUT_MS,
};

type Connections = Pick<Dependencies, 'database' | 'paymentDatabase' | 'preparedDatabase' | 'jobQueue'>;

/** Migrates the database and opens the pools. */
export async function openConnections(databaseUrl: string, logger: Logger): Promise<Connections> {
  // This pool has no statement timeout, because a migration may rewrite a large table.
  const migrationDatabase = createDatabase(databaseUrl, logger);
  await migrateDatabase(migrationDatabase).finally(() => migrationDatabase.destroy());

  return {
    database: createDatabase(databaseUrl, logger, GENERAL_POOL_LIMITS),
    paymentDatabase: createDatabase(databaseUrl, logger, PAYMENT_POOL_LIMITS),
    preparedDatabase: createPreparedDatabase(databaseUrl, logger, PREPARED_POOL_LIMITS),
    jobQueue: await startJobQueue(databaseUrl, logger),
  };
}

export async function closeConnections(connections: Connections): Promise<void> {
  const { jobQueue, database, paymentDatabase, preparedDatabase } = connections;
  await jobQueue.stop();
  await Promise.all([database.destroy(), paymentDatabase.destroy(), preparedDatabase.destroy()]);
}

/** Connects the integrations to the addresses in `config`. Opens its own connections unless it gets `connections`. */
export async function createDependencies(
  config: Config,
  clock: Clock,
  logger: Logger,
  connections?: Connections,
): Promise<Dependencies> {
  const { database, paymentDatabase, preparedDatabase, jobQueue } =
    connections ?? (await openConnections(config.databaseUrl, logger));
  return {
    config,
    clock,
    logger,
    database,
    paymentDatabase,
    preparedDatabase,
    jobQueue,
    backgroundTasks: createBackgroundTasks(logger),
    retryQueues: { pushResponses: createRetryQueue(clock, logger), callbacks: createRetryQueue(clock, logger) },
    darajaClient: createDarajaClient(
      config.daraja,
      createDarajaTokenStore(config.daraja, paymentDatabase, clock),
      clock,
    ),
    smsSender: createSmtpSmsSender(config.sms),
    photoStorage: createDiskPhotoStorage(config.photoDirectory),
  };
}

/** Waits for the background tasks, and makes the last attempt at the queued writes. */
export async function finishPendingWork({ backgroundTasks, retryQueues }: Dependencies): Promise<void> {
  await backgroundTasks.waitForAll();
  await Promise.all(Object.values(retryQueues).map((retryQueue) => retryQueue.closeQueue()));
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await finishPendingWork(dependencies);
  await closeConnections(dependencies);
}
