import { LANGUAGES } from '@house-hunting/domain/i18n/languages';
import { describe, expect, it } from 'vitest';
import { formatSignInCodeSms } from '../../src/modules/auth/sign-in-sms.ts';
import {
  formatBookingExpiringSms,
  formatListingBookedSms,
  formatSearchAlertSms,
  formatVacancyDueSms,
} from '../../src/modules/sms/sms-texts.ts';

// The ASCII characters that take one septet in the GSM 03.38 default alphabet.
const SINGLE_SMS_PATTERN = /^[A-Za-z0-9 !"#$%&'()*+,./:;<=>?@_-]{1,160}$/;
const LONG_TEXT = '“Café” 🏠 [€] {½} ~|^\\ — '.padEnd(80, 'W');
const BOOKING = { bookingId: 'BK7Q2M9X4T', listingTitle: LONG_TEXT, expiresAt: new Date('2027-09-29T09:59:00Z') };

describe.for(LANGUAGES)('in %s', (language) => {
  it.for([
    ['sign-in code', formatSignInCodeSms('012345', 10, language)],
    ['booking expiring', formatBookingExpiringSms(BOOKING, language)],
    ['listing booked', formatListingBookedSms(BOOKING, LONG_TEXT, language)],
    ['vacancy due', formatVacancyDueSms(1000, language)],
    ['search alert', formatSearchAlertSms({ title: LONG_TEXT, areaName: LONG_TEXT, rentKes: 1_000_000 }, language)],
  ])('fits the longest %s text in 160 GSM-7 characters', ([, text]) => {
    expect(text).toMatch(SINGLE_SMS_PATTERN);
  });
});

it.for([
  ['Wanjikũ Ng’ang’a', "Wanjiku Ng'ang'a"],
  ['', 'A house hunter'],
  ['🏠', 'A house hunter'],
])('writes the name %j as %j', ([seekerName, expectedName]) => {
  expect(formatListingBookedSms(BOOKING, seekerName, 'en')).toContain(`: ${expectedName} reserved`);
});
