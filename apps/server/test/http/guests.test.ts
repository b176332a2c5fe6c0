import { describe, expect } from 'vitest';
import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  createPendingListing,
  createUser,
} from '../support/factories.ts';
import { it } from '../support/server-test.ts';

describe('what a guest reads', () => {
  it("is a new account's search", async ({ server }) => {
    await createApprovedListing(server);
    const expectedPage = await callApi(server, await createUser(server), 'GET', '/listings');

    expect(await callApi(server, null, 'GET', '/listings')).toEqual(expectedPage);
  });

  it("is a new account's view of a reserved listing", async ({ server }) => {
    const listing = await createApprovedListing(server);
    await createPaidBooking(server, { listing });
    const expectedListing = await callApi(server, await createUser(server), 'GET', `/listings/${listing.id}`);

    expect(await callApi(server, null, 'GET', `/listings/${listing.id}`)).toEqual(expectedListing);
  });

  it('excludes a listing that awaits review', async ({ server }) => {
    const { id } = await createPendingListing(server);

    expect(await server.sendRequest(null, 'GET', `/listings/${id}`)).toMatchObject({ status: 404 });
  });
});

it.for(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
  'rejects the authorization header "%s" on a route that allows guests',
  async (authorization, { server }) => {
    expect(await server.sendRequest(null, 'GET', '/listings', undefined, { authorization })).toMatchObject({
      status: 401,
    });
  },
);

describe('the request limit', () => {
  async function getRemainingCount(server, remoteAddress) {
    const { headers } = await server.sendRequestFrom(remoteAddress, '/settings', undefined, 'GET');
    return Number(headers['x-ratelimit-remaining']);
  }

  it.for([
    ['198.51.100.1', '198.51.100.1', 5998],
    ['198.51.100.2', '198.51.100.3', 5999],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 5998],
    ['2001:db8:0:2::1', '2001:db8:0:3::1', 5999],
  ])('after guest requests from %s and %s leaves the latter %d', async ([first, second, expectedCount], { server }) => {
    await getRemainingCount(server, first);

    expect(await getRemainingCount(server, second)).toBe(expectedCount);
  });

  it("does not count a guest's requests against an account at the same address", async ({ server }) => {
    await callApi(server, null, 'GET', '/settings');

    const { headers } = await server.sendRequest(await createUser(server), 'GET', '/settings');

    expect(Number(headers['x-ratelimit-remaining'])).toBe(599);
  });
});
