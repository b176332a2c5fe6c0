import { expect } from 'vitest';
import { calculateHmac, hashToken } from '../../src/hashing.ts';
import { deleteExpiredCredentials } from '../../src/modules/auth/session-service.ts';
import { updateUser } from '../../src/modules/users/user-repository.ts';
import { callApi, createUser, createVerifier } from '../support/factories.ts';
import { listTablesContaining } from '../support/list-tables-containing.ts';
import { it } from '../support/server-test.ts';
import { PHONE, sendCode, signIn } from '../support/sign-in-requests.ts';

async function getAccountStatus(server, user) {
  return (await server.sendRequest(user, 'GET', '/account')).status;
}

it('issues a 256-bit token', async ({ server }) => {
  const { token } = await signIn(server);

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

it("stores only the token's hash", async ({ server }) => {
  const { token } = await signIn(server);

  expect(await listTablesContaining(server, token)).toEqual([]);
  expect(await listTablesContaining(server, hashToken(token))).toEqual(['sessions']);
});

it('revokes only the session that signs out', async ({ server }) => {
  const firstSession = await createUser(server, { phone: PHONE });
  const secondSession = await signIn(server);

  await callApi(server, firstSession, 'POST', '/auth/sign-out');

  expect(await getAccountStatus(server, firstSession)).toBe(401);
  expect(await getAccountStatus(server, secondSession)).toBe(200);
});

it('expires a session after 90 idle days', async ({ server }) => {
  const user = await createUser(server);
  server.clock.advanceTime({ days: 90 });

  expect(await getAccountStatus(server, user)).toBe(401);
});

it('restarts the idle period when a session is used', async ({ server }) => {
  const user = await createUser(server);
  server.clock.advanceTime({ days: 89 });
  await callApi(server, user, 'GET', '/account');
  server.clock.advanceTime({ days: 89 });
  await deleteExpiredCredentials(server.dependencies);

  expect(await getAccountStatus(server, user)).toBe(200);
});

it('applies a role change to an existing session', async ({ server }) => {
  const verifier = await createVerifier(server);
  await callApi(server, verifier, 'GET', '/review/listings');

  await updateUser(server.database, verifier.id, { role: 'user' });

  expect((await server.sendRequest(verifier, 'GET', '/review/listings')).status).toBe(403);
});

it("deletes a number's code and counters after a day", async ({ server }) => {
  await sendCode(server);
  server.clock.advanceTime({ hours: 25 });

  await deleteExpiredCredentials(server.dependencies);

  expect(await listTablesContaining(server, calculateHmac(server.dependencies.config.authSecret, PHONE))).toEqual([]);
});
