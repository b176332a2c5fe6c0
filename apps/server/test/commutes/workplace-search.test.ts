import { expect } from 'vitest';
import { eraseDeletedAccounts } from '../../src/modules/privacy/erasure-service.ts';
import { callApi, createApprovedListing, createUser, requestDeletion } from '../support/factories.ts';
import { listTablesContaining } from '../support/list-tables-containing.ts';
import { getSearchResult, KANGEMI, KILIMANI, NYALI, WESTLANDS } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

const ONE_RIDE = { workplace: WESTLANDS, maxRides: 1 };

it('sorts by distance to the workplace', async ({ server }) => {
  for (const location of [KILIMANI, NYALI, KANGEMI]) await createApprovedListing(server, location);

  const { listings } = await getSearchResult(server, '/listings', { workplace: WESTLANDS });

  expect(listings.map((listing) => listing.areaName)).toEqual(['Kilimani', 'Kangemi', 'Nyali']);
});

it('gives routes only to the result that has a direct one', async ({ server }) => {
  await createApprovedListing(server, KANGEMI);
  await createApprovedListing(server);

  const { listings } = await getSearchResult(server, '/listings', { workplace: WESTLANDS });

  expect(listings.map((listing) => listing.commute)).toEqual([
    { distanceKm: 6.34, routes: expect.arrayContaining(['30', '105']) },
    { distanceKm: expect.closeTo(7.2, 0), routes: [] },
  ]);
});

it('agrees with the count, the histogram and the map', async ({ server }) => {
  await createApprovedListing(server, KANGEMI);
  await createApprovedListing(server);

  const { listingCount } = await getSearchResult(server, '/search/count', ONE_RIDE);
  const { bucketCounts } = await getSearchResult(server, '/search/rent-histogram', ONE_RIDE);
  const { markers } = await getSearchResult(server, '/search/map-markers', { ...ONE_RIDE, bounds: '-2,36,-1,37' });

  expect(listingCount).toBe(1);
  expect(bucketCounts.filter(Boolean)).toEqual([1]);
  expect(markers).toMatchObject([{ lat: KANGEMI.lat, listingCount: 1 }]);
});

it.for(['maxRides=1', 'workplace=-1.2', 'workplace=91,36', 'workplace=-1.2,36.8&maxRides=2'])(
  'refuses the query %s',
  async (query, { server }) => {
    const { body } = await server.sendRequest(await createUser(server), 'GET', `/listings?${query}`);

    expect(body.code).toBe('validation_failed');
  },
);

it("exports an alert's workplace, which is stored rounded", async ({ server }) => {
  const seeker = await createUser(server);
  await callApi(server, seeker, 'POST', '/search-alerts', {
    workplace: { lat: -1.29804, lng: 36.81362, name: 'Britam' },
  });

  const { searchAlerts } = await callApi(server, seeker, 'GET', '/account/data');

  expect(searchAlerts).toMatchObject([{ filters: { workplace: { lat: -1.298, lng: 36.814, name: 'Britam' } } }]);
});

it("erases an alert's workplace with the account", async ({ server }) => {
  const seeker = await createUser(server);
  await callApi(server, seeker, 'POST', '/search-alerts', { workplace: { lat: -1.298, lng: 36.814, name: 'Britam' } });
  await requestDeletion(server, seeker);
  server.clock.advanceTime({ days: 31 });

  await eraseDeletedAccounts(server.dependencies);

  expect(await listTablesContaining(server, 'Britam')).toEqual([]);
});
