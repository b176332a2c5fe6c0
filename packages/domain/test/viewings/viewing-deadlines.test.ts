import { expect, it } from 'vitest';
import { calculateAnswerDueTime, calculateOutcomeDueTime } from '../../src/viewings/viewing-deadlines.ts';

const parseNairobiTime = (dayAndTime) => new Date(`2027-01-${dayAndTime}+03:00`);

it.each([
  ['09T09:41', '09T13:41'],
  ['09T14:00', '09T18:00'],
  ['09T16:30', '10T10:30'],
  ['09T22:00', '10T12:00'],
  ['09T03:26', '09T12:00'],
])('expects the answer to a request at %s by %s', (requestedAt, expectedTime) => {
  expect(calculateAnswerDueTime(parseNairobiTime(requestedAt))).toEqual(parseNairobiTime(expectedTime));
});

it.each([
  ['at the end of the slot', { date: '2027-01-10', period: 'morning' }, '11T03:26', '10T12:00'],
  ['an hour before an expiry that follows the slot', { date: '2027-01-10', period: 'morning' }, '10T12:10', '10T11:10'],
  ['3 hours before a daytime expiry', null, '11T15:00', '11T12:00'],
  ['on the evening before a night expiry', null, '11T03:26', '10T18:00'],
  ['halfway through a short booking', null, '09T05:26', '09T04:26'],
])('asks for the outcome %s', (_description, slot, expiresAt, expectedTime) => {
  const dueTime = calculateOutcomeDueTime(slot, parseNairobiTime('09T03:26'), parseNairobiTime(expiresAt));

  expect(dueTime).toEqual(parseNairobiTime(expectedTime));
});
