import { expect } from 'vitest';
import { limitExport } from '../../src/modules/privacy/export-limits.ts';
import { callApi, createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

it('allows an account 5 exports an hour', async ({ server }) => {
  const user = await createUser(server);
  for (let index = 0; index < 5; index += 1) await callApi(server, user, 'GET', '/account/data');

  expect(await server.sendRequest(user, 'GET', '/account/data')).toMatchObject({
    status: 429,
    body: { code: 'export_rate_limited', retryAfterSeconds: 3600 },
  });
});

it('runs one export at a time', async ({ server }) => {
  const events = [];
  async function runExport() {
    events.push('start');
    await createUser(server);
    events.push('end');
  }

  await Promise.all(['first', 'second'].map((userId) => limitExport(server.dependencies, userId, runExport)));

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('refuses an export when 3 are queued', async ({ server }) => {
  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => limitExport(server.dependencies, 'user', async () => {})),
  );

  expect(results.map(({ reason }) => reason?.code)).toEqual([...Array(4).fill(undefined), 'server_busy']);
});
