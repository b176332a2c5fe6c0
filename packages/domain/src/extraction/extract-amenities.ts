import type { Amenity } from '../listings/listing-enums.ts';
import { GAP } from './text-gap.ts';

export interface AmenityExtraction {
  amenities: Amenity[];
  remainingText: string;
}

export interface FacilityExtraction {
  hasDailyWater: boolean;
  hasPrivateToilet: boolean;
  remainingText: string;
}

/** Applied in order: "borehole water" is removed before "water" is tested. */
const AMENITY_PATTERNS: [Amenity, RegExp][] = [
  ['borehole', createFeaturePattern('bore[ -]?hole(?: water)?|maji ya kisima')],
  ['water', createFeaturePattern('(?:running )?water|maji')],
  ['wifi', createFeaturePattern('wi[ -]?fi|internet|fibre|fiber')],
  ['security', createFeaturePattern('security|secure|cctv|gated(?: community)?|watchman|askari|usalama|ulinzi')],
  ['parking', createFeaturePattern('(?:car )?parking(?: space)?|car ?park|maegesho')],
  [
    'electricity_token',
    createFeaturePattern('(?:electricity |kplc |stima (?:ya )?)?(?:tokens?|pre-?paid)(?: electricity| meter| metre)?'),
  ],
];

const ALWAYS = String.raw`24 ?[/-] ?7|24 ?h(?:ou)?rs?|daily|every ?day|constant|throughout|full[ -]?time|always|kila (?:siku|wakati|saa)|masaa 24|ha(?:i|ya)(?:potei|kosi|katiki|ishi)`;
const DAILY_WATER_PATTERN = createFeaturePattern(
  String.raw`(?:${ALWAYS}) (?:running )?water|(?:water|maji)(?: (?:supply|available|ya|iko|yako))? (?:${ALWAYS})|(?:no|without) water (?:shortages?|rationing|problems?|issues?)|(?:bila|haina|hakuna) shida ya maji`,
);
const PRIVATE_TOILET_PATTERN = createFeaturePattern(
  String.raw`self[ -]?contain(?:ed)?|(?:own|private|inside|indoor) (?:toilet|bathroom|washroom)|(?:toilet|bathroom|washroom) inside|(?:choo|toilet)(?: na bafu)? (?:(?:cha|ya|iko|kiko) )?(?:ndani|[cy]ake|[cy]angu|binafsi)|(?:no|not|without) shar(?:ed|ing) (?:toilets?|bathrooms?)`,
);

/** Removes amenities from `text`. A negated amenity, as in "no parking", is removed but not returned. */
export function extractAmenities(text: string): AmenityExtraction {
  const amenities: Amenity[] = [];
  let remainingText = text;

  for (const [amenity, pattern] of AMENITY_PATTERNS) {
    if (hasFeature(remainingText, pattern)) amenities.push(amenity);
    remainingText = remainingText.replace(pattern, GAP);
  }
  return { amenities, remainingText };
}

/** Removes "water 24/7" and "own toilet". Call it before `removeMeasurements`, which removes "24/7". */
export function extractFacilities(text: string): FacilityExtraction {
  return {
    hasDailyWater: hasFeature(text, DAILY_WATER_PATTERN),
    hasPrivateToilet: hasFeature(text, PRIVATE_TOILET_PATTERN),
    remainingText: text.replace(DAILY_WATER_PATTERN, GAP).replace(PRIVATE_TOILET_PATTERN, GAP),
  };
}

function hasFeature(text: string, pattern: RegExp): boolean {
  return [...text.matchAll(pattern)].some(([, negation]) => negation === undefined);
}

function createFeaturePattern(synonyms: string): RegExp {
  return new RegExp(
    String.raw`\b(not? |without |bila |hakuna |haina )?(?:free |reliable |good |ample )?(?:${synonyms})\b`,
    'gi',
  );
}
