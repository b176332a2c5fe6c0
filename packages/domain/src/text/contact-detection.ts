const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f|\u20e3/g;
const DATE_PATTERN = /\b\d{1,2}([./-])\d{1,2}\1(?:20)?\d{2}\b(?![./-]\d{2}\b)|\b20\d{2}-\d{2}-\d{2}\b/g;
const LETTER_O_AS_ZERO_PATTERN = /\bo(?=\d)|(?<=\d)o+(?![a-z])/g;

const PHONE_PATTERNS = [
  // A mobile number with a country code or leading zero, in any grouping.
  /(?<!\d)(?:(?:00)?254[\s().-]*0?|0)[\s().-]*[17](?:[\s().,/*_\u2010-\u2015-]{0,3}\d){8}(?!\d)/,
  // A mobile number without a prefix. A `000` group is part of a price.
  /(?<!\d[\s,.]?)(?:[17]\d{8}|[17]\d{2}[\s.-](?!000)\d{3}[\s.-]?(?!000)\d{3})(?!\d)/,
  // A landline.
  /(?<![\d,.])0[2-6]\d[\s-]?\d{3}[\s-]?\d{3,4}(?!\d)/,
  // An international number.
  /\+\d{10,14}(?!\d)/,
];
const LINK_PATTERN =
  /https?:\/\/|\bwww\.|[a-z\d]\.(?:com|net|org|ke|biz|xyz|io|ly|gl)\b|[a-z\d]\.(?:me|be|co|ee|app|link|site|info)\/\S/;

function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').toLowerCase();
}

export function containsPhoneNumber(text: string): boolean {
  const candidateText = normalizeText(text)
    .replace(DATE_PATTERN, 'date')
    .replace(LETTER_O_AS_ZERO_PATTERN, (letters) => '0'.repeat(letters.length));
  return PHONE_PATTERNS.some((pattern) => pattern.test(candidateText));
}

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(normalizeText(text));
}
