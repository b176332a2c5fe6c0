import { z } from 'zod';
import { encodeMessage } from '../i18n/validation-messages.ts';

const SEPARATOR_PATTERN = /[\s().\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069]/g;
const KENYAN_MOBILE_PATTERN = /^(?:\+?254|00254)?0?([17]\d{8})$/;

/** Returns the E.164 form of a Kenyan mobile number. Carrier prefixes are not checked, because numbers are portable. */
export function normalizePhone(text: string): string | undefined {
  const match = KENYAN_MOBILE_PATTERN.exec(text.normalize('NFKC').replace(SEPARATOR_PATTERN, ''));
  return match ? `+254${match[1]}` : undefined;
}

/** `+254712345678` → `712 345 678` */
export function formatSubscriberNumber(phone: string): string {
  return `${phone.slice(4, 7)} ${phone.slice(7, 10)} ${phone.slice(10)}`;
}

/** `+254712345678` → `0712 345 678`, with no-break spaces. */
export function formatPhone(phone: string): string {
  return `0${formatSubscriberNumber(phone)}`.replaceAll(' ', '\u00a0');
}

/** `+254712345678` → `254712345678` */
export function toMsisdn(phone: string): string {
  return phone.slice(1);
}

function createPhoneSchema(message: string): z.ZodType<string, string> {
  return z.string(message).transform(normalizePhone).pipe(z.string(message));
}

export const phoneSchema = createPhoneSchema(encodeMessage('invalidPhone'));
export const mpesaPhoneSchema = createPhoneSchema(encodeMessage('invalidMpesaPhone'));
