import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config/config.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import type { Dependencies } from './dependencies.ts';
import { createDarajaClient } from './integrations/daraja-client.ts';
import { createDarajaTokenStore } from './integrations/daraja-token-store.ts';
import { createDiskPhotoStorage } from './integrations/disk-photo-storage.ts';
import { createSmtpSmsSender } from './integrations/smtp-sms-sender.ts';
import { createBackgroundTasks } from './jobs/background-tasks.ts';
import { startJobQueue } from './jobs/job-queue.ts';

/** Migrates the database and connects the integrations to the addresses in `config`. */
export async function createDependencies(config: Config, clock: Clock, logger: Logger): Promise<Dependencies> {
  const database = createDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);
  return {
    config,
    clock,
    logger,
    database,
    jobQueue: await startJobQueue(config.databaseUrl, logger),
    backgroundTasks: createBackgroundTasks(logger),
    darajaClient: createDarajaClient(config.daraja, createDarajaTokenStore(config.daraja, database, clock), clock),
    smsSender: createSmtpSmsSender(config.sms),
    photoStorage: createDiskPhotoStorage(config.photoDirectory),
  };
}

export async function closeDependencies({ backgroundTasks, jobQueue, database }: Dependencies): Promise<void> {
  await backgroundTasks.waitForAll();
  await jobQueue.stop();
  await database.destroy();
}
