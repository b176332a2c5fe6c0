import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { RouteData } from '../../src/modules/commutes/matatu-network.ts';
import { normalizeRouteName, normalizeStopName } from './normalize-names.ts';

const routeSchema = z.object({ route_id: z.string(), route_short_name: z.string().min(1) });
const tripSchema = z.object({ trip_id: z.string(), route_id: z.string() });
const stopTimeSchema = z.object({ trip_id: z.string(), stop_id: z.string(), stop_sequence: z.coerce.number() });
const degreesSchema = z.coerce.number().transform((degrees) => Number(degrees.toFixed(6)));
const stopSchema = z.object({
  stop_id: z.string(),
  stop_name: z.string(),
  stop_lat: degreesSchema,
  stop_lon: degreesSchema,
});

async function readTable<Row>(directory: string, fileName: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const text = await readFile(join(directory, fileName));
  return z.array(schema).parse(parse(text, { columns: true, bom: true, skip_empty_lines: true, trim: true }));
}

function getById<Value>(valuesById: Map<string, Value>, id: string, columnName: string): Value {
  const value = valuesById.get(id);
  if (value === undefined) throw new Error(`The feed refers to a missing row: ${columnName}=${id}`);
  return value;
}

/** Reads the stop sequence of each trip, once for each route. It reads no times or fares. */
export async function readGtfsFeed(directory: string): Promise<Pick<RouteData, 'stops' | 'trips'>> {
  const routeRows = await readTable(directory, 'routes.txt', routeSchema);
  const tripRows = await readTable(directory, 'trips.txt', tripSchema);
  const stopTimeRows = await readTable(directory, 'stop_times.txt', stopTimeSchema);
  const servedStopIds = new Set(stopTimeRows.map((row) => row.stop_id));
  const stopRows = (await readTable(directory, 'stops.txt', stopSchema)).filter((row) =>
    servedStopIds.has(row.stop_id),
  );

  const routeNamesById = new Map(routeRows.map((row) => [row.route_id, normalizeRouteName(row.route_short_name)]));
  const stopIndexesById = new Map(stopRows.map((row, index) => [row.stop_id, index]));
  const stopTimesByTripId = Map.groupBy(stopTimeRows, (row) => row.trip_id);
  const trips = tripRows.map((trip) => ({
    route: getById(routeNamesById, trip.route_id, 'route_id'),
    stopIndexes: (stopTimesByTripId.get(trip.trip_id) ?? [])
      .toSorted((first, second) => first.stop_sequence - second.stop_sequence)
      .map((row) => getById(stopIndexesById, row.stop_id, 'stop_id')),
  }));

  return {
    stops: stopRows.map((row) => ({ name: normalizeStopName(row.stop_name), lat: row.stop_lat, lng: row.stop_lon })),
    trips: [...new Map(trips.map((trip) => [JSON.stringify(trip), trip])).values()],
  };
}
