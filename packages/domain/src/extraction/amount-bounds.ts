export type AmountBound = 'exact' | 'min' | 'max';

export interface BoundPhrase {
  bound: AmountBound;
  /** The number of characters that the phrase takes. */
  length: number;
}

/** "not", "can't go", and Kiswahili negative verbs such as "isiwe" and "siwezi lipa". */
const NEGATION = String.raw`(?:not?|nothing|never|cannot|\w+n['’]t|cant|dont|(?:[iy]a?|[kvz]i)?si(?:o|we|yo|wezi|taki|na)?)(?: (?:be|go(?:ing)?|pay(?:ing)?|spend|afford|want|anything|(?:ku)?lipa|ya))*`;
const VERB_PREFIX = '(?:ku|[a-z]{1,2}(?:si|na)(?:[yz]o)?)';
const ABOVE = String.raw`above|over|beyond|past|(?:more|higher) than|exceed(?:ing|s)?|zaidi ya|juu ya|${VERB_PREFIX}(?:zidi|pit[ae]|vuk[ae])`;
const BELOW = String.raw`under|below|(?:less|lower|cheaper) than|chini ya|${VERB_PREFIX}pungu[ae]`;
const MIN = String.raw`(?:starting |ranging )?from|starting(?: at)?|min(?:imum)?|at ?least|kuanzia|kutoka|angalau`;
const MAX = String.raw`max(?:imum)?|up ?to|at most|within|hadi|mpaka|mwisho|between|btwn?|kati ya`;

const LEADING_PATTERN = new RegExp(
  String.raw`(?:\b(${NEGATION} )?(?:(${ABOVE})|(${BELOW}))|(\b(?:${MIN})|>=?)|\b(?:${MAX})|<=?)(?: of)?[.:]? ?$`,
  'i',
);
/** The negative infix of "isizidi" and "isiyopungua". */
const NEGATED_VERB_PATTERN = /^[a-z]{0,3}si/i;
const TRAILING_MIN_PATTERN =
  /^(?:\+(?!\w)| (?:and|or) (?:above|more|over|up)\b(?! than)| upwards?\b| min(?:imum)?\b| (?:na|au|ama) (?:zaidi|kuendelea)\b| kwenda juu\b)/i;
const TRAILING_MAX_PATTERN =
  /^ (?:(?:and|or) (?:below|less|under)|max(?:imum)?|tops|(?:kwenda|kurudi|na|au|ama) chini|kushuka)\b/i;

/** Reads the comparison that ends `textBefore`. A negation reverses it: "not above" is a maximum. */
export function findLeadingBound(textBefore: string): BoundPhrase | undefined {
  const match = LEADING_PATTERN.exec(textBefore);
  if (!match) return undefined;
  const [{ length }, negation, above, below, min] = match;
  const comparison = above ?? below;
  if (comparison === undefined) return { bound: min ? 'min' : 'max', length };

  const isNegated = negation !== undefined || NEGATED_VERB_PATTERN.test(comparison);
  const isMin = isNegated ? below !== undefined : above !== undefined;
  return { bound: isMin ? 'min' : 'max', length };
}

/** Reads the comparison that starts `textAfter`, as in "20k+" and "10k kwenda chini". */
export function findTrailingBound(textAfter: string): BoundPhrase | undefined {
  const minMatch = TRAILING_MIN_PATTERN.exec(textAfter);
  if (minMatch) return { bound: 'min', length: minMatch[0].length };
  const maxMatch = TRAILING_MAX_PATTERN.exec(textAfter);
  return maxMatch ? { bound: 'max', length: maxMatch[0].length } : undefined;
}
