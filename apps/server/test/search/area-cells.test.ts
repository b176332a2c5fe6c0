import { AREAS, findArea } from '@house-hunting/domain/gazetteer/areas';
import { calculateDistanceKm, roundCoordinates } from '@house-hunting/domain/geography/coordinates';
import { range } from 'd3-array';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { listAreaCells } from '../../src/modules/search/area-cells.ts';
import { createApprovedListing } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { it } from '../support/server-test.ts';

const AREA_ON_EQUATOR = AREAS.find(
  ({ kind, lat, radiusKm }) => kind === 'town' && Math.abs(lat) < 0.02 && radiusKm <= 3,
);

/** Every rounded pin in the outermost 150 m of the area's circle. */
function listEdgePins(area) {
  const offsets = range(-30, 31).map((step) => step / 1000);
  return offsets
    .flatMap((north) => offsets.map((east) => roundCoordinates({ lat: area.lat + north, lng: area.lng + east })))
    .filter((pin) => Math.abs(calculateDistanceKm(area, pin) - (area.radiusKm - 0.075)) <= 0.075);
}

it.for([findArea('Kilimani'), AREA_ON_EQUATOR])('covers the edge of $name', async (area, { server }) => {
  const pins = listEdgePins(area).map(({ lat, lng }) => ({ publicLat: lat, publicLng: lng }));
  const ids = await insertListingCopies(server, await createApprovedListing(server), pins);

  const { rows } = await sql`SELECT DISTINCT public_cell FROM listings WHERE id = ANY(${ids})`.execute(server.database);

  expect(rows.length).toBeGreaterThan(10);
  expect(listAreaCells(area)).toEqual(expect.arrayContaining(rows.map((row) => row.publicCell)));
});
