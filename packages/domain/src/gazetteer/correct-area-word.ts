import { listAreasByKey, listAreasByPrefix, listKeysWithinOneTypo } from './area-index.ts';
import { getAreaLabel, isAreaLabelOrAlias, type Area } from './areas.ts';
import { normalizeAreaName, splitWords } from './normalize-area-name.ts';

const MIN_WORD_LENGTH = 4;
const MIN_TYPO_NAME_LENGTH = 5;
const TYPO_LIMITS = [
  { minLength: 9, maxRank: 4 },
  { minLength: 7, maxRank: 3 },
  { minLength: MIN_WORD_LENGTH, maxRank: 2 },
];
const MAX_CLIPPED_AREA_RANK = 3;
/** Sheng clips a name after a sounded vowel ("Kasa", "Dando"). Other short prefixes may be English: "park", "lane". */
const CLIPPING_PATTERN = /^(?:[a-z]{3,}[aiou]|[a-z]{5,}[^s])$/;

/**
 * Returns the name that `text` clips ("Kasa") or misspells ("ruka"), if it is unlikely to be another word.
 * Unlike a suggestion, the result is applied without being chosen.
 */
export function correctAreaWord(text: string): string | undefined {
  const key = normalizeAreaName(text);
  if (key.length < MIN_WORD_LENGTH || /\d/.test(key) || isAreaLabelOrAlias(key)) return undefined;
  const completions = listAreasByPrefix(key).filter((area) => normalizeAreaName(area.name).startsWith(key));
  // "Garden" and "South" are whole words of longer names, and identify none of them.
  if (completions.some((area) => getFirstWord(area) === key)) return undefined;
  return expandClipping(key, completions) ?? correctTypo(key);
}

function expandClipping(key: string, completions: Area[]): string | undefined {
  if (!CLIPPING_PATTERN.test(key)) return undefined;
  const bestRank = Math.min(MAX_CLIPPED_AREA_RANK, ...completions.map((area) => area.rank));
  const firstWords = new Set(completions.filter((area) => area.rank === bestRank).map(getFirstWord));
  const [firstWord] = firstWords;
  return firstWords.size === 1 && firstWord?.startsWith(key) ? firstWord : undefined;
}

/** A typo keeps the first letter. The shorter the word, the better known the area must be. */
function correctTypo(key: string): string | undefined {
  const maxRank = TYPO_LIMITS.find(({ minLength }) => key.length >= minLength)?.maxRank ?? 0;
  return listKeysWithinOneTypo(key)
    .filter((name) => name.length >= MIN_TYPO_NAME_LENGTH && name.charAt(0) === key.charAt(0))
    .map((name) => ({ name, rank: listAreasByKey(name)[0]?.rank ?? Infinity }))
    .filter(({ name, rank }) => rank <= maxRank && !/\d/.test(name))
    .sort((first, second) => first.rank - second.rank)[0]?.name;
}

function getFirstWord(area: Area): string | undefined {
  return splitWords(getAreaLabel(area))[0];
}
