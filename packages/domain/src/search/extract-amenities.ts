import type { Amenity } from '../listings/listing-enums.ts';

interface AmenityExtraction {
  amenities: Amenity[];
  remainingText: string;
}

/** Applied in order: "borehole water" is removed before "water" is tested. */
const AMENITY_PATTERNS: [Amenity, RegExp][] = [
  ['borehole', createAmenityPattern('bore[ -]?hole(?: water)?')],
  ['water', createAmenityPattern('(?:running )?water|(?:na|ina) maji')],
  ['wifi', createAmenityPattern('wi[ -]?fi|internet|fibre|fiber')],
  ['security', createAmenityPattern('security|secure|cctv|gated(?: community)?|watchman|askari')],
  ['parking', createAmenityPattern('(?:car )?parking(?: space)?|car ?park')],
  [
    'electricity_token',
    createAmenityPattern('(?:electricity |kplc |stima )?(?:tokens?|pre-?paid)(?: electricity| meter| metre)?'),
  ],
];

/** Removes amenities from `text`. A negated amenity, as in "no parking", is removed but not returned. */
export function extractAmenities(text: string): AmenityExtraction {
  const amenities: Amenity[] = [];
  let remainingText = text;

  for (const [amenity, pattern] of AMENITY_PATTERNS) {
    if ([...remainingText.matchAll(pattern)].some(([, negation]) => negation === undefined)) {
      amenities.push(amenity);
    }
    remainingText = remainingText.replace(pattern, ' ');
  }
  return { amenities, remainingText };
}

function createAmenityPattern(synonyms: string): RegExp {
  return new RegExp(String.raw`\b(no |without |bila )?(?:free |reliable |24/7 |24 ?hrs? )?(?:${synonyms})\b`, 'gi');
}
