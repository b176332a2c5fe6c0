import { expect } from 'vitest';
import { callApi, createApprovedListing, createPendingListing, createUser } from '../support/factories.ts';
import { NYALI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

const BEDSITTER = { type: 'bedsitter', bedrooms: 0, lat: -1.206, lng: 36.781 };
const RENTS_KES = [6000, 7300, 8000, 9200, 30_000];

async function createBedsitters(server, rentsKes, overrides = {}) {
  for (const rentKes of rentsKes) await createApprovedListing(server, { ...BEDSITTER, rentKes, ...overrides });
}

async function getRentRange(server, user) {
  const { range } = await callApi(server, user, 'GET', '/usual-rent?near=-1.206,36.781&type=bedsitter&bedrooms=0');
  return range;
}

it("gives the middle half of 5 listers' rents, rounded outwards", async ({ server }) => {
  await createBedsitters(server, RENTS_KES);

  expect(await getRentRange(server, await createUser(server))).toEqual({ minKes: 7000, maxKes: 10_000 });
});

it("omits the requester's own listing", async ({ server }) => {
  await createBedsitters(server, RENTS_KES.slice(1));
  const { owner } = await createApprovedListing(server, BEDSITTER);

  expect(await getRentRange(server, owner)).toBeNull();
});

it('counts a lister once', async ({ server }) => {
  await createBedsitters(server, RENTS_KES, { owner: await createUser(server) });

  expect(await getRentRange(server, await createUser(server))).toBeNull();
});

it('omits a pending listing, a distant one and another type', async ({ server }) => {
  await createBedsitters(server, RENTS_KES.slice(1));
  await createPendingListing(server, BEDSITTER);
  await createApprovedListing(server, { ...BEDSITTER, ...NYALI });
  await createApprovedListing(server, { ...BEDSITTER, type: 'studio' });

  expect(await getRentRange(server, await createUser(server))).toBeNull();
});
