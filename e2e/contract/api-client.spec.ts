import { expect } from '@playwright/test';
import { JSDOM } from 'jsdom';
import { createApiClient } from '../../apps/mobile/src/api/api-client.ts';
import { closeConnections, openConnections } from '../../apps/server/src/create-dependencies.ts';
import { createLogger } from '../../apps/server/src/logger.ts';
import { createTestServer } from '../../apps/server/test/support/create-test-server.ts';
import { test as databaseTest } from '../support/database-test.ts';
import { ACCOUNT_CASES } from './cases/account-cases.ts';
import { BOOKING_CASES } from './cases/booking-cases.ts';
import { IMPORT_CASES } from './cases/import-cases.ts';
import { LISTING_CASES } from './cases/listing-cases.ts';
import { REVIEW_CASES } from './cases/review-cases.ts';
import { SEARCH_CASES } from './cases/search-cases.ts';
import { VIEWING_CASES } from './cases/viewing-cases.ts';

/**
 * One case for each ApiClient method, under the method's name. A case receives the real server and
 * `callMethod(user, ...methodArguments)`, which calls that method as `user`, or signed out when `user` is null.
 */
const CASES = {
  ...ACCOUNT_CASES,
  ...BOOKING_CASES,
  ...IMPORT_CASES,
  ...LISTING_CASES,
  ...REVIEW_CASES,
  ...SEARCH_CASES,
  ...VIEWING_CASES,
};

const test = databaseTest.extend({
  connections: [
    async ({ testDatabase }, provideFixture) => {
      const connections = await openConnections(testDatabase.url, createLogger('silent'));
      await provideFixture(connections);
      await closeConnections(connections);
    },
    { scope: 'worker' },
  ],

  async server({ databaseUrl, connections }, provideFixture) {
    const server = await createTestServer(databaseUrl, { connections });
    // Node has no XMLHttpRequest. That of jsdom sends real requests, and needs the server's origin to pass CORS.
    const { window } = new JSDOM('', { url: server.url });
    globalThis.XMLHttpRequest = window.XMLHttpRequest;
    await provideFixture(server);
    window.close();
    await server.stopServer();
  },
});

test('every endpoint method has a case', () => {
  const { setToken, subscribeToEvents, ...endpoints } = createApiClient('');

  expect(Object.keys(CASES).toSorted()).toEqual(Object.keys(endpoints).toSorted());
});

for (const [methodName, runCase] of Object.entries(CASES)) {
  test(`${methodName} matches its route`, async ({ server }) => {
    const apiClient = createApiClient(server.url);

    await runCase(server, (user, ...methodArguments) => {
      apiClient.setToken(user?.token);
      return apiClient[methodName](...methodArguments);
    });
  });
}
