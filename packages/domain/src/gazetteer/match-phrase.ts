import { listAreasByKey, listAreasByPrefix, listAreasBySubstring, listAreasWithinOneTypo } from './area-index.ts';
import type { Area } from './areas.ts';
import type { Phrase } from './list-phrases.ts';

export type MatchType = 'exact' | 'prefix' | 'substring' | 'typo' | 'streetName';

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

  const matches: PhraseMatch[] = [{ phrase, type: 'exact', areas: exactAreas }];
  if (endsText && (startsText || prefixKey.length >= MIN_PARTIAL_KEY_LENGTH)) {
    matches.push({ phrase, type: 'prefix', areas: listAreasByPrefix(prefixKey) });
  }
  if (startsText && endsText && prefixKey.length >= MIN_PARTIAL_KEY_LENGTH) {
    matches.push({ phrase, type: 'substring', areas: listAreasBySubstring(key) });
  }
  if (exactAreas.length === 0 && key.length >= MIN_TYPO_KEY_LENGTH && key.length <= MAX_TYPO_KEY_LENGTH) {
    matches.push({ phrase, type: 'typo', areas: listAreasWithinOneTypo(key) });
  }
  return matches;
}
