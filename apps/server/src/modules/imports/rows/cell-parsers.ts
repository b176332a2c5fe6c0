// Each parser returns undefined for text that it cannot read as a whole, so that nothing is guessed from a part.
import { extractAmenities } from '@house-hunting/domain/extraction/extract-amenities';
import { extractFurnishing } from '@house-hunting/domain/extraction/extract-furnishing';
import { parseFloorName } from '@house-hunting/domain/extraction/floor-names';
import { NUMBER_WORDS, parseNumber } from '@house-hunting/domain/extraction/number-words';
import type { Amenity, Furnishing } from '@house-hunting/domain/listings/listing-enums';
import { parseKes } from '@house-hunting/domain/money/kes';
import { normalizePhone } from '@house-hunting/domain/phones/phone-number';

const INTEGER_PATTERN = new RegExp(String.raw`^(?:\d+|${NUMBER_WORDS})$`, 'i');
const SCIENTIFIC_PATTERN = /^(\d)[.,](\d+)e\+?(\d{1,2})$/i;
const NONE_PATTERN = /^(?:none|nil|no|false|free|hakuna|hapana|bure)$/i;
const YES_PATTERN = /^(?:yes|y|true|ndi[yo]?o)$/i;
const VACANT_PATTERN = /^(?:vacant|available|empty|(?:iko )?wazi|tupu)$/i;
const OCCUPIED_PATTERN = /^(?:[-–—]|n|full|(?:fully )?(?:occupied|let)|taken|rented|imejaa|imechukuliwa|imekodishwa)$/i;
const MONTHS_PATTERN = /^(?:(.+?)[ -]?(?:months?|mths?|mo)(?:['’]s?)?(?: rent| deposit)?|m(?:w|i)ezi (.+))$/i;
const MAX_MONTH_COUNT = 6;
const GROUND_FLOOR_CODE_PATTERN = /^gf?$/i;
const PHONE_CANDIDATE_PATTERN = /\+?\(?\d[\d ().-]{7,}\d/g;

/**
 * Undoes a spreadsheet's number formats: `'0712`, `7500.0`, `7500,00` and `7.12345678E+08`. Scientific notation that
 * lost digits, such as `2.54712E+11`, stays as it is.
 */
export function removeNumberFormat(text: string): string {
  const [, integerDigit, decimals = '', exponent] = SCIENTIFIC_PATTERN.exec(text) ?? [];
  if (integerDigit && decimals.length === Number(exponent)) return integerDigit + decimals;
  return text.replace(/^'|^="(.*)"$/, '$1').replace(/(?<=\d)[.,]00?$/, '');
}

export function parseInteger(text: string): number | undefined {
  const integerText = removeNumberFormat(text.trim());
  return INTEGER_PATTERN.test(integerText) ? parseNumber(integerText) : undefined;
}

export function parseAmount(text: string): number | undefined {
  return NONE_PATTERN.test(text) ? 0 : parseKes(removeNumberFormat(text.replace(/ kwa mwezi$/i, '')));
}

function parseMonthCount(text: string): number | undefined {
  const [, englishCount, swahiliCount] = MONTHS_PATTERN.exec(text) ?? [];
  const countText = englishCount ?? swahiliCount ?? text;
  if (/^(?:half(?: a)?|nusu|1\/2|½)$/i.test(countText)) return 0.5;
  const count = /^\d[.,]5$/.test(countText) ? parseNumber(countText) : parseInteger(countText);
  return count !== undefined && count <= MAX_MONTH_COUNT ? count : undefined;
}

/** Reads an amount, a percentage of the rent, or months of rent. A bare number up to 6 counts months. */
export function parseRentMultiple(text: string, rentKes: number): number | undefined {
  const percent = /^(\d{1,3}) ?%$/.exec(text)?.[1];
  const monthCount = percent ? Number(percent) / 100 : parseMonthCount(text);
  return monthCount === undefined ? parseAmount(text) : Math.round(monthCount * rentKes);
}

export function parseVacantCount(text: string): number | undefined {
  if (NONE_PATTERN.test(text) || OCCUPIED_PATTERN.test(text)) return 0;
  if (YES_PATTERN.test(text) || VACANT_PATTERN.test(text)) return 1;
  return parseInteger(text.replace(/\b(?:units?|vacant|available|left|nyumba|wazi)\b/gi, ''));
}

export function parseFloor(text: string): number | undefined {
  const floorText = text.replace(/\b(?:floor|flr|ghorofa|ya)\b|(?<=\d)(?:st|nd|rd|th)\b/gi, '').trim();
  if (GROUND_FLOOR_CODE_PATTERN.test(floorText)) return 0;
  return parseFloorName(floorText) ?? parseInteger(floorText);
}

export function parseWaterDays(text: string): number | undefined {
  if (/^(?:daily|every ?day|always|24\/7|kila siku)$/i.test(text)) return 7;
  return parseInteger(text.replace(/\b(?:days?|siku|(?:a|per) week|kwa wiki)\b/gi, ''));
}

export function parseFurnishing(text: string): Furnishing | undefined {
  if (YES_PATTERN.test(text) || /^fully?$/i.test(text)) return 'full';
  if (NONE_PATTERN.test(text) || /^n$/i.test(text)) return 'none';
  return /^(?:semi|partly|kiasi)$/i.test(text) ? 'partial' : extractFurnishing(text).furnishing;
}

/** Ignores the features that the app has no amenity for. */
export function parseAmenities(text: string): Amenity[] {
  return extractAmenities(text).amenities;
}

/** Returns the first mobile number, also of "Joseph 0712 345 678" and "0712345678 / 0722345678". */
export function parsePhone(text: string): string | undefined {
  const phoneText = removeNumberFormat(text).replace(/^\d{3}(?:,\d{3})+$/, (digits) => digits.replaceAll(',', ''));
  const candidates = [phoneText, ...(phoneText.match(PHONE_CANDIDATE_PATTERN) ?? [])];
  return candidates.map(normalizePhone).find(Boolean);
}

/** Returns what remains of a contact's cell without its phone numbers. */
export function parseContactName(text: string): string {
  const remainingText = removeNumberFormat(text).replace(PHONE_CANDIDATE_PATTERN, '');
  return /\p{L}(?:.*\p{L})?/su.exec(remainingText)?.[0] ?? '';
}
