import { listAreasByKey } from '../gazetteer/area-index.ts';
import type { Area } from '../gazetteer/areas.ts';
import { correctAreaWord } from '../gazetteer/correct-area-word.ts';
import { isStreetType } from '../gazetteer/list-phrases.ts';
import { normalizeAreaName } from '../gazetteer/normalize-area-name.ts';
import { isGrammarWord } from './grammar-words.ts';

/** A word, a separator, or a run of words that is a gazetteer name. */
export interface Mention {
  text: string;
  /** `text` as `normalizeAreaName` returns it. Empty for a separator. */
  key: string;
  /** The areas of that name, best rank first. */
  candidates: Area[];
}

const MAX_NAME_WORD_COUNT = 5;
const MAX_CORRECTED_WORD_COUNT = 2;
const TOKEN_PATTERN = /[,;/&]|[^\s,;/&.:!?()@+=<>"“”–—-]+/g;

/** Splits `text` into mentions, taking the longest name at each word. */
export function findAreaMentions(text: string): Mention[] {
  const words = (text.match(TOKEN_PATTERN) ?? []).map((word) => ({ text: word, key: normalizeAreaName(word) }));
  const mentions: Mention[] = [];

  for (let index = 0; index < words.length;) {
    const run = words.slice(index, index + MAX_NAME_WORD_COUNT);
    const separatorIndex = run.findIndex(({ key }) => key === '');
    const keys = run.slice(0, separatorIndex === -1 ? undefined : separatorIndex).map(({ key }) => key);
    const { wordCount, candidates } = matchLongestName(keys);
    const matchedWords = run.slice(0, wordCount);
    mentions.push({
      text: matchedWords.map((word) => word.text).join(' '),
      key: matchedWords.map((word) => word.key).join(''),
      // "Kitale Lane" is a street, and not the town.
      candidates: isStreetType(keys[wordCount] ?? '') ? [] : candidates,
    });
    index += wordCount;
  }
  return mentions;
}

function matchLongestName(keys: string[]): { wordCount: number; candidates: Area[] } {
  const [firstKey = '', ...otherKeys] = keys;
  const correctedKey = isGrammarWord(firstKey) ? undefined : correctAreaWord(firstKey);

  for (let wordCount = keys.length; wordCount > 0; wordCount--) {
    const nameKeys = keys.slice(0, wordCount);
    if (nameKeys.every(isGrammarWord)) continue;
    const spellings = [nameKeys.join('')];
    if (correctedKey) spellings.push([correctedKey, ...otherKeys.slice(0, wordCount - 1)].join(''));
    if (wordCount === MAX_CORRECTED_WORD_COUNT && nameKeys.every(isLongContentWord))
      spellings.push(correctAreaWord(nameKeys.join('')) ?? '', [...nameKeys].reverse().join(''));

    const candidates = spellings.map(listAreasByKey).find((areas) => areas.length > 0);
    if (candidates) return { wordCount, candidates };
  }
  return { wordCount: 1, candidates: [] };
}

function isLongContentWord(key: string): boolean {
  return key.length > 2 && !isGrammarWord(key);
}
