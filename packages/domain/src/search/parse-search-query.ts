import { extractAmenities, extractFacilities } from '../extraction/extract-amenities.ts';
import { extractAmounts, type Amount } from '../extraction/extract-amounts.ts';
import { extractAreas, splitLastAlternative } from '../extraction/extract-areas.ts';
import { extractBedrooms, type BedroomRange } from '../extraction/extract-bedrooms.ts';
import { extractFurnishing } from '../extraction/extract-furnishing.ts';
import { removeMeasurements } from '../extraction/remove-measurements.ts';
import { GAP } from '../extraction/text-gap.ts';
import { findArea } from '../gazetteer/areas.ts';
import type { Amenity } from '../listings/listing-enums.ts';
import { MAX_RENT_KES, MIN_RENT_KES } from '../listings/listing-input-schema.ts';
import { BEDROOM_FILTERS, MAX_AREA_COUNT, type BedroomFilter } from './search-schemas.ts';

export interface ParsedSearchQuery {
  /** Gazetteer names. */
  areas: string[];
  beds: BedroomFilter[];
  min?: number;
  max?: number;
  amenities: Amenity[];
  hasDailyWater?: true;
  hasPrivateToilet?: true;
  isFurnished?: true;
  isNearMe?: true;
  /** The words that set no filter, in their original case. */
  unmatchedText: string;
}

const LARGEST_BEDROOM_FILTER = 3;
const NAME_START_PATTERN = /^[a-z]{1,2}$/i;
const NEAR_ME_PATTERN =
  /\b(?:(?:near|around|close to|next to) (?:me|here|my location|where i am)|karibu (?:nami|na mimi|na hapa|na nilipo|hapa)|hapa karibu)\b|(?:^|; +)near ?by\b/gi;

/** Splits a typed search such as "2br kilimani or kileleshwa under 60,000" into filters. */
export function parseSearchQuery(text: string): ParsedSearchQuery {
  const namedArea = findArea(text);
  if (namedArea) return { areas: [namedArea.name], beds: [], amenities: [], unmatchedText: '' };

  const { filters, remainingText } = extractFilters(text);
  const { areas, unmatchedText } = extractAreas(remainingText);
  return { areas: areas.slice(0, MAX_AREA_COUNT).map((area) => area.name), ...filters, unmatchedText };
}

/** Returns the words of a typed search to suggest areas for, and the areas that a chosen suggestion is added to. */
export function findTypedArea(text: string): { areaText: string; earlierAreas: string[] } {
  const { earlierAreas, lastText } = splitLastAlternative(extractFilters(text).remainingText);
  // "at" may be the start of "Athi River".
  const areaText = NAME_START_PATTERN.test(text) ? text : lastText;
  return { areaText, earlierAreas: earlierAreas.slice(0, MAX_AREA_COUNT).map((area) => area.name) };
}

function extractFilters(text: string): {
  filters: Omit<ParsedSearchQuery, 'areas' | 'unmatchedText'>;
  remainingText: string;
} {
  const facilities = extractFacilities(text.replace(/\s+/g, ' ').trim());
  const { furnishing, remainingText: textWithoutFurnishing } = extractFurnishing(facilities.remainingText);
  const bedrooms = extractBedrooms(removeMeasurements(textWithoutFurnishing));
  const amounts = extractAmounts(bedrooms.remainingText);
  const amenities = extractAmenities(amounts.remainingText);
  const remainingText = amenities.remainingText.replace(NEAR_ME_PATTERN, GAP);
  return {
    filters: {
      beds: toBedroomFilters(bedrooms.bedroomRanges),
      ...toRentRange(amounts.amounts),
      amenities: amenities.amenities,
      ...(facilities.hasDailyWater && { hasDailyWater: true }),
      ...(facilities.hasPrivateToilet && { hasPrivateToilet: true }),
      ...((furnishing === 'full' || furnishing === 'partial') && { isFurnished: true }),
      ...(remainingText !== amenities.remainingText && { isNearMe: true }),
    },
    remainingText,
  };
}

function toBedroomFilters(ranges: BedroomRange[]): BedroomFilter[] {
  return BEDROOM_FILTERS.filter((beds) =>
    ranges.some(({ min, max }) => Math.min(min, LARGEST_BEDROOM_FILTER) <= beds && beds <= max),
  );
}

/** An amount without a comparison is a budget. Of several budgets, as in "bedsitter 8k or 1br 12k", the highest holds. */
function toRentRange(amounts: Amount[]): { min?: number; max?: number } {
  const rents = amounts.filter(({ role, kes }) => role === 'rent' && kes >= MIN_RENT_KES && kes <= MAX_RENT_KES);
  const minimums = rents.filter(({ bound }) => bound === 'min').map(({ kes }) => kes);
  const maximums = rents.filter(({ bound }) => bound !== 'min').map(({ kes }) => kes);
  if (minimums.length === 0) return maximums.length === 0 ? {} : { max: Math.max(...maximums) };
  if (maximums.length === 0) return { min: Math.min(...minimums) };
  return { min: Math.min(...minimums, ...maximums), max: Math.max(...minimums, ...maximums) };
}
