import { z } from 'zod';
import { encodeMessage, type FieldKey } from '../i18n/validation-messages.ts';

const CURRENCY_PATTERN = /(?:kes|k?sh(?:illing)?s?|bob)\.?|\/[=-]|(?:\/|per |a )\s*month|p\.?m\.?$/g;
const WHOLE_AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:(?:[.\s]|,\s?)\d{3})+)(?:\.00?)?$/;
const THOUSANDS_PATTERN = /^(\d+(?:\.\d{1,3})?)\s?k$/;

/** Parses whole shillings as people write them: `15,000`, `15 000`, `KSh 15,000/=`, `15k`. */
export function parseKes(text: string): number | undefined {
  const amountText = text.normalize('NFKC').trim().toLowerCase().replace(CURRENCY_PATTERN, '').trim();
  const thousands = THOUSANDS_PATTERN.exec(amountText)?.[1];
  if (thousands) return Math.round(Number(thousands) * 1000);

  const wholeAmount = WHOLE_AMOUNT_PATTERN.exec(amountText)?.[1];
  return wholeAmount ? Number(wholeAmount.replace(/\D/g, '')) : undefined;
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** `24000` → `KES 24,000`, with a no-break space. */
export function formatKes(amountKes: number): string {
  return `KES\u00a0${formatNumber(amountKes)}`;
}

/** `21500` → `21.5K` */
export function formatCompactKes(amountKes: number): string {
  const thousands = Math.round(amountKes / 100) / 10;
  return thousands >= 1000 ? `${thousands / 1000}M` : `${thousands}K`;
}

/** Accepts a number, or text that `parseKes` reads. */
export function createKesSchema(field: FieldKey, minKes: number, maxKes: number): z.ZodType<number, number | string> {
  const formatMessage = encodeMessage('notAmount', { field });
  const rangeMessage = encodeMessage('outOfRange', { field, min: formatNumber(minKes), max: formatNumber(maxKes) });
  return z
    .union([z.number(), z.string()], formatMessage)
    .transform((value) => (typeof value === 'string' ? parseKes(value) : value))
    .pipe(z.int(formatMessage).min(minKes, rangeMessage).max(maxKes, rangeMessage));
}
