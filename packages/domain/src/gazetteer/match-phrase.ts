import { listAreasByKey, listAreasByPrefix, listAreasBySubstring, listAreasWithinOneTypo } from './area-index.ts';
import { getAreaLabel, type Area } from './areas.ts';
import type { Phrase } from './list-phrases.ts';
import { normalizeAreaName } from './normalize-area-name.ts';

export type MatchType = 'exact' | 'labelPrefix' | 'prefix' | 'substring' | 'reversed' | 'typo' | 'streetName';

export interface PhraseMatch {
  phrase: Phrase;
  type: MatchType;
  areas: Area[];
}

const MIN_PARTIAL_KEY_LENGTH = 3;
const MIN_TYPO_KEY_LENGTH = 4;
const MAX_TYPO_KEY_LENGTH = 24;

/** Returns the areas whose label or alias matches `phrase`, grouped by match type. */
export function matchPhrase(phrase: Phrase): PhraseMatch[] {
  const { key, prefixKey, startsText, endsText } = phrase;
  const exactAreas = listAreasByKey(key);
  if (phrase.precedesStreetType) {
    return [{ phrase, type: 'streetName', areas: exactAreas }];
  }

  const matches: PhraseMatch[] = [
    { phrase, type: 'exact', areas: exactAreas },
    { phrase, type: 'reversed', areas: listAreasByKey(phrase.reversedKey) },
  ];
  if (endsText && (startsText || prefixKey.length >= MIN_PARTIAL_KEY_LENGTH)) {
    const areas = listAreasByPrefix(prefixKey);
    matches.push(
      { phrase, type: 'prefix', areas },
      { phrase, type: 'labelPrefix', areas: filterByLabel(areas, prefixKey) },
    );
  }
  if (startsText && endsText && prefixKey.length >= MIN_PARTIAL_KEY_LENGTH) {
    matches.push({ phrase, type: 'substring', areas: filterByLabel(listAreasBySubstring(key), key) });
  }
  if (exactAreas.length === 0 && key.length >= MIN_TYPO_KEY_LENGTH && key.length <= MAX_TYPO_KEY_LENGTH) {
    matches.push({ phrase, type: 'typo', areas: listAreasWithinOneTypo(key) });
  }
  return matches;
}

/** Excludes areas that match only through an alias, which a suggestion does not display. */
function filterByLabel(areas: Area[], key: string): Area[] {
  return areas.filter((area) => normalizeAreaName(getAreaLabel(area)).includes(key));
}
