import { once } from 'node:events';
import { get } from 'node:http';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { READ_LIMITS } from '../../src/http/load-shedding.ts';
import { JOB_HANDLERS } from '../../src/jobs/job-workers.ts';
import { createApprovedListing, createPendingBooking, createUser, getBooking } from '../support/factories.ts';
import { holdGeneralConnections } from '../support/hold-connections.ts';
import { countReceivedReads, overloadServer, READ_CAPACITY } from '../support/overload-server.ts';
import { sendBookingRequest } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

function fetchAsUser(server, user, path) {
  return fetch(server.url + path, { headers: { authorization: `Bearer ${user.token}` } });
}

describe('with the read queue full and the general pool exhausted', () => {
  it('answers a read with 503, Retry-After and the server time', async ({ server }) => {
    await using overload = await overloadServer(server);

    expect(await server.sendRequest(overload.user, 'GET', '/listings')).toMatchObject({
      status: 503,
      headers: { 'retry-after': '3', 'x-server-time': expect.any(String) },
      body: { code: 'server_busy', retryAfterSeconds: 3 },
    });
  });

  // An injected request skips the listener that sheds before routing.
  it.for(['/listings?area=Ruaka', '/listings/1'])('sheds %s on a real connection', async (path, { server }) => {
    await using overload = await overloadServer(server);

    const response = await fetchAsUser(server, overload.user, path);

    expect(response.status).toBe(503);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'retry-after': '3',
      'x-server-time': expect.any(String),
    });
    expect(await response.json()).toMatchObject({ code: 'server_busy' });
  });

  it('serves a payment read on a real connection', async ({ server }) => {
    await using overload = await overloadServer(server);

    expect((await fetchAsUser(server, overload.user, '/bookings')).status).toBe(200);
  });

  it('logs no line for a shed read', async ({ server }) => {
    await using overload = await overloadServer(server);

    const { headers } = await server.sendRequest(overload.user, 'GET', '/account');

    expect(server.logLines.filter((line) => line.includes(headers['x-request-id']))).toEqual([]);
  });

  it('starts a booking', async ({ server }) => {
    const listing = await createApprovedListing(server);
    await using overload = await overloadServer(server);

    expect((await sendBookingRequest(server, overload.user, listing)).body.status).toBe('awaiting_pin');
  });

  it('settles a callback and answers the status poll', async ({ server }) => {
    const booking = await createPendingBooking(server);
    await using _overload = await overloadServer(server);

    await server.daraja.answerPrompt(booking.id, 0);

    expect(await getBooking(server, booking)).toMatchObject({ status: 'paid' });
  });

  it('lists a pending booking', async ({ server }) => {
    const booking = await createPendingBooking(server);
    await using _overload = await overloadServer(server);

    expect((await server.sendRequest(booking.seeker, 'GET', '/bookings')).body.bookings).toHaveLength(1);
  });

  it('settles a payment by a status query', async ({ server }) => {
    const booking = await createPendingBooking(server);
    server.daraja.completePrompt(booking.id, 0);
    server.clock.advanceTime({ minutes: 2 });
    await using _overload = await overloadServer(server);

    await JOB_HANDLERS['query-payment'](server.dependencies, { bookingId: booking.id });

    expect(await getBooking(server, booking)).toMatchObject({ status: 'paid' });
  });
});

it('serves every queued read once connections are free', async ({ server }) => {
  const overload = await overloadServer(server);

  await overload[Symbol.asyncDispose]();

  expect((await overload.responses).map(({ status }) => status)).toEqual(Array(READ_CAPACITY).fill(200));
});

it.for(['/legal/privacy', '/listings'])(
  'sheds a signed-out read of %s while the queue still admits signed-in ones',
  async (path, { server }) => {
    await using _overload = await overloadServer(server, READ_CAPACITY - READ_LIMITS.signedInSlotCount);

    expect((await server.sendRequest(null, 'GET', path)).status).toBe(503);
  },
);

it.for(['/homes/1', '/r/1'])('answers a shed request for %s with a page', async (url, { server }) => {
  await using _overload = await overloadServer(server, READ_CAPACITY - READ_LIMITS.signedInSlotCount);

  const { status, headers, body } = await server.sendRequest(null, 'GET', url);

  expect({ status, ...headers }).toMatchObject({ status: 503, 'retry-after': '3' });
  expect(String(body)).toContain('<h1>Many people are here right now</h1>');
});

it('frees the slots of clients that disconnect', async ({ server }) => {
  const user = await createUser(server);
  const connections = await holdGeneralConnections(server);
  const headers = { authorization: `Bearer ${user.token}` };
  const requests = Array.from({ length: 20 }, () => get(`${server.url}/account`, { headers }));
  await expect.poll(() => countReceivedReads(server)).toBe(requests.length);

  await Promise.all(requests.map((request) => once(request.destroy(), 'error')));
  await connections[Symbol.asyncDispose]();

  expect((await server.sendRequest(user, 'GET', '/account')).status).toBe(200);
});

it.for(['database', 'paymentDatabase', 'preparedDatabase'])(
  'sets a statement timeout on %s',
  async (poolName, { server }) => {
    const { rows } = await sql`SHOW statement_timeout`.execute(server.dependencies[poolName]);

    expect(rows).toEqual([{ statementTimeout: '30s' }]);
  },
);
