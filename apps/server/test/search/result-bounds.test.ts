import { expect } from 'vitest';
import { createApprovedListing } from '../support/factories.ts';
import { getSearchResult, KANGEMI, KILIMANI, NYALI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

it('encloses the matches and no other listing', async ({ server }) => {
  await Promise.all([KANGEMI, KILIMANI, NYALI].map((location) => createApprovedListing(server, location)));

  const { bounds } = await getSearchResult(server, '/search/bounds', { area: 'Nairobi County' });

  expect(bounds).toEqual({ south: KILIMANI.lat, west: KANGEMI.lng, north: KANGEMI.lat, east: KILIMANI.lng });
});

it('is null when nothing matches', async ({ server }) => {
  expect(await getSearchResult(server, '/search/bounds')).toEqual({ bounds: null });
});
