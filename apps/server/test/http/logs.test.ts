import { expect } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { callApi, createPaidBooking, createUser } from '../support/factories.ts';
import { getCallbackToken } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import { PHONE, sendCode, signIn } from '../support/sign-in-requests.ts';

/** Omits the generated fields, whose digits could match a code or a coordinate by chance. */
function getLogText({ logLines }) {
  const entries = logLines.map((line) => JSON.parse(line));
  return JSON.stringify(entries.map(({ time, pid, hostname, reqId, responseTime, ...fields }) => fields));
}

it('logs a sign-in without the number, code, token or IP address', async ({ server }) => {
  server.logLines.length = 0;
  const user = await signIn(server);
  await callApi(server, user, 'GET', '/account');

  const logText = getLogText(server);
  const secrets = [PHONE.slice(-9), server.inbox.getSignInCode(PHONE), user.token, '127.0.0.1'];
  expect(logText).toContain('/auth/verify');
  expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
});

it('logs a full booking without a number, token or pin', async ({ server }) => {
  const { id, seeker, bookedListing } = await createPaidBooking(server);
  const { contacts, lat, lng } = await callApi(server, seeker, 'GET', `/listings/${bookedListing.id}/unlocked`);
  await server.runQueuedJobs();

  const logText = getLogText(server);
  const phones = [seeker, bookedListing.owner, ...contacts].map(({ phone }) => phone.slice(-9));
  const callbackToken = getCallbackToken(server, { id });
  expect(logText).toContain('/payments/callback/:token');
  expect([...phones, callbackToken, seeker.token, lat, lng].filter((secret) => logText.includes(secret))).toEqual([]);
});

it('logs a search without the coordinates in near', async ({ server }) => {
  await callApi(server, await createUser(server), 'GET', '/listings?near=-1.292,36.783&sort=nearest');

  expect(getLogText(server)).toContain('/listings');
  expect(getLogText(server)).not.toMatch(/1\.292|36\.783/);
});

it('logs a refused SMS without its recipient', async ({ server }) => {
  server.inbox.isRejecting = true;

  await sendCode(server);

  expect(getLogText(server)).toContain('Sign-in code was not sent');
  expect(getLogText(server)).not.toContain(PHONE.slice(-9));
});

it('logs the request id that the response carries', async ({ server }) => {
  const { headers } = await server.sendRequest(null, 'GET', '/account');

  expect(server.logLines.join()).toContain(`"reqId":"${headers['x-request-id']}"`);
});

it("removes phone numbers from an error's message and properties", () => {
  const logLines = [];
  const error = Object.assign(new Error(`Duplicate key ${PHONE}`), { detail: `Key (phone)=(${PHONE}) exists` });

  createLogger('info', { write: (line) => logLines.push(line) }).error({ err: error }, 'Unhandled error');

  expect(logLines.join()).toContain('Duplicate key +[redacted]');
  expect(logLines.join()).not.toContain(PHONE.slice(-9));
});
