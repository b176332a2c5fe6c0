import { z } from 'zod';

/** Crockford base32. */
export const BOOKING_ID_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** Daraja's `AccountReference` allows at most 12 characters. */
export const BOOKING_ID_LENGTH = 10;

/** Applies Crockford's decoding rules, so that an id read aloud or retyped still matches. */
export function normalizeBookingId(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export const bookingIdSchema = z.string().regex(new RegExp(`^[${BOOKING_ID_ALPHABET}]{${BOOKING_ID_LENGTH}}$`));
