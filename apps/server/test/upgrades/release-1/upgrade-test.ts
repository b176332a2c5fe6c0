import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, PostgresDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import pg from 'pg';
import { test } from 'vitest';
import * as accounts from '../../../src/database/migrations/001-accounts.ts';
import * as listings from '../../../src/database/migrations/002-listings.ts';
import * as bookings from '../../../src/database/migrations/003-bookings.ts';
import * as notifications from '../../../src/database/migrations/004-notifications-and-saved-searches.ts';
import { createTestServer } from '../../support/create-test-server.ts';
import { createTestClock } from '../../support/test-clock.ts';
import { createTestDatabase } from '../../support/test-database.ts';
import { FIXTURE_TIME } from './records.ts';

// The names are those that release 1.0.0 recorded in `kysely_migration`.
const RELEASED_MIGRATIONS = {
  '001-accounts': accounts,
  '002-listings': listings,
  '003-bookings': bookings,
  '004-notifications-and-saved-searches': notifications,
};

// pg-boss uses the database's clock, and deletes a job after `keep_until`. This makes each job due and new.
const RESET_JOB_TIMES = `
  UPDATE pgboss.job SET created_on = now(), start_after = now(), keep_until = now() + (keep_until - created_on)
`;

async function loadReleasedDatabase(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    const migrator = new Migrator({ db: database, provider: { getMigrations: async () => RELEASED_MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;

    await pool.query(await readFile(join(import.meta.dirname, 'rows.sql'), 'utf8'));
    await pool.query(await readFile(join(import.meta.dirname, 'job-queue.sql'), 'utf8'));
    await pool.query(RESET_JOB_TIMES);
  } finally {
    await database.destroy();
  }
}

async function createEmptyDatabase({}, { onCleanup }) {
  const testDatabase = await createTestDatabase();
  onCleanup(testDatabase.dropDatabase);
  return testDatabase;
}

/** Loads the data of release 1.0.0, then starts the current server, which applies the later migrations. */
async function startUpgradedServer({ testDatabase }, { onCleanup }) {
  await loadReleasedDatabase(testDatabase.url);
  const server = await createTestServer(testDatabase.url, { clock: createTestClock(FIXTURE_TIME) });
  onCleanup(server.stopServer);
  await cp(join(import.meta.dirname, 'photos'), server.dependencies.config.photoDirectory, { recursive: true });
  return server;
}

/** The tests of one file share a `server`, so they must only read. */
export const readingTest = test
  .extend('testDatabase', { scope: 'file' }, createEmptyDatabase)
  .extend('server', { scope: 'file' }, startUpgradedServer);

/** Each test has its own `server` and database. */
export const writingTest = test.extend('testDatabase', createEmptyDatabase).extend('server', startUpgradedServer);
