import { changeLanguage } from 'i18next';
import { beforeAll, expect, it } from 'vitest';
import { formatReason, REASON_TEXTS, translateReason } from '../../src/reviews/moderation-reasons.ts';

beforeAll(async () => {
  await changeLanguage('sw');
  return () => changeLanguage('en');
});

it('translates the code and keeps the note', () => {
  expect(translateReason('', { code: 'wrong_costs', note: 'Too low.' })).toBe('Kagua kodi na deposit. Too low.');
});

it.for([
  ['Check the rent and the deposits. Too low.', 'Kagua kodi na deposit. Too low.'],
  [REASON_TEXTS.refund_returned, 'Pesa tulizokurudishia zilirudishwa kwetu na M-Pesa. Tutazituma tena.'],
  ['The gate is locked.', 'The gate is locked.'],
])('translates %j, which has no parts, as %j', ([text, expectedText]) => {
  expect(translateReason(text)).toBe(expectedText);
});

it('keeps the text of an unknown code', () => {
  expect(translateReason('A new preset.', { code: 'new_code' as never, note: '' })).toBe('A new preset.');
});

it('stores a reason in English whatever the current language is', () => {
  expect(formatReason({ code: 'wrong_costs', note: '' })).toBe('Check the rent and the deposits.');
});
