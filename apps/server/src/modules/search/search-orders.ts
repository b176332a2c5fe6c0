import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { sql, type RawBuilder } from 'kysely';
import { toPoint } from '../../database/geometry.ts';
import type { IndexType } from './search-predicate.ts';

/** Listings with the same `sortValue` are ordered by id, in the same direction. */
export interface SearchOrder {
  /** An expression on the columns of `SearchMatches`. */
  sortValue: RawBuilder<number | Date>;
  direction: 'asc' | 'desc';
  /** A B-tree has the order `sortValue, id`. GiST orders by distance alone. */
  indexType: IndexType;
  /** Converts a cursor's sort value to an operand of the type of `sortValue`. */
  toOperand(cursorValue: number): unknown;
}

export const NEWEST_FIRST: SearchOrder = {
  sortValue: sql`published_at`,
  direction: 'desc',
  indexType: 'btree',
  toOperand: (timeMs) => new Date(timeMs),
};

export const CHEAPEST_FIRST: SearchOrder = {
  sortValue: sql`rent_kes`,
  direction: 'asc',
  indexType: 'btree',
  toOperand: (rentKes) => sql`${Math.trunc(rentKes)}::bigint`,
};

export function createNearestFirstOrder(near: Coordinates): SearchOrder {
  return {
    sortValue: sql`public_point <-> ${toPoint(near)}::point`,
    direction: 'asc',
    indexType: 'gist',
    toOperand: (distance) => distance,
  };
}
