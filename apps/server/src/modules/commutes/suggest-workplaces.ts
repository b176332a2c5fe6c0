import { getAreaLabel, type Area } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { expandAbbreviation, splitWords } from '@house-hunting/domain/gazetteer/normalize-area-name';
import { suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import { roundCoordinates } from '@house-hunting/domain/geography/coordinates';
import type { WorkplaceSuggestion } from '@house-hunting/domain/search/commute-schemas';
import { isWithinKm, TRIP_STOPS, type TripStop } from './matatu-network.ts';

/** The stops that share a name and a position. Most stages are named after a landmark. */
interface Stage {
  stop: TripStop;
  stopCount: number;
  /** The words of each alternative in a name such as "Bomas / Galleria". */
  names: string[][];
}

const MAX_SUGGESTION_COUNT = 8;
const MAX_AREA_SUGGESTION_COUNT = 3;
const SAME_STAGE_RADIUS_KM = 1;
const MIN_INITIAL_COUNT = 3;
/** "Yaya" is an alias of Kilimani, but the stage of that name is the more exact position. */
const ALIAS_PENALTY = 0.5;

function listWords(text: string): string[] {
  return splitWords(text)
    .map(expandAbbreviation)
    .filter((word) => word !== 'stage');
}

function groupStops(stops: TripStop[]): Stage[] {
  const stages: Stage[] = [];
  for (const stop of stops) {
    const stage = stages.find((candidate) => isWithinKm(candidate.stop, stop, SAME_STAGE_RADIUS_KM));
    if (stage) stage.stopCount += 1;
    else stages.push({ stop, stopCount: 1, names: stop.name.split('/').map(listWords) });
  }
  return stages;
}

/** The busiest first. */
const STAGES = [...Map.groupBy(TRIP_STOPS, (stop) => listWords(stop.name).join('')).values()]
  .flatMap(groupStops)
  .sort((first, second) => second.stopCount - first.stopCount);

/** From 4 for the whole name or its initials down to 0 for no match. */
function scoreName(nameWords: string[], textWords: string[]): number {
  const text = textWords.join('');
  const initials = nameWords.map((word) => word.charAt(0)).join('');
  if (nameWords.join('') === text || (text.length >= MIN_INITIAL_COUNT && initials === text)) return 4;
  if (nameWords.join('').startsWith(text)) return 3;
  if (textWords.every((textWord) => nameWords.some((word) => word.startsWith(textWord)))) return 2;
  // "Britam Towers" finds "Britam".
  return nameWords.length > 0 && nameWords.every((word, index) => textWords[index] === word) ? 1 : 0;
}

function toAreaSuggestion(area: Area): WorkplaceSuggestion {
  return { name: getAreaLabel(area), kind: 'area', regionName: area.county, ...roundCoordinates(area) };
}

function toStageSuggestion({ stop }: Stage): WorkplaceSuggestion {
  return { name: stop.name, kind: 'stage', regionName: getAreaLabel(findNearestArea(stop)), ...roundCoordinates(stop) };
}

/** The best match first, and an area before a stage that matches equally well. */
export function suggestWorkplaces(text: string): WorkplaceSuggestion[] {
  const textWords = listWords(text);
  if (textWords.length === 0) return [];
  const scoreNames = (names: string[][]): number => Math.max(...names.map((name) => scoreName(name, textWords)));

  // `suggestAreas` also corrects typing errors, so an area with a score of 0 stays, as a last resort.
  const areaMatches = suggestAreas(text)
    .filter((area) => area.kind !== 'county')
    .slice(0, MAX_AREA_SUGGESTION_COUNT)
    .map((area) => ({
      score: Math.max(
        scoreNames([getAreaLabel(area), area.name].map(listWords)),
        scoreNames(area.aliases.map(listWords)) - ALIAS_PENALTY,
      ),
      suggestion: toAreaSuggestion(area),
    }));
  const stageMatches = STAGES.map((stage) => ({ stage, score: scoreNames(stage.names) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ stage, score }) => ({ score, suggestion: toStageSuggestion(stage) }));

  const matches = [...areaMatches, ...stageMatches].sort((first, second) => second.score - first.score);
  const hasAllWords = matches.some(({ score }) => score >= 2);
  return matches
    .filter(({ score }) => score > 0 || !hasAllWords)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ suggestion }) => suggestion);
}
