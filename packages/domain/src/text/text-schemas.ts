import { z } from 'zod';
import { encodeMessage, type FieldKey } from '../i18n/validation-messages.ts';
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

export function createTextSchema(field: FieldKey, maxLength: number): z.ZodString {
  return z
    .string(encodeMessage('required', { field }))
    .trim()
    .max(maxLength, { error: encodeMessage('tooLong', { field, max: formatNumber(maxLength) }), abort: true })
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), encodeMessage('hasUnstorableCharacter', { field }));
}

/** For text that other users read without a booking, which therefore must not carry contact details. */
export function createPublicTextSchema(field: FieldKey, maxLength: number): z.ZodString {
  return createTextSchema(field, maxLength)
    .refine((text) => !containsPhoneNumber(text), encodeMessage('hasPhoneNumber', { field }))
    .refine((text) => !containsLink(text), encodeMessage('hasLink', { field }))
    .refine((text) => !containsSocialHandle(text), encodeMessage('hasSocialHandle', { field }))
    .refine((text) => !containsPaymentNumber(text), encodeMessage('hasPaymentNumber', { field }))
    .refine((text) => !containsMapPin(text), encodeMessage('hasMapPin', { field }));
}
