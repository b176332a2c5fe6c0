import { isDeepStrictEqual } from 'node:util';
import { findArea, findAreaInCounty, getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea, isNearArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { normalizeAreaName } from '@house-hunting/domain/gazetteer/normalize-area-name';
import { calculateDistanceKm } from '@house-hunting/domain/geography/coordinates';
import type { ImportField } from '@house-hunting/domain/imports/import-fields';
import type { ImportBuilding, ImportFault } from '@house-hunting/domain/imports/import-preview-schemas';
import { CONTACT_ROLES } from '@house-hunting/domain/listings/listing-enums';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ImportedListingRow } from './import-repository.ts';
import type { BuildingValues } from './rows/parse-building.ts';
import type { ParsedRow } from './rows/parse-row.ts';

const SAME_PIN_DISTANCE_KM = 0.05;

/** Groups by the building's name and area. A row without an area joins the nearest row above with that name. */
export function groupRowsByBuilding(rows: ParsedRow[]): Map<string, ParsedRow[]> {
  const areaNamesByName = new Map<string, string>();
  const getNameKey = ({ building }: ParsedRow): string => normalizeAreaName(building.name ?? '');
  // Reversed, so that each name starts with its first area.
  for (const row of rows.toReversed()) {
    if (row.building.areaName) areaNamesByName.set(getNameKey(row), row.building.areaName);
  }

  return Map.groupBy(rows, (row) => {
    if (!row.building.name) return row.importKey ?? `row:${row.rowNumber}`;
    if (row.building.areaName) areaNamesByName.set(getNameKey(row), row.building.areaName);
    return `${getNameKey(row)}:${normalizeAreaName(areaNamesByName.get(getNameKey(row)) ?? '')}`;
  });
}

/** Returns the first row's value. Each row that states another one gets a warning. */
function shareValue<Value>(
  rows: ParsedRow[],
  field: ImportField,
  getValue: (building: BuildingValues) => Value | undefined,
  isSame: (first: Value, second: Value) => boolean = isDeepStrictEqual,
): Value | undefined {
  const sourceRow = rows.find((row) => getValue(row.building) !== undefined);
  const sharedValue = sourceRow && getValue(sourceRow.building);
  if (!sourceRow || sharedValue === undefined) return undefined;

  const warning: ImportFault = { code: 'building_conflict', field, otherRowNumber: sourceRow.rowNumber };
  for (const row of rows) {
    const value = getValue(row.building);
    if (value !== undefined && !isSame(sharedValue, value)) row.warnings.push(warning);
  }
  return sharedValue;
}

/** One person can be in two roles, but a listing has each number once. */
function shareContacts(rows: ParsedRow[]): Contact[] {
  const hasSamePhone = (first: Contact, second: Contact): boolean => first.phone === second.phone;
  const contacts = CONTACT_ROLES.flatMap((role) => {
    const getContact = (building: BuildingValues): Contact | undefined =>
      building.contacts.find((contact) => contact.role === role);
    return shareValue(rows, `${role}Phone`, getContact, hasSamePhone) ?? [];
  });
  return contacts.filter((contact) => contacts.find((other) => hasSamePhone(contact, other)) === contact);
}

/** As in the form, the pin supplies a missing area, and the county once it is outside the named area. */
function applyPin(building: ImportBuilding): ImportBuilding {
  const { pin, areaName = '', county = '' } = building;
  if (!pin) return building;

  const namedArea = findAreaInCounty(areaName, county) ?? findArea(areaName);
  const area = namedArea && isNearArea(pin, namedArea) ? namedArea : findNearestArea(pin);
  return { ...building, areaName: areaName || getAreaLabel(area), county: area.county };
}

/** Merges what `rows` state. `listing` is a listing of one of them, and supplies what they lack. */
export function mergeBuilding(key: string, rows: ParsedRow[], listing: ImportedListingRow | undefined): ImportBuilding {
  const buildings = rows.map((row) => row.building);
  const contacts = shareContacts(rows);
  const pin = shareValue(
    rows,
    'pin',
    (building) => building.pin,
    (first, second) => calculateDistanceKm(first, second) <= SAME_PIN_DISTANCE_KM,
  );
  return applyPin({
    key,
    name: buildings[0]?.name ?? null,
    areaName: buildings.find((building) => building.areaName)?.areaName ?? listing?.areaName,
    county: buildings.find((building) => building.county)?.county ?? listing?.county,
    pin: pin ?? (listing && { lat: listing.exactLat, lng: listing.exactLng }),
    arrivalNote: shareValue(rows, 'arrivalNote', (building) => building.arrivalNote) ?? listing?.arrivalNote,
    contacts: contacts.length > 0 ? contacts : (listing?.contacts ?? []),
  });
}
