import { NUMBER_WORDS } from './number-words.ts';
import { GAP } from './text-gap.ts';

const NUMBER = String.raw`(?:\d+(?:[.,]\d+)?|${NUMBER_WORDS})`;
const NOT_MONEY = String.raw`(?![.,]?\d| ?(?:k|thao|elfu|thousand|b|br|bed\w*)\b)`;
const MONTH = String.raw`(?:jan(?:uar[yi])?|feb(?:ruar[yi])?|mar(?:ch)?|machi|apr(?:ili?)?|may|mei|jun[ei]?|jul(?:y|ai)?|aug(?:ust)?|agosti|sep(?:t|tember|temba)?|o[ck]t(?:ober|oba)?|nov(?:ember|emba)?|de[cs](?:ember|emba)?)`;
const DAY = String.raw`(?:[12]?\d|3[01])(?:st|nd|rd|th)?`;
/** A rent is a multiple of 50, so none of these is a rent. */
const YEAR = String.raw`20[2-4]\d`;
const LIMIT = String.raw`(?:(?:from|by|within|under|max|about|less than|not more than|at (?:least|most)|up ?to|kuanzia|chini ya) )?`;

const UNIT = String.raw`min(?:ute)?s|minute|min(?= (?:walk|drive|from|to|away))|h(?:ou)?rs?|days?|weeks?|years?|yrs?|kms?|kilomet\w+|met(?:er|re)s?|mtrs?|sq\.? ?(?:ft|feet|m)|sqm|square \w+|acres?|lit(?:er|re)s?|ltr?s?`;
/** These follow only a small number, so that "8,000 toilet inside" keeps its rent. */
const COUNTED_NOUN = String.raw`months?|bath\w*|toilets?|floors?|cars?|people|persons?|adults?|kids?|children|students?|units?`;
const COUNT = String.raw`(?<!\d[,.])(?:\d{1,2}(?:\.5)?|${NUMBER_WORDS})`;
/** Nouns that precede their number, as Kiswahili units and English labels do. */
const LEADING_UNIT = String.raw`dakika|saa|siku|wiki|mi?w?ezi(?: wa)?|mwaka|miaka|tarehe|kilomita|mita|watu|watoto|gari|magari|ghorofa(?: ya)?|floor|phase|gate|block|plot|route|exit|house no\.?|number|namba|(?:family|familia) (?:of|ya)`;

/** A deposit in months goes with its label, which would otherwise claim the amount in "8k deposit 2 months". */
const MONTH_COUNT = String.raw`(?:${NUMBER} months?(?:'s?)?|m[wi]ezi ${NUMBER})`;

const MEASUREMENT_PATTERN = new RegExp(
  [
    String.raw`(?:\+?254|\b0)[ -]?[17]\d\d(?:[ -]?\d){6}\b`,
    String.raw`\b24 ?[/-] ?7\b`,
    String.raw`\b(?:deposit (?:of |ya )?${MONTH_COUNT}|${MONTH_COUNT} deposit)\b`,
    String.raw`\b${LIMIT}(?:${[
      String.raw`\d{1,2}[/.-]\d{1,2}[/.-](?:20)?\d\d`,
      String.raw`(?:(?:tarehe )?${DAY} (?:of )?)?${MONTH}(?: ${DAY}\b${NOT_MONEY})?(?:,? ${YEAR})?`,
      String.raw`(?:next|this|end(?: of(?: the)?)?) (?:week|month|year)|(?:mwisho|mwanzo) wa mwezi|mwezi (?:ujao|huu|wa (?:kwanza|pili))`,
      String.raw`\d{1,2}(?:st|nd|rd|th)(?: floor)?`,
      YEAR,
      String.raw`(?:\d{1,2} ?(?:-|to) ?)?(?:${NUMBER}[ -]?(?:${UNIT})|${COUNT}[ -]?(?:${COUNTED_NOUN}))(?: (?:walk|drive|away))?`,
      String.raw`\d{2,4} ?m(?= (?:from|to|off|away|walk|kutoka))`,
      String.raw`(?:${LEADING_UNIT}) (?:\d{1,3}|${NUMBER_WORDS})\b${NOT_MONEY}`,
    ].join('|')})\b`,
  ].join('|'),
  'gi',
);

/** Removes numbers that are neither money nor bedrooms: phone numbers, dates, distances, durations and counts. */
export function removeMeasurements(text: string): string {
  return text.replace(MEASUREMENT_PATTERN, GAP);
}
