import { findLeadingLabel, findTrailingLabel, type AmountRole } from '../extraction/amount-labels.ts';
import type { AmountSpan } from '../extraction/find-amounts.ts';

/** An amount with the text on both sides of it, as far as the next amount. */
export interface AmountContext extends AmountSpan {
  textBefore: string;
  textAfter: string;
}

/** "Water" and "parking" beside a larger amount are amenities: "ample parking 12k". */
const MAX_UTILITY_KES = 4000;
const UTILITY_ROLES: AmountRole[] = ['water', 'garbage', 'otherUtility'];
const PER_UNIT_PATTERN = /^ ?(?:\/ ?|per |a |kwa |kila )(?:unit|m3|jerr|mtungi)/i;
/** Words between a label and its amount. */
const FILLER_PATTERN =
  /\([^)]*\)|\b(?:(?:per|a|kwa|kila) (?:month|mwezi)|only|just|payable|now|from|starting|starts|refundable|rates?|goes for|going for)\b|[–—~.(]/gi;
/** In "inclusive of service charge 50k", the label does not name the amount. */
const INCLUDED_PATTERN = /\b(?:inc(?:l\w*)?|pamoja na)\b[^,;]*$/i;

/**
 * Returns the role that a label gives each of one sentence's `amounts`. A label between two amounts belongs to the
 * second ("7k water 500"), unless the run starts with an amount and ends with a label ("9k rent 18k deposit").
 */
export function listLabelRoles(amounts: AmountContext[]): (AmountRole | undefined)[] {
  return splitRuns(amounts).flatMap((run) => {
    const leadingRoles = run.map((amount) => filterRole(findLeadingRole(amount.textBefore), amount));
    const trailingRoles = run.map((amount) => filterRole(findTrailingLabel(amount.textAfter)?.role, amount));
    return leadingRoles[0] === undefined && trailingRoles.at(-1) !== undefined ? trailingRoles : leadingRoles;
  });
}

/** Splits `amounts` into runs in which nothing but a label separates each amount from the next. */
function splitRuns(amounts: AmountContext[]): AmountContext[][] {
  const runs: AmountContext[][] = [];
  for (const amount of amounts) {
    const label = findTrailingLabel(amount.textBefore);
    const isLabelShared =
      label !== undefined && /^[ :=@-]*(?:(?:of|is|ya|ni) )?$/.test(amount.textBefore.slice(label.length));
    const lastRun = runs.at(-1);
    if (lastRun && isLabelShared) lastRun.push(amount);
    else runs.push([amount]);
  }
  return runs;
}

function findLeadingRole(textBefore: string): AmountRole | undefined {
  const role = findLeadingLabel(textBefore.replace(FILLER_PATTERN, ' ').replace(/ +/g, ' '))?.role;
  return role === 'serviceCharge' && INCLUDED_PATTERN.test(textBefore) ? undefined : role;
}

function filterRole(role: AmountRole | undefined, { values, textAfter }: AmountContext): AmountRole | undefined {
  if (!role || !UTILITY_ROLES.includes(role)) return role;
  if (Math.max(...values) > MAX_UTILITY_KES) return undefined;
  return PER_UNIT_PATTERN.test(textAfter) ? 'other' : role;
}
