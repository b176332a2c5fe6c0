import { findArea, type Area } from '../gazetteer/areas.ts';
import { isEnclosedBy } from '../gazetteer/suggest-areas.ts';
import { calculateDistanceKm } from '../geography/coordinates.ts';
import { findAreaMentions, type Mention } from './find-area-mentions.ts';
import { isGrammarWord } from './grammar-words.ts';
import { splitExclusions } from './split-exclusions.ts';

export interface AreaExtraction {
  /** Only the areas that the text names beyond reasonable doubt, in its order. */
  areas: Area[];
  /** The words that name no area, in their original case, without grammar words at the ends of each run. */
  unmatchedText: string;
}

const ALTERNATIVE_WORDS = new Set(['or', 'and', 'ama', 'au', '/', '&']);
export const TOWN_CENTER_KEYS = new Set(['town', 'tao', 'cbd', 'mjini', 'citycentre']);
/** The gazetteer's names that are also everyday words. */
const AMBIGUOUS_NAMES = new Set(
  [
    'action annex engineer gem hardy hindi hunters kite lakeview mountainview pioneer satellite seasons soy teachers',
    'bahari bahati baraka imara kile kiti kuku kwanza majengo mara maua maziwa mwanzo njia saka sala salama simba',
    'sokoni tena wote ziwa',
  ].flatMap((names) => names.split(' ')),
);
const LOCATIVE_PATTERN = /\b(?:in|at|around|near|huko|pale|(?:maeneo|eneo|mtaa) [ylw]a|karibu na)$/;
/** Introduces a point of reference: "Kinoo near Westlands", "I work in Westlands". */
const REFERENCE_PATTERN =
  /\b(?:near|from|(?:close|next|access|commute) to|(?:work\w*|job|kazi)(?: \w\w)?|karibu(?: na)?|kutoka)$/;
/** People add "Nairobi" to the names of towns well outside the county. */
const COUNTY_MARGIN_KM = 25;
const MAX_WELL_KNOWN_RANK = 2;

/** Reads the areas of `text`. Call the other extractors first, so that their words are gone. */
export function extractAreas(text: string): AreaExtraction {
  return resolveAlternatives(splitAlternatives(splitExclusions(findAreaMentions(text)).keptMentions));
}

/** Splits "Ruaka or kaha" into the areas before the last "or", and the words after it, which may be unfinished. */
export function splitLastAlternative(text: string): { earlierAreas: Area[]; lastText: string } {
  const alternatives = splitAlternatives(splitExclusions(findAreaMentions(text)).keptMentions);
  return {
    earlierAreas: resolveAlternatives(alternatives.slice(0, -1)).areas,
    lastText: joinUnmatchedWords(alternatives.slice(-1), []),
  };
}

/** The names of the areas that `text` rules out: Kayole in "Umoja, not Kayole". */
export function listExcludedAreas(text: string): string[] {
  const { excludedMentions } = splitExclusions(findAreaMentions(text));
  return excludedMentions.flatMap(({ candidates }) => candidates.map(({ name }) => name));
}

export function isAmbiguousName(mention: Mention): boolean {
  return AMBIGUOUS_NAMES.has(mention.key);
}

function resolveAlternatives(alternatives: Mention[][]): AreaExtraction {
  const names = alternatives.map((mentions) => mentions.filter((mention) => isName(mention, mentions)));
  const areas = alternatives.flatMap((mentions, index) => resolveAreas(names[index] ?? [], mentions));
  return { areas: [...new Set(areas)], unmatchedText: joinUnmatchedWords(alternatives, names.flat()) };
}

function splitAlternatives(mentions: Mention[]): Mention[][] {
  const alternatives: Mention[][] = [[]];
  mentions.forEach((mention, index) => {
    const joinsTwoNames = mention.key === 'na' && Boolean(mentions[index - 1]?.candidates.length);
    if (joinsTwoNames || ALTERNATIVE_WORDS.has(mention.key || mention.text)) alternatives.push([]);
    else alternatives[alternatives.length - 1]?.push(mention);
  });
  return alternatives;
}

function isName(mention: Mention, mentions: Mention[]): boolean {
  if (TOWN_CENTER_KEYS.has(mention.key)) return true;
  if (mention.candidates.length === 0) return false;
  if (!isAmbiguousName(mention)) return true;

  const otherWords = mentions.filter((other) => other !== mention && isContentWord(other));
  return (
    otherWords.length === 0 ||
    LOCATIVE_PATTERN.test(getTextBefore(mention, mentions)) ||
    findEnclosedCandidate(mention, otherWords) !== undefined
  );
}

/** Keeps the most specific of `names`: "Ruiru Kimbo" is Kimbo, and "Ngara near town" is Ngara. */
function resolveAreas(names: Mention[], mentions: Mention[]): Area[] {
  const namedAreas = names
    .filter((name) => !TOWN_CENTER_KEYS.has(name.key))
    .flatMap((name) => {
      const area = findEnclosedCandidate(name, names) ?? name.candidates[0];
      return area ? [{ area, isReference: REFERENCE_PATTERN.test(getTextBefore(name, mentions)) }] : [];
    });
  const specificAreas = namedAreas.filter(({ area }) => !namedAreas.some((other) => isQualifierOf(area, other.area)));
  const targetAreas = specificAreas.filter(({ isReference }) => !isReference);
  const areas = (targetAreas.length > 0 ? targetAreas : specificAreas).map(({ area }) => area);

  if (!names.some((name) => TOWN_CENTER_KEYS.has(name.key))) return areas;
  if (areas.length === 0) return [findArea('Nairobi CBD') ?? []].flat();
  return areas.map((area) => (area.kind === 'county' ? (findArea(`${area.county} Town`) ?? area) : area));
}

/** Chooses between areas of one name by another name that surrounds it: "Milimani Nakuru". */
function findEnclosedCandidate(name: Mention, otherNames: Mention[]): Area | undefined {
  const outerAreas = otherNames.filter((other) => other.key !== name.key).flatMap((other) => other.candidates);
  if (name.candidates[0]?.kind === 'county') return undefined;
  const enclosedAreas = name.candidates.filter((area) => outerAreas.some((outerArea) => isEnclosedBy(area, outerArea)));
  return enclosedAreas.find((area) => outerAreas.some(({ county }) => county === area.county)) ?? enclosedAreas[0];
}

function isQualifierOf(outerArea: Area, area: Area): boolean {
  if (area.kind === 'county') return false;
  const distanceKm = calculateDistanceKm(area, outerArea);
  if (outerArea.kind === 'county')
    return outerArea.county === area.county || distanceKm <= outerArea.radiusKm + COUNTY_MARGIN_KM;
  // Circles of neighboring estates overlap, so two well-known estates are a list: "Kilimani, Kileleshwa".
  if (outerArea.kind === 'estate' && area.rank <= MAX_WELL_KNOWN_RANK) return false;
  return area.radiusKm < outerArea.radiusKm && distanceKm <= outerArea.radiusKm;
}

function joinUnmatchedWords(alternatives: Mention[][], names: Mention[]): string {
  const runs: Mention[][] = [];
  for (const mentions of alternatives) {
    runs.push([]);
    for (const mention of mentions) {
      if (mention.key === '' || names.includes(mention)) runs.push([]);
      else runs[runs.length - 1]?.push(mention);
    }
  }
  return runs
    .map((run) => {
      const isContent = run.map(isContentWord);
      return isContent.includes(true) ? run.slice(isContent.indexOf(true), isContent.lastIndexOf(true) + 1) : [];
    })
    .flatMap((run) => run.map((mention) => mention.text))
    .join(' ');
}

function isContentWord({ key }: Mention): boolean {
  return key !== '' && !isGrammarWord(key);
}

function getTextBefore(mention: Mention, mentions: Mention[]): string {
  return mentions
    .slice(0, mentions.indexOf(mention))
    .map(({ key, text }) => key || text)
    .join(' ');
}
