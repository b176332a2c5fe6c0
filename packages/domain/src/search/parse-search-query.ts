import type { Amenity } from '../listings/listing-enums.ts';
import { extractAmenities } from './extract-amenities.ts';
import { extractBedrooms } from './extract-bedrooms.ts';
import { extractRentRange } from './extract-rent-range.ts';
import type { BedroomFilter } from './search-schemas.ts';

export interface ParsedSearchQuery {
  /** The text that remains, in its original case. It may be empty or end in an unfinished word. */
  areaText: string;
  beds?: BedroomFilter;
  min?: number;
  max?: number;
  amenities: Amenity[];
}

const FILLER_PHRASE_PATTERN =
  /\b(?:(?:i am |i['’]?m |i )?(?:looking for|need|want)(?: an?)?|(?:per|a) month|(?:or|and) (?:less|below)|(?:close|next) to|near me|self[ -]contained)\b|\/ ?(?:month|mo|pm)\b|^an? /gi;
const OUTER_PUNCTUATION_PATTERN = /^[,.;:!?@&+/=<>–-]+|[,.;:!?@&+/=<>–-]+$/g;
const FILLER_WORDS = new Set(
  [
    'in at near around along off within with and or for to karibu na',
    'house houses home homes apartment apartments apt flat flats room rooms unit nyumba keja',
    'rent rental rentals let vacant available cheap affordable spacious nice natafuta',
    'under below above over from between budget max min ksh kshs kes monthly pm',
  ].flatMap((words) => words.split(' ')),
);

/** Splits a typed search such as "2br kilimani under 60,000" into filters and the text that names an area. */
export function parseSearchQuery(text: string): ParsedSearchQuery {
  const { remainingText: textWithoutAmenities, amenities } = extractAmenities(text.replace(/\s+/g, ' ').trim());
  const { remainingText: textWithoutBedrooms, ...bedroomFilter } = extractBedrooms(textWithoutAmenities);
  const { remainingText, ...rentRange } = extractRentRange(textWithoutBedrooms);
  return { areaText: removeFillerWords(remainingText), ...bedroomFilter, ...rentRange, amenities };
}

function removeFillerWords(text: string): string {
  return text
    .replace(FILLER_PHRASE_PATTERN, ' ')
    .split(' ')
    .filter((word) => !isFillerWord(word))
    .join(' ')
    .replace(OUTER_PUNCTUATION_PATTERN, '');
}

function isFillerWord(word: string): boolean {
  const plainWord = word.replace(OUTER_PUNCTUATION_PATTERN, '').toLowerCase();
  return plainWord === '' || FILLER_WORDS.has(plainWord);
}
