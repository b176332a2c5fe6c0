import {
  formatFloor,
  formatSize,
  formatTypeAndArea,
  formatWaterDays,
} from '@house-hunting/domain/listings/listing-texts';
import { formatDaysAgo, formatTimeAgo, formatTimeLeft } from '../../src/components/format-time';
import { formatContactRoles, formatDistance } from '../../src/components/listing/listing-labels';
import { formatFilters, formatListingCount } from '../../src/features/browse/filter-labels';
import { formatCountdown } from '../../src/features/sign-in/countdown';

const NOW = new Date('2027-01-09T09:00:00+03:00');

it.each([
  ['2027-01-09T00:00:00+03:00', 'today'],
  ['2027-01-08T23:59:59+03:00', 'yesterday'],
  ['2027-01-06T12:00:00+03:00', '3 days ago'],
  ['2027-01-10T12:00:00+03:00', 'today'],
])('formatDaysAgo(%s) is %j', (instant, expectedText) => {
  expect(formatDaysAgo(instant, NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-09T08:59:01+03:00', 'just now'],
  ['2027-01-09T08:01:00+03:00', '59 min ago'],
  ['2027-01-08T09:01:00+03:00', '23 h ago'],
  ['2027-01-08T09:00:00+03:00', 'yesterday'],
])('formatTimeAgo(%s) is %j', (instant, expectedText) => {
  expect(formatTimeAgo(instant, NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-11T09:00:00+03:00', '48 h left'],
  ['2027-01-11T08:59:59+03:00', '47 h 59 min left'],
  ['2027-01-09T09:00:05+03:00', '1 min left'],
])('formatTimeLeft(%s) is %j', (deadline, expectedText) => {
  expect(formatTimeLeft(deadline, NOW)).toBe(expectedText);
});

it.each([
  [5, '0:05'],
  [600, '10:00'],
  [3601, '2 hours'],
])('formatCountdown(%d) is %j', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

it.each([
  [0, '100\u00a0m'],
  [0.94, '900\u00a0m'],
  [0.96, '1\u00a0km'],
  [1.24, '1.2\u00a0km'],
  [14.4, '14\u00a0km'],
])('formatDistance(%d) is %j', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  [0, 'Ground floor'],
  [1, '1st floor'],
  [4, '4th floor'],
  [12, '12th floor'],
  [23, '23rd floor'],
])('formatFloor(%d) is %j', (floor, expectedText) => {
  expect(formatFloor(floor)).toBe(expectedText);
});

it.each([
  [0, 'Not piped'],
  [1, '1 day a week'],
  [7, 'Every day'],
])('formatWaterDays(%d) is %j', (daysPerWeek, expectedText) => {
  expect(formatWaterDays(daysPerWeek)).toBe(expectedText);
});

it.each([
  [{ type: 'bedsitter', bedrooms: 0 }, 'Bedsitter'],
  [{ type: 'house', bedrooms: 1 }, '1 bedroom'],
] as const)('formatSize(%j) is %j', (listing, expectedText) => {
  expect(formatSize(listing)).toBe(expectedText);
});

it.each([
  ['Ruaka', 'Kiambu', 'House in Ruaka, Kiambu'],
  ['Nakuru', 'Nakuru', 'House in Nakuru'],
  ['Kilimani, Nairobi', 'Nairobi', 'House in Kilimani, Nairobi'],
])('formatTypeAndArea names the county once for %j in %j', (areaName, county, expectedText) => {
  expect(formatTypeAndArea({ type: 'house', areaName, county })).toBe(expectedText);
});

it.each([
  [['agent'], "Agent's phone number"],
  [['landlord', 'caretaker', 'agent'], 'Landlord, caretaker and agent phone numbers'],
])('formatContactRoles(%j) is %j', (roles, expectedText) => {
  expect(formatContactRoles(roles)).toBe(expectedText);
});

it.each([
  [1, '1 home'],
  [1000, '1,000 homes'],
  [1001, '1,000+ homes'],
])('formatListingCount(%d) is %j', (count, expectedText) => {
  expect(formatListingCount(count)).toBe(expectedText);
});

it.each([
  [{ area: 'Ruaka' }, 'Any home'],
  [{ min: 5000 }, 'From KES\u00a05,000'],
  [{ beds: 0, max: 9000, amenities: ['wifi'] }, 'Bedsitter · Up to KES\u00a09,000 · Wi-Fi'],
])('formatFilters(%j) is %j', (filters, expectedText) => {
  expect(formatFilters(filters)).toBe(expectedText);
});
