import { calculateDistanceKm, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import {
  MAX_WALKING_COMMUTE_KM,
  type Commute,
  type CommuteSummary,
  type Ride,
} from '@house-hunting/domain/search/commute-schemas';
import {
  isWithinKm,
  listStopsNear,
  MAX_ORIGIN_WALK_KM,
  MAX_WORKPLACE_WALK_KM,
  type TripStop,
} from './matatu-network.ts';

/** A part of one trip. `cost` is in kilometers of riding, and includes the walk at the origin or the workplace. */
interface Leg {
  from: TripStop;
  to: TripStop;
  cost: number;
}

/** The termini in the city center lie up to this far apart. */
const MAX_TRANSFER_WALK_KM = 0.8;
/** A walk takes about four times as long as a ride of the same length. */
const WALK_COST_PER_KM = 4;
/** The feed has a separate stop for each route at one stage. */
const STAGE_RADIUS_KM = 0.2;

const routeCollator = new Intl.Collator('en', { numeric: true });

function getWalkCost(from: Coordinates, to: Coordinates): number {
  return calculateDistanceKm(from, to) * WALK_COST_PER_KM;
}

function roundToTenMeters(distanceKm: number): number {
  return Math.round(distanceKm * 100) / 100;
}

function createLeg(from: TripStop, to: TripStop, walkCost: number): Leg {
  return { from, to, cost: to.tripKm - from.tripKm + walkCost };
}

function sortByCost(legs: Leg[]): Leg[] {
  return legs.toSorted((first, second) => first.cost - second.cost);
}

/** Every way to ride from a stop near `origin` to a later stop. */
function listLegsFromOrigin(origin: Coordinates): Leg[] {
  return listStopsNear(origin, MAX_ORIGIN_WALK_KM).flatMap((from) =>
    from.trip.stops.slice(from.index + 1).map((to) => createLeg(from, to, getWalkCost(origin, from))),
  );
}

/** Every way to ride to a stop near `workplace` from an earlier stop. */
function listLegsToWorkplace(workplace: Coordinates): Leg[] {
  return listStopsNear(workplace, MAX_WORKPLACE_WALK_KM).flatMap((to) =>
    to.trip.stops.slice(0, to.index).map((from) => createLeg(from, to, getWalkCost(to, workplace))),
  );
}

function listDirectLegs(origin: Coordinates, workplace: Coordinates): Leg[] {
  return listStopsNear(origin, MAX_ORIGIN_WALK_KM).flatMap((from) =>
    from.trip.stops
      .filter((to) => to.index > from.index && isWithinKm(to, workplace, MAX_WORKPLACE_WALK_KM))
      .map((to) => createLeg(from, to, getWalkCost(origin, from) + getWalkCost(to, workplace))),
  );
}

/** Names the routes of all `alternatives` that connect the same two stages as `leg`. */
function toRide(leg: Leg, alternatives: Leg[], walkStart: Coordinates, walkEnd: Coordinates): Ride {
  const routes = alternatives
    .filter(({ from, to }) => isWithinKm(from, leg.from, STAGE_RADIUS_KM) && isWithinKm(to, leg.to, STAGE_RADIUS_KM))
    .map(({ from }) => from.trip.route);
  return {
    routes: [...new Set(routes)].sort(routeCollator.compare),
    fromStage: leg.from.name,
    toStage: leg.to.name,
    walkBeforeKm: roundToTenMeters(calculateDistanceKm(walkStart, leg.from)),
    walkAfterKm: roundToTenMeters(calculateDistanceKm(leg.to, walkEnd)),
  };
}

function findDirectRide(origin: Coordinates, workplace: Coordinates): Ride | undefined {
  const legs = listDirectLegs(origin, workplace);
  const [bestLeg] = sortByCost(legs);
  return bestLeg && toRide(bestLeg, legs, origin, workplace);
}

/** Many legs share a stop, and only the cheapest of them can be part of the best commute. */
function listCheapestLegs(legs: Leg[], getStop: (leg: Leg) => TripStop): Leg[] {
  return [...Map.groupBy(sortByCost(legs), getStop).values()].flatMap((group) => group.slice(0, 1));
}

function listTwoRides(origin: Coordinates, workplace: Coordinates): Ride[] {
  const firstLegs = listLegsFromOrigin(origin);
  if (firstLegs.length === 0) return [];
  const secondLegs = listLegsToWorkplace(workplace);
  const secondCandidates = listCheapestLegs(secondLegs, (leg) => leg.from);

  let best: { first: Leg; second: Leg; cost: number } | undefined;
  for (const first of listCheapestLegs(firstLegs, (leg) => leg.to)) {
    for (const second of secondCandidates) {
      if (best && first.cost + second.cost >= best.cost) break;
      if (!isWithinKm(first.to, second.from, MAX_TRANSFER_WALK_KM)) continue;
      const cost = first.cost + getWalkCost(first.to, second.from) + second.cost;
      if (!best || cost < best.cost) best = { first, second, cost };
    }
  }
  if (!best) return [];
  return [
    toRide(best.first, firstLegs, origin, best.second.from),
    toRide(best.second, secondLegs, best.first.to, workplace),
  ];
}

function isWalkable(origin: Coordinates, workplace: Coordinates): boolean {
  return isWithinKm(origin, workplace, MAX_WALKING_COMMUTE_KM);
}

function getDistanceKm(origin: Coordinates, workplace: Coordinates): number {
  return roundToTenMeters(calculateDistanceKm(origin, workplace));
}

/** The rule of `maxRides=1` for one origin. `createOneRideGrid` is the same rule for one workplace. */
export function createOneRideCheck(origin: Coordinates): (workplace: Coordinates) => boolean {
  const reachableStops = [...new Set(listLegsFromOrigin(origin).map((leg) => leg.to))];
  return (workplace) =>
    isWalkable(origin, workplace) || reachableStops.some((stop) => isWithinKm(stop, workplace, MAX_WORKPLACE_WALK_KM));
}

export function summarizeCommute(origin: Coordinates, workplace: Coordinates): CommuteSummary {
  const ride = isWalkable(origin, workplace) ? undefined : findDirectRide(origin, workplace);
  return { distanceKm: getDistanceKm(origin, workplace), routes: ride?.routes ?? [] };
}

/** Prefers a walk, then one ride, then two. */
export function planCommute(origin: Coordinates, workplace: Coordinates): Commute {
  const distanceKm = getDistanceKm(origin, workplace);
  if (isWalkable(origin, workplace)) return { distanceKm, rides: [] };
  const ride = findDirectRide(origin, workplace);
  return { distanceKm, rides: ride ? [ride] : listTwoRides(origin, workplace) };
}
