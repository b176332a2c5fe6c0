import type { ListingType } from '../listings/listing-enums.ts';
import { parseNumber, UNIT_WORD } from './number-words.ts';
import { GAP } from './text-gap.ts';

export interface BedroomRange {
  min: number;
  /** `Infinity` for "2+" or "at least 2". */
  max: number;
}

export interface BedroomExtraction {
  /** One for each size that the text names. A bedsitter, studio or room has 0 bedrooms. */
  bedroomRanges: BedroomRange[];
  types: ListingType[];
  remainingText: string;
}

const NEGATION = String.raw`(?:not?|sio?|sitaki) (?:an? )?`;
/** Servants' quarters: a home when named alone, and an extra in "3br with dsq". */
const QUARTERS = String.raw`d?sq|servants?'?s? quarters?`;
const EXTRA_QUARTERS_PATTERN = new RegExp(
  String.raw`(?:\b(?:with|plus|and|na) |[+&] ?)(?:an? )?(?:${QUARTERS})\b`,
  'gi',
);

const SINGLE_ROOM_PATTERNS: [ListingType, RegExp][] = [
  [
    'bedsitter',
    createTypePattern(String.raw`(?:be[dt]?[ie]?[ -]?|b/)s+(?:i|ea|ee?)t+(?:[aeo]r?s?|s)?|bedsi[a-z]*|b/s|${QUARTERS}`),
  ],
  ['studio', createTypePattern('studios?(?: apartments?)?')],
  [
    'room',
    createTypePattern(
      [
        String.raw`(?:single|double|one|1)[ -]?rooms?`,
        String.raw`sing(?:les?|o)(?! (?:lady|man|woman|m[ou]m|mother|parent|person|guy|family|bed))`,
        String.raw`(?:chumba|r(?:oo|u)mu?) (?:ki)?moja(?! (?:cha|ya) kulala| (?:au|ama) viwili)`,
        String.raw`(?:chumba|^room|a room)(?! (?:${UNIT_WORD}|\d|cha kulala)\b)`,
      ].join('|'),
    ),
  ],
];
/** These nouns stay in the text, because they also occur in names such as "State House". */
const BUILDING_PATTERNS: [ListingType, RegExp][] = [
  ['apartment', /\b(?:apartments?|apts?|flats?(?! (?:rate|screen|fee|roof))|penthouses?)\b/i],
  ['house', /\b(?:bungalows?|ma[in]+sonn?ett?es?|town ?houses?|villas?|mansions?|own compound)\b/i],
];

const COUNT = String.raw`(?:\d|${UNIT_WORD})`;
const COUNTS = String.raw`(?:(?:${COUNT}, ?)?${COUNT} ?(?:[-–/&]|or|and|to|ama|au|hadi|mpaka) ?)?${COUNT}`;
/** "bed" takes any ending, which covers "bedroomed", typos and unfinished words. */
const UNIT = String.raw`bed(?:[ -]room)?[a-z]*|be?d?rooms?|b[/.]?d?rm?s?|bds?|bhk|b|room(?:s|ed)`;
const LEADING_UNIT = String.raw`(?:vyumba|chumba|rumu)(?: (?:vya|cha) kulala)?|(?:bed)?rooms?(?= (?:moja|mbili|tatu|nne|tano))`;
const AT_LEAST = String.raw`at ?least|min(?:imum)?(?: of)?|from|kuanzia|angalau`;
const AT_MOST = String.raw`at most|max(?:imum)?(?: of)?|up ?to|not? more than`;
const OR_MORE = String.raw`\+(?!\w)| (?:or|and) (?:more|above|bigger|larger)(?! than| \d)| (?:au|ama|na) zaidi(?! ya)| na kuendelea`;

const BEDROOM_PATTERN = new RegExp(
  String.raw`\b(?:(${AT_LEAST}) |(${AT_MOST}) |(more than|zaidi ya) )?(?:${[
    String.raw`${COUNTS}(?:${OR_MORE}|\+| plus)?[ -]*(?:${UNIT})\b`,
    String.raw`(?:${LEADING_UNIT}) ${COUNTS}\b(?![.,]?\d| ?k\b)(?: (?:vya|cha) kulala)?`,
    String.raw`[1-4](?=\+(?!\w))`,
  ].join('|')})(?:${OR_MORE})?`,
  'gi',
);
const COUNT_PATTERN = new RegExp(String.raw`\d|\b${UNIT_WORD}`, 'gi');
const OR_MORE_PATTERN = new RegExp(String.raw`\+| plus|${OR_MORE}`, 'i');
const RANGE_PATTERN = /[-–] ?\d|\b(?:to|hadi|mpaka)\b/i;

/** Removes the sizes of homes from `text`, whose words must be separated by single spaces. */
export function extractBedrooms(text: string): BedroomExtraction {
  const types: ListingType[] = [];
  let remainingText = text.replace(EXTRA_QUARTERS_PATTERN, GAP);
  for (const [type, pattern] of SINGLE_ROOM_PATTERNS) {
    if ([...remainingText.matchAll(pattern)].some(([, negation]) => negation === undefined)) types.push(type);
    remainingText = remainingText.replace(pattern, GAP);
  }

  const singleRoomRanges = types.length > 0 ? [{ min: 0, max: 0 }] : [];
  return {
    bedroomRanges: [...singleRoomRanges, ...[...remainingText.matchAll(BEDROOM_PATTERN)].flatMap(parseBedroomRanges)],
    types: [...types, ...BUILDING_PATTERNS.filter(([, pattern]) => pattern.test(remainingText)).map(([type]) => type)],
    remainingText: remainingText.replace(BEDROOM_PATTERN, GAP),
  };
}

function parseBedroomRanges([phrase, atLeast, atMost, moreThan]: RegExpExecArray): BedroomRange[] {
  const counts = (phrase.match(COUNT_PATTERN) ?? []).map(parseNumber);
  const min = Math.min(...counts);
  const max = Math.max(...counts);
  if (counts.length > 1 && RANGE_PATTERN.test(phrase)) return [{ min, max }];
  if (moreThan) return [{ min: min + 1, max: Infinity }];
  if (atLeast || OR_MORE_PATTERN.test(phrase)) return [{ min, max: Infinity }];
  if (atMost) return [{ min: 0, max }];
  return counts.map((count) => ({ min: count, max: count }));
}

function createTypePattern(synonyms: string): RegExp {
  return new RegExp(String.raw`\b(${NEGATION})?(?:${synonyms})\b`, 'gi');
}
