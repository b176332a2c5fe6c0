import { expect } from 'vitest';
import { calculateHmac } from '../../src/hashing.ts';
import { insertRateLimitEvents } from '../support/insert-rate-limit-events.ts';
import { it } from '../support/server-test.ts';
import { sendCode, verifyReceivedCode, verifyWrongCodes } from '../support/sign-in-requests.ts';

/** Runs `action` `count` times, and advances the clock by `interval` after each. */
async function repeatAtInterval(server, count, interval, action) {
  for (let index = 0; index < count; index += 1) {
    await action(server);
    server.clock.advanceTime(interval);
  }
}

it('requires 30 seconds between codes to a number', async ({ server }) => {
  await sendCode(server);
  server.clock.advanceTime({ seconds: 29 });

  expect(await sendCode(server)).toMatchObject({
    status: 429,
    body: { code: 'code_rate_limited', retryAfterSeconds: 1 },
  });
});

it('sends a number 5 codes an hour', async ({ server }) => {
  await repeatAtInterval(server, 5, { minutes: 1 }, sendCode);

  expect((await sendCode(server)).body).toMatchObject({
    message: expect.stringContaining('5 per 3600 s'),
    retryAfterSeconds: 55 * 60,
  });
});

it('sends a number 15 codes a day', async ({ server }) => {
  await repeatAtInterval(server, 15, { hours: 1 }, sendCode);

  expect((await sendCode(server)).body).toMatchObject({
    message: expect.stringContaining('15 per 86400 s'),
    retryAfterSeconds: 9 * 3600,
  });
});

it('gives the later retry time when two windows are full', async ({ server }) => {
  await repeatAtInterval(server, 4, { seconds: 899 }, sendCode);
  await sendCode(server);

  // The hourly window has 4 s left.
  expect((await sendCode(server)).body.retryAfterSeconds).toBe(30);
});

it('does not count a failed send', async ({ server }) => {
  server.inbox.isRejecting = true;
  await sendCode(server);
  server.inbox.isRejecting = false;

  expect((await sendCode(server)).status).toBe(204);
});

it('allows a number 20 wrong codes a day', async ({ server }) => {
  await repeatAtInterval(server, 4, { hours: 1 }, async () => {
    await sendCode(server);
    await verifyWrongCodes(server, 5);
  });

  expect((await verifyReceivedCode(server)).body).toMatchObject({
    code: 'sign_in_locked',
    retryAfterSeconds: 20 * 3600,
  });
});

it('sends 3,000 codes an hour for an IP address', async ({ server }) => {
  const subject = calculateHmac(server.dependencies.config.authSecret, '127.0.0.1');
  await insertRateLimitEvents(server, 2999, { action: 'code_sent_for_ip_address', subject });

  expect((await sendCode(server, '0700000001')).status).toBe(204);
  expect((await sendCode(server, '0700000002')).body).toMatchObject({
    code: 'code_rate_limited',
    retryAfterSeconds: 3600,
  });
});
