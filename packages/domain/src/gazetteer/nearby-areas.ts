import { calculateDistanceKm, type Coordinates } from '../geography/coordinates.ts';
import { AREAS, type Area } from './areas.ts';

/** A margin for the gazetteer's approximate centers. */
const AREA_TOLERANCE_KM = 2;

export function isNearArea(coordinates: Coordinates, area: Area): boolean {
  return calculateDistanceKm(coordinates, area) <= area.radiusKm + AREA_TOLERANCE_KM;
}

/**
 * Returns the area that a lister would name for a pin: the nearest estate or town whose radius covers `coordinates`.
 * If none covers them, returns the nearest estate, town or ward.
 */
export function findNearestArea(coordinates: Coordinates): Area {
  const getDistanceKm = (area: Area): number => calculateDistanceKm(coordinates, area);
  const coveringAreas = AREAS.filter((area) => isEstateOrTown(area) && getDistanceKm(area) <= area.radiusKm);
  const candidates =
    coveringAreas.length > 0 ? coveringAreas : AREAS.filter((area) => isEstateOrTown(area) || area.kind === 'ward');
  return candidates.reduce((nearest, area) => (getDistanceKm(area) < getDistanceKm(nearest) ? area : nearest));
}

/** Returns estates and towns, nearest center first. */
export function listAreasNear(coordinates: Coordinates, maxCount: number): Area[] {
  return AREAS.filter(isEstateOrTown)
    .map((area) => ({ area, distanceKm: calculateDistanceKm(coordinates, area) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, maxCount)
    .map(({ area }) => area);
}

function isEstateOrTown(area: Area): boolean {
  return area.kind === 'estate' || area.kind === 'town';
}
