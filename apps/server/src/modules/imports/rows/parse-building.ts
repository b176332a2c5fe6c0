import { extractAreas } from '@house-hunting/domain/extraction/extract-areas';
import { findArea, findAreaInCounty, getAreaLabel, type Area } from '@house-hunting/domain/gazetteer/areas';
import { findCounty } from '@house-hunting/domain/gazetteer/counties';
import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { ImportBuilding } from '@house-hunting/domain/imports/import-preview-schemas';
import { CONTACT_ROLES, type ContactRole } from '@house-hunting/domain/listings/listing-enums';
import { listingInputSchema } from '@house-hunting/domain/listings/listing-input-schema';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { t } from 'i18next';
import { parseContactName, parsePhone } from './cell-parsers.ts';
import type { CellReader } from './cell-reader.ts';
import { isShortMapLink, parsePin } from './parse-pin.ts';

/** What one row states about its building. */
export type BuildingValues = Omit<ImportBuilding, 'key'>;

const { shape } = listingInputSchema;
const MAX_NAME_LENGTH = 80;

function parseBuildingName(text: string): string | undefined {
  return text.length <= MAX_NAME_LENGTH && /[a-z\d]/i.test(text) ? text.replace(/\s+/g, ' ') : undefined;
}

/** Reads "Ruaka near Joyland", and the smallest area of "Nairobi, Kilimani". */
function findMentionedArea(text: string): Area | undefined {
  return extractAreas(text).areas.toSorted((first, second) => first.radiusKm - second.radiusKm)[0];
}

function findStatedArea(text: string, county: string | undefined): Area | undefined {
  const area = (county ? findAreaInCounty(text, county) : undefined) ?? findArea(text) ?? findMentionedArea(text);
  return county && area?.county !== county ? undefined : area;
}

/** An area that the gazetteer lacks keeps its text, as in the form. */
function readArea(reader: CellReader): Pick<BuildingValues, 'areaName' | 'county'> {
  const county = reader.readCell('county', findCounty);
  const text = reader.readCell('area', String, shape.areaName);
  const area = text ? findStatedArea(text, county) : undefined;
  return { areaName: area && area.kind !== 'county' ? getAreaLabel(area) : text, county: county ?? area?.county };
}

function readPin(reader: CellReader): Coordinates | undefined {
  const { pin: pinText, latitude = '', longitude = '' } = reader.cells;
  if (!pinText && !latitude && !longitude) return undefined;

  const pin = parsePin(pinText ?? '') ?? parsePin(`${latitude} ${longitude}`);
  const [latField, lngField] = pinText ? (['pin', 'pin'] as const) : (['latitude', 'longitude'] as const);
  if (!pin) {
    reader.addFault(isShortMapLink(pinText ?? '') ? 'short_map_link' : 'unreadable_value', latField);
    return undefined;
  }
  const isInKenya =
    reader.validateValue(latField, pin.lat, shape.lat) && reader.validateValue(lngField, pin.lng, shape.lng);
  return isInKenya ? pin : undefined;
}

/** Either cell can hold both the name and the number. A contact without a name is called by their role. */
function readContact(reader: CellReader, role: ContactRole): Contact[] {
  const nameText = reader.cells[`${role}Name`] ?? '';
  const phoneText = reader.cells[`${role}Phone`];
  const phone = phoneText ? reader.readCell(`${role}Phone`, parsePhone) : parsePhone(nameText);
  if (!phone) return [];

  const name = parseContactName(nameText) || parseContactName(phoneText ?? '');
  const isNameValid = name !== '' && reader.validateValue(`${role}Name`, name, shape.contacts.element.shape.name);
  return [{ name: isNameValid ? name : t(`listing.roles.${role}`, { lng: reader.language }), role, phone }];
}

export function parseBuilding(reader: CellReader): BuildingValues {
  return {
    name: reader.readCell('building', parseBuildingName) ?? null,
    ...readArea(reader),
    pin: readPin(reader),
    arrivalNote: reader.readCell('arrivalNote', String, shape.arrivalNote),
    contacts: CONTACT_ROLES.flatMap((role) => readContact(reader, role)),
  };
}
