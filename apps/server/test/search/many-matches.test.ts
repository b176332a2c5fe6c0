import { MAX_LISTING_COUNT } from '@house-hunting/domain/search/search-schemas';
import { range } from 'd3-array';
import { describe, expect } from 'vitest';
import { createApprovedListing } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { getSearchResult, KILIMANI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

const ORIGIN = { lat: -1.2, lng: KILIMANI.lng };

/** Returns the ids of four listings that are first in every order. They are inserted last, so a count does not reach them. */
async function insertMoreListingsThanAreCounted(server) {
  const listing = await createApprovedListing(server, { ...KILIMANI, rentKes: 30_000 });
  await insertListingCopies(server, listing, Array(MAX_LISTING_COUNT + 10).fill({}));
  const firstListings = range(4).map((index) => ({
    publishedAt: new Date(server.clock.now().getTime() + 1000 - index),
    rentKes: 10_000 + index,
    publicLat: ORIGIN.lat - index / 1000,
    county: index % 2 === 0 ? 'Nairobi' : 'Kiambu',
    areaName: 'Kilimani',
  }));
  return insertListingCopies(server, listing, firstListings);
}

describe('with more matches than are counted', () => {
  it.for([
    'sort=newest',
    'sort=cheapest&areas=Nairobi County&areas=Kiambu County',
    `sort=nearest&near=${ORIGIN.lat},${ORIGIN.lng}`,
    `sort=nearest&near=${ORIGIN.lat},${ORIGIN.lng}&areas=Nairobi County&areas=Kiambu County`,
    `sort=nearest&near=${ORIGIN.lat},${ORIGIN.lng}&areas=Kilimani&areas=Kiambu County`,
    `sort=nearest&near=${ORIGIN.lat},${ORIGIN.lng}&area=iliman`,
    'sort=newest&areas=Kilimani&areas=Kiambu County',
    'sort=cheapest&area=iliman',
  ])('pages in order for %s', async (queryString, { server }) => {
    const expectedIds = await insertMoreListingsThanAreCounted(server);
    const getPage = async (cursorParameter) =>
      (await server.sendRequest(null, 'GET', `/listings?${queryString}&limit=2${cursorParameter}`)).body;

    const firstPage = await getPage('');
    const secondPage = await getPage(`&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.listings, ...secondPage.listings].map(({ id }) => id)).toEqual(expectedIds);
  });

  it('merges the listings inside an estate with those that only have its name, nearest first', async ({ server }) => {
    const [firstId, , secondId] = await insertMoreListingsThanAreCounted(server);
    const listing = await createApprovedListing(server, { ...KILIMANI, areaName: 'Acacia', lat: KILIMANI.lat + 0.003 });
    const query = { area: 'Kilimani', sort: 'nearest', near: [ORIGIN.lat, ORIGIN.lng], limit: 3 };

    const { listings } = await getSearchResult(server, '/listings', query);

    expect(listings.map(({ id }) => id)).toEqual([firstId, secondId, listing.id]);
  });

  it.for([{}, { area: 'Kilimani' }])('caps the count of the first page for %o', async (query, { server }) => {
    await insertMoreListingsThanAreCounted(server);

    expect(await getSearchResult(server, '/listings', query)).toMatchObject({ listingCount: MAX_LISTING_COUNT + 1 });
  });
});
