import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { sql, type RawBuilder } from 'kysely';
import { toBox } from '../../database/geometry.ts';
import { CELLS_PER_DEGREE, createOneRideGrid } from './one-ride-grid.ts';

/** True for a `listings` row within a walk or one ride of `workplace`. */
export function createOneRidePredicate(workplace: Coordinates): RawBuilder<boolean> {
  const { firstRow, lastRow, firstColumn, lastColumn, bits } = createOneRideGrid(workplace);
  const box = toBox({
    south: firstRow / CELLS_PER_DEGREE,
    west: firstColumn / CELLS_PER_DEGREE,
    north: lastRow / CELLS_PER_DEGREE,
    east: lastColumn / CELLS_PER_DEGREE,
  });
  const isInGrid = sql`listings.public_point <@ ${box}::box`;
  const row = sql`(listings.public_point[1] * ${CELLS_PER_DEGREE})::integer - ${firstRow}`;
  const column = sql`(listings.public_point[0] * ${CELLS_PER_DEGREE})::integer - ${firstColumn}`;
  const bit = sql`get_bit(${bits}::bytea, (${row}) * ${lastColumn - firstColumn + 1} + ${column})`;

  // The first `isInGrid` can use the index. The second guards `get_bit`, because AND has no evaluation order.
  return sql`(${isInGrid} AND CASE WHEN ${isInGrid} THEN ${bit} = 1 ELSE false END)`;
}
