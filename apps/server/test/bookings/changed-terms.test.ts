import { expect } from 'vitest';
import {
  createApprovedListing,
  createPendingBooking,
  createUser,
  editListing,
  getBooking,
} from '../support/factories.ts';
import { getDisputeCase } from '../support/moderation-requests.ts';
import { sendBookingRequest } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

const SEEN_FACTS = { toilet: 'private', waterDaysPerWeek: 7 };

async function payBookingAfterEdit(server, changes) {
  const listing = await createApprovedListing(server, SEEN_FACTS);
  const booking = await createPendingBooking(server, { listing });
  await editListing(server, listing, changes);
  await server.daraja.answerPrompt(booking.id, 0);
  return getBooking(server, booking);
}

it.for([
  { toilet: 'shared' },
  { waterDaysPerWeek: 0 },
  { amenities: [] },
  { floor: 5 },
  { stageWalkMinutes: 30 },
  { availableFrom: '2027-03-01' },
  { description: 'No children.' },
])('answers terms_changed for the listingVersion from before %j', async (changes, { server }) => {
  const listing = await createApprovedListing(server, SEEN_FACTS);
  await editListing(server, listing, changes);

  const { body } = await sendBookingRequest(server, await createUser(server), listing, {
    listingVersion: listing.version,
  });

  expect(body.code).toBe('terms_changed');
});

it('opens a dispute when a fact changes after the prompt', async ({ server }) => {
  const booking = await payBookingAfterEdit(server, { toilet: 'shared' });

  expect(booking).toMatchObject({ status: 'disputed', dispute: { reason: 'listing_changed' } });
});

it('shows the verifier the facts that the seeker saw', async ({ server }) => {
  const { dispute } = await payBookingAfterEdit(server, { toilet: 'shared', waterDaysPerWeek: 0 });

  const disputeCase = await getDisputeCase(server, dispute);

  expect(disputeCase.bookedTerms).toMatchObject(SEEN_FACTS);
});

it('reserves the listing when only its unit count changes after the prompt', async ({ server }) => {
  expect(await payBookingAfterEdit(server, { vacantUnitCount: 3 })).toMatchObject({ status: 'paid' });
});
