import { isAreaLabelOrAlias } from '../gazetteer/areas.ts';
import { MAX_RENT_KES } from '../listings/listing-input-schema.ts';

interface RentRangeExtraction {
  min?: number;
  max?: number;
  remainingText: string;
}

const THOUSAND = 1000;
/** A smaller number is not read as an amount, because it may belong to an area's name. */
const MIN_AMOUNT_KES = 1000;

const CURRENCY = String.raw`(?:kshs?|kes|shs?|shillings?|bob)`;
/**
 * Matches "8,500", "10.000", "10 000", "8500" and "7.5". A space separates thousands only before a multiple of 50,
 * so that "Githurai 44 100k" is two numbers.
 */
const NUMBER = String.raw`\d{1,3}(?:[,.]\d{3})+(?:\.00)?|\d{1,3} \d[05]0(?!\d| ?k\b)|\d+(?:\.\d{1,2})?`;
/** Captures the number with its multiplier: "8,500" in "ksh 8,500/=", and "10k" in "10k bob". */
const AMOUNT = String.raw`(?:${CURRENCY}\.? ?)?((?:${NUMBER})(?: ?(?:k(?!sh)|thousand))?)(?: ?${CURRENCY})?\b(?: ?/[=-])?`;
const MAX_KEYWORD = String.raw`\b(?:under|below|max(?:imum)?|up ?to|less than|not? more than|not (?:above|over|exceeding)|at most|budget(?: of| is)?|chini ya)|<=?`;
const MIN_KEYWORD = String.raw`\b(?:(?:starting )?from|above|over|min(?:imum)?|more than|not? less than|at least|kuanzia)|>=?`;

const BETWEEN_PATTERN = new RegExp(String.raw`\b(?:between|btwn?) ${AMOUNT} ?(?:and|&) ?${AMOUNT}`, 'gi');
const RANGE_PATTERN = new RegExp(String.raw`\b${AMOUNT} ?(?:[-–—]|to|hadi) ?${AMOUNT}`, 'gi');
const BOUND_PATTERN = new RegExp(
  String.raw`(?:(?:(${MAX_KEYWORD})|(${MIN_KEYWORD}))[.:]? ?|\b)${AMOUNT}(\+| (?:and|or) (?:above|more|over)\b)?`,
  'gi',
);

/** Removes rent amounts from `text`, whose words must be separated by single spaces. A lone amount is `max`. */
export function extractRentRange(text: string): RentRangeExtraction {
  const extraction = extractClosedRange(text) ?? extractSeparateBounds(text);
  const { min, max } = extraction;
  return min !== undefined && max !== undefined && min > max ? { ...extraction, min: max, max: min } : extraction;
}

/** Reads "15-20k" and "between 10k and 15k". */
function extractClosedRange(text: string): RentRangeExtraction | undefined {
  for (const match of [...text.matchAll(BETWEEN_PATTERN), ...text.matchAll(RANGE_PATTERN)]) {
    const [, minText = '', maxText = ''] = match;
    const min = parseAbbreviatedAmount(minText);
    const max = parseAbbreviatedAmount(maxText);
    if (isRentAmount(min) && isRentAmount(max) && !isInsideAreaName(text, match.index)) {
      return { min, max, remainingText: replaceMatchWithSpaces(text, match) };
    }
  }
  return undefined;
}

/** Reads "10k", "under 15" and "min 10k max 20k". */
function extractSeparateBounds(text: string): RentRangeExtraction {
  const extraction: RentRangeExtraction = { remainingText: text };
  for (const match of text.matchAll(BOUND_PATTERN)) {
    const [, maxKeyword, minKeyword, amountText = '', minSuffix] = match;
    const amount = maxKeyword || minKeyword ? parseAbbreviatedAmount(amountText) : parseAmount(amountText);
    if (isRentAmount(amount)) {
      extraction[minKeyword || minSuffix ? 'min' : 'max'] = amount;
      extraction.remainingText = replaceMatchWithSpaces(extraction.remainingText, match);
    }
  }
  return extraction;
}

/** True if the word at `index` forms an area's name with the previous word, as "44" does in "Githurai 44 - 10k". */
function isInsideAreaName(text: string, index: number): boolean {
  const previousWord = text.slice(0, index).trimEnd().split(' ').pop();
  const [word] = text.slice(index).split(/[ –—-]/);
  return isAreaLabelOrAlias(`${previousWord} ${word}`);
}

/** Preserves the length of `text`, so that the indexes of other matches stay valid. */
function replaceMatchWithSpaces(text: string, match: RegExpExecArray): string {
  const { length } = match[0];
  return text.slice(0, match.index) + ' '.repeat(length) + text.slice(match.index + length);
}

function parseNumber(amountText: string): number {
  return Number.parseFloat(amountText.replace(/[,. ](?=\d{3})/g, ''));
}

function parseAmount(amountText: string): number {
  return /k|thousand/i.test(amountText) ? parseAbbreviatedAmount(amountText) : Math.round(parseNumber(amountText));
}

/** Reads a number below 1,000 as thousands, as in "10k", "under 15" and the lower bound of "15-20k". */
function parseAbbreviatedAmount(amountText: string): number {
  const value = parseNumber(amountText);
  return Math.round(value < THOUSAND ? value * THOUSAND : value);
}

function isRentAmount(amount: number): boolean {
  return amount >= MIN_AMOUNT_KES && amount <= MAX_RENT_KES;
}
