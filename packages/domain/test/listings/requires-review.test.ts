import { expect, it } from 'vitest';
import { listingInputSchema } from '../../src/listings/listing-input-schema.ts';
import { requiresReview } from '../../src/listings/requires-review.ts';
import { CONTACT, LISTING_INPUT, PHOTO_IDS } from './listing-input.ts';

const CURRENT_INPUT = listingInputSchema.parse(LISTING_INPUT);

it.for([
  { rentKes: 56_000 },
  { monthlyChargesKes: 0 },
  { depositKes: 55_000 },
  { agentFeeKes: 5000 },
  { depositNote: 'Two months' },
  { lat: -1.2922 },
  { lng: 36.7835 },
  { areaName: 'Hurlingham' },
  { county: 'Kiambu' },
  { arrivalNote: 'Green gate' },
  { title: 'Ask for 5123456' },
  { description: 'Ask for 5123456' },
  { description: 'Find @gracehomes' },
  { description: 'A viewing fee applies' },
  { type: 'house' },
  { bedrooms: 3 },
  { contacts: [{ ...CONTACT, phone: '+254700000103' }] },
  { contacts: [{ ...CONTACT, name: 'Peter Kamau' }] },
  { contacts: [{ ...CONTACT, role: 'agent' }] },
  { photoIds: [PHOTO_IDS[0], '0b0e3f0e-6a53-4c0b-9d54-0f5d7f1c2a03'] },
])('requires a review after the change %j', (changes) => {
  expect(requiresReview(CURRENT_INPUT, { ...CURRENT_INPUT, ...changes })).toBe(true);
});

it.for([
  { title: 'Bright two-bedroom' },
  { description: 'Newly painted.' },
  { amenities: ['wifi'] },
  { waterDaysPerWeek: 5 },
  { furnishing: 'full' },
  { vacantUnitCount: 3 },
  { photoIds: [PHOTO_IDS[1], PHOTO_IDS[0]] },
  { photoIds: [PHOTO_IDS[0]] },
  { contacts: [{ phone: CONTACT.phone, role: CONTACT.role, name: CONTACT.name }] },
])('requires no review after the change %j', (changes) => {
  expect(requiresReview(CURRENT_INPUT, { ...CURRENT_INPUT, ...changes })).toBe(false);
});
