import { expect, onTestFinished, vi } from 'vitest';
import { createEnvironment } from '../../benchmarks/support/environment.ts';
import { createTestServer } from '../support/create-test-server.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { CUSTOMER_CONTENTS, it, readContents } from './named-database-test.ts';

/** Restores DATABASE_URL when `callback` ends, because the fixtures need it to drop their databases. */
async function runWithDatabaseUrl(databaseUrl, callback) {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  return callback().finally(() => vi.unstubAllEnvs());
}

async function migrateAndClearTestDatabase() {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.dropDatabase);
  const server = await createTestServer(testDatabase.url);
  await server.stopServer();
  await testDatabase.clearDatabase();
}

it('a test leaves the database in DATABASE_URL unchanged', async ({ customerDatabase }) => {
  await runWithDatabaseUrl(customerDatabase.url, migrateAndClearTestDatabase);

  expect(await readContents(customerDatabase)).toEqual(CUSTOMER_CONTENTS);
});

it.for(['database', 'dbname'])(
  'a test leaves the database unchanged when the query parameter %s also names it',
  async (parameterName, { customerDatabase }) => {
    const url = new URL(customerDatabase.url);
    url.searchParams.set(parameterName, customerDatabase.name);

    await runWithDatabaseUrl(url.href, migrateAndClearTestDatabase);

    expect(await readContents(customerDatabase)).toEqual(CUSTOMER_CONTENTS);
  },
);

it('a test refuses a DATABASE_URL whose database name cannot be replaced', async () => {
  await expect(runWithDatabaseUrl('postgres:customers', createTestDatabase)).rejects.toThrow(
    'DATABASE_URL must be a URL',
  );
});

it('a benchmark leaves the database in DATABASE_URL unchanged', async ({ customerDatabase }) => {
  await runWithDatabaseUrl(customerDatabase.url, async () => {
    const environment = await createEnvironment();
    await environment[Symbol.asyncDispose]();
  });

  expect(await readContents(customerDatabase)).toEqual(CUSTOMER_CONTENTS);
});
