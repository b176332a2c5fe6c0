import { createHmac, randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { resetSignInLimits } from '../../src/modules/auth/sign-in-service.ts';
import { createUser } from '../support/factories.ts';
import { listTablesContaining } from '../support/list-tables-containing.ts';
import { it } from '../support/server-test.ts';
import {
  PHONE,
  sendCode,
  signIn,
  verifyCode,
  verifyReceivedCode,
  verifyWrongCodes,
} from '../support/sign-in-requests.ts';

describe('sign-in codes', () => {
  it('signs in to the same account however the number is typed', async ({ server }) => {
    const user = await createUser(server, { phone: PHONE });
    await sendCode(server, '0712 345 678');

    const { body } = await verifyCode(server, server.inbox.getSignInCode(PHONE), '\u202a+254 (0) 712-345-678');

    expect(body.user.id).toBe(user.id);
  });

  it.for(['+254141000001', '+254110000001'])('creates an account for %s', async (phone, { server }) => {
    expect(await signIn(server, phone)).toMatchObject({ phone, role: 'user' });
  });

  it('sends the code by SMS and not in the response', async ({ server }) => {
    const response = await sendCode(server);

    expect(response).toMatchObject({ status: 204, body: Buffer.alloc(0) });
    expect(server.inbox.listTexts(PHONE)).toEqual([expect.stringMatching(/^\d{6} is your House Hunting code/)]);
  });

  it('stores the HMAC of the number and code', async ({ server }) => {
    await sendCode(server);

    const { codeHmac } = await server.database.selectFrom('signInCodes').selectAll().executeTakeFirst();
    const hmac = createHmac('sha256', server.dependencies.config.authSecret);
    expect(codeHmac).toBe(hmac.update(`${PHONE}:${server.inbox.getSignInCode(PHONE)}`).digest('base64url'));
  });

  it('does not store a number that never signs in', async ({ server }) => {
    await sendCode(server);
    await verifyWrongCodes(server, 1);

    expect(await listTablesContaining(server, PHONE.slice(-9))).toEqual([]);
  });

  it('accepts a code once, even from concurrent requests', async ({ server }) => {
    await sendCode(server);

    const responses = await Promise.all([verifyReceivedCode(server), verifyReceivedCode(server)]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 422]);
  });

  it('rejects a code after a newer one is sent', async ({ server }) => {
    await sendCode(server);
    const olderCode = server.inbox.getSignInCode(PHONE);
    server.clock.advanceTime({ seconds: 30 });
    await sendCode(server);

    expect((await verifyCode(server, olderCode)).body.code).toBe('code_incorrect');
  });

  it('rejects a code after 10 minutes', async ({ server }) => {
    await sendCode(server);
    server.clock.advanceTime({ minutes: 10 });

    expect((await verifyReceivedCode(server)).body.code).toBe('code_expired');
  });

  it('returns 502 when the SMS gateway refuses the message', async ({ server }) => {
    server.inbox.isRejecting = true;

    expect(await sendCode(server)).toMatchObject({ status: 502, body: { code: 'code_send_failed' } });
  });
});

describe('a used code', () => {
  async function signInWithIdempotencyKey(server) {
    await sendCode(server);
    const input = { phone: PHONE, code: server.inbox.getSignInCode(PHONE), idempotencyKey: randomUUID() };
    const repeatRequest = (changes) => server.sendRequest(null, 'POST', '/auth/verify', { ...input, ...changes });
    return { session: (await repeatRequest()).body, repeatRequest };
  }

  it('returns the same session for the same idempotencyKey', async ({ server }) => {
    const { session, repeatRequest } = await signInWithIdempotencyKey(server);

    expect((await repeatRequest()).body).toEqual(session);
  });

  it.for([
    ['another idempotencyKey', { idempotencyKey: randomUUID() }],
    ['no idempotencyKey', { idempotencyKey: undefined }],
    ['another number', { phone: '+254712000111' }],
  ])('is refused with %s', async ([, changes], { server }) => {
    const { repeatRequest } = await signInWithIdempotencyKey(server);

    expect((await repeatRequest(changes)).body.code).toBe('code_expired');
  });

  it('does not restore a session that was signed out', async ({ server }) => {
    const { session, repeatRequest } = await signInWithIdempotencyKey(server);
    await server.sendRequest(session, 'POST', '/auth/sign-out');

    expect((await repeatRequest()).body.code).toBe('code_expired');
  });
});

describe('a slow or failing SMS gateway', () => {
  it('leaves the previous code valid when it refuses a new one', async ({ server }) => {
    await sendCode(server);
    server.clock.advanceTime({ seconds: 30 });
    server.inbox.isRejecting = true;
    await sendCode(server);

    expect((await verifyReceivedCode(server)).status).toBe(200);
  });

  it('leaves no valid code when it refuses the first one', async ({ server }) => {
    server.inbox.isRejecting = true;
    await sendCode(server);

    expect((await verifyCode(server, '000000')).body.code).toBe('code_expired');
  });

  it('does not delay the validity of a code that has arrived', async ({ server }) => {
    let verifyResponse;
    server.dependencies.smsSender.sendSms = async (_phone, text) => {
      verifyResponse = await verifyCode(server, text.slice(0, 6));
    };

    await sendCode(server);

    expect(verifyResponse.status).toBe(200);
  });

  it('counts an unacknowledged code as sent', async ({ server }) => {
    server.inbox.isWithholdingAcknowledgement = true;

    const responses = [await sendCode(server), await sendCode(server)];

    expect(responses.map((response) => response.status)).toEqual([204, 429]);
  });
});

describe('lockout', () => {
  async function lockOutNumber(server) {
    await sendCode(server);
    await verifyWrongCodes(server, 5);
  }

  it('starts at the fifth failure, even among concurrent attempts', async ({ server }) => {
    await sendCode(server);

    const errorCodes = await verifyWrongCodes(server, 12);

    expect(errorCodes).toEqual([...Array(4).fill('code_incorrect'), ...Array(8).fill('sign_in_locked')]);
  });

  it('rejects the correct code and gives the retry time', async ({ server }) => {
    await lockOutNumber(server);

    expect(await verifyReceivedCode(server)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '600' },
      body: { code: 'sign_in_locked', retryAfterSeconds: 600 },
    });
  });

  it('counts the failures from before a resend', async ({ server }) => {
    await sendCode(server);
    await verifyWrongCodes(server, 4);
    server.clock.advanceTime({ seconds: 30 });
    await sendCode(server);

    expect(await verifyWrongCodes(server, 1)).toEqual(['sign_in_locked']);
  });

  it('ends after 10 minutes', async ({ server }) => {
    await lockOutNumber(server);
    server.clock.advanceTime({ minutes: 10 });

    expect(await signIn(server)).toMatchObject({ phone: PHONE });
  });

  it("keeps the number's existing sessions", async ({ server }) => {
    const user = await createUser(server, { phone: PHONE });
    await lockOutNumber(server);

    expect((await server.sendRequest(user, 'GET', '/account')).status).toBe(200);
  });

  it('ends when the operator resets it', async ({ server }) => {
    await lockOutNumber(server);

    await resetSignInLimits(server.dependencies, PHONE);

    expect(await signIn(server)).toMatchObject({ phone: PHONE });
  });
});
