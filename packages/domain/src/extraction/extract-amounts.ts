import { isAreaLabelOrAlias } from '../gazetteer/areas.ts';
import { findLeadingBound, findTrailingBound, type AmountBound } from './amount-bounds.ts';
import { findLeadingLabel, findTrailingLabel, type AmountLabel, type AmountRole } from './amount-labels.ts';
import { findAmounts, type AmountSpan } from './find-amounts.ts';
import { GAP } from './text-gap.ts';

export interface Amount {
  /** `rent` unless a label says otherwise. */
  role: AmountRole;
  kes: number;
  /** A range gives two amounts, a `min` and a `max`. */
  bound: AmountBound;
}

export interface AmountExtraction {
  amounts: Amount[];
  remainingText: string;
}

const THOUSAND = 1000;
/** A rent or deposit below this is in thousands: "under 12". */
const MAX_ABBREVIATED_VALUE = 300;
/** A smaller bare number is more likely a bedroom count that is still being typed. */
const MIN_BARE_VALUE = 3;
const MAX_BARE_VALUE = 1_000_000;
const UTILITY_ROLES: AmountRole[] = ['water', 'otherUtility'];

/**
 * Removes amounts of money from `text`, with their labels and comparisons. Call `removeMeasurements` and
 * `extractBedrooms` first, so that their numbers are gone.
 */
export function extractAmounts(text: string): AmountExtraction {
  const spans = findAmounts(text);
  const amounts: Amount[] = [];
  let remainingText = text;

  // From right to left, so that "deposit" in "rent 8k deposit 4k" is gone before 8k looks for a trailing label.
  for (const span of [...spans].reverse()) {
    const textBefore = remainingText.slice(0, span.startIndex);
    const textAfter = remainingText.slice(span.endIndex);
    const leadingBound = findLeadingBound(textBefore);
    const trailingBound = leadingBound ? undefined : findTrailingBound(textAfter);
    const startIndex = span.startIndex - (leadingBound?.length ?? 0);
    const endIndex = span.endIndex + (trailingBound?.length ?? 0);

    const leadingLabel = filterLabel(findLeadingLabel(remainingText.slice(0, startIndex)), span, spans);
    const isLabelledFirst = leadingLabel !== undefined && span === spans[0];
    const trailingLabel = isLabelledFirst
      ? undefined
      : filterLabel(findTrailingLabel(remainingText.slice(endIndex)), span, spans);
    const label = trailingLabel ?? leadingLabel;

    const hasMoneyMarker = span.isMarked || span.values.length > 1 || (leadingBound ?? label) !== undefined;
    if (!hasMoneyMarker && !isBareAmount(remainingText, span, spans)) continue;

    amounts.unshift(...toAmounts(span, label?.role ?? 'rent', (leadingBound ?? trailingBound)?.bound ?? 'exact'));
    remainingText = trailingLabel
      ? remainingText.slice(0, startIndex) + GAP + remainingText.slice(endIndex + trailingLabel.length)
      : remainingText.slice(0, startIndex - (leadingLabel?.length ?? 0)) + GAP + remainingText.slice(endIndex);
  }
  return { amounts, remainingText };
}

/** "Water" and "parking" also name amenities, so they label an amount only beside a larger one: "8k, water 500". */
function filterLabel(label: AmountLabel | undefined, span: AmountSpan, spans: AmountSpan[]): AmountLabel | undefined {
  if (!label || !UTILITY_ROLES.includes(label.role)) return label;
  return spans.some((other) => Math.max(...other.values) > 2 * Math.max(...span.values)) ? label : undefined;
}

/** True for "8500", and for "10" in "bedsitter ruaka 10", where it is the only number and counts no noun. */
function isBareAmount(text: string, span: AmountSpan, spans: AmountSpan[]): boolean {
  const [value = 0] = span.values;
  if (value >= THOUSAND) return value <= MAX_BARE_VALUE;

  const nextWord = /^ ?([a-z']+)/i.exec(text.slice(span.endIndex))?.[1];
  return (
    spans.length === 1 &&
    span.startIndex > 0 &&
    /\d/.test(text.charAt(span.startIndex)) &&
    value >= MIN_BARE_VALUE &&
    value <= MAX_ABBREVIATED_VALUE &&
    (nextWord === undefined || isAreaLabelOrAlias(nextWord))
  );
}

function toAmounts({ values }: AmountSpan, role: AmountRole, bound: AmountBound): Amount[] {
  const canAbbreviate = role === 'rent' || role === 'deposit';
  const amountsKes = values.map((value) =>
    Math.round(canAbbreviate && value <= MAX_ABBREVIATED_VALUE ? value * THOUSAND : value),
  );
  if (amountsKes.length === 1) return amountsKes.map((kes) => ({ role, kes, bound }));
  return [
    { role, kes: Math.min(...amountsKes), bound: 'min' },
    { role, kes: Math.max(...amountsKes), bound: 'max' },
  ];
}
