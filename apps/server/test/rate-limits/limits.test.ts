import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { calculateHmac } from '../../src/hashing.ts';
import {
  callApi,
  createPendingBooking,
  createPendingListing,
  createPhotoBytes,
  createUser,
} from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { getCallbackToken } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import { sendCode, verifyReceivedCode, verifyWrongCodes } from '../support/sign-in-requests.ts';

/** Runs `action` `count` times, and advances the clock by `interval` after each. */
async function repeatAtInterval(server, count, interval, action) {
  for (let index = 0; index < count; index += 1) {
    await action(server);
    server.clock.advanceTime(interval);
  }
}

async function insertRateLimitEvents({ database, clock }, count, key) {
  await database
    .insertInto('rateLimitEvents')
    .values(Array(count).fill({ ...key, createdAt: clock.now() }))
    .execute();
}

/** Returns a user who has sent 600 requests in the current minute. */
async function createUserAtRequestLimit(server) {
  const user = await createUser(server);
  // In batches, because the server sheds most of 600 concurrent reads.
  for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
    await Promise.all(Array.from({ length: 100 }, () => callApi(server, user, 'GET', '/account')));
  }
  return user;
}

async function uploadPhoto(server, user) {
  return server.sendRequest(user, 'POST', '/photos', await createPhotoBytes(), { 'content-type': 'image/jpeg' });
}

describe('sign-in limits', () => {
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
});

describe('the request limit', () => {
  it('allows an account 600 requests a minute', async ({ server }) => {
    const user = await createUserAtRequestLimit(server);

    const { body } = await server.sendRequest(user, 'GET', '/bookings');

    expect(body).toMatchObject({ code: 'request_rate_limited', retryAfterSeconds: expect.any(Number) });
  });

  it('counts each account separately', async ({ server }) => {
    await createUserAtRequestLimit(server);

    expect((await server.sendRequest(await createUser(server), 'GET', '/account')).status).toBe(200);
  });

  it('does not apply to a photo upload', async ({ server }) => {
    const user = await createUserAtRequestLimit(server);

    expect((await uploadPhoto(server, user)).status).toBe(201);
  });

  it('does not apply to M-Pesa callbacks', async ({ server }) => {
    const url = `/payments/callback/${getCallbackToken(server, await createPendingBooking(server))}`;
    const processingCallback = { Body: { stkCallback: { ResultCode: 4999 } } };

    const responses = await Promise.all(
      Array.from({ length: 601 }, () => server.sendRequest(null, 'POST', url, processingCallback)),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(601).fill(200));
  });
});

describe('account limits', () => {
  it('allows an account 1,000 listings', async ({ server }) => {
    const { id, owner, input } = await createPendingListing(server);
    await insertListingCopies(server, { id }, Array(998).fill({}));
    await createPendingListing(server, { owner });

    const response = await server.sendRequest(owner, 'PUT', `/listings/${randomUUID()}`, input);

    expect(response).toMatchObject({ status: 422, body: { code: 'listing_limit_reached' } });
  });

  it('allows an account 2,000 photo uploads a day', async ({ server }) => {
    const user = await createUser(server);
    await insertRateLimitEvents(server, 1999, { action: 'photo_upload', subject: user.id });

    expect((await uploadPhoto(server, user)).status).toBe(201);
    expect((await uploadPhoto(server, user)).body).toMatchObject({
      code: 'photo_rate_limited',
      retryAfterSeconds: 86_400,
    });
  });
});

describe('size limits', () => {
  it('returns 413 for a JSON body over 64 kB', async ({ server }) => {
    const response = await sendCode(server, '7'.repeat(64 * 1024));

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('65536 bytes') } });
  });

  it('returns 422 for a page of more than 50 rows', async ({ server }) => {
    const response = await server.sendRequest(await createUser(server), 'GET', '/listings?limit=51');

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { limit: 'Page size is limited to 50 rows' } },
    });
  });
});
