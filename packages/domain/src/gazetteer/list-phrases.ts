import { expandAbbreviation, splitWords } from './normalize-area-name.ts';

/** A run of consecutive words that may name an area. */
export interface Phrase {
  /** The words in the form that `normalizeAreaName` returns. */
  key: string;
  /** As `key`, but the last word is not expanded, because "mt" may be the start of "Mtwapa". */
  prefixKey: string;
  /** As `key`, with the words in reverse order. */
  reversedKey: string;
  wordIndexes: number[];
  startsText: boolean;
  endsText: boolean;
  /** True for "Kitale" in "Kitale Lane", which names a street and not the town. */
  precedesStreetType: boolean;
}

const MAX_TEXT_WORD_COUNT = 20;
const MAX_PHRASE_WORD_COUNT = 5;
const STREET_TYPES = new Set(['avenue', 'close', 'crescent', 'drive', 'highway', 'lane', 'road', 'street', 'way']);

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

/** Lists every run of up to `MAX_PHRASE_WORD_COUNT` words in `text` that does not cross a comma. */
export function listPhrases(text: string): Phrase[] {
  const words = text
    .split(',')
    .flatMap((segment, segmentIndex) =>
      splitWords(segment).map((typed) => ({ typed, expanded: expandAbbreviation(typed), segmentIndex })),
    )
    .slice(0, MAX_TEXT_WORD_COUNT);

  return words.flatMap((firstWord, startIndex) => {
    const run = words
      .slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT)
      .filter((word) => word.segmentIndex === firstWord.segmentIndex);
    const expandedWords = run.map((word) => word.expanded);

    return run.map((lastWord, lastOffset) => {
      const leadingKey = expandedWords.slice(0, lastOffset).join('');
      return {
        key: leadingKey + lastWord.expanded,
        prefixKey: leadingKey + lastWord.typed,
        reversedKey: expandedWords
          .slice(0, lastOffset + 1)
          .reverse()
          .join(''),
        wordIndexes: Array.from({ length: lastOffset + 1 }, (_, offset) => startIndex + offset),
        startsText: startIndex === 0,
        endsText: startIndex + lastOffset === words.length - 1,
        precedesStreetType: isStreetType(expandedWords[lastOffset + 1] ?? ''),
      };
    });
  });
}
