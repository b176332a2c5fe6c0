import { normalizeBookingId } from '../bookings/booking-id.ts';
import { normalizePhone } from '../phones/phone-number.ts';

export interface PaymentReferences {
  mpesaCodes: string[];
  bookingIds: string[];
  phone: string | undefined;
}

// Some M-Pesa messages have no space between the code and "Confirmed".
const CODE_PATTERN = /\b[A-Z0-9]{10}(?=\b|CONFIRMED)/g;
const SMS_ACCOUNT_PATTERN = /\bACCOUNT\s+(.{1,20}?)\s+ON\s+\d/;

/** `text` is an M-Pesa code, a booking id or a phone number as typed, or a message that contains codes, such as an M-Pesa SMS. */
export function extractPaymentReferences(text: string): PaymentReferences {
  const upperCaseText = text.toUpperCase();
  const mpesaCodes = [upperCaseText.replace(/\s/g, ''), ...(upperCaseText.match(CODE_PATTERN) ?? [])];
  const accountNumbers = SMS_ACCOUNT_PATTERN.exec(upperCaseText)?.slice(1) ?? [];
  return {
    mpesaCodes,
    bookingIds: [...mpesaCodes, ...accountNumbers].map(normalizeBookingId),
    phone: normalizePhone(text),
  };
}
