import { extractAmenities, extractFacilities } from '../extraction/extract-amenities.ts';
import { extractFurnishing } from '../extraction/extract-furnishing.ts';
import { FLOOR_NAME, parseFloorName } from '../extraction/floor-names.ts';
import { NUMBER_WORDS, parseNumber } from '../extraction/number-words.ts';
import { GAP } from '../extraction/text-gap.ts';
import { AMENITIES, type Amenity, type Furnishing, type ToiletType } from '../listings/listing-enums.ts';
import { MAX_FLOOR } from '../listings/listing-input-schema.ts';
import { findUniqueValue } from './advert-text.ts';

export interface AdvertFacts {
  amenities?: Amenity[];
  furnishing?: Furnishing;
  floor?: number;
  vacantUnitCount?: number;
  waterDaysPerWeek?: number;
  hasLift?: boolean;
  toilet?: ToiletType;
  stageWalkMinutes?: number;
}

const DAYS_PER_WEEK = 7;
const COUNT = String.raw`(?<![\d,.])\b([1-9]\d?|${NUMBER_WORDS})(?![\d,.]\d)`;
const FLOOR_PATTERN = new RegExp(
  String.raw`\b(\d{1,2}(?= ?(?:st|nd|rd|th))|${FLOOR_NAME})(?: ?(?:st|nd|rd|th))?[ -]?(?:floor|flr)\b|\b(?:(?:gh?orofa|floor) ya|floor(?: no\.?|:)?) (\d{1,2}(?![\d,.]\d| ?(?:k|b|unit))|${FLOOR_NAME}|${NUMBER_WORDS}(?! bed))\b`,
  'gi',
);
/** The floor is that of something else, or one of several. */
const OTHER_FLOOR_PATTERN =
  /\b(?:gym|pool|shops?|guest|lounge|restaurant|reception|parking (?:on|at)|up to)\b[^,]*floor|(?:st|nd|rd|th|ground|first) ?(?:,|&|and|or|to) ?\w+ floor|floor ?(?::|has|features)\D/i;

const UNITS = String.raw`(?:units?|houses?|apartments?|bed ?sitt?ers|studios|single rooms)`;
const VACANT = '(?:vacant|available|remaining|left)';
const VACANT_COUNT_PATTERNS = [
  String.raw`${COUNT} ?(?:${UNITS} (?:are |is |still |only )*${VACANT}|vacant\b|(?:bed ?sitters|studios|single rooms)\b(?! (?:per|on each)))`,
  String.raw`(?:^|, )(?:only )?${COUNT} ?units?(?:$|,)`,
  String.raw`\b(?:${VACANT} units?|units? ${VACANT}|vacant) ?: ?${COUNT}(?:$|,)`,
  String.raw`\b(?:[zi]i?mebaki|[zi]i?mebakia)(?: nyumba)? ${COUNT}\b`,
  String.raw`\b(?:nyumba|keja) ${COUNT} (?:(?:ziko|iko) )?wazi`,
].map((source) => new RegExp(source, 'i'));

const WATER_DAYS_PATTERN = new RegExp(
  String.raw`\b(?:water|maji)\b[^,]{0,20}?(?:${COUNT} ?(?:days?|times|x) (?:a|per|in a|every) week|(?:siku|mara) ${COUNT} kwa wiki|(once|twice|thrice) (?:a|per) week)`,
  'i',
);
const FREQUENCY_WORDS = ['once', 'twice', 'thrice'];
const STAGE_WALK_PATTERN = new RegExp(
  String.raw`(?:${COUNT}[ -]?min(?:ute)?s?'? walk(?:ing)? (?:to|from)|dakika ${COUNT} (?:kutoka|hadi|kwa)) (?:the )?(?:matatu |bus )?(?:stage|steji)`,
  'i',
);
const LIFT_PATTERN = /\b(no |without |bila |hakuna |haina )?(?:lifts?|elevators?)\b/i;
const SHARED_TOILET_PATTERN =
  /(?<!\b(?:no|not) )\b(?:shared|communal|outside) (?:toilets?|washrooms?)|\b(?:toilets?|choo)(?: (?:na|and) (?:bafu|bathrooms?))? (?:(?:is|are|ni|ya|cha|za|iko) )*(?:shared|outside|nje|ku-?share|pamoja)\b/i;
/** These name an amenity without offering it. */
const NOT_AMENITY_PATTERN =
  /\b(?:(?:security|water) deposit|hot water|water (?:heat\w+|front|view|fountain|feature|park)|(?:parking|wi-?fi|water)\W{1,3}(?:is )?(?:not available|none|hakuna)|secure (?:your|this|it|yours))\b/gi;

export function readFacts(sentences: string[]): AdvertFacts {
  const readUniqueValue = <Value>(readValue: (sentence: string) => Value | undefined): Value | undefined =>
    findUniqueValue(sentences.map(readValue));
  const amenities = new Set(sentences.flatMap(listAmenities));
  return {
    amenities: amenities.size > 0 ? AMENITIES.filter((amenity) => amenities.has(amenity)) : undefined,
    furnishing: extractFurnishing(sentences.join(GAP)).furnishing,
    floor: findUniqueValue(sentences.flatMap(listFloors)),
    vacantUnitCount: readUniqueValue(readVacantUnitCount),
    waterDaysPerWeek: readUniqueValue(readWaterDays),
    hasLift: readUniqueValue(readHasLift),
    toilet: readUniqueValue(readToilet),
    stageWalkMinutes: readUniqueValue((sentence) => readCount(sentence, STAGE_WALK_PATTERN)),
  };
}

function listAmenities(sentence: string): Amenity[] {
  const { hasDailyWater, remainingText } = extractFacilities(sentence.replace(NOT_AMENITY_PATTERN, GAP));
  const { amenities } = extractAmenities(remainingText);
  return hasDailyWater ? [...amenities, 'water'] : amenities;
}

function listFloors(sentence: string): number[] {
  if (OTHER_FLOOR_PATTERN.test(sentence)) return [];
  return [...sentence.matchAll(FLOOR_PATTERN)]
    .map(([, leadingName, trailingName]) => leadingName ?? trailingName ?? '')
    .map((name) => parseFloorName(name) ?? parseNumber(name))
    .filter((floor) => floor <= MAX_FLOOR);
}

function readVacantUnitCount(sentence: string): number | undefined {
  return findUniqueValue(VACANT_COUNT_PATTERNS.map((pattern) => readCount(sentence, pattern)));
}

function readWaterDays(sentence: string): number | undefined {
  if (extractFacilities(sentence).hasDailyWater) return DAYS_PER_WEEK;
  const dayCount = readCount(sentence, WATER_DAYS_PATTERN);
  return dayCount !== undefined && dayCount <= DAYS_PER_WEEK ? dayCount : undefined;
}

function readHasLift(sentence: string): boolean | undefined {
  const match = LIFT_PATTERN.exec(sentence);
  return match ? match[1] === undefined : undefined;
}

function readToilet(sentence: string): ToiletType | undefined {
  if (SHARED_TOILET_PATTERN.test(sentence)) return 'shared';
  return extractFacilities(sentence).hasPrivateToilet ? 'private' : undefined;
}

/** Parses the first group of `pattern` that matches, as a positive number. */
function readCount(sentence: string, pattern: RegExp): number | undefined {
  const count = pattern.exec(sentence)?.slice(1).find(Boolean)?.toLowerCase();
  if (count === undefined) return undefined;
  return FREQUENCY_WORDS.indexOf(count) + 1 || parseNumber(count) || undefined;
}
