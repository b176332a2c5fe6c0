import { describe, expect } from 'vitest';
import { callApi, createApprovedListing, createPaidBooking, createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { PHONE } from '../support/sign-in-requests.ts';

async function signInWithLanguage(server, acceptLanguage, phone = PHONE) {
  const headers = { 'accept-language': acceptLanguage };
  await server.sendRequest(null, 'POST', '/auth/send-code', { phone }, headers);
  const code = server.inbox.getSignInCode(phone);
  return (await server.sendRequest(null, 'POST', '/auth/verify', { phone, code }, headers)).body.user;
}

async function createKiswahiliUser(server) {
  const user = await createUser(server);
  await callApi(server, user, 'PATCH', '/account', { language: 'sw' });
  return user;
}

describe('sign-in', () => {
  it.for([
    ['sw', 'sw'],
    ['sw-KE,en;q=0.8', 'sw'],
    ['fr, en;q=0.2, sw;q=0.5', 'sw'],
    ['sw;q=0', 'en'],
    ['fr', 'en'],
    ['*', 'en'],
    [';;=,', 'en'],
  ])('gives a new account with Accept-Language %j the language %s', async ([header, language], { server }) => {
    expect(await signInWithLanguage(server, header)).toMatchObject({ language });
  });

  it('sends the code in the language of the request', async ({ server }) => {
    await signInWithLanguage(server, 'sw');

    expect(server.inbox.listTexts(PHONE)).toEqual([expect.stringContaining('ni code yako')]);
  });

  it("keeps an existing account's language", async ({ server }) => {
    const { phone } = await createKiswahiliUser(server);

    expect(await signInWithLanguage(server, 'en', phone)).toMatchObject({ language: 'sw' });
  });
});

describe('PATCH /account', () => {
  it('keeps the name when only the language is sent', async ({ server }) => {
    const user = await createKiswahiliUser(server);

    expect(await callApi(server, user, 'GET', '/account')).toMatchObject({
      displayName: user.displayName,
      language: 'sw',
    });
  });

  it('keeps the language when only the name is sent', async ({ server }) => {
    const user = await createKiswahiliUser(server);

    expect(await callApi(server, user, 'PATCH', '/account', { displayName: 'Juma' })).toMatchObject({ language: 'sw' });
  });

  it('refuses an unsupported language', async ({ server }) => {
    const response = await server.sendRequest(await createUser(server), 'PATCH', '/account', { language: 'fr' });

    expect(response.body.code).toBe('validation_failed');
  });
});

it('exports the language', async ({ server }) => {
  const user = await createKiswahiliUser(server);

  expect((await callApi(server, user, 'GET', '/account/data')).user.language).toBe('sw');
});

describe('the booking SMS of a Kiswahili lister', () => {
  async function bookListingWithContact(server, phone) {
    const owner = await createKiswahiliUser(server);
    const contacts = [{ name: 'Joseph Mwangi', role: 'caretaker', phone }];
    await createPaidBooking(server, { listing: await createApprovedListing(server, { owner, contacts }) });
    await server.runQueuedJobs();
    return owner;
  }

  it('reaches the lister in Kiswahili', async ({ server }) => {
    const owner = await bookListingWithContact(server, PHONE);

    expect(server.inbox.listTexts(owner.phone)).toEqual([expect.stringContaining('amehifadhi')]);
  });

  it('reaches a contact without an account in Kiswahili', async ({ server }) => {
    await bookListingWithContact(server, PHONE);

    expect(server.inbox.listTexts(PHONE)).toEqual([expect.stringContaining('amehifadhi')]);
  });

  it('reaches a contact with an English account in English', async ({ server }) => {
    const { phone } = await createUser(server);

    await bookListingWithContact(server, phone);

    expect(server.inbox.listTexts(phone)).toEqual([expect.stringContaining('reserved')]);
  });
});
