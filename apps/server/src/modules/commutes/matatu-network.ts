import {
  calculateDistanceKm,
  getBoundsAround,
  KM_PER_DEGREE,
  type Coordinates,
} from '@house-hunting/domain/geography/coordinates';
import routeData from './matatu-routes.json' with { type: 'json' };

/** The content of `matatu-routes.json`, which `npm run import-routes` writes. */
export interface RouteData {
  source: { name: string; year: number };
  stops: (Coordinates & { name: string })[];
  trips: { route: string; stopIndexes: number[] }[];
}

/** One route in one direction. */
interface Trip {
  route: string;
  stops: TripStop[];
}

export interface TripStop extends Coordinates {
  name: string;
  trip: Trip;
  /** The index in `trip.stops`. */
  index: number;
  /** The distance along the trip from its first stop. */
  tripKm: number;
}

export const MAX_ORIGIN_WALK_KM = 0.8;
export const MAX_WORKPLACE_WALK_KM = 1;
const CELL_DEGREES = 0.01;

function createTrips({ stops, trips }: RouteData): Trip[] {
  return trips.map(({ route, stopIndexes }) => {
    const trip: Trip = { route, stops: [] };
    for (const { name, lat, lng } of stopIndexes.flatMap((stopIndex) => stops[stopIndex] ?? [])) {
      const previous = trip.stops.at(-1);
      const tripKm = previous ? previous.tripKm + calculateDistanceKm(previous, { lat, lng }) : 0;
      trip.stops.push({ name, lat, lng, trip, index: trip.stops.length, tripKm });
    }
    return trip;
  });
}

export const ROUTE_SOURCE = routeData.source;
export const TRIP_STOPS: readonly TripStop[] = createTrips(routeData).flatMap((trip) => trip.stops);

export function isWithinKm(first: Coordinates, second: Coordinates, maxKm: number): boolean {
  // Squares, because `Math.hypot` is slow and a search makes thousands of these comparisons.
  return (first.lat - second.lat) ** 2 + (first.lng - second.lng) ** 2 <= (maxKm / KM_PER_DEGREE) ** 2;
}

function getCellKey(row: number, column: number): string {
  return `${row},${column}`;
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

const STOPS_BY_CELL = Map.groupBy(TRIP_STOPS, ({ lat, lng }) => getCellKey(getCellIndex(lat), getCellIndex(lng)));

export function listStopsNear(point: Coordinates, maxKm: number): TripStop[] {
  const { south, west, north, east } = getBoundsAround(point, maxKm);
  const stops: TripStop[] = [];
  for (let row = getCellIndex(south); row <= getCellIndex(north); row += 1) {
    for (let column = getCellIndex(west); column <= getCellIndex(east); column += 1) {
      stops.push(...(STOPS_BY_CELL.get(getCellKey(row, column)) ?? []));
    }
  }
  return stops.filter((stop) => isWithinKm(stop, point, maxKm));
}
