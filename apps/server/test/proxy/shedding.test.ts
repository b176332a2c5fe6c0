import { describe, expect } from 'vitest';
import { READ_LIMITS } from '../../src/http/load-shedding.ts';
import { runDuringDatabaseOutage } from '../support/database-outage.ts';
import { createUser } from '../support/factories.ts';
import { overloadServer, READ_CAPACITY } from '../support/overload-server.ts';
import { it } from '../support/server-test.ts';
import { startTestProxy } from './proxy-fixtures.ts';

const GUEST_READ_CAPACITY = READ_CAPACITY - READ_LIMITS.signedInSlotCount;
// The shedding period outlasts the test, so that no result depends on timing.
const LONG_PERIOD = { editConfig: (config) => config.replace(/(?<=store http_req_rate\()\w+/, '10m') };

function fetchAsUser(proxy, user, path) {
  return fetch(proxy.url + path, { headers: user ? { authorization: `Bearer ${user.token}` } : {} });
}

/** Makes the server shed one read. The server is idle again afterwards, so a later 503 comes from the proxy. */
async function shedRead(server, proxy, user, path) {
  await using _overload = await overloadServer(server, user ? READ_CAPACITY : GUEST_READ_CAPACITY);
  const response = await fetchAsUser(proxy, user, path);
  expect(response.status).toBe(503);
  return response;
}

describe('after the server sheds a signed-in search', () => {
  async function shedSearch(server, proxyOptions = LONG_PERIOD) {
    const user = await createUser(server);
    const proxy = await startTestProxy([server], proxyOptions);
    return { user, proxy, serverResponse: await shedRead(server, proxy, user, '/listings?area=Ruaka') };
  }

  it("sheds another search with the server's response", async ({ server }) => {
    const { user, proxy, serverResponse } = await shedSearch(server);

    const response = await fetchAsUser(proxy, user, '/listings?area=Kilimani');

    expect(response.status).toBe(503);
    expect(await response.text()).toBe(await serverResponse.text());
    for (const name of ['content-type', 'cache-control', 'retry-after']) {
      expect(response.headers.get(name)).toBe(serverResponse.headers.get(name));
    }
  });

  it('gives the time in epoch milliseconds, without which the app would count as offline', async ({ server }) => {
    const { user, proxy } = await shedSearch(server);

    expect((await fetchAsUser(proxy, user, '/listings')).headers.get('x-server-time')).toMatch(/^\d{13}$/);
  });

  it('forwards a payment read', async ({ server }) => {
    const { user, proxy } = await shedSearch(server);

    expect((await fetchAsUser(proxy, user, '/bookings')).status).toBe(200);
  });

  it('forwards searches again after the period', async ({ server }) => {
    const { user, proxy } = await shedSearch(server, {});

    await expect.poll(async () => (await fetchAsUser(proxy, user, '/listings')).status, { interval: 1 }).toBe(200);
  });
});

it('forwards a write after the server sheds a read of the same path', async ({ server }) => {
  const user = await createUser(server);
  const proxy = await startTestProxy([server], LONG_PERIOD);
  await shedRead(server, proxy, user, '/account');

  const response = await fetch(`${proxy.url}/account`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ displayName: 'Wanjiru Kamau' }),
  });

  expect(response.status).toBe(200);
});

it('forwards a signed-in search after the server sheds a signed-out one', async ({ server }) => {
  const proxy = await startTestProxy([server], LONG_PERIOD);
  await shedRead(server, proxy, null, '/listings');

  expect((await fetchAsUser(proxy, await createUser(server), '/listings')).status).toBe(200);
});

it('forwards a page after the server sheds it, because its 503 is HTML', async ({ server }) => {
  const proxy = await startTestProxy([server], LONG_PERIOD);
  await shedRead(server, proxy, null, '/legal/privacy');

  expect((await fetchAsUser(proxy, null, '/legal/privacy')).status).toBe(200);
});

it('forwards a health check after one fails', async ({ server }) => {
  const proxy = await startTestProxy([server], LONG_PERIOD);
  const failure = await runDuringDatabaseOutage(server, () => fetchAsUser(proxy, null, '/health'));

  expect([failure, await fetchAsUser(proxy, null, '/health')]).toMatchObject([{ status: 503 }, { status: 200 }]);
});
