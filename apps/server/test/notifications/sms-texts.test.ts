import { LANGUAGES } from '@house-hunting/domain/i18n/languages';
import { describe, expect, it } from 'vitest';
import { viewingSms } from '../../src/i18n/en/viewing-sms.ts';
import { formatSignInCodeSms } from '../../src/modules/auth/sign-in-sms.ts';
import {
  formatListingSms,
  formatRefundApprovedSms,
  formatRefundDeclinedSms,
} from '../../src/modules/sms/decision-sms-texts.ts';
import {
  formatBookingExpiringSms,
  formatContactRequestSms,
  formatDisputeReportedSms,
  formatSearchAlertSms,
  formatVacancyDueSms,
} from '../../src/modules/sms/sms-texts.ts';
import { formatViewingSms } from '../../src/modules/sms/viewing-sms-texts.ts';

// The ASCII characters that take one septet in the GSM 03.38 default alphabet.
const SINGLE_SMS_PATTERN = /^[A-Za-z0-9 !"#$%&'()*+,./:;<=>?@_-]{1,160}$/;
const DOUBLE_SMS_PATTERN = /^[A-Za-z0-9 !"#$%&'()*+,./:;<=>?@_-]{1,306}$/;
const LONG_TEXT = '“Café” 🏠 [€] {½} ~|^\\ — '.padEnd(80, 'W');
const BOOKING = { bookingId: 'BK7Q2M9X4T', listingTitle: LONG_TEXT, expiresAt: new Date('2027-09-29T09:59:00Z') };
const VIEWING = {
  ...BOOKING,
  expiresAt: new Date('2027-03-29T09:59:00Z'),
  slot: { date: '2027-03-29', period: 'morning' },
  seekerName: LONG_TEXT,
  seekerPhone: '+254712345678',
  contactName: 'W'.repeat(50),
};
const LINK_URL = `https://api.rental-house-hunting.example.co.ke/r/${'f'.repeat(32)}`;
const { unnamedSeeker, lister, ...VIEWING_TEXTS } = viewingSms;
const listViewingTextNames = (hasLink) =>
  Object.keys(VIEWING_TEXTS).filter((name) => VIEWING_TEXTS[name].includes('{{url}}') === hasLink);

describe.for(LANGUAGES)('in %s', (language) => {
  it.for([
    ['sign-in code', formatSignInCodeSms('012345', 10, language)],
    ['booking expiring', formatBookingExpiringSms(BOOKING, language)],
    [
      'dispute reported',
      formatDisputeReportedSms({ listingTitle: LONG_TEXT, createdAt: '2027-03-27T09:59:00Z' }, language),
    ],
    ['refund approved', formatRefundApprovedSms(BOOKING.bookingId, 10_000, language)],
    ['refund declined', formatRefundDeclinedSms(BOOKING.bookingId, language)],
    ...['approved', 'rejected', 'takenDown', 'contactDeclined'].map((name) => [
      name,
      formatListingSms(name, LONG_TEXT, language),
    ]),
    ['search alert', formatSearchAlertSms({ title: LONG_TEXT, areaName: LONG_TEXT, rentKes: 1_000_000 }, language)],
  ])('fits the longest %s text in 160 GSM-7 characters', ([, text]) => {
    expect(text).toMatch(SINGLE_SMS_PATTERN);
  });

  it.for([
    ['vacancy due', formatVacancyDueSms(1000, LINK_URL, language)],
    ['contact request', formatContactRequestSms(LONG_TEXT, LINK_URL, language)],
  ])('fits the longest %s text and its link in two segments', ([, text]) => {
    expect(text).toMatch(DOUBLE_SMS_PATTERN);
  });

  it.for(listViewingTextNames(false))('fits the longest viewing text %s in 160 GSM-7 characters', (textName) => {
    expect(formatViewingSms(textName, VIEWING, language)).toMatch(SINGLE_SMS_PATTERN);
  });

  it.for(listViewingTextNames(true))('fits the longest viewing text %s and its link in two segments', (textName) => {
    expect(formatViewingSms(textName, { ...VIEWING, url: LINK_URL }, language)).toMatch(DOUBLE_SMS_PATTERN);
  });
});

it.for([
  ['Wanjikũ Ng’ang’a', "Wanjiku Ng'ang'a"],
  ['', 'A house hunter'],
  ['🏠', 'A house hunter'],
])('writes the name %j as %j', ([seekerName, expectedName]) => {
  const text = formatViewingSms('booked', { ...VIEWING, seekerName, seekerPhone: undefined }, 'en');

  expect(text).toContain(`: ${expectedName} reserved`);
});
