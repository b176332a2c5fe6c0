import { expect } from 'vitest';
import { createTestServer } from '../support/create-test-server.ts';
import { it as serverTest } from '../support/server-test.ts';

/** Has one more route, whose handler times out and returns only when the test calls `finishHandler`. */
const it = serverTest.extend('slowServer', async ({ testDatabase }, { onCleanup }) => {
  const { promise, resolve } = Promise.withResolvers();
  const server = await createTestServer(testDatabase.url, {
    configureServer: (httpServer) =>
      httpServer.get('/slow', { config: { isPublic: true, workload: 'unlimited' }, handlerTimeout: 1 }, () => promise),
  });
  onCleanup(server.stopServer);
  return { ...server, finishHandler: () => resolve({}) };
});

it('answers a handler timeout with 503', async ({ slowServer }) => {
  const response = await slowServer.sendRequest(null, 'GET', '/slow');

  expect(response).toMatchObject({ status: 503, body: { code: 'server_busy' } });
});

it('keeps the URL out of the log when a handler returns after its timeout', async ({ slowServer }) => {
  await slowServer.sendRequest(null, 'GET', '/slow?near=-1.205,36.781');

  slowServer.finishHandler();

  await expect.poll(() => slowServer.logLines.join()).toContain('already sent');
  expect(slowServer.logLines.join()).not.toContain('36.781');
});
