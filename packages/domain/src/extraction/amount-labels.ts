export type AmountRole =
  | 'rent'
  | 'deposit'
  | 'utilityDeposit'
  | 'serviceCharge'
  | 'water'
  | 'garbage'
  | 'otherUtility'
  | 'agentFee'
  | 'salePrice'
  | 'nightlyRate'
  | 'other';

export interface AmountLabel {
  role: AmountRole;
  /** The number of characters that the label and its linking words take. */
  length: number;
}

/** Pattern source. */
export const AGENT_FEE_LABEL =
  "(?:agent|agency|finder|broker)(?:['’]?s)? (?:fees?|commission|charges?)|commission|(?:ada|pesa|fee) ya (?:agent|wakala|broker)";
const DEPOSIT = '(?:deposit[ios]?|depo|dep|amana)';
const UTILITY = '(?:water|maji|electricity|power|stima|tokens?|met(?:er|re)|utilit(?:y|ies))';

const ROLE_LABELS: [AmountRole, string][] = [
  ['utilityDeposit', `${UTILITY} ${DEPOSIT}|${DEPOSIT} (?:ya|for) ${UTILITY}`],
  ['deposit', `(?:(?:rent|security) )?${DEPOSIT}`],
  ['serviceCharge', '(?<!and )service(?: (?:charges?|fees?))?|s/c'],
  ['water', '(?:water|maji)(?: bills?)?'],
  ['garbage', '(?:garbage|trash|taka(?:taka)?)(?: collection| fees?)?'],
  ['otherUtility', '(?:electricity|stima|tokens?|wi-?fi|internet|parking|security)(?: bills?| fees?)?|bills'],
  ['agentFee', AGENT_FEE_LABEL],
  ['other', '(?:viewing|booking|registration)(?: fees?| charges?)?|(?:ada ya )?ku(?:ona|view)(?: nyumba)?'],
  ['salePrice', 'sale price|selling(?: price)?|for sale'],
  ['nightlyRate', '(?:per|a) (?:night|day)|nightly|kwa (?:siku|usiku)'],
  ['other', 'salary|income|earn(?:ing|s)?|mshahara|fare|nauli|transport'],
  ['rent', 'rent|kodi|budget|bajeti|bei|price'],
];

const LINK = String.raw`(?:[ :=@-]|\b(?:of|is|at|about|around|ya|ni|wa|iwe)\b)*`;
/** In "8k water included" and "8k deposit negotiable", the label starts a new clause. */
const NEW_CLAUSE = String.raw`(?! (?:incl\w*|free|negotiable|available|required|ndani|iwe|iko))`;

const LABEL_PATTERNS = ROLE_LABELS.map(([role, label]) => ({
  role,
  leadingPattern: new RegExp(String.raw`\b(no |without |bila )?(?:${label})${LINK}$`, 'i'),
  trailingPattern: new RegExp(String.raw`^ ?(?:(?:for|as|ya|za) )?(?:${label})\b${NEW_CLAUSE}`, 'i'),
}));

/** Reads the label that ends `textBefore`. A negated one, as in "no deposit 8k", labels nothing. */
export function findLeadingLabel(textBefore: string): AmountLabel | undefined {
  for (const { role, leadingPattern } of LABEL_PATTERNS) {
    const match = leadingPattern.exec(textBefore);
    if (match) return { role: match[1] ? 'rent' : role, length: match[0].length };
  }
  return undefined;
}

/** Reads the label that starts `textAfter`. */
export function findTrailingLabel(textAfter: string): AmountLabel | undefined {
  for (const { role, trailingPattern } of LABEL_PATTERNS) {
    const match = trailingPattern.exec(textAfter);
    if (match) return { role, length: match[0].length };
  }
  return undefined;
}
