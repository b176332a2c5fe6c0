import { isAreaLabelOrAlias } from '../gazetteer/areas.ts';

const FILLER_PHRASE_PATTERN =
  /\b(?:(?:i am |i['’]?m |i )?(?:looking for|need|want)(?: an?)?|(?:per|a) month|(?:or|and) (?:less|below)|(?:close|next) to|near me|karibu na|self[ -]contained)\b|\/ ?(?:month|mo|pm)\b|^an? /gi;
const OUTER_PUNCTUATION_PATTERN = /^[,.;:!?@&+/=<>–-]+|[,.;:!?@&+/=<>–-]+$/g;
const FILLER_WORDS = new Set(
  [
    'in at near around along off within with and or for to karibu',
    'house houses home homes apartment apartments apt flat flats room rooms unit nyumba keja',
    'bungalow maisonette townhouse master ensuite double',
    'rent rental rentals let vacant available cheap affordable spacious nice natafuta',
    'under below above over from between budget max min ksh kshs kes monthly pm',
  ].flatMap((words) => words.split(' ')),
);

/** Removes words such as "house" and "for rent", except inside an area's name ("State House"). */
export function removeFillerWords(text: string): string {
  const words = text
    .replace(FILLER_PHRASE_PATTERN, ' ')
    .split(' ')
    .filter((word) => trimPunctuation(word) !== '');
  return trimPunctuation(
    words.filter((word, index) => !isFillerWord(word) || isInsideAreaName(words, index)).join(' '),
  );
}

function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(trimPunctuation(word).toLowerCase());
}

/** True if `words[index]` is the second word of a two-word or three-word name. */
function isInsideAreaName(words: string[], index: number): boolean {
  const candidateNames = [words.slice(index - 1, index + 1), words.slice(index - 1, index + 2)];
  return index > 0 && candidateNames.some((nameWords) => isAreaLabelOrAlias(nameWords.join(' ')));
}

function trimPunctuation(text: string): string {
  return text.replace(OUTER_PUNCTUATION_PATTERN, '');
}
