import { findArea } from '@house-hunting/domain/gazetteer/areas';
import { calculateDistanceKm, NAIROBI_CENTER, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { MAX_WALKING_COMMUTE_KM, type Workplace } from '@house-hunting/domain/search/commute-schemas';
import { t } from 'i18next';
import { formatDistance } from '../listing/listing-labels';

/** The server's routes end at Thika, Limuru and Kitengela. */
const ROUTE_COVERAGE_KM = 45;

export function hasRouteCoverage(workplace: Coordinates): boolean {
  return calculateDistanceKm(workplace, NAIROBI_CENTER) <= ROUTE_COVERAGE_KM;
}

export function getWorkplaceName({ name }: Workplace): string {
  return name ?? t('commute.unnamed');
}

/** `Work in Upper Hill`, `Work at Britam` */
export function formatWorkplace(workplace: Workplace): string {
  const name = getWorkplaceName(workplace);
  return findArea(name) ? t('commute.workIn', { name }) : t('commute.workAt', { name });
}

/** Where no route is known, `maxRides` keeps only the listings within a walk. */
export function getOneRideLabel(workplace: Coordinates): string {
  if (hasRouteCoverage(workplace)) return t('commute.oneRide');
  return t('commute.withinWalk', { distance: formatDistance(MAX_WALKING_COMMUTE_KM) });
}
