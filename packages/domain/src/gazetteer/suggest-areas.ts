import { calculateDistanceKm } from '../geography/coordinates.ts';
import { getAreaIndex } from './area-index.ts';
import { findArea, type Area } from './areas.ts';
import { findCounty } from './counties.ts';
import { listPhrases, type Phrase } from './list-phrases.ts';
import { matchPhrase, type MatchType, type PhraseMatch } from './match-phrase.ts';

interface ScoredArea {
  area: Area;
  score: number;
}

const MAX_SUGGESTION_COUNT = 6;
const WORD_SCORES: Record<MatchType, number> = {
  exact: 10,
  labelPrefix: 8,
  prefix: 7,
  substring: 7,
  reversed: 6,
  typo: 6,
  streetName: 2,
};
const ENCLOSING_AREA_WORD_SCORES = { sameCounty: 9, otherCounty: 8 };
/** Addresses use a name well beyond its radius: Runda is 6 km from the center of Westlands. */
const ENCLOSING_AREA_MARGIN_KM = 5;

/** Builds the index ahead of the first `suggestAreas` call, which otherwise builds it. */
export function prepareAreaIndex(): void {
  getAreaIndex();
}

/** Returns the areas that account for the most words of `text`, whose last word may be unfinished. */
export function suggestAreas(text: string): Area[] {
  const matches = listPhrases(text).flatMap(matchPhrase);
  const exactMatches = matches.filter(({ type, areas }) => type === 'exact' && areas.length > 0);

  const scores = new Map<Area, number>();
  for (const { phrase, type, areas } of matches) {
    const nameScore = phrase.wordIndexes.length * WORD_SCORES[type];
    const otherMatches = exactMatches.filter((match) => !hasOverlap(match.phrase, phrase));
    // "Nairobi" at the end of an address is the county, and not the start of "Nairobi West".
    const isCountyPrefix = type !== 'exact' && findCounty(phrase.key) !== undefined;
    for (const area of areas) {
      const score =
        type === 'streetName' || isCountyPrefix ? nameScore : nameScore + scoreEnclosingAreas(area, otherMatches);
      scores.set(area, Math.max(score, scores.get(area) ?? 0));
    }
  }

  const namedArea = findArea(text);
  if (namedArea) {
    scores.set(namedArea, Infinity);
  }

  return Array.from(scores, ([area, score]) => ({ area, score }))
    .sort(compareScoredAreas)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ area }) => area);
}

function hasOverlap(first: Phrase, second: Phrase): boolean {
  return first.wordIndexes.some((wordIndex) => second.wordIndexes.includes(wordIndex));
}

/** Scores the words that name an area around `area`. In "Runda, Westlands", Runda gains a word and Westlands none. */
function scoreEnclosingAreas(area: Area, matches: PhraseMatch[]): number {
  const scoresByWordIndex = new Map<number, number>();
  for (const { phrase, areas } of matches) {
    const outerArea = areas.find((candidate) => isEnclosedBy(area, candidate));
    if (outerArea) {
      const wordScore = ENCLOSING_AREA_WORD_SCORES[outerArea.county === area.county ? 'sameCounty' : 'otherCounty'];
      phrase.wordIndexes.forEach((wordIndex) => scoresByWordIndex.set(wordIndex, wordScore));
    }
  }
  return Array.from(scoresByWordIndex.values()).reduce((sum, wordScore) => sum + wordScore, 0);
}

export function isEnclosedBy(area: Area, outerArea: Area): boolean {
  if (area.kind === 'county') {
    return false;
  }
  if (outerArea.kind === 'county' && outerArea.county === area.county) {
    return true;
  }
  const isSmaller =
    area.radiusKm === outerArea.radiusKm ? area.rank > outerArea.rank : area.radiusKm < outerArea.radiusKm;
  return isSmaller && calculateDistanceKm(area, outerArea) <= outerArea.radiusKm + ENCLOSING_AREA_MARGIN_KM;
}

function compareScoredAreas(first: ScoredArea, second: ScoredArea): number {
  return (
    second.score - first.score || first.area.rank - second.area.rank || first.area.name.length - second.area.name.length
  );
}
