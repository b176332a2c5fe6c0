/** The index of each entry is its value. Kiswahili numbers up to five and eight agree with their noun: "vyumba viwili". */
const UNIT_PATTERNS = [
  'zero',
  'one|(?:ki|m)?moja',
  'two|mbili|(?:vi|wa|mi|ma)wili',
  'three|(?:vi|wa|mi|ma)?tatu',
  'four|(?:vi|wa|mi|ma)?nne',
  'five|(?:vi|wa|mi|ma)?tano',
  'six|sita',
  'seven|saba',
  'eight|(?:vi|wa|mi|ma)?nane',
  'nine|tisa',
];
const TEEN_PATTERNS = 'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS_PATTERNS = [
  'ten|kumi',
  'twenty|ishirini|mbao',
  'thirty|thelathini|salasini',
  'fou?rty|aro?u?baini',
  'fifty|hamsini',
  'sixty|sitini',
  'seventy|sabini',
  'eighty|themanini',
  'ninety|tisini',
];

const WORD_VALUES = [
  ...UNIT_PATTERNS.map((pattern, index) => ({ pattern, value: index })),
  ...TEEN_PATTERNS.map((pattern, index) => ({ pattern, value: 11 + index })),
  ...TENS_PATTERNS.map((pattern, index) => ({ pattern, value: 10 * (index + 1) })),
].map(({ pattern, value }) => ({ pattern: new RegExp(`^(?:${pattern})$`, 'i'), value }));

/** Pattern source for 0 to 9 in words. */
export const UNIT_WORD = `(?:${UNIT_PATTERNS.join('|')})`;
/** Pattern source for 0 to 99 in words: "twenty five", "kumi na mbili". */
export const NUMBER_WORDS = `(?:(?:${TENS_PATTERNS.join('|')})(?:[ -](?:na )?${UNIT_WORD})?|${TEEN_PATTERNS.join('|')}|${UNIT_WORD})`;

/** Parses digits ("8,500", "10 000", "7.5") or a match of `NUMBER_WORDS`. */
export function parseNumber(text: string): number {
  if (/^\d/.test(text)) return Number.parseFloat(text.replace(/[,. ](?=\d{3})/g, '').replace(',', '.'));
  return text
    .split(/[ -]/)
    .reduce((sum, word) => sum + (WORD_VALUES.find(({ pattern }) => pattern.test(word))?.value ?? 0), 0);
}
