import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { callApi, createPendingBooking, createPendingListing, createUser } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { insertRateLimitEvents } from '../support/insert-rate-limit-events.ts';
import { getCallbackToken } from '../support/payment-factories.ts';
import { sendUpload } from '../support/photo-requests.ts';
import { it } from '../support/server-test.ts';
import { sendCode } from '../support/sign-in-requests.ts';

/** Returns a user who has sent 600 requests in the current minute. */
async function createUserAtRequestLimit(server) {
  const user = await createUser(server);
  // In batches, because the server sheds most of 600 concurrent reads.
  for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
    await Promise.all(Array.from({ length: 100 }, () => callApi(server, user, 'GET', '/account')));
  }
  return user;
}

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

    expect((await sendUpload(server, user)).status).toBe(201);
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

    expect((await sendUpload(server, user)).status).toBe(201);
    expect((await sendUpload(server, user)).body).toMatchObject({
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
