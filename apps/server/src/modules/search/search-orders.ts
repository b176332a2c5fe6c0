import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { sql, type RawBuilder } from 'kysely';
import { toPoint } from '../../database/geometry.ts';

/** Listings with the same `sortValue` are ordered by id, in the same direction. */
export interface SearchOrder {
  /** An expression on the columns of `SearchMatches`. */
  sortValue: RawBuilder<number | Date>;
  direction: 'asc' | 'desc';
  /** Whether an index has the order `sortValue, id`. The GiST index orders by distance alone. */
  isIndexedWithId: boolean;
  /** Converts a cursor's sort value to an operand of the type of `sortValue`. */
  toOperand(cursorValue: number): unknown;
}

export const NEWEST_FIRST: SearchOrder = {
  sortValue: sql`published_at`,
  direction: 'desc',
  isIndexedWithId: true,
  toOperand: (timeMs) => new Date(timeMs),
};

export const CHEAPEST_FIRST: SearchOrder = {
  sortValue: sql`rent_kes`,
  direction: 'asc',
  isIndexedWithId: true,
  toOperand: (rentKes) => sql`${Math.trunc(rentKes)}::bigint`,
};

/** `hasNearbyMatches` is whether the matches can be expected around `near`, and not only far from it. */
export function createNearestFirstOrder(near: Coordinates, hasNearbyMatches: boolean): SearchOrder {
  // `<->` walks the GiST index outward from `near`, which visits every listing on the way to a distant area.
  // The equivalent function has no index support, so PostgreSQL filters first and then sorts.
  const sortValue = hasNearbyMatches
    ? sql<number>`public_point <-> ${toPoint(near)}::point`
    : sql<number>`point_distance(public_point, ${toPoint(near)}::point)`;
  return { sortValue, direction: 'asc', isIndexedWithId: false, toOperand: (distance) => distance };
}
