import { expect } from '@playwright/test';
import { createAppDriver } from './app-driver.ts';
import { test as databaseTest } from './database-test.ts';
import { startPreviewServer } from './preview-server.ts';

/** Each test gets its own server on an empty database, and fails on a console error or a non-loopback request. */
export const test = databaseTest.extend({
  async server({ databaseUrl }, provideFixture) {
    const server = await startPreviewServer(databaseUrl);
    await provideFixture(server);
    await server.stopServer();
  },

  async app({ page, server }, provideFixture) {
    const app = await createAppDriver(page, server);
    await provideFixture(app);
    expect(app.listProblems()).toEqual([]);
  },
});
