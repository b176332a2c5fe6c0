import { test } from 'vitest';
import { closeConnections, openConnections } from '../../src/create-dependencies.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestServer } from './create-test-server.ts';
import { createTestDatabase } from './test-database.ts';

/**
 * Gives each test its own server on an empty database: `it('…', async ({ server }) => …)`. The tests of a worker share
 * the database's pools, because new connections would cost more than most tests.
 */
export const it = test
  .extend('testDatabase', { scope: 'worker' }, async ({}, { onCleanup }) => {
    const testDatabase = await createTestDatabase();
    onCleanup(testDatabase.dropDatabase);
    return testDatabase;
  })
  .extend('connections', { scope: 'worker' }, async ({ testDatabase }, { onCleanup }) => {
    const connections = await openConnections(testDatabase.url, createLogger('silent'));
    onCleanup(() => closeConnections(connections));
    return connections;
  })
  .extend('server', async ({ testDatabase, connections }, { onCleanup }) => {
    await testDatabase.clearDatabase();
    const server = await createTestServer(testDatabase.url, { connections });
    onCleanup(server.stopServer);
    return server;
  });
