// Listings store these keys, so a change of their format or normalization needs a migration.
import { normalizeAreaName, splitWords } from '@house-hunting/domain/gazetteer/normalize-area-name';
import { removeNumberFormat } from './cell-parsers.ts';
import type { UnitType } from './parse-unit-type.ts';

const MAX_REFERENCE_LENGTH = 60;

/** Ignores case, punctuation and the leading zeros that spreadsheets drop: "AC/007" and "ac 7" give one key. */
export function createReferenceKey(reference: string): string | undefined {
  const words = splitWords(removeNumberFormat(reference));
  const parts = words.flatMap((word) => word.match(/[a-z]+|\d+/g) ?? []);
  if (parts.length === 0 || reference.length > MAX_REFERENCE_LENGTH) return undefined;
  return `reference:${parts.map((part) => part.replace(/^0+(?=\d)/, '')).join('-')}`;
}

export function createBuildingKey(buildingName: string, { type, bedrooms }: UnitType): string {
  return `building:${normalizeAreaName(buildingName)}:${type}:${bedrooms}`;
}
