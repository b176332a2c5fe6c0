import { AGENT_FEE_LABEL } from '../extraction/amount-labels.ts';
import { parseNumber, UNIT_WORD } from '../extraction/number-words.ts';
import { MAX_RENT_KES, MIN_RENT_KES } from '../listings/listing-input-schema.ts';
import { findUniqueValue } from './advert-text.ts';
import type { Price } from './read-prices.ts';

export interface AdvertCosts {
  rentKes?: number;
  monthlyChargesKes?: number;
  /** The rent deposit and any utility deposits. */
  depositKes?: number;
  agentFeeKes?: number;
}

/** What an advert says about its costs, apart from amounts. */
export interface CostTerms {
  depositMonthCount: number | undefined;
  agentFeeMonthCount: number | undefined;
  /** An amount without a label that is outside this range is not the rent. */
  unlabelledRentRange: { minKes: number; maxKes: number };
}

/** A smaller price in an advert for short stays is probably for a night. */
const MIN_SHORT_STAY_RENT_KES = 25_000;
const MONTHLY_CHARGE_ROLES: Price['role'][] = ['serviceCharge', 'water', 'garbage', 'otherUtility'];
const SHORT_STAY_PATTERN = /\b(?:air ?bnb|bnb|short[ -](?:stays?|term)|per night|holiday home|staycation)\b/i;
const SALE_PATTERN = /\b(?:for sale|on sale|selling|off[ -]plan|inauzwa|zinauzwa)\b/i;
const RENTAL_PATTERN = /\b(?:to[ -]?let|rent\w*|kodi|kukodi\w*|kupangisha)\b/i;

const COUNT = String.raw`(?:\d(?:\.5)?|${UNIT_WORD}|half(?: a)?|a)`;
const MONTHS = String.raw`(?:\b(${COUNT})(?: ?\(\d\))?[ -]?(?:months?|mths?|mo)\b(?:'s?)?|\bm[wi]ezi (${COUNT})\b)`;
const LINK = String.raw`(?:[ :=(-]|\b(?:of|is|ya|ni|wa|required|equal to|equivalent to)\b)*`;
const NONE = String.raw`\b(?:no|zero|without|bila|hakuna|haina)`;
const DEPOSIT = String.raw`(?<!(?:water|electricity) )\b(?:(?:rent(?:al)?|security|refundable) )?(?:deposit|depo|dep|amana)\b(?! (?:ya|for) (?:maji|water|stima))`;
const DEPOSIT_PATTERNS = createMonthPatterns(DEPOSIT);
const AGENT_FEE_PATTERNS = createMonthPatterns(String.raw`\b(?:${AGENT_FEE_LABEL})`);

interface MonthPatterns {
  none: RegExp;
  sameAsRent: RegExp;
  percent: RegExp;
  monthsAfter: RegExp;
  monthsBefore: RegExp;
}

function createMonthPatterns(label: string): MonthPatterns {
  return {
    none: new RegExp(String.raw`${NONE} ${label}|${label}${LINK}(?:none|free|nil|hakuna)\b(?! [a-z])`, 'i'),
    sameAsRent: new RegExp(String.raw`${label}${LINK}(?:(?:the )?same(?! day)|equal to (?:the )?rent|sawa na)`, 'i'),
    percent: new RegExp(String.raw`${label}${LINK}(\d{1,3}) ?%(?! of (?:the )?(?:annual|year))`, 'i'),
    monthsAfter: new RegExp(`${label}${LINK}${MONTHS}`, 'i'),
    monthsBefore: new RegExp(`${MONTHS} (?:rent as |as )?${label}`, 'i'),
  };
}

export function readCostTerms(sentences: string[]): CostTerms {
  const hasMatch = (pattern: RegExp): boolean => sentences.some((sentence) => pattern.test(sentence));
  return {
    depositMonthCount: findUniqueValue(sentences.map((sentence) => readMonthCount(sentence, DEPOSIT_PATTERNS))),
    agentFeeMonthCount: findUniqueValue(sentences.map((sentence) => readMonthCount(sentence, AGENT_FEE_PATTERNS))),
    unlabelledRentRange: {
      minKes: hasMatch(SHORT_STAY_PATTERN) ? MIN_SHORT_STAY_RENT_KES : MIN_RENT_KES,
      maxKes: hasMatch(SALE_PATTERN) && !hasMatch(RENTAL_PATTERN) ? 0 : MAX_RENT_KES,
    },
  };
}

function readMonthCount(sentence: string, patterns: MonthPatterns): number | undefined {
  if (patterns.none.test(sentence)) return 0;
  if (patterns.sameAsRent.test(sentence)) return 1;
  const percent = patterns.percent.exec(sentence)?.[1];
  if (percent) return Number(percent) / 100;

  const match = patterns.monthsBefore.exec(sentence) ?? patterns.monthsAfter.exec(sentence);
  const count = (match?.[1] ?? match?.[2])?.toLowerCase();
  if (count === undefined) return undefined;
  if (count.startsWith('half')) return 0.5;
  return count === 'a' ? 1 : parseNumber(count);
}

/** The prices that can be a rent. A range, which has no `kes`, stays, so that it makes the rent uncertain. */
export function listRents(prices: Price[], { unlabelledRentRange }: CostTerms): Price[] {
  return prices.filter(({ role, kes }) => {
    const { minKes, maxKes } = role === 'rent' ? { minKes: MIN_RENT_KES, maxKes: MAX_RENT_KES } : unlabelledRentRange;
    return (role === 'rent' || role === 'unlabelled') && (kes === undefined || (kes >= minKes && kes <= maxKes));
  });
}

/** `prices` are those of one home. */
export function calculateCosts(prices: Price[], terms: CostTerms): AdvertCosts {
  const rents = listRents(prices, terms);
  const rentKes = findUniqueKes(rents, rents.some(({ role }) => role === 'rent') ? 'rent' : 'unlabelled');
  const rentDepositKes = findUniqueKes(prices, 'deposit') ?? multiplyRent(rentKes, terms.depositMonthCount);
  return {
    rentKes,
    monthlyChargesKes: sumKes(prices, MONTHLY_CHARGE_ROLES),
    depositKes: rentDepositKes === undefined ? undefined : rentDepositKes + (sumKes(prices, ['utilityDeposit']) ?? 0),
    agentFeeKes: findUniqueKes(prices, 'agentFee') ?? multiplyRent(rentKes, terms.agentFeeMonthCount),
  };
}

function findUniqueKes(prices: Price[], role: Price['role']): number | undefined {
  const amountsKes = prices.filter((price) => price.role === role).map(({ kes }) => kes);
  return amountsKes.includes(undefined) ? undefined : findUniqueValue(amountsKes);
}

/** An advert that repeats a service charge has one, but each utility has its own deposit. */
function sumKes(prices: Price[], roles: Price['role'][]): number | undefined {
  const amountsKes = roles.flatMap((role) => {
    const pricesOfRole = prices.filter((price) => price.role === role);
    const canRepeat = role === 'utilityDeposit' || role === 'otherUtility';
    return canRepeat || pricesOfRole.length === 0 ? pricesOfRole.map(({ kes }) => kes) : [findUniqueKes(prices, role)];
  });
  if (amountsKes.length === 0 || amountsKes.includes(undefined)) return undefined;
  return amountsKes.reduce<number>((totalKes, kes = 0) => totalKes + kes, 0);
}

function multiplyRent(rentKes: number | undefined, monthCount: number | undefined): number | undefined {
  if (monthCount === 0) return 0;
  return rentKes === undefined || monthCount === undefined ? undefined : Math.round(rentKes * monthCount);
}
