import { expect } from 'vitest';
import { createApprovedListing } from '../support/factories.ts';
import { getSearchResult, NYALI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

it.for([
  { query: { max: 5000 }, rentKes: 10_000, isOutsideAreas: false },
  { query: { min: 30_000 }, rentKes: 24_000, isOutsideAreas: false },
  { query: { min: 12_000, max: 20_000 }, rentKes: 10_000, isOutsideAreas: false },
  { query: { min: 16_000, max: 20_000 }, rentKes: 24_000, isOutsideAreas: false },
  { query: { area: 'Ruaka', max: 5000 }, rentKes: 24_000, isOutsideAreas: false },
  { query: { area: 'Kisumu', max: 5000 }, rentKes: 10_000, isOutsideAreas: true },
  { query: { area: 'Kisumu', max: 15_000 }, rentKes: null, isOutsideAreas: false },
  { query: { beds: 3, max: 5000 }, rentKes: null, isOutsideAreas: false },
  { query: { area: 'Kisumu' }, rentKes: null, isOutsideAreas: false },
])('gives $rentKes as the nearest rent for $query', async ({ query, ...expectedResult }, { server }) => {
  await createApprovedListing(server, { rentKes: 24_000 });
  await createApprovedListing(server, { ...NYALI, rentKes: 10_000 });

  expect(await getSearchResult(server, '/search/nearest-rent', query)).toEqual(expectedResult);
});
