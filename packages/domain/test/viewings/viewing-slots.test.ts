import { expect, it } from 'vitest';
import { formatViewingSlot, listViewingSlots } from '../../src/viewings/viewing-slots.ts';

const listSlotNames = (now, expiresAt) =>
  listViewingSlots(now, expiresAt).map(({ date, period }) => `${date} ${period}`);

it('lists the slots that end within the booking', () => {
  expect(listSlotNames('2027-01-09T13:00+03:00', '2027-01-10T13:00+03:00')).toEqual([
    '2027-01-09 afternoon',
    '2027-01-09 evening',
    '2027-01-10 morning',
  ]);
});

it('omits a slot with less than an hour left', () => {
  expect(listSlotNames('2027-01-09T15:10+03:00', '2027-01-09T20:00+03:00')).toEqual(['2027-01-09 evening']);
});

it('uses the date in Nairobi when UTC is still on the previous date', () => {
  expect(listSlotNames('2027-01-09T22:00Z', '2027-01-10T09:00Z')).toEqual(['2027-01-10 morning']);
});

it('lists no slot after the booking expired', () => {
  expect(listSlotNames('2027-01-12T09:00+03:00', '2027-01-09T09:00+03:00')).toEqual([]);
});

it.each([
  ['2027-01-11T00:30+03:00', 'en', 'Today, 12 to 4 pm'],
  ['2027-01-10T23:30+03:00', 'sw', 'Kesho, 12pm-4pm'],
  ['2027-01-09T12:00+03:00', 'en', 'Mon 11 Jan, 12 to 4 pm'],
  [undefined, 'sw', 'Jumatatu 11 Jan, 12pm-4pm'],
])('formats a slot at now=%s in %s', (now, language, expectedText) => {
  expect(formatViewingSlot({ date: '2027-01-11', period: 'afternoon' }, now, language)).toBe(expectedText);
});
