import { isGrammarWord } from '../extraction/grammar-words.ts';
import { isAreaLabelOrAlias } from '../gazetteer/areas.ts';
import type { ContactRole } from '../listings/listing-enums.ts';
import { normalizePhone } from '../phones/phone-number.ts';

export interface AdvertContact {
  /** In E.164 form. */
  phone: string;
  name?: string;
  role?: ContactRole;
}

export interface ContactExtraction {
  contacts: AdvertContact[];
  remainingText: string;
}

const ROLE_WORDS: [ContactRole, string][] = [
  ['caretaker', 'care ?taker|keateka|msimamizi|mtunzaji'],
  ['landlord', 'land ?lord|land ?lady|owner|mwenye ?nyumba|mwenyewe|mmiliki'],
  ['agent', 'agent|agency|wakala|broker|dalali'],
];
const ROLE = ROLE_WORDS.map(([, words]) => words).join('|');
const ROLE_PATTERNS = ROLE_WORDS.map(([role, words]) => ({ role, pattern: new RegExp(`\\b(?:${words})\\b`, 'i') }));

const REQUEST = String.raw`calls?|contacts?|whats ?app|text|sms|dm|inbox|reach|tel|phone|mobile|cell|(?:tu|ni|m)?pig(?:a|ie|ia)|wasiliana|mawasiliano|simu|namba|nicheki|holla`;
const PURPOSE = String.raw`(?:for|to|kwa) (?:more|further|view(?:ing)?|book(?:ing)?s?|[ei]nquir\w+|info\w*|details|maelezo|mawasiliano)|(?:if )?interested|kindly|please|tafadhali`;
const INTRODUCTION_PATTERN = new RegExp(
  String.raw`\b(?:(?:or|and|au|ama) )?(?:${PURPOSE}|${REQUEST}|(?<!\b(?:no|bila|hakuna) )(?:${ROLE})(?!'?s? fee))\b(?=[^\d\n]*\n?[^\w\n]*$)`,
  'gi',
);
const NON_NAME_PATTERN = new RegExp(
  String.raw`\b(?:${PURPOSE}|${REQUEST}|${ROLE}|us|now|today|only|via|directly|direct|number|line|office|info\w*|details|view\w*|book\w*|[ei]nquir\w+|visit|site|anytime|zaidi|sasa|leo|nasi|hii|safaricom|airtel)\b`,
  'gi',
);
const NAME_PATTERN = /^[A-Z][A-Za-z']+(?: [A-Z][A-Za-z']+)?$/;
/** A name without an introduction fills its clause: "Mary 0712 345 678". */
const BARE_NAME_PATTERN = /(?<=^|[\n,./|] ?)[A-Z][a-z']+(?: [A-Z][a-z']+)?(?: \([A-Za-z ]+\))?[ :(-]*$/;
const SEPARATOR_PATTERN = /^(?:[\s,/&]|\b(?:or|and|au|ama|na)\b)*$/i;

const PHONE = String.raw`(?<![\d,])(?:\(?\+?254\)?[ -]?(?:\(0\)|0)?|[0O]) ?[17](?:[ .-]?\d){8}(?!\d)`;
/** "(Mary, caretaker)", or "Mary", "caretaker" and "for viewing" at the end of a clause. */
const SUFFIX = String.raw` ?\([a-z ,'/-]{2,40}\)|(?:(?: ?[-–])? ?(?:[a-z']+ )?(?:${ROLE})(?: [a-z']+)?|(?: ?[-–])? ?[a-z']+| (?:for|kwa) (?:more|view|book|[ei]nquir|info|details|maelezo)[a-z ]{0,30})(?= ?(?:[.,!\n]|$))`;
const PHONE_PATTERN = new RegExp(String.raw`(?:(?:https?://)?wa\.me/)?(${PHONE})\)?(${SUFFIX})?\.?`, 'gi');
const MAX_INTRODUCTION_LENGTH = 70;
const MAX_NAME_WORD_COUNT = 2;

/** Removes each Kenyan mobile number from `text`, with the words that introduce it: "Call caretaker Mary on". */
export function extractContacts(text: string): ContactExtraction {
  const contactsByPhone = new Map<string, AdvertContact>();
  let previousContact: AdvertContact | undefined;
  let remainingText = '';
  let endIndex = 0;

  for (const match of text.matchAll(PHONE_PATTERN)) {
    const [phrase, number = '', followingText = ''] = match;
    const isSuffix = listOtherWords(followingText).length === 0 || readName(followingText) !== undefined;
    const suffix = isSuffix ? followingText : '';
    const phone = normalizePhone(number.replace(/^o/i, '0'));
    if (!phone) continue;

    const textBefore = text.slice(endIndex, match.index);
    const isAlternativeNumber = previousContact !== undefined && SEPARATOR_PATTERN.test(textBefore);
    const introduction = isAlternativeNumber ? textBefore : findIntroduction(textBefore);
    const label = `${introduction} ${suffix}`;
    const inheritedRole = isAlternativeNumber && !textBefore.includes('\n') ? previousContact?.role : undefined;
    previousContact = {
      phone,
      name: readName(introduction) ?? readName(suffix),
      role: readRole(label) ?? inheritedRole,
    };
    if (!contactsByPhone.has(phone)) contactsByPhone.set(phone, previousContact);

    remainingText += textBefore.slice(0, textBefore.length - introduction.length);
    endIndex = match.index + (isSuffix ? phrase.length : phrase.lastIndexOf(followingText));
  }
  return { contacts: [...contactsByPhone.values()], remainingText: remainingText + text.slice(endIndex) };
}

/** Returns the end of `textBefore` that only introduces a phone number. */
function findIntroduction(textBefore: string): string {
  const nearText = textBefore.slice(-MAX_INTRODUCTION_LENGTH);
  const lastSentence = nearText.split(/(?<!\b(?:mrs?|ms|no|tel))[.!] /i).pop() ?? '';
  const [introduction = ''] = [...lastSentence.matchAll(INTRODUCTION_PATTERN)]
    .map(({ index }) => lastSentence.slice(index))
    .filter((text) => listOtherWords(text).length <= MAX_NAME_WORD_COUNT);
  const bareName = BARE_NAME_PATTERN.exec(nearText)?.[0] ?? '';
  return readName(bareName) && bareName.length > introduction.length ? bareName : introduction;
}

function readRole(label: string): ContactRole | undefined {
  const [match, ...otherMatches] = ROLE_PATTERNS.filter(({ pattern }) => pattern.test(label));
  return otherMatches.length === 0 ? match?.role : undefined;
}

/** The words of `label` that belong to no request or role. */
function listOtherWords(label: string): string[] {
  const words = label.replace(NON_NAME_PATTERN, ' ').match(/[a-z][a-z']*/gi) ?? [];
  return words.filter((word) => !isGrammarWord(word.toLowerCase()));
}

/** Only capitalized words are a name. */
function readName(label: string): string | undefined {
  const name = listOtherWords(label).join(' ');
  return NAME_PATTERN.test(name) && !isAreaLabelOrAlias(name) ? name : undefined;
}
