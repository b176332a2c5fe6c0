const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f|\u20e3/g;

// English, then Swahili. A word's index modulo 10 is its digit.
export const DIGIT_WORDS = [
  ...['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'],
  ...['sifuri', 'moja', 'mbili', 'tatu', 'nne', 'tano', 'sita', 'saba', 'nane', 'tisa'],
];
const DIGIT_WORD_PATTERN = new RegExp(`(?<![a-z])(?:${DIGIT_WORDS.join('|')})(?![a-z])`, 'g');
const LETTER_AS_DIGIT_PATTERN = /(?<![a-z])[oil]+(?=\d)|(?<=\d)[oil]+(?![a-z])/g;

/** Numbers whose digits, together with those of an adjacent number, could otherwise match a phone pattern. */
const ORDINARY_NUMBER_PATTERNS = [
  // 01/07/2027 and 2027-07-01
  /\b[0-3]?\d([ ./-])(?:0?[1-9]|1[0-2])\1(?:20\d{2})\b|\b20\d{2}-\d{2}-\d{2}\b/g,
  // 01/07/27, unless it is part of a longer sequence of groups
  /(?<!\d[./-]?)[0-3]?\d([./-])(?:0?[1-9]|1[0-2])\1\d{2}(?!\1?\d)/g,
  // 07:00-18:30
  /\b[0-2]\d[:.]?[03]0 ?[-\u2013] ?[0-2]\d[:.]?[03]0\b/g,
  // 15,500
  /(?<!\d,?)[1-9]\d{0,2},\d00(?!,?\d)/g,
];

const PHONE_PATTERNS = [
  // A mobile number with a country code or leading zero, in any grouping and with any punctuation.
  /(?<!\d)(?:(?:00)?254[\s().-]*0?|0)[^a-z\d]{0,4}[17](?:[^a-z\d]{0,4}\d){8}(?!\d)/,
  // The same with up to two digits too many.
  /(?<![\d,.])(?:254[ -]?|0)[17]\d{2}[ .-]?\d{3}[ .-]?\d{3}[ .-]?\d{1,2}(?!\d)/,
  // The same with a letter between the groups: `0712x345x678`.
  /(?<![\d,.])(?:254|0)[17](?:(?: ?[a-z] ?|[ .-])?\d){8}(?!\d)/,
  // A mobile number without a prefix.
  /(?<!\d[,.]?)[17]\d{8}(?!\d)/,
  // The same in groups of three. A `000` group is part of a price, and three round groups are a list of sizes.
  /(?<!\d[\s,.]?)(?!(?:\d\d0\W?){3})[17]\d{2}[\s.-](?!000)\d{3}[\s.-]?(?!000)\d{3}(?!\d)/,
  // A landline.
  /(?<![\d,.])0[2-6]\d[\s-]?\d{3}[\s-]?\d{3,4}(?!\d)/,
  // An international number. A plus sign after an amount is a sum.
  /(?<!\d ?)\+\d{1,3}(?:[ -]?\d{3,4}){3}(?!\d)/,
];

const LINK_PATTERNS = [
  /https?:\/\/|\bwww\./,
  /[a-z\d]\.(?:com|org|ke|biz|xyz|io|ly|gl)\b/,
  // These endings are also words, which can start a sentence after a period that has no space.
  /[a-z\d]\.(?:net|info|online|africa)\b(?! [a-z\d])/,
  /[a-z\d]\.(?:me|be|co|ee|app|link|site)\/\S/,
  // `homes dot com`, `homes[.]com` and `homes . com`
  /(?:\bdot\b|[([ ]\.)[)\] ]*(?:com|org|ke)\b/,
  /(?:@|\bat\b)[)\] ]*(?:gmail|yahoo|hotmail)\b/,
];

/** Pattern source. */
export const SOCIAL_NETWORK = '(?:insta(?:gram)?|ig|facebook|fb|tik ?tok|twitter|telegram|snapchat|youtube)';

const SOCIAL_HANDLE_PATTERNS = [
  // `IG: @homes` and `Instagram grace_homes`
  new RegExp(String.raw`\b${SOCIAL_NETWORK}\b\W*(?:(?:handle|page|at|is)\W+)?(?:@ ?[a-z_]|[a-z\d]+_\w)`),
  // `@homes on TikTok`
  new RegExp(String.raw`@[a-z_][\w.]* on ${SOCIAL_NETWORK}\b`),
  // `DM @homes`
  /\b(?:dm|follow|inbox)(?: me| us)?(?: on| at)? @[a-z_]/,
];

// Till and paybill numbers have 5 to 7 digits. `Till` also means until, so a round amount after it is allowed.
const PAYMENT_NUMBER_PATTERN =
  /\b(?:till|pay ?bill|buy goods|pochi(?: la biashara)?|m-?pesa|a\/c|acc(?:ount|t)?)(?![a-z])\W{0,3}(?:(?:number|no|namba|is)\W{1,3}){0,2}(?!\d{1,3} ?000\b)\d(?:[ -]?\d){4,}/;

const MAP_PIN_PATTERNS = [
  // -1.292173, 36.783461
  /(?<![\d,.])[0-5]\.\d{3,}[^\d]{1,16}(?:3[3-9]|4[01])\.\d{3,}/,
  // 1°17'31.8"S
  /\d ?° ?\d{1,2} ?['\u2019\u2032]/,
  // A plus code: PQ5M+49
  /\b(?=\d*[a-z])(?:6[gh][2-9cfghjmpqrvwx]{2})?[2-9cfghjmpqrvwx]{4}\+[2-9cfghjmpqrvwx]{2,3}\b/,
  // A what3words address
  /\/\/\/[a-z]+\.[a-z]+\.[a-z]+/,
];

export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').toLowerCase();
}

function removeOrdinaryNumbers(text: string): string {
  return ORDINARY_NUMBER_PATTERNS.reduce((remainingText, pattern) => remainingText.replace(pattern, 'number'), text);
}

/** `o7l2 three` → `0712 3` */
function restoreDigits(text: string): string {
  return text
    .replace(DIGIT_WORD_PATTERN, (word) => String(DIGIT_WORDS.indexOf(word) % 10))
    .replace(LETTER_AS_DIGIT_PATTERN, (letters) => letters.replace(/o/g, '0').replace(/[il]/g, '1'));
}

export function containsPhoneNumber(text: string): boolean {
  const candidateText = restoreDigits(removeOrdinaryNumbers(normalizeText(text)));
  return PHONE_PATTERNS.some((pattern) => pattern.test(candidateText));
}

export function containsLink(text: string): boolean {
  const candidateText = normalizeText(text);
  return LINK_PATTERNS.some((pattern) => pattern.test(candidateText));
}

export function containsSocialHandle(text: string): boolean {
  const candidateText = normalizeText(text);
  return SOCIAL_HANDLE_PATTERNS.some((pattern) => pattern.test(candidateText));
}

export function containsPaymentNumber(text: string): boolean {
  return PAYMENT_NUMBER_PATTERN.test(restoreDigits(removeOrdinaryNumbers(normalizeText(text))));
}

export function containsMapPin(text: string): boolean {
  const candidateText = normalizeText(text);
  return MAP_PIN_PATTERNS.some((pattern) => pattern.test(candidateText));
}
