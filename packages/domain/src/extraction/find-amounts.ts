import { isAreaLabelOrAlias } from '../gazetteer/areas.ts';
import { correctAreaWord } from '../gazetteer/correct-area-word.ts';
import { NUMBER_WORDS, parseNumber, UNIT_WORD } from './number-words.ts';

/** A number, or a range of two, that may be an amount of money. */
export interface AmountSpan {
  startIndex: number;
  endIndex: number;
  /** Two values for a range. A number without a multiplier is as typed: 15 in "15-20k". */
  values: number[];
  /** True if a currency or a multiplier marks it as money. */
  isMarked: boolean;
  /** True if "per month" or the like follows it. */
  isMonthly: boolean;
}

const CURRENCY = String.raw`(?:kshs?|kes|shs?|shillings?|shilingi|bob)`;
/**
 * Matches "8,500", "10.000", "10 000", "8500" and "7.5". A space separates thousands only before a multiple of 50,
 * so that "Githurai 44 100k" is two numbers.
 */
const DIGITS = String.raw`\d{1,3}(?:[,.]\d{3})+(?:\.00)?|\d{1,3} \d[05]0(?!\d| ?k\b)|\d+(?:\.\d{1,2}|,\d(?= ?k))?`;
const NUMBER = `(?:${DIGITS}|${NUMBER_WORDS})`;
/** Kiswahili and Sheng multipliers stand on either side of their number: "elfu sita", "6 thao". */
const LOCAL_MULTIPLIER = '[ae]lfu|thao|ngiri|laki';
const MULTIPLIER = String.raw`k(?!sh|es)|thousand|grand|m|million|(?:${LOCAL_MULTIPLIER})(?! ${NUMBER}\b)`;
const REMAINDER = String.raw`(?: (?:na |and )?(?:(nusu)|(?:mia|soo) (${UNIT_WORD}|\d)|(${UNIT_WORD}) hundred))?`;
const PER_MONTH = String.raw`(?: ?(?:/ ?|per |a |kwa |kila )(?:month|mo|m|mwezi)\b| ?/?p\.?m\b| monthly\b)`;

const AMOUNT_PATTERN = new RegExp(
  String.raw`\b(${CURRENCY}\.? ?)?(?:(${LOCAL_MULTIPLIER}) ?(${NUMBER})|(${NUMBER})(?: ?(${MULTIPLIER}))?)${REMAINDER}( ?${CURRENCY}\b| ?/[=-])?(?:(${PER_MONTH})|(?!\w))`,
  'gi',
);
const RANGE_CONNECTOR_PATTERN = /^ ?(?:[-–—~/]|to|or|hadi|mpaka|ama|au) ?$/i;
const BETWEEN_PATTERN = /\b(?:between|btwn?|kati ya) $/i;
const AND_PATTERN = /^ ?(?:and|&|na|n) ?$/i;

/** Lists the numbers of `text` in order, except those in an area's name. Joins the two ends of a range. */
export function findAmounts(text: string): AmountSpan[] {
  const spans: AmountSpan[] = [];
  for (const span of [...text.matchAll(AMOUNT_PATTERN)].map(parseSpan)) {
    if (!span.isMarked && isInsideAreaName(text, span)) continue;
    const previousSpan = spans[spans.length - 1];
    if (previousSpan && isRange(text, previousSpan, span)) {
      previousSpan.endIndex = span.endIndex;
      previousSpan.values.push(...span.values);
      previousSpan.isMarked ||= span.isMarked;
      previousSpan.isMonthly ||= span.isMonthly;
    } else {
      spans.push(span);
    }
  }
  return spans;
}

function parseSpan(match: RegExpExecArray): AmountSpan {
  const [phrase, prefix, leadingMultiplier, trailingNumber, leadingNumber, trailingMultiplier, ...rest] = match;
  const [half, swahiliHundreds, englishHundreds, suffix, perMonth] = rest;
  const multiplier = parseMultiplier(leadingMultiplier ?? trailingMultiplier);
  const count = parseNumber(leadingNumber ?? trailingNumber ?? '0') + (half ? 0.5 : 0);
  const value = count * multiplier + 100 * parseNumber(swahiliHundreds ?? englishHundreds ?? '0');
  return {
    startIndex: match.index,
    endIndex: match.index + phrase.length,
    values: [value],
    isMarked: multiplier > 1 || (prefix ?? suffix ?? perMonth) !== undefined,
    isMonthly: perMonth !== undefined,
  };
}

function parseMultiplier(word: string | undefined): number {
  if (word === undefined) return 1;
  if (/^m/i.test(word)) return 1_000_000;
  return /^laki/i.test(word) ? 100_000 : 1000;
}

function isRange(text: string, first: AmountSpan, second: AmountSpan): boolean {
  if (first.values.length > 1) return false;
  const connector = text.slice(first.endIndex, second.startIndex);
  return (
    RANGE_CONNECTOR_PATTERN.test(connector) ||
    (AND_PATTERN.test(connector) && BETWEEN_PATTERN.test(text.slice(0, first.startIndex)))
  );
}

/** True for "44" in "Githurai 44 - 10k", and in "githu 44", which shortens that name. */
function isInsideAreaName(text: string, { startIndex, endIndex }: AmountSpan): boolean {
  const previousWord = /([a-z']+) ?$/i.exec(text.slice(0, startIndex))?.[1];
  if (previousWord === undefined) return false;
  const number = text.slice(startIndex, endIndex);
  return isAreaLabelOrAlias(`${correctAreaWord(previousWord) ?? previousWord} ${number}`);
}
