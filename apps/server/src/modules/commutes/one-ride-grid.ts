import { KM_PER_DEGREE, type Bounds, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { MAX_WALKING_COMMUTE_KM } from '@house-hunting/domain/search/commute-schemas';
import { listStopsNear, MAX_ORIGIN_WALK_KM, MAX_WORKPLACE_WALK_KM } from './matatu-network.ts';

/** A rounded pin times this number is its row and column. */
export const CELLS_PER_DEGREE = 1000;

interface GridExtent {
  firstRow: number;
  lastRow: number;
  firstColumn: number;
  lastColumn: number;
}

/** One bit for each rounded pin in a rectangle, row by row, in the bit order of PostgreSQL's `get_bit`. */
interface OneRideGrid extends GridExtent {
  bits: Buffer;
}

interface PinRun {
  lat: number;
  west: number;
  east: number;
}

/** A circle in units of cells. */
interface Circle {
  row: number;
  column: number;
  radius: number;
}

function toCircle({ lat, lng }: Coordinates, radiusKm: number): Circle {
  return {
    row: lat * CELLS_PER_DEGREE,
    column: lng * CELLS_PER_DEGREE,
    radius: (radiusKm / KM_PER_DEGREE) * CELLS_PER_DEGREE,
  };
}

/** The stops from which a trip later stops near `workplace`. */
function listBoardingPoints(workplace: Coordinates): Coordinates[] {
  const arrivalsByTrip = Map.groupBy(listStopsNear(workplace, MAX_WORKPLACE_WALK_KM), (stop) => stop.trip);
  return [...arrivalsByTrip].flatMap(([trip, arrivals]) =>
    trip.stops.slice(0, Math.max(...arrivals.map(({ index }) => index))),
  );
}

/** Sets the bits from `firstBit` to `lastBit`, both included, a byte at a time. */
function setBits(bits: Buffer, firstBit: number, lastBit: number): void {
  for (let byteIndex = firstBit >> 3; byteIndex <= lastBit >> 3; byteIndex += 1) {
    const fromFirstMask = 0xff << Math.max(firstBit - byteIndex * 8, 0);
    const toLastMask = 0xff >> Math.max(byteIndex * 8 + 7 - lastBit, 0);
    bits[byteIndex] = (bits[byteIndex] ?? 0) | (fromFirstMask & toLastMask);
  }
}

function fillCircle({ firstRow, firstColumn, lastColumn, bits }: OneRideGrid, circle: Circle): void {
  for (let row = Math.ceil(circle.row - circle.radius); row <= circle.row + circle.radius; row += 1) {
    const halfWidth = Math.sqrt(circle.radius ** 2 - (row - circle.row) ** 2);
    const rowOffset = (row - firstRow) * (lastColumn - firstColumn + 1) - firstColumn;
    setBits(bits, rowOffset + Math.ceil(circle.column - halfWidth), rowOffset + Math.floor(circle.column + halfWidth));
  }
}

function listCircles(workplace: Coordinates): Circle[] {
  return [
    toCircle(workplace, MAX_WALKING_COMMUTE_KM),
    ...listBoardingPoints(workplace).map((stop) => toCircle(stop, MAX_ORIGIN_WALK_KM)),
  ];
}

function getExtent(circles: Circle[]): GridExtent {
  return {
    firstRow: Math.floor(Math.min(...circles.map(({ row, radius }) => row - radius))),
    lastRow: Math.ceil(Math.max(...circles.map(({ row, radius }) => row + radius))),
    firstColumn: Math.floor(Math.min(...circles.map(({ column, radius }) => column - radius))),
    lastColumn: Math.ceil(Math.max(...circles.map(({ column, radius }) => column + radius))),
  };
}

export function toBounds({ firstRow, lastRow, firstColumn, lastColumn }: GridExtent): Bounds {
  return {
    south: firstRow / CELLS_PER_DEGREE,
    west: firstColumn / CELLS_PER_DEGREE,
    north: lastRow / CELLS_PER_DEGREE,
    east: lastColumn / CELLS_PER_DEGREE,
  };
}

/**
 * Marks every rounded pin that is within a walk or one ride of `workplace`. PostgreSQL then reads one bit for a
 * listing, where it would otherwise measure the distance to as many as 2,500 stops.
 */
export function createOneRideGrid(workplace: Coordinates): OneRideGrid {
  const circles = listCircles(workplace);
  const extent = getExtent(circles);
  const cellCount = (extent.lastRow - extent.firstRow + 1) * (extent.lastColumn - extent.firstColumn + 1);

  const grid = { ...extent, bits: Buffer.alloc(Math.ceil(cellCount / 8)) };
  for (const circle of circles) fillCircle(grid, circle);
  return grid;
}

/** The marked pins of `grid`, as the unbroken runs of each row. */
export function listPinRuns({ firstRow, lastRow, firstColumn, lastColumn, bits }: OneRideGrid): PinRun[] {
  const runs: PinRun[] = [];
  let bitIndex = 0;
  for (let row = firstRow; row <= lastRow; row += 1) {
    let run: PinRun | undefined;
    for (let column = firstColumn; column <= lastColumn; column += 1, bitIndex += 1) {
      const isMarked = (bits[bitIndex >> 3] ?? 0) & (1 << (bitIndex & 7));
      if (!isMarked) {
        run = undefined;
      } else if (run) {
        run.east = column / CELLS_PER_DEGREE;
      } else {
        run = { lat: row / CELLS_PER_DEGREE, west: column / CELLS_PER_DEGREE, east: column / CELLS_PER_DEGREE };
        runs.push(run);
      }
    }
  }
  return runs;
}
