import type { AmountRole } from '../extraction/amount-labels.ts';
import { findAmounts, type AmountSpan } from '../extraction/find-amounts.ts';
import { removeMeasurements } from '../extraction/remove-measurements.ts';
import { GAP } from '../extraction/text-gap.ts';
import { listLabelRoles, type AmountContext } from './assign-labels.ts';
import { listSizes, type UnitSize } from './read-sizes.ts';

export interface Price {
  /** `unlabelled` may be the rent, if nothing else is. */
  role: AmountRole | 'unlabelled';
  /** Undefined for a range. */
  kes: number | undefined;
  /** The size that the text named last. */
  size: UnitSize | undefined;
}

const MIN_PRICE_KES = 50;
const MIN_BARE_RENT_KES = 1500;

const NOT_SHILLINGS_PATTERN =
  /(?:[$€£]|\b(?:usd|eur))[ .:$]*\d[\d,.]*k?|\b\d[\d,.]*k? ?(?:[$€£](?! ?\d)|(?:usd|dollars?|euros?)\b)|\b\d+ ?%|\b0\.\d+ ?m\b|\b4k (?:smart|tv|uhd)|\b\d+ ?(?:x|by) ?\d+/gi;
const LIST_OF_AMOUNTS_PATTERN = /(?<=\d{3}),(?=\d{4}|\d+,\d{3}(?!,))/g;
const MONTHLY_PATTERN = /\b(?:monthly|(?:per|kwa|kila) (?:month|mwezi)|rent(?:al|ing|s)?|kodi)\b[^,;]{0,20}$/i;
const PERIOD = String.raw`night|day|24 ?h\w*|week|year|annum|quarter|semester|sem|term|person|head|sq\w*|cubic|siku|usiku|wiki|mwaka`;
const PERIOD_ADJECTIVE = 'daily?|nightly|weekly|yearly|annual(?:ly)?|quarterly';
const OTHER_PERIOD_AFTER_PATTERN = new RegExp(
  String.raw`^ ?(?:(?:/ ?|(?:per|a|kwa|kila) )(?:${PERIOD})\b|(?:${PERIOD_ADJECTIVE})\b(?! (?:water|clean))|p\.?a\b)`,
  'i',
);
const OTHER_PERIOD_BEFORE_PATTERN = new RegExp(
  String.raw`\b(?:(?<!water )(?:${PERIOD_ADJECTIVE})|(?:per|kwa) (?:${PERIOD})|short (?:stays?|term))(?: (?:rates?|rent|price|charges?|is|at|from|of|ni))*\W*$`,
  'i',
);
/** A sum, a former price, a discount or a capacity. */
const NOT_A_PRICE_PATTERN =
  /\b(?:total|jumla|to move in|was|down from|reduced from|ilikuwa|instead of|save|discount|(?:rent|kodi) ?(?:and|na|plus|[+&]) ?deposit|deposit ?(?:and|na|plus|[+&]) ?(?:rent|kodi)|tanks?|storage|capacity|size|box|ref|code|lease|legal|agreement|cleaning|penalty)(?: (?:fees?|of|is|ni|no|cost|amount))*\W*$/i;
const UNKNOWN_FEE_PATTERN = /\b(?:fees?|(?<!\b(?:no|bila|hakuna) )agent|ada|bills?|goodwill)\W*$/i;
const BARE_AMOUNT_END_PATTERN =
  /^ ?(?:$|[^a-z ]|(?:only|tu|no|bila|neg\w*|ono|inc\w*|excl\w*|plus|and|na|with|in|at|for|near|deposit|water|maji|choo|toilet)\b)/i;

/** Lists the amounts of money in `sentences`, each with what it pays for. */
export function listPrices(sentences: string[]): Price[] {
  const prices: Price[] = [];
  let size: UnitSize | undefined;

  for (const sentence of sentences) {
    const amounts = listAmounts(sentence);
    const labelRoles = listLabelRoles(amounts);
    // "7k for a bedsitter, 12k for a one bedroom"
    const isPriceFirst = listSizes(amounts[0]?.textBefore ?? '').length === 0;
    for (const [index, amount] of amounts.entries()) {
      const role = readRole(amount, labelRoles[index], index === 0);
      size = updateSize(size, isPriceFirst ? amount.textAfter : amount.textBefore);
      if (role) prices.push({ role, kes: readKes(amount), size });
    }
    if (amounts.length === 0) size = updateSize(size, sentence);
  }
  return prices;
}

function updateSize(previousSize: UnitSize | undefined, text: string): UnitSize | undefined {
  const sizes = listSizes(text);
  if (sizes.length === 0) return previousSize;
  // In "Bedsitters and 1 bedrooms: bedsitter 7k", the last clause has the price.
  const lastSizes = sizes.length === 1 ? sizes : listSizes(text.split(/[,:;] (?=.*[a-z]{2})/i).pop() ?? '');
  return lastSizes.length === 1 ? lastSizes[0] : undefined;
}

function listAmounts(sentence: string): AmountContext[] {
  const text = removeMeasurements(sentence.replace(NOT_SHILLINGS_PATTERN, GAP))
    .replace(LIST_OF_AMOUNTS_PATTERN, ', ')
    .replace(/\b(kshs?|kes|shs?)[.:; -]+(?=\d)/gi, '$1 ');
  const spans = findAmounts(text).filter(({ values }) => Math.max(...values) >= MIN_PRICE_KES);
  return spans.map((span, index) => ({
    ...span,
    textBefore: text.slice(spans[index - 1]?.endIndex ?? 0, span.startIndex),
    textAfter: text.slice(span.endIndex, spans[index + 1]?.startIndex),
  }));
}

/** In "vyumba viwili - 15k" and "Phase 2 - 15k" the first number is too small to start a range, unlike in "12-15k". */
function readKes({ values }: AmountSpan): number | undefined {
  const [first = 0, last] = values;
  if (last === undefined) return Math.round(first);
  return first * 1000 < last / 2 ? Math.round(last) : undefined;
}

/** Returns undefined for a number that is not money. */
function readRole(
  amount: AmountContext,
  labelRole: AmountRole | undefined,
  isFirstAmount: boolean,
): Price['role'] | undefined {
  const { textBefore, textAfter, isMonthly, isMarked } = amount;
  const isPeriodOfPrevious = !isFirstAmount && OTHER_PERIOD_AFTER_PATTERN.test(textBefore);
  if (OTHER_PERIOD_AFTER_PATTERN.test(textAfter) || NOT_A_PRICE_PATTERN.test(textBefore)) return 'other';
  if (!isMonthly && !isPeriodOfPrevious && OTHER_PERIOD_BEFORE_PATTERN.test(textBefore)) return 'other';
  if (labelRole && labelRole !== 'rent' && labelRole !== 'nightlyRate') return labelRole;
  if (!labelRole && UNKNOWN_FEE_PATTERN.test(textBefore)) return 'other';

  const kes = Math.max(...amount.values);
  const isRound = kes >= MIN_BARE_RENT_KES && kes % MIN_PRICE_KES === 0;
  if (isMonthly || ((isMarked || isRound) && MONTHLY_PATTERN.test(textBefore))) return 'rent';
  const countsNoNoun = BARE_AMOUNT_END_PATTERN.test(textAfter) || listSizes(textBefore).length > 0;
  return labelRole === 'rent' || isMarked || (isRound && countsNoNoun) ? 'unlabelled' : undefined;
}
