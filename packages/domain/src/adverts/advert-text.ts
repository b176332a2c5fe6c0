/** Bounds the input of every pattern that backtracks, so that the time to parse an advert is linear in its length. */
const MAX_SENTENCE_LENGTH = 400;
const SENTENCE_CHUNK_PATTERN = new RegExp(
  String.raw`\S.{0,${MAX_SENTENCE_LENGTH}}(?= |$)|\S{1,${MAX_SENTENCE_LENGTH}}`,
  'gu',
);
const SENTENCE_END = String.raw`(?<=[.!?])(?<!\b(?:kshs?|kes|shs?|no|sq|mrs?|mt|st|approx|incl?|dep|tel)\.)`;
const SPACED_SENTENCE_END_PATTERN = new RegExp(`${SENTENCE_END} `, 'i');
/** A period that lacks its space, as in "well lit.Rent 9k", and a separator of list items. */
const INNER_BREAK_PATTERN = new RegExp(`${SENTENCE_END}(?=[a-z]{2})|[|•]`, 'i');

/** NFKC restores bold, italic and circled letters, but not small capitals. The index is that of the letter. */
const SMALL_CAPITALS = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘǫʀꜱᴛᴜᴠᴡxʏᴢ';
const SMALL_CAPITAL_PATTERN = new RegExp(`[${SMALL_CAPITALS}]`, 'g');
const INVISIBLE_CHARACTER_PATTERN = /[\0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f|\u20e3/g;
/** In Unicode mode this matches only an unpaired surrogate, which a listing cannot store. */
const SURROGATE_PATTERN = /[\ud800-\udfff]/gu;
/** WhatsApp puts "[10/01, 09:41] Grace: " before each of several copied messages. */
const MESSAGE_HEADER_PATTERN = /^\[[\d/.]{3,10},? [^\]\n]{4,12}\] [^:\n]{1,40}: /gm;
const STRUCK_TEXT_PATTERN = /(?<!\S)~[^\s~][^~\n]{0,40}(?<! )~/g;
const EMPHASIS_PATTERN = /\*|(?<![a-z\d])_|_(?![a-z\d])/gi;
/** Arrows, shapes, dingbats and emoji. */
const SYMBOL_PATTERN = /[\u2190-\u2bff\ud800-\udfff]/g;

/** Removes a messenger's markup and styled letters, and leaves single spaces between words. */
export function normalizeAdvertText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SMALL_CAPITAL_PATTERN, (letter) => String.fromCharCode('a'.charCodeAt(0) + SMALL_CAPITALS.indexOf(letter)))
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(SURROGATE_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(MESSAGE_HEADER_PATTERN, '')
    .replace(STRUCK_TEXT_PATTERN, '')
    .replace(/^ ?\* /gm, '• ')
    .replace(EMPHASIS_PATTERN, '');
}

/** Joining the result with spaces restores `line`. */
export function splitLine(line: string): string[] {
  return line.split(SPACED_SENTENCE_END_PATTERN).flatMap((sentence) => sentence.match(SENTENCE_CHUNK_PATTERN) ?? []);
}

/** Lists the sentences and list items of a normalized `text`, without emoji and bullets, for the extractors. */
export function listSentences(text: string): string[] {
  return text
    .replaceAll('📍', '\nLocation: ')
    .replace(SYMBOL_PATTERN, ' ')
    .replaceAll('’', "'")
    .replace(/ +/g, ' ')
    .replace(/(rent|kodi|deposit|bedrooms?|bedsitters?|studio)(?=\d)/gi, '$1 ')
    .replace(/\b(rent|price|kodi|bei|deposit|location|fees?|charge) ?:? ?\n ?(?=k?sh|kes|\d+(?:[,.]\d|k|00))/gi, '$1: ')
    .split('\n')
    .flatMap(splitLine)
    .flatMap((sentence) => sentence.split(INNER_BREAK_PATTERN))
    .map((sentence) => sentence.replace(/^[ >=–—-]+|[ .!]+$/g, ''))
    .filter((sentence) => sentence !== '');
}

/** Returns the value that all of `values` share. A text that states two different values states neither. */
export function findUniqueValue<Value>(values: (Value | undefined)[]): Value | undefined {
  const distinctValues = new Set(values.filter((value) => value !== undefined));
  return distinctValues.size === 1 ? [...distinctValues][0] : undefined;
}
