import SearchableMap from 'minisearch/SearchableMap';
import { getAreasByLabelOrAlias, type Area } from './areas.ts';

const MAX_EDIT_DISTANCE = 1;

let areaIndex: SearchableMap<Area[]> | undefined;

/** Returns a radix tree of normalized labels and aliases. Built on the first call. */
export function getAreaIndex(): SearchableMap<Area[]> {
  areaIndex ??= SearchableMap.from(getAreasByLabelOrAlias());
  return areaIndex;
}

export function listAreasByKey(key: string): Area[] {
  return getAreasByLabelOrAlias().get(key) ?? [];
}

export function listAreasByPrefix(prefix: string): Area[] {
  return Array.from(getAreaIndex().atPrefix(prefix).values()).flat();
}

export function listAreasBySubstring(substring: string): Area[] {
  return Array.from(getAreasByLabelOrAlias().keys())
    .filter((key) => key.includes(substring))
    .flatMap(listAreasByKey);
}

/** A typo is one inserted, deleted or replaced character, or two adjacent characters transposed. */
export function listKeysWithinOneTypo(key: string): string[] {
  const fuzzyKeys = Array.from(getAreaIndex().fuzzyGet(key, MAX_EDIT_DISTANCE).keys());
  // Levenshtein distance counts a transposition as two edits, so transpositions are looked up separately.
  return [...fuzzyKeys, ...listTranspositions(key).filter((other) => getAreasByLabelOrAlias().has(other))];
}

export function listAreasWithinOneTypo(key: string): Area[] {
  return listKeysWithinOneTypo(key).flatMap(listAreasByKey);
}

function listTranspositions(key: string): string[] {
  return Array.from(
    { length: key.length - 1 },
    (_, index) => key.slice(0, index) + key.charAt(index + 1) + key.charAt(index) + key.slice(index + 2),
  );
}
