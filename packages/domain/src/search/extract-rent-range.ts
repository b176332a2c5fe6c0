interface RentRange {
  min?: number;
  max?: number;
}

interface RentRangeExtraction extends RentRange {
  remainingText: string;
}

const THOUSAND = 1000;
/** The limits of a listing's rent. A number outside them is not read as an amount. */
const MIN_AMOUNT_KES = 1000;
const MAX_AMOUNT_KES = 1_000_000;

const CURRENCY = String.raw`(?:kshs?|kes|shs?|shillings?|bob)`;
/**
 * Matches "8,500", "10.000", "10 000", "8500" and "7.5". A space separates thousands only before a multiple of 50,
 * so that "Githurai 44 100k" is two numbers.
 */
const NUMBER = String.raw`\d{1,3}(?:[,.]\d{3})+|\d{1,3} \d[05]0(?!\d| ?k\b)|\d+(?:\.\d{1,2})?`;
/** Captures the number with its multiplier: "8,500" in "ksh 8,500/=", and "10k" in "10k bob". */
const AMOUNT = String.raw`(?:${CURRENCY}\.? ?)?((?:${NUMBER})(?: ?(?:k|thousand))?)(?: ?${CURRENCY})?\b(?: ?/[=-])?`;
const MAX_KEYWORD = String.raw`\b(?:under|below|max(?:imum)?|up ?to|less than|not? more than|not (?:above|over|exceeding)|at most|budget(?: of| is)?|chini ya)|<=?`;
const MIN_KEYWORD = String.raw`\b(?:(?:starting )?from|above|over|min(?:imum)?|more than|not? less than|at least|kuanzia)|>=?`;

const RANGE_PATTERNS = [
  new RegExp(String.raw`\b(?:between|btwn?) ${AMOUNT} ?(?:and|&) ?${AMOUNT}`, 'gi'),
  new RegExp(String.raw`\b${AMOUNT} ?(?:[-–—]|to|hadi) ?${AMOUNT}`, 'gi'),
];
const SINGLE_AMOUNT_PATTERN = new RegExp(
  String.raw`(?:(?:(${MAX_KEYWORD})|(${MIN_KEYWORD}))[.:]? ?|\b)${AMOUNT}( ?\+| (?:and|or) (?:above|more|over)\b)?`,
  'gi',
);

/** Removes rent amounts from `text`, whose words must be separated by single spaces. A lone amount is `max`. */
export function extractRentRange(text: string): RentRangeExtraction {
  const range: RentRange = {};
  let remainingText = text;

  for (const [matchedText, from = '', to = ''] of RANGE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])) {
    const min = parseAbbreviatedAmount(from);
    const max = parseAbbreviatedAmount(to);
    // In "Githurai 44 - 10k" the first number belongs to the name.
    const startsWithNameNumber = min > max && !isRentAmount(parseAmount(from));
    if (isRentAmount(min) && isRentAmount(max) && !startsWithNameNumber) {
      range.min = min;
      range.max = max;
      remainingText = remainingText.replace(matchedText, ' ');
    }
  }

  for (const match of [...remainingText.matchAll(SINGLE_AMOUNT_PATTERN)]) {
    const [matchedText, maxKeyword, minKeyword, amountText = '', minSuffix] = match;
    const amount = maxKeyword || minKeyword ? parseAbbreviatedAmount(amountText) : parseAmount(amountText);
    if (isRentAmount(amount)) {
      range[minKeyword || minSuffix ? 'min' : 'max'] = amount;
      remainingText = remainingText.replace(matchedText, ' ');
    }
  }

  return { ...sortBounds(range), remainingText };
}

function parseAmount(amountText: string): number {
  const value = Number.parseFloat(amountText.replace(/[,. ](?=\d{3})/g, ''));
  return Math.round(/k|thousand/i.test(amountText) ? value * THOUSAND : value);
}

/** Reads a small number as thousands, as in "under 15" and the lower bound of "15-20k". */
function parseAbbreviatedAmount(amountText: string): number {
  const amount = parseAmount(amountText);
  return amount < THOUSAND ? parseAmount(`${amountText}k`) : amount;
}

function isRentAmount(amount: number): boolean {
  return amount >= MIN_AMOUNT_KES && amount <= MAX_AMOUNT_KES;
}

function sortBounds(range: RentRange): RentRange {
  const { min, max } = range;
  return min !== undefined && max !== undefined && min > max ? { min: max, max: min } : range;
}
