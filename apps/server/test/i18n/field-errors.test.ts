import { expect } from 'vitest';
import { createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

async function updateAccount(server, payload, acceptLanguage) {
  const headers = acceptLanguage && { 'accept-language': acceptLanguage };
  return (await server.sendRequest(await createUser(server), 'PATCH', '/account', payload, headers)).body;
}

it.for([
  [undefined, 'Name must be 50 characters or fewer'],
  ['sw-KE', 'Jina: usizidishe herufi 50'],
])('returns for Accept-Language %s the field error %j', async ([acceptLanguage, message], { server }) => {
  const { fieldErrors } = await updateAccount(server, { displayName: 'a'.repeat(51) }, acceptLanguage);

  expect(fieldErrors).toEqual({ displayName: message });
});

it("replaces zod's default message in Kiswahili", async ({ server }) => {
  const { fieldErrors } = await updateAccount(server, { language: 'fr' }, 'sw');

  expect(fieldErrors).toEqual({ language: 'Kagua ulichoweka hapa' });
});

it('keeps the technical message in English', async ({ server }) => {
  const { message } = await updateAccount(server, { displayName: 'a'.repeat(51) }, 'sw');

  expect(message).toBe('body/displayName Name must be 50 characters or fewer');
});
