import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { sql, type RawBuilder } from 'kysely';
import { toBox } from '../../database/geometry.ts';
import { CELLS_PER_DEGREE, createOneRideGrid, listPinRuns, toBounds } from './one-ride-grid.ts';

/** PostgreSQL expects 0.1% of the rows in any box, so it would read most of Nairobi through the GiST index. */
const MAX_INDEXED_CELL_COUNT = 10_000;

/** True for a `listings` row within a walk or one ride of `workplace`. */
export function createOneRidePredicate(workplace: Coordinates): RawBuilder<boolean> {
  const grid = createOneRideGrid(workplace);
  const { firstRow, firstColumn, lastColumn, bits } = grid;
  const isInGrid = sql`listings.public_point <@ ${toBox(toBounds(grid))}::box`;
  const row = sql`(listings.public_point[1] * ${CELLS_PER_DEGREE})::integer - ${firstRow}`;
  const column = sql`(listings.public_point[0] * ${CELLS_PER_DEGREE})::integer - ${firstColumn}`;
  const bit = sql`get_bit(${bits}::bytea, (${row}) * ${lastColumn - firstColumn + 1} + ${column})`;

  // CASE guards `get_bit`, because AND has no evaluation order. It also hides `isInGrid` from the planner.
  const isMarked = sql<boolean>`CASE WHEN ${isInGrid} THEN ${bit} = 1 ELSE false END`;
  return bits.length * 8 <= MAX_INDEXED_CELL_COUNT ? sql`(${isInGrid} AND ${isMarked})` : isMarked;
}

/** A join with the same effect. It reads only the listings along the routes, through `listings_pin`, in no useful order. */
export function createOneRideJoin(workplace: Coordinates): RawBuilder<unknown> {
  const runs = listPinRuns(createOneRideGrid(workplace));
  const [lats, wests, easts] = [runs.map(({ lat }) => lat), runs.map(({ west }) => west), runs.map(({ east }) => east)];
  return sql`
    JOIN unnest(${lats}::float8[], ${wests}::float8[], ${easts}::float8[]) AS run (lat, west, east)
      ON listings.public_lat = run.lat AND listings.public_lng BETWEEN run.west AND run.east
  `;
}
