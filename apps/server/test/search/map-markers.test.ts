import { isWithinBounds, roundCoordinates } from '@house-hunting/domain/geography/coordinates';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';
import { listGridCells } from '../../src/modules/search/map-grid.ts';
import { createApprovedListing, searchListingIds } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { getSearchResult, KILIMANI, NYALI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

const NAIROBI_BOUNDS = '-1.4,36.7,-1.15,36.95';

async function listMarkers(server, query) {
  const { markers } = await getSearchResult(server, '/search/map-markers', query);
  return markers;
}

describe('listMapMarkers', () => {
  it('puts a single listing at its rounded pin, even at the highest zoom', async ({ server }) => {
    await createApprovedListing(server, { lat: -1.205678, lng: 36.781234 });

    const markers = await listMarkers(server, { bounds: '-1.2057,36.7812,-1.2056,36.7813' });

    expect(markers).toMatchObject([{ lat: -1.206, lng: 36.781, listingCount: 1, minRentKes: 24_000 }]);
  });

  it('clusters the listings of one cell at their mean position, with the lowest rent', async ({ server }) => {
    const listing = await createApprovedListing(server, KILIMANI);
    await insertListingCopies(server, listing, [{ publicLat: -1.294, rentKes: 15_000 }]);

    const markers = await listMarkers(server, { bounds: NAIROBI_BOUNDS });

    expect(markers).toMatchObject([{ lat: -1.293, listingCount: 2, minRentKes: 15_000 }]);
  });

  it('omits a listing outside the bounds', async ({ server }) => {
    await createApprovedListing(server, NYALI);

    expect(await listMarkers(server, { bounds: NAIROBI_BOUNDS })).toEqual([]);
  });

  it('applies the filters', async ({ server }) => {
    await createApprovedListing(server, KILIMANI);

    expect(await listMarkers(server, { bounds: NAIROBI_BOUNDS, beds: 2 })).toEqual([]);
  });

  it("stops a cluster's count at 100", async ({ server }) => {
    await insertListingCopies(server, await createApprovedListing(server), Array(120).fill({}));

    expect(await listMarkers(server, { bounds: '-90,-180,90,180' })).toMatchObject([{ listingCount: 100 }]);
  });

  it("gives a marker the bounds whose search returns that marker's listings", async ({ server }) => {
    const listing = await createApprovedListing(server, { ...KILIMANI, rentKes: 60_000 });
    await createApprovedListing(server);

    const [{ bounds }] = await listMarkers(server, { bounds: NAIROBI_BOUNDS, min: 60_000 });

    const ids = await searchListingIds(server, { bounds: [bounds.south, bounds.west, bounds.north, bounds.east] });
    expect(ids).toEqual([listing.id]);
  });
});

describe('listGridCells', () => {
  const createDegreesArbitrary = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
  const spanArbitrary = fc.integer({ min: -140, max: 60 }).map((exponent) => 2 ** (exponent / 10));
  const boundsArbitrary = fc
    .tuple(createDegreesArbitrary(-5, 5), createDegreesArbitrary(34, 42), spanArbitrary, spanArbitrary)
    .map(([south, west, height, width]) => ({ south, west, north: south + height, east: west + width }));

  it('returns at most 100 cells at any zoom', () => {
    fc.assert(
      fc.property(boundsArbitrary, (bounds) => {
        expect(listGridCells(bounds).length).toBeLessThanOrEqual(100);
      }),
    );
  });

  it('puts a rounded pin inside the bounds in exactly one cell', () => {
    fc.assert(
      fc.property(boundsArbitrary, (bounds) => {
        const pin = roundCoordinates({ lat: (bounds.south + bounds.north) / 2, lng: bounds.east });
        fc.pre(isWithinBounds(pin, bounds));

        expect(listGridCells(bounds).filter((cell) => isWithinBounds(pin, cell))).toHaveLength(1);
      }),
    );
  });

  it('keeps the cell of a pin while the map pans', () => {
    const findCell = (bounds) => listGridCells(bounds).find((cell) => isWithinBounds(KILIMANI, cell));

    const cell = findCell({ south: -1.4, west: 36.7, north: -1.2, east: 36.9 });

    expect(listGridCells({ south: -1.37, west: 36.71, north: -1.17, east: 36.91 })).toContainEqual(cell);
  });
});
