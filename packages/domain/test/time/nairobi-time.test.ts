import { afterEach, expect, it, vi } from 'vitest';
import { countCalendarDays, formatDate, formatDateTime } from '../../src/time/nairobi-time.ts';

afterEach(() => vi.unstubAllEnvs());

it('formats an instant at UTC+3', () => {
  expect(formatDateTime('2027-01-11T06:41:00Z')).toBe('Mon 11 Jan, 9:41 am');
});

it('keeps the digits and am or pm in Kiswahili', () => {
  expect(formatDateTime('2027-01-11T06:41:00Z', 'sw')).toBe('Jumatatu 11 Jan, 9:41 am');
});

it('starts a new date at midnight in Nairobi', () => {
  expect(formatDate('2026-12-31T21:00:00Z')).toBe('1 Jan');
});

it("formats a time that daylight saving skips in the device's time zone", () => {
  vi.stubEnv('TZ', 'America/New_York');

  expect(formatDateTime('2027-03-13T23:30:00Z')).toBe('Sun 14 Mar, 2:30 am');
});

it.for([
  ['2027-01-09T20:59:00Z', '2027-01-09T21:00:00Z', 1],
  ['2027-01-09T21:00:00Z', '2027-01-10T20:59:00Z', 0],
])('counts the Nairobi calendar days from %s to %s as %i', ([from, to, expectedCount]) => {
  expect(countCalendarDays(from, to)).toBe(expectedCount);
});
