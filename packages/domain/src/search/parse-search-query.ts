import type { Amenity } from '../listings/listing-enums.ts';
import { extractAmenities } from './extract-amenities.ts';
import { extractBedrooms } from './extract-bedrooms.ts';
import { extractRentRange } from './extract-rent-range.ts';
import { removeFillerWords } from './remove-filler-words.ts';
import type { BedroomFilter } from './search-schemas.ts';

export interface ParsedSearchQuery {
  /** The text that remains, in its original case. It may be empty or end in an unfinished word. */
  areaText: string;
  beds?: BedroomFilter;
  min?: number;
  max?: number;
  amenities: Amenity[];
}

/** Shorter text keeps its filler words, because "at" may be the start of "Athi River". */
const MIN_FILLER_TEXT_LENGTH = 3;

/** Splits a typed search such as "2br kilimani under 60,000" into filters and the text that names an area. */
export function parseSearchQuery(text: string): ParsedSearchQuery {
  const { remainingText: textWithoutAmenities, amenities } = extractAmenities(text.replace(/\s+/g, ' ').trim());
  const { remainingText: textWithoutBedrooms, ...bedroomFilter } = extractBedrooms(textWithoutAmenities);
  const { remainingText, ...rentRange } = extractRentRange(textWithoutBedrooms);
  const areaText = text.length < MIN_FILLER_TEXT_LENGTH ? remainingText.trim() : removeFillerWords(remainingText);
  return { areaText, ...bedroomFilter, ...rentRange, amenities };
}
