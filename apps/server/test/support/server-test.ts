import { test } from 'vitest';
import { createTestServer } from './create-test-server.ts';
import { createTestDatabase } from './test-database.ts';

/** Gives each test its own server on an empty database: `it('…', async ({ server }) => …)`. */
export const it = test
  .extend('testDatabase', { scope: 'worker' }, async ({}, { onCleanup }) => {
    const testDatabase = await createTestDatabase();
    onCleanup(testDatabase.dropDatabase);
    return testDatabase;
  })
  .extend('server', async ({ testDatabase }, { onCleanup }) => {
    await testDatabase.clearDatabase();
    const server = await createTestServer(testDatabase.url);
    onCleanup(server.stopServer);
    return server;
  });
