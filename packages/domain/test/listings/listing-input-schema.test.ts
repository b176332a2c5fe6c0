import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listingInputSchema } from '../../src/listings/listing-input-schema.ts';
import { listIssues } from '../list-issues.ts';
import { CONTACT, LISTING_INPUT, PHOTO_IDS } from './listing-input.ts';

const BEDROOMS_MESSAGE = 'Bedrooms must be 0 for a bedsitter, studio or room, and at least 1 for an apartment or house';

function parseListing(overrides) {
  return listingInputSchema.safeParse({ ...LISTING_INPUT, ...overrides });
}

it.for([
  ['rentKes', 'KSh 15,000/=', 15_000],
  ['rentKes', 1000, 1000],
  ['rentKes', 1_000_000, 1_000_000],
  ['depositKes', ' ', null],
  ['depositKes', undefined, undefined],
  ['description', null, ''],
  ['amenities', null, []],
  ['depositKes', '0', 0],
  ['title', ' Quiet\n two-bedroom ', 'Quiet two-bedroom'],
  ['county', 'nairobi', 'Nairobi'],
  ['amenities', ['wifi', 'water', 'wifi'], ['water', 'wifi']],
  ['photoIds', [...PHOTO_IDS, PHOTO_IDS[0]], PHOTO_IDS],
  ['contacts', [{ ...CONTACT, phone: '0700 000 102' }], [CONTACT]],
])('normalizes %s=%j', ([field, value, expectedValue]) => {
  expect(parseListing({ [field]: value }).data[field]).toEqual(expectedValue);
});

it.for(['bedsitter', 'studio', 'room'])('accepts a %s with 0 bedrooms', (type) => {
  expect(parseListing({ type, bedrooms: 0 }).success).toBe(true);
});

it.for([
  ['bedsitter', 1],
  ['studio', 1],
  ['room', 1],
  ['apartment', 0],
  ['house', 0],
])('rejects type=%s with bedrooms=%i', ([type, bedrooms]) => {
  expect(listIssues(parseListing({ type, bedrooms }))).toMatchObject([
    { path: ['bedrooms'], message: BEDROOMS_MESSAGE },
  ]);
});

it.for([
  ['rentKes', 'Rent must be between 1,000 and 1,000,000', 500],
  ['rentKes', 'Rent must be between 1,000 and 1,000,000', '1,000,001'],
  ['rentKes', 'Rent must be an amount in whole shillings, like 15,000', 'negotiable'],
  ['rentKes', 'Rent must be an amount in whole shillings, like 15,000', 15_000.5],
  ['monthlyChargesKes', 'Monthly extras must be between 0 and 200,000', -1],
  ['title', 'Title must be at least 5 characters', 'Room '],
  ['title', 'Title must be 80 characters or fewer', 'a'.repeat(81)],
  ['title', "Title has a character that we can't save", 'Quiet\0flat'],
  ['title', "Title can't include a phone number", 'Call 0712 345 678'],
  ['description', 'Description must be 1,000 characters or fewer', 'a'.repeat(1001)],
  ['description', "Description can't include a link or email address", 'More at example.com'],
  ['depositNote', "Deposit note can't include a phone number", 'Send to 0712345678'],
  ['arrivalNote', "How to find it can't include a phone number", 'Call 0712345678 at the gate'],
  ['areaName', "Area can't include a phone number", 'Ruaka 0712345678'],
  ['photoIds', 'Add at least 1 photo', []],
  ['photoIds', 'Add 10 photos or fewer', Array.from({ length: 11 }, () => randomUUID())],
  ['lat', 'Set the pin on the map, or use your location', undefined],
  ['lat', 'The pin must be in Kenya', -6.8],
  ['lng', 'The pin must be in Kenya', 32.6],
  ['county', "Choose one of Kenya's 47 counties", 'Kampala'],
  ['waterDaysPerWeek', 'Days of water must be between 0 and 7', 8],
  ['vacantUnitCount', 'Vacant units must be between 1 and 99', 0],
  ['availableFrom', 'Choose a valid date', '2027-02-30'],
  ['contacts', 'Add at least 1 contact', []],
  ['contacts', 'Add 3 contacts or fewer', Array(4).fill(CONTACT)],
  ['hasContactConsent', 'Confirm that each contact agreed to be listed', false],
])('reports an invalid %s as "%s"', ([field, message, value]) => {
  expect(listIssues(parseListing({ [field]: value }))).toMatchObject([{ path: [field], message }]);
});

it("reports an invalid number on that contact's field", () => {
  expect(listIssues(parseListing({ contacts: [CONTACT, { ...CONTACT, phone: '0712' }] }))).toMatchObject([
    { path: ['contacts', 1, 'phone'], message: 'Enter a Kenyan mobile number, like 0712\u00a0345\u00a0678' },
  ]);
});

it('accepts emoji in text', () => {
  expect(parseListing({ title: 'Lovely flat 🏠' }).data.title).toBe('Lovely flat 🏠');
});
