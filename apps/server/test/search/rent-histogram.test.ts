import { RENT_BUCKET_BOUNDS_KES } from '@house-hunting/domain/search/search-schemas';
import { expect } from 'vitest';
import { createApprovedListing } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { getSearchResult } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

/** Maps each non-empty bucket's lower bound to its count. */
async function getBucketCounts(server, query) {
  const { bucketCounts } = await getSearchResult(server, '/search/rent-histogram', query);
  const entries = RENT_BUCKET_BOUNDS_KES.map((boundKes, index) => [boundKes, bucketCounts[index]]);
  return Object.fromEntries(entries.filter(([, count]) => count !== 0));
}

it('counts each rent in the bucket whose lower bound it reaches', async ({ server }) => {
  const listing = await createApprovedListing(server, { rentKes: 9999 });
  await insertListingCopies(server, listing, [{ rentKes: 10_000 }, { rentKes: 11_999 }, { rentKes: 1_000_000 }]);

  expect(await getBucketCounts(server)).toEqual({ 8000: 1, 10_000: 2, 200_000: 1 });
});

it('applies every filter except the rent range', async ({ server }) => {
  const listing = await createApprovedListing(server, { rentKes: 20_000 });
  await insertListingCopies(server, listing, [{ bedrooms: 2 }]);

  expect(await getBucketCounts(server, { beds: 1, min: 5000, max: 6000 })).toEqual({ 20_000: 1 });
});

it('samples the 2,000 newest matches', async ({ server }) => {
  const listing = await createApprovedListing(server, { rentKes: 80_000 });
  const olderColumns = { rentKes: 5000, publishedAt: new Date('2027-01-01') };
  await insertListingCopies(server, listing, Array(1100).fill(olderColumns));
  await insertListingCopies(server, listing, Array(1099).fill({}));

  expect(await getBucketCounts(server)).toEqual({ 5000: 900, 80_000: 1100 });
});
