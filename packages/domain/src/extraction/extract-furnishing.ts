import type { Furnishing } from '../listings/listing-enums.ts';
import { GAP } from './text-gap.ts';

export interface FurnishingExtraction {
  /** Undefined when the text names none, or several, as in "furnished and unfurnished". */
  furnishing: Furnishing | undefined;
  remainingText: string;
}

const FURNISHED = 'f[ue]rn?ish?ed';
const FURNITURE = '(?:furniture|fanicha|samani)';

/** Applied in order: "semi-furnished" is removed before "furnished" is tested. */
const FURNISHING_PATTERNS: [Furnishing | undefined, RegExp][] = [
  // These describe a part of the building: "furnished gym", "furnished with wardrobes".
  [
    undefined,
    createPattern(
      `(?:fully |well )?${FURNISHED} (?:gym|kitchen|lobby|reception|club ?house|with (?:wardrobes|cabinets|tiles))|(?:can be|gym(?: is)?) (?:fully )?${FURNISHED}`,
    ),
  ],
  ['none', createPattern(`(?:un|non|not)[ -]?${FURNISHED}|(?:no|without|bila|haina) ${FURNITURE}`)],
  ['partial', createPattern(`(?:semi|part(?:ial)?ly|part|half)[ -]?${FURNISHED}|${FURNITURE} (?:kiasi|chache)`)],
  ['full', createPattern(`(?:full?y?[ -]?)?${FURNISHED}|(?:with|yenye|ina|iko na) ${FURNITURE}`)],
];

/** Removes "furnished", "semi-furnished" and "bila fanicha" from `text`. */
export function extractFurnishing(text: string): FurnishingExtraction {
  const furnishings: Furnishing[] = [];
  let remainingText = text;

  for (const [furnishing, pattern] of FURNISHING_PATTERNS) {
    if (furnishing && remainingText.search(pattern) !== -1) furnishings.push(furnishing);
    remainingText = remainingText.replace(pattern, GAP);
  }
  return { furnishing: furnishings.length === 1 ? furnishings[0] : undefined, remainingText };
}

function createPattern(synonyms: string): RegExp {
  return new RegExp(String.raw`\b(?:${synonyms})\b`, 'gi');
}
