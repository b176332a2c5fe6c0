import type { BedroomFilter } from './search-schemas.ts';

interface BedroomExtraction {
  beds?: BedroomFilter;
  remainingText: string;
}

const COUNT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six'];
const COUNT = String.raw`\d|${COUNT_WORDS.join('|')}`;
/** "bed" takes any ending, which covers "bedroomed" and unfinished words. */
const BEDROOM_UNIT = String.raw`bed(?:[\s-]room)?[a-z]*|b/?d?rm?s?|brooms?|bdrooms?|bds?|bhk`;
/** Matches "2br", "2b", "two bedroom", "3+ beds" and "1 or 2 bed". Captures the first count. */
const BEDROOM_COUNT_PATTERN = new RegExp(
  String.raw`\b(${COUNT})(?:\s?(?:[-/&]|or|and|to)\s?(?:${COUNT}))*(?:[\s+-]*(?:${BEDROOM_UNIT})|b)\b`,
  'i',
);
const SINGLE_ROOM_PATTERN = /\b(?:bed[\s-]?s(?:it|eat|et)[a-z]*|studios?|singles?(?:[\s-]?rooms?)?)\b/gi;

/** Removes the size of the home from `text`. A bedroom count takes precedence over "bedsitter" or "studio". */
export function extractBedrooms(text: string): BedroomExtraction {
  const textWithoutSingleRoom = text.replace(SINGLE_ROOM_PATTERN, ' ');
  const countText = BEDROOM_COUNT_PATTERN.exec(textWithoutSingleRoom)?.[1];
  const remainingText = textWithoutSingleRoom.replace(BEDROOM_COUNT_PATTERN, ' ');

  if (countText !== undefined) {
    return { beds: parseBedroomCount(countText), remainingText };
  }
  return textWithoutSingleRoom === text ? { remainingText } : { beds: 0, remainingText };
}

function parseBedroomCount(countText: string): BedroomFilter {
  const count = /\d/.test(countText) ? Number(countText) : COUNT_WORDS.indexOf(countText.toLowerCase());
  return count === 0 || count === 1 || count === 2 ? count : 3;
}
