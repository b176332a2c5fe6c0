import { findArea, findAreaInCounty, getAreaLabel, type Area } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea, isNearArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { FieldValues } from '../form-validation';

type LocationValues = Pick<FieldValues, 'lat' | 'lng' | 'areaName' | 'county'>;

export function getPin({ lat, lng }: LocationValues): Coordinates | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}

export function findNamedArea({ areaName, county }: LocationValues): Area | undefined {
  return findAreaInCounty(areaName, county) ?? findArea(areaName);
}

/** The area follows the pin until the user names another one. The county follows it once it leaves that area. */
export function getPinChanges(values: LocationValues, { lat, lng }: Coordinates): LocationValues {
  const pin = { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  const previousPin = getPin(values);
  const nearestArea = findNearestArea(pin);
  const isAreaSuggested =
    values.areaName === '' || (previousPin && values.areaName === getAreaLabel(findNearestArea(previousPin)));
  if (isAreaSuggested) return { ...pin, areaName: getAreaLabel(nearestArea), county: nearestArea.county };

  const namedArea = findNamedArea(values);
  const { county } = namedArea && isNearArea(pin, namedArea) ? namedArea : nearestArea;
  return { ...pin, areaName: values.areaName, county };
}

/** A pin that is far from `area` is removed and not moved, because the area's center is not the home's gate. */
export function getAreaChanges(values: LocationValues, area: Area): LocationValues {
  const pin = getPin(values);
  const keptPin = pin && isNearArea(pin, area) ? pin : { lat: null, lng: null };
  return { ...keptPin, areaName: getAreaLabel(area), county: area.county };
}
