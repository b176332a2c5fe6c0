import { extractAreas, isAmbiguousName, TOWN_CENTER_KEYS } from '../extraction/extract-areas.ts';
import { findAreaMentions, type Mention } from '../extraction/find-area-mentions.ts';
import { GAP } from '../extraction/text-gap.ts';
import { isAreaLabelOrAlias, type Area } from '../gazetteer/areas.ts';
import { calculateDistanceKm } from '../geography/coordinates.ts';

/** Later sentences name what is nearby: schools, malls and roads. */
const OPENING_SENTENCE_COUNT = 5;
const MAX_WELL_KNOWN_RANK = 3;
/** Two areas that are further apart do not locate one home. */
const MAX_NEIGHBOR_DISTANCE_KM = 6;
const LOCATION_SENTENCE_PATTERN = /^(?:location|area|estate|mahali|eneo|mtaa)\b|\b(?:located|situated)\b/i;
const LOCATIVE_KEYS = new Set('in at location area estate mahali eneo mtaa maeneo ya wa la huko pale iko'.split(' '));
/** A point of reference, as far as the end of its clause: "near Sarit Centre", "10 minutes to town". */
const REFERENCE_PATTERN =
  /\b(?:near|opposite|opp|behind|off|from|past|after|before|overlooking|bordering|views? of|karibu|kutoka|hadi|nyuma ya|to(?![ -]?(?:let|rent|lease)\b))\b.*?(?=,| in | at |$)/gi;

/** The area of the home. A road counts only if no other area is named, and a county does not count. */
export function readArea(sentences: string[]): Area | undefined {
  const locationSentences = sentences.filter((sentence) => LOCATION_SENTENCE_PATTERN.test(sentence));
  const searchedSentences = new Set([
    ...sentences.slice(0, 1),
    ...locationSentences.slice(0, OPENING_SENTENCE_COUNT),
    ...sentences.slice(0, OPENING_SENTENCE_COUNT),
  ]);
  const areaGroups = [...searchedSentences].map(listAreas);
  const nonRoadGroups = areaGroups.map((areas) => areas.filter(({ kind }) => kind !== 'road'));
  const [area, ...otherAreas] = [...nonRoadGroups, ...areaGroups].find((areas) => areas.length > 0) ?? [];
  return area && otherAreas.every((other) => calculateDistanceKm(area, other) <= MAX_NEIGHBOR_DISTANCE_KM)
    ? area
    : undefined;
}

function listAreas(sentence: string): Area[] {
  const mentions = findAreaMentions(sentence.replace(REFERENCE_PATTERN, GAP).replaceAll('@', ' at '));
  const names = mentions.filter((mention, index) => isCertainName(mention, mentions[index - 1]));
  const { areas } = extractAreas(names.map(({ text }) => `in ${text}`).join(', '));
  return areas.filter(({ kind }) => kind !== 'county');
}

/** Prose has many words that are one typo from a name, or are the name of a ward, so search's rules are too loose. */
function isCertainName(mention: Mention, previous: Mention | undefined): boolean {
  const [area] = mention.candidates;
  if (!area || TOWN_CENTER_KEYS.has(mention.key) || !isAreaLabelOrAlias(mention.text)) return false;
  const isWellKnown = area.rank <= MAX_WELL_KNOWN_RANK && !isAmbiguousName(mention);
  const isDistinctive = area.kind !== 'ward' && mention.text.includes(' ');
  return isWellKnown || isDistinctive || area.kind === 'county' || LOCATIVE_KEYS.has(previous?.key ?? '');
}
