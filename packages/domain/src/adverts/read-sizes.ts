import { extractBedrooms } from '../extraction/extract-bedrooms.ts';
import { UNIT_WORD } from '../extraction/number-words.ts';
import { GAP } from '../extraction/text-gap.ts';
import { hasSeparateBedrooms, type ListingType } from '../listings/listing-enums.ts';
import { findUniqueValue } from './advert-text.ts';

export interface UnitSize {
  type?: ListingType;
  bedrooms?: number;
}

const COUNT = String.raw`(?:\d|${UNIT_WORD})`;
const ONE_BEDROOM = String.raw`(?:1|one)[ -]?(?:bdrm|br|bed(?:room)?)`;
/** Words that `extractBedrooms` takes for a home in a search, and that are a part of one in an advert. */
const PART_PATTERN = new RegExp(
  [
    String.raw`\b(?:d?sq|servants?'?s? quarters?)\b(?! (?:to let|for rent|in |at ))|(?<=bed.*)\bd?sq\b`,
    String.raw`\b(?:yoga|dance|fitness|gym|art|music|aerobics?) studio|\b(?:a|${COUNT})[ -]?rooms?\b(?! (?:to let|for rent))|^room\b(?! (?:to let|for rent))`,
    String.raw`\b${COUNT}[ -]?(?:bed ?rooms?|br) (?:(?:is |are )?(?:up|down) ?stairs|on the \w+ floor|guest|shar(?:e|ing)|staff)`,
    String.raw`\b(?:other|remaining|extra|additional|sleeps) ${COUNT} bed\w*|\b(?:block|phase|house|no\.?) \d ?b\b`,
    String.raw`\bsingles? (?!rooms?\b|to let|for rent|available|at\b|ksh|kes|iko|ziko)(?=[a-z])`,
    String.raw`(?<=bed[a-z (]+)(?<! (?:and|or) )\b${COUNT} bed ?rooms (?:are )?en[ -]?suite`,
    String.raw`(?<=bed.*)\b${ONE_BEDROOM} d?sq\b`,
    // A bedsitter is often recorded as one bedroom, and the type takes precedence.
    String.raw`\b${ONE_BEDROOM}(?= (?:(?!and |or |na |au )[a-z]+ )?(?:bed ?sit|studio))`,
  ].join('|'),
  'gi',
);
/** "4 spacious bedrooms" */
const ADJECTIVES_PATTERN = new RegExp(
  String.raw`\b(${COUNT})(?:[ ,-]+(?:very|spacious|specious|large|big|huge|generous(?:ly)?|sized|modern|double|cozy|luxurious|executive|beautiful|elegant|well-lit|all[ -]en-?suite))+ (?=bed)`,
  'gi',
);
/** What follows these in a sentence describes the home that precedes them. */
const DETAILS_PATTERN = /\b(?:with|featur\w+|has|having|compris\w+|includ\w+|plus|of which|where|yenye|ina)\b|[(+]/i;
/** People call a small flat a house, so that word gives the type only of a larger home. */
const MIN_HOUSE_BEDROOM_COUNT = 3;
const HOUSE_PATTERN = /(?<!\b(?:club|guest|state|pent|gate|in)[ -])\bhouses?\b/i;

/** Lists each size that `text` names. "2 and 3 bedrooms" and "2-3 bedrooms" are two sizes. */
export function listSizes(text: string): UnitSize[] {
  const { bedroomRanges, types } = extractBedrooms(removeParts(text));
  const bedroomCounts = new Set(bedroomRanges.flatMap(({ min, max }) => (max === Infinity ? [min] : [min, max])));
  // "Studio/bedsitter" is one size under two names.
  const singleRoomTypes = types.filter(
    (type) => !hasSeparateBedrooms(type) && !(type === 'studio' && types.includes('bedsitter')),
  );
  return [
    ...singleRoomTypes.map((type) => ({ type, bedrooms: 0 })),
    ...[...bedroomCounts].filter((bedrooms) => bedrooms > 0).map((bedrooms) => ({ bedrooms })),
  ];
}

/** The sizes on offer: those of the first sentence that names any, or of a list with one size on each line. */
export function listOfferedSizes(sentences: string[]): UnitSize[] {
  const firstIndex = sentences.findIndex((sentence) => listSizes(sentence).length > 0);
  const [firstSentence = '', ...laterSentences] = sentences.slice(Math.max(firstIndex, 0));
  const mainSizes = firstSentence
    .split(DETAILS_PATTERN)
    .map(listSizes)
    .find((sizes) => sizes.length > 0);
  if (!isSizeAlone(firstSentence)) return dedupeSizes(mainSizes ?? listSizes(firstSentence));

  const listEndIndex = laterSentences.findIndex((sentence) => !isSizeAlone(sentence));
  const listItems = listEndIndex === -1 ? laterSentences : laterSentences.slice(0, listEndIndex);
  return dedupeSizes([firstSentence, ...listItems].flatMap(listSizes));
}

/** The kind of building in the first sentence that names one. */
export function findBuildingType(sentences: string[], bedrooms: number | undefined): ListingType | undefined {
  for (const sentence of sentences) {
    const types = extractBedrooms(sentence).types.filter(hasSeparateBedrooms);
    if (types.length > 0) return findUniqueValue(types);
    if ((bedrooms ?? 0) >= MIN_HOUSE_BEDROOM_COUNT && HOUSE_PATTERN.test(sentence))
      return sentences.some((other) => extractBedrooms(other).types.includes('apartment')) ? undefined : 'house';
  }
  return undefined;
}

export function isSameSize(first: UnitSize | undefined, second: UnitSize): boolean {
  return first?.bedrooms === second.bedrooms && first?.type === second.type;
}

export function dedupeSizes(sizes: UnitSize[]): UnitSize[] {
  return [...new Map(sizes.map((size) => [size.type ?? size.bedrooms, size])).values()];
}

function removeParts(text: string): string {
  return text.replace(ADJECTIVES_PATTERN, '$1 ').replace(PART_PATTERN, GAP);
}

function isSizeAlone(sentence: string): boolean {
  return listSizes(sentence).length > 0 && !/[a-z]/i.test(extractBedrooms(sentence).remainingText);
}
