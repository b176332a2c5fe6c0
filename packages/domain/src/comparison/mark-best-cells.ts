import type { SavedListing } from '../search/saved-search-schemas.ts';

export interface CellValue {
  text: string;
  detail?: string;
  /** True when the value is not stated or not loaded. */
  isMissing?: boolean;
  /** Lower is better. A cell without a score is never the best. */
  score?: number;
  /** True when the real score is `score` or higher, as for a total that lacks a part. */
  isLowerBound?: boolean;
}

export interface ComparisonCell extends CellValue {
  listing: SavedListing;
  isBest: boolean;
}

/**
 * Marks the lowest score, ignoring listings that are gone or under review. It marks none when all tie, or when a lower
 * bound is below every exact score, because the best one is then unknown.
 */
export function markBestCells(cells: Omit<ComparisonCell, 'isBest'>[]): ComparisonCell[] {
  const eligibleCells = cells.filter((cell) => cell.listing.availability !== 'unavailable');
  const lowestScore = Math.min(...eligibleCells.flatMap((cell) => cell.score ?? []));
  const bestCells = eligibleCells.filter((cell) => cell.score === lowestScore && !cell.isLowerBound);
  const isTie = bestCells.length === eligibleCells.length;
  return cells.map((cell) => ({ ...cell, isBest: !isTie && bestCells.includes(cell) }));
}
