import { expect } from 'vitest';
import { createApprovedListing, createPendingListing, editListing } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

const OPTIONAL_FIELDS = [
  ['monthlyChargesKes', 500, null],
  ['depositKes', 24_000, null],
  ['depositNote', 'Refundable', ''],
  ['amenities', ['water'], []],
  ['description', 'Bright rooms.', ''],
  ['waterDaysPerWeek', 3, null],
  ['floor', 2, null],
  ['hasLift', true, null],
  ['toilet', 'private', null],
  ['furnishing', 'partial', null],
  ['agentFeeKes', 5000, null],
  ['stageWalkMinutes', 5, null],
  ['availableFrom', '2027-02-01', null],
];

it.for(OPTIONAL_FIELDS)('keeps %s when an edit omits it', async ([field, value], { server }) => {
  const listing = await createPendingListing(server, { [field]: value });

  const editedListing = await editListing(server, listing, { [field]: undefined });

  expect(editedListing[field]).toEqual(value);
});

it.for(OPTIONAL_FIELDS)('clears %s when an edit sets it to null', async ([field, value, emptyValue], { server }) => {
  const listing = await createPendingListing(server, { [field]: value });

  const editedListing = await editListing(server, listing, { [field]: null });

  expect(editedListing[field]).toEqual(emptyValue);
});

it('keeps a listing approved when an edit omits its reviewed optional fields', async ({ server }) => {
  const listing = await createApprovedListing(server, { depositKes: 24_000, arrivalNote: 'Green gate' });

  const editedListing = await editListing(server, listing, { depositKes: undefined, arrivalNote: undefined });

  expect(editedListing.status).toBe('approved');
});
