import { describe, expect } from 'vitest';
import { createErrorReply, DARAJA_FAULTS } from '../../dev/daraja-simulator/daraja-faults.ts';
import { createDarajaTokenStore } from '../../src/integrations/daraja-token-store.ts';
import { it } from '../support/server-test.ts';

const PUSH_REQUEST = {
  phone: '+254700000001',
  amountKes: 200,
  accountReference: 'BK7Q2M9X4T',
  callbackUrl: 'https://api.example.com/payments/callback/0123',
};

function sendPush(server, overrides = {}) {
  return server.dependencies.darajaClient.sendStkPush({ ...PUSH_REQUEST, ...overrides });
}

it('sends the Timestamp and Password of the test vector', async ({ server }) => {
  server.clock.setTime('2027-01-09T21:30:05Z');

  await sendPush(server);

  expect(server.daraja.lastPushBody).toMatchObject({
    Timestamp: '20270110003005',
    Password: 'MTc0Mzc5dGVzdC1wYXNza2V5MjAyNzAxMTAwMDMwMDU=',
  });
});

it.for([
  ['invalidPhone', 'invalid_phone'],
  ['subscriberLocked', 'phone_busy'],
  ['wrongCredentials', 'provider_error'],
  ['unknownMerchant', 'provider_error'],
  ['systemBusy', 'provider_unavailable'],
  ['quotaExceeded', 'provider_unavailable'],
  ['spikeArrest', 'provider_unavailable'],
  ['firewallForbidden', 'provider_unavailable'],
  ['firewallUnavailable', 'provider_unavailable'],
  ['emptyBadRequest', 'provider_unavailable'],
  ['gatewayTimeout', 'push_unanswered'],
])('reports the push fault %s as %s, without repeating the push', async ([faultName, failReason], { server }) => {
  server.daraja.queueFault('push', DARAJA_FAULTS[faultName]);

  expect(await sendPush(server)).toMatchObject({ isAccepted: false, failReason });
  expect(server.daraja.requestCounts.push).toBe(1);
});

it.for([
  { status: 200, body: { ResponseCode: '0', CheckoutRequestID: '' } },
  { status: 200, body: { ResponseCode: '1', CheckoutRequestID: 'ws_CO_1' } },
  { status: 500, body: 'Internal Server Error' },
])('treats the undocumented push response %j as an unknown outcome', async (reply, { server }) => {
  server.daraja.queueFault('push', reply);

  expect(await sendPush(server)).toMatchObject({ isAccepted: false, failReason: 'push_unanswered' });
});

it('does not repeat a push after a timeout', async ({ server }) => {
  // The first push stores the access token, so that only the second push can time out.
  await sendPush(server);
  server.dependencies.config.daraja.requestTimeoutMs = 1000;
  server.daraja.onPrompt = () => new Promise(() => {});

  expect(await sendPush(server)).toMatchObject({ failReason: 'push_unanswered' });
  expect(server.daraja.requestCounts.push).toBeLessThanOrEqual(2);
});

it('reports a refused connection as provider_unavailable', async ({ server }) => {
  await server.daraja.stopServer();

  expect(await sendPush(server)).toMatchObject({ failReason: 'provider_unavailable' });
});

it.for([
  { amountKes: 200.5 },
  { accountReference: 'LONGERTHAN12CHARACTERS' },
  { callbackUrl: 'https://api.example.com/mpesa/callback' },
])('reports a push that Daraja refuses for %j as provider_error', async (overrides, { server }) => {
  expect(await sendPush(server, overrides)).toMatchObject({ failReason: 'provider_error' });
});

describe('the diagnostic for the log', () => {
  it.for([
    [400, '400.002.02', 'Bad Request - Invalid CallBackURL'],
    [400, '400.002.02', 'Bad Request - Invalid Timestamp'],
    [500, '500.001.1001', 'Wrong credentials'],
    [500, '500.001.1001', 'Merchant does not exist'],
  ])('has the errorMessage of HTTP %i, %s: %s', async ([status, errorCode, errorMessage], { server }) => {
    server.daraja.queueFault('push', createErrorReply(status, errorCode, errorMessage));

    const { diagnostic } = await sendPush(server);

    expect(diagnostic).toBe(`status=${status}, errorCode=${errorCode}, errorMessage=${errorMessage}`);
  });

  it('omits a number that errorMessage repeats', async ({ server }) => {
    server.daraja.queueFault('push', createErrorReply(400, '400.002.02', 'Invalid PhoneNumber +254 700000001'));

    const { diagnostic } = await sendPush(server);

    expect(diagnostic).toMatch(/Invalid PhoneNumber \[redacted\] \[redacted\]$/);
  });

  it('names the configuration error of an STK query', async ({ server }) => {
    server.daraja.queueFault('query', DARAJA_FAULTS.unknownMerchant);

    await expect(server.dependencies.darajaClient.queryStkPush('ws_CO_1')).rejects.toThrow('Merchant does not exist');
  });
});

describe('the access token', () => {
  it('is shared by concurrent pushes', async ({ server }) => {
    await Promise.all([sendPush(server), sendPush(server), sendPush(server)]);

    expect(server.daraja.requestCounts).toMatchObject({ token: 1, push: 3 });
  });

  it('is refreshed before it expires', async ({ server }) => {
    await sendPush(server);
    server.clock.advanceTime({ minutes: 59 });

    await sendPush(server);

    expect(server.daraja.requestCounts).toMatchObject({ token: 2, push: 2 });
  });

  it('is accepted with a numeric expires_in', async ({ server }) => {
    const tokenStore = createDarajaTokenStore(server.dependencies.config.daraja, server.database, server.clock);
    server.daraja.queueFault('token', { status: 200, body: { access_token: 'issued-token', expires_in: 3599 } });

    expect(await tokenStore.getToken()).toBe('issued-token');
  });

  it.for([
    [404, '404.001.03'],
    [401, '401.003.01'],
    [400, '400.003.01'],
  ])(
    'is refreshed once, and the push repeated once, after HTTP %i with %s',
    async ([status, errorCode], { server }) => {
      server.daraja.queueFault('push', createErrorReply(status, errorCode, 'Invalid Access Token'));

      expect(await sendPush(server)).toMatchObject({ isAccepted: true });
      expect(server.daraja.requestCounts).toMatchObject({ token: 2, push: 2 });
    },
  );

  it('is not refreshed again when the new token is refused too', async ({ server }) => {
    server.daraja.queueFault('push', DARAJA_FAULTS.expiredToken);
    server.daraja.queueFault('push', DARAJA_FAULTS.expiredToken);

    expect(await sendPush(server)).toMatchObject({ failReason: 'provider_unavailable' });
    expect(server.daraja.requestCounts).toMatchObject({ token: 2, push: 2 });
  });
});
