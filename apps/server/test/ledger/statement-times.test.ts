import { expect, it } from 'vitest';
import { resolveCompletionTimes } from '../../src/modules/ledger/statement-times.ts';

const NOW = new Date('2027-12-01T00:00+03:00');
const TENTH_OF_JANUARY = new Date('2027-01-10T14:30+03:00');

function resolveTimes(timeTexts, { now = NOW, dateOrder, bookingCreatedAt } = {}) {
  const booking = bookingCreatedAt && { id: 'BK7Q2M9X4T', createdAt: bookingCreatedAt };
  const rows = timeTexts.map((completionTimeText, index) => ({ lineNumber: index + 2, completionTimeText, booking }));
  return resolveCompletionTimes(rows, now, dateOrder).map((transaction) => transaction.completedAt);
}

it.for([
  '10-01-2027 14:30:00',
  '2027-01-10 14:30:00',
  '2027-01-10T14:30:00',
  '2027/1/10 14:30',
  '10-Jan-27 14:30',
  '10 January 2027 2:30:00 PM',
  'Jan 10, 2027 2:30 pm',
  '46397.6041666667',
])('reads %s as Nairobi time', (timeText) => {
  expect(resolveTimes([timeText])).toEqual([TENTH_OF_JANUARY]);
});

it.for([
  ['10/01/2027 14:30', '13/01/2027 9:00'],
  ['10.01.27 14:30', '13.01.27 09:00'],
  ['1/10/2027 2:30 PM', '1/13/2027 9:00 AM'],
  ['10/1/2027 14:30', '13-01-2027 09:00:00'],
])('takes the date order of %s from the row %s', (timeTexts) => {
  expect(resolveTimes(timeTexts)[0]).toEqual(TENTH_OF_JANUARY);
});

it.for(['10/01/2027 14:30', '1/10/2027 14:30'])('takes the date order of %s from its booking', (timeText) => {
  expect(resolveTimes([timeText], { bookingCreatedAt: TENTH_OF_JANUARY })).toEqual([TENTH_OF_JANUARY]);
});

it('excludes the date order that gives a time in the future', () => {
  expect(resolveTimes(['1/10/2027 14:30'], { now: new Date('2027-02-01') })).toEqual([TENTH_OF_JANUARY]);
});

it('refuses a date whose order nothing determines', () => {
  expect(() => resolveTimes(['1/10/2027 14:30'])).toThrow(
    'Line 2: Completion Time "1/10/2027 14:30" is ambiguous. Pass --date-order',
  );
});

it('applies an explicit date order', () => {
  expect(resolveTimes(['1/10/2027 14:30'], { dateOrder: 'month-first' })).toEqual([TENTH_OF_JANUARY]);
});

it('refuses a swapped date that is in the future', () => {
  expect(() => resolveTimes(['2027-10-01 14:30'], { now: new Date('2027-02-01') })).toThrow('is in the future');
});

it('refuses a swapped date that precedes its booking', () => {
  expect(() => resolveTimes(['2027-01-10 14:30'], { bookingCreatedAt: new Date('2027-10-01') })).toThrow(
    'is before booking BK7Q2M9X4T was created',
  );
});

it.for(['31-02-2027 10:00:00', '10-01-2027', '########', ''])('refuses the time "%s"', (timeText) => {
  expect(() => resolveTimes(['1/13/2027 9:00', timeText])).toThrow(
    `Line 3: Completion Time "${timeText}" is not a date and time`,
  );
});
