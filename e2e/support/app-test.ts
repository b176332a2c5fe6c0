import { expect, test as baseTest } from '@playwright/test';
import { createTestDatabase } from '../../apps/server/test/support/test-database.ts';
import { createAppDriver } from './app-driver.ts';
import { startPreviewServer } from './preview-server.ts';

/** Each test gets its own server on an empty database, and fails on a console error or a non-loopback request. */
export const test = baseTest.extend({
  testDatabase: [
    async ({}, provideFixture) => {
      const testDatabase = await createTestDatabase();
      await provideFixture(testDatabase);
      await testDatabase.dropDatabase();
    },
    { scope: 'worker' },
  ],

  async server({ testDatabase }, provideFixture) {
    await testDatabase.clearDatabase();
    const server = await startPreviewServer(testDatabase.url);
    await provideFixture(server);
    await server.stopServer();
  },

  async app({ page, server }, provideFixture) {
    const app = await createAppDriver(page, server);
    await provideFixture(app);
    expect(app.listProblems()).toEqual([]);
  },
});
