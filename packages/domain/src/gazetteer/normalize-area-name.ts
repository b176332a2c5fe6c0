const ABBREVIATIONS = new Map([
  ['ave', 'avenue'],
  ['center', 'centre'],
  ['dr', 'drive'],
  ['eld', 'eldoret'],
  ['est', 'estate'],
  ['gen', 'general'],
  ['hwy', 'highway'],
  ['ksm', 'kisumu'],
  ['ln', 'lane'],
  ['msa', 'mombasa'],
  ['mt', 'mount'],
  ['nbi', 'nairobi'],
  ['nbo', 'nairobi'],
  ['nkr', 'nakuru'],
  ['nrb', 'nairobi'],
  ['rd', 'road'],
  ['sec', 'section'],
  ['uni', 'university'],
  ['univ', 'university'],
]);

/** Splits `text` into lowercase ASCII words. Apostrophes and diacritics are removed: "Mũrang'a" is one word. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['`‘’\u0300-\u036f]/g, '');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns the key on which names are compared: "Ngong Rd", "ngong road" and "Ngongroad" all give "ngongroad". */
export function normalizeAreaName(text: string): string {
  return splitWords(text).map(expandAbbreviation).join('');
}
