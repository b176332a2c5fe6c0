import type { Area } from '@house-hunting/domain/gazetteer/areas';
import { calculateDistanceKm, getBoundsAround } from '@house-hunting/domain/geography/coordinates';

// The formula of the generated column `listings.public_cell` has the same two numbers.
const CELLS_PER_DEGREE = 200;
const CELLS_PER_ROW = 100_000;

function toCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

/** The coordinate within the cell at `index` that is nearest to `degrees`. */
function clampToCell(degrees: number, index: number): number {
  return Math.min(Math.max(degrees, index / CELLS_PER_DEGREE), (index + 1) / CELLS_PER_DEGREE);
}

/** The values of `listings.public_cell` whose cells intersect the area's circle. */
export function listAreaCells(area: Area): number[] {
  const { south, west, north, east } = getBoundsAround(area, area.radiusKm);
  const cells = [];
  for (let row = toCellIndex(south); row <= toCellIndex(north); row += 1) {
    for (let column = toCellIndex(west); column <= toCellIndex(east); column += 1) {
      const nearestPoint = { lat: clampToCell(area.lat, row), lng: clampToCell(area.lng, column) };
      if (calculateDistanceKm(area, nearestPoint) <= area.radiusKm) cells.push(row * CELLS_PER_ROW + column);
    }
  }
  return cells;
}
