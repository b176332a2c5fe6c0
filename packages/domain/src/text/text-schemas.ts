import { z } from 'zod';
import { formatNumber } from '../money/kes.ts';
import {
  containsLink,
  containsMapPin,
  containsPaymentNumber,
  containsPhoneNumber,
  containsSocialHandle,
} from './contact-detection.ts';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** `label` starts each message. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .max(maxLength, { error: `${label} must be ${formatNumber(maxLength)} characters or fewer`, abort: true })
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), `${label} has a character that we can't save`);
}

/** For text that other users read without a booking, which therefore must not carry contact details. */
export function createPublicTextSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength)
    .refine((text) => !containsPhoneNumber(text), `${label} can't include a phone number`)
    .refine((text) => !containsLink(text), `${label} can't include a link or email address`)
    .refine((text) => !containsSocialHandle(text), `${label} can't include a social media handle`)
    .refine((text) => !containsPaymentNumber(text), `${label} can't include a till, paybill or account number`)
    .refine((text) => !containsMapPin(text), `${label} can't include map coordinates or a plus code`);
}
