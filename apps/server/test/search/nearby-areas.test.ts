import { expect } from 'vitest';
import { createApprovedListing } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { getSearchResult, KANGEMI, KILIMANI, NYALI, WESTLANDS } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

async function listNearbyAreas(server, query) {
  const { areas } = await getSearchResult(server, '/search/nearby-areas', query);
  return areas;
}

it('lists the areas with matches, nearest first, with count and distance', async ({ server }) => {
  await insertListingCopies(server, await createApprovedListing(server, KANGEMI), [{}]);
  await createApprovedListing(server, KILIMANI);

  expect(await listNearbyAreas(server, { area: 'Westlands' })).toEqual([
    { name: 'Kilimani, Nairobi', listingCount: 1, distanceKm: expect.closeTo(3.7, 0) },
    { name: 'Kangemi, Nairobi', listingCount: 2, distanceKm: expect.closeTo(6.3, 0) },
  ]);
});

it('omits an area in which the other filters match nothing', async ({ server }) => {
  await createApprovedListing(server, { ...KILIMANI, rentKes: 60_000 });
  await createApprovedListing(server, { ...KANGEMI, rentKes: 11_000 });

  const areas = await listNearbyAreas(server, { area: 'Westlands', max: 12_000 });

  expect(areas).toMatchObject([{ name: 'Kangemi, Nairobi' }]);
});

it('omits the searched area', async ({ server }) => {
  await createApprovedListing(server, WESTLANDS);

  expect(await listNearbyAreas(server, { area: 'Westlands' })).toEqual([]);
});

it('takes the area from the pin when areaName is not in the gazetteer', async ({ server }) => {
  await createApprovedListing(server, { ...KANGEMI, areaName: 'Old Acacia Grove' });

  const areas = await listNearbyAreas(server, { area: 'Westlands' });

  expect(areas).toMatchObject([{ name: 'Kangemi, Nairobi', listingCount: 1 }]);
});

it('is empty when the searched text has no coordinates', async ({ server }) => {
  await createApprovedListing(server);

  expect(await listNearbyAreas(server, { area: 'Old Acacia Grove' })).toEqual([]);
});

it('omits an area that is more than 30 km away', async ({ server }) => {
  await createApprovedListing(server, NYALI);

  expect(await listNearbyAreas(server, { area: 'Westlands' })).toEqual([]);
});

it('measures from the nearest of several searched areas', async ({ server }) => {
  await createApprovedListing(server, KILIMANI);

  const areas = await listNearbyAreas(server, { areas: ['Nyali', 'Kangemi', 'Westlands'] });

  expect(areas).toEqual([{ name: 'Kilimani, Nairobi', listingCount: 1, distanceKm: expect.closeTo(3.7, 0) }]);
});
