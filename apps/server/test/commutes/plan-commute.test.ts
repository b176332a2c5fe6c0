import { expect, it } from 'vitest';
import { CELLS_PER_DEGREE, createOneRideGrid, listPinRuns } from '../../src/modules/commutes/one-ride-grid.ts';
import { createOneRideCheck, planCommute, summarizeCommute } from '../../src/modules/commutes/plan-commute.ts';
import { KANGEMI, NYALI, WESTLANDS } from '../support/search-fixtures.ts';

const RUAKA = { lat: -1.206, lng: 36.779 };
const UPPER_HILL = { lat: -1.298, lng: 36.814 };

it('gives the stages and walks of one ride', () => {
  expect(planCommute(KANGEMI, WESTLANDS)).toEqual({
    distanceKm: 6.34,
    rides: [
      {
        routes: ['30', '105', '114W', '115'],
        fromStage: 'Kangemi Soko',
        toStage: 'Westlands',
        walkBeforeKm: 0.21,
        walkAfterKm: 0.15,
      },
    ],
  });
});

it('gives two rides with the walk between them when no route is direct', () => {
  expect(planCommute(RUAKA, UPPER_HILL).rides).toMatchObject([
    { routes: ['107'], toStage: 'Odeon', walkAfterKm: 0.32 },
    { routes: ['7C', '32A'], fromStage: 'Kencom / Ambassadeur', walkBeforeKm: 0.32 },
  ]);
});

it.each([
  ['within 2 km', { lat: -1.266, lng: 36.79 }, WESTLANDS],
  ['far from every stop', { lat: -1.38, lng: 36.85 }, WESTLANDS],
  ['outside Nairobi', { lat: -4.1, lng: 39.65 }, NYALI],
])('gives no ride from an origin %s', (_description, origin, workplace) => {
  expect(planCommute(origin, workplace).rides).toEqual([]);
});

it('gives a card the routes of the ride', () => {
  expect(summarizeCommute(KANGEMI, WESTLANDS).routes).toEqual(planCommute(KANGEMI, WESTLANDS).rides[0].routes);
});

it.each([UPPER_HILL, WESTLANDS, NYALI])(
  'marks the pins in the grid that pass the one-ride test for %j',
  (workplace) => {
    const { firstRow, lastRow, firstColumn, lastColumn, bits } = createOneRideGrid(workplace);
    const columnCount = lastColumn - firstColumn + 1;
    const cellCount = (lastRow - firstRow + 1) * columnCount;
    const cellIndexes = Array.from({ length: 1000 }, (_, index) => (index * 7919) % cellCount);
    const toPin = (index) => ({
      lat: (firstRow + Math.floor(index / columnCount)) / CELLS_PER_DEGREE,
      lng: (firstColumn + (index % columnCount)) / CELLS_PER_DEGREE,
    });

    const markedIndexes = cellIndexes.filter((index) => bits[index >> 3] & (1 << (index & 7)));

    expect(markedIndexes).toEqual(cellIndexes.filter((index) => createOneRideCheck(toPin(index))(workplace)));
  },
);

it('lists each marked pin of the grid in one run', () => {
  const grid = createOneRideGrid(UPPER_HILL);
  const markedCount = [...grid.bits].flatMap((byte) => byte.toString(2).match(/1/g) ?? []).length;

  const runLengths = listPinRuns(grid).map(({ west, east }) => Math.round((east - west) * CELLS_PER_DEGREE) + 1);

  expect(runLengths.reduce((sum, length) => sum + length)).toBe(markedCount);
});
