import type { Bounds } from '@house-hunting/domain/geography/coordinates';

// Public coordinates are multiples of this step. Cell edges lie between them, so no listing is in two cells.
const COORDINATE_STEP_DEGREES = 0.001;
const MAX_CELLS_PER_SIDE = 9;

function listCellRanges(start: number, end: number, cellDegrees: number): [number, number][] {
  const getIndex = (degrees: number): number => Math.floor((degrees + COORDINATE_STEP_DEGREES / 2) / cellDegrees);
  const getEdge = (index: number): number => Number((index * cellDegrees - COORDINATE_STEP_DEGREES / 2).toFixed(4));

  const firstIndex = getIndex(start);
  return Array.from({ length: getIndex(end) - firstIndex + 1 }, (_, offset) => [
    getEdge(firstIndex + offset),
    getEdge(firstIndex + offset + 1),
  ]);
}

/** Covers `bounds` with at most 10 × 10 cells of a fixed global grid, so that panning does not move a cluster. */
export function listGridCells(bounds: Bounds): Bounds[] {
  const longSideDegrees = Math.max(bounds.north - bounds.south, bounds.east - bounds.west);
  let cellDegrees = COORDINATE_STEP_DEGREES;
  while (cellDegrees * MAX_CELLS_PER_SIDE < longSideDegrees) cellDegrees *= 2;

  const lngRanges = listCellRanges(bounds.west, bounds.east, cellDegrees);
  return listCellRanges(bounds.south, bounds.north, cellDegrees).flatMap(([south, north]) =>
    lngRanges.map(([west, east]) => ({ south, west, north, east })),
  );
}
