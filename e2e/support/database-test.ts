import { test as baseTest } from '@playwright/test';
import { createTestDatabase } from '../../apps/server/test/support/test-database.ts';

/** Each worker has one temporary database. `databaseUrl` empties it before each test. */
export const test = baseTest.extend({
  testDatabase: [
    async ({}, provideFixture) => {
      const testDatabase = await createTestDatabase();
      await provideFixture(testDatabase);
      await testDatabase.dropDatabase();
    },
    { scope: 'worker' },
  ],

  async databaseUrl({ testDatabase }, provideFixture) {
    await testDatabase.clearDatabase();
    await provideFixture(testDatabase.url);
  },
});
