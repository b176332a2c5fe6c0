import { sql } from 'kysely';
import { expect } from 'vitest';
import { callApi, createApprovedListing, createDispute, createPaidBooking } from '../support/factories.ts';
import { getDisputeCase, getListingReview } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

it("reports a field that a booking's terms lack as not stated", async ({ server }) => {
  const dispute = await createDispute(server, await createPaidBooking(server));
  await sql`UPDATE bookings SET listing_terms = listing_terms - 'toilet' - 'depositNote'`.execute(server.database);

  const { bookedTerms } = await getDisputeCase(server, dispute);

  expect(bookedTerms).toMatchObject({ toilet: null, depositNote: '' });
});

it("reports a field that a booking's private details lack as empty", async ({ server }) => {
  const { seeker, listingId } = await createPaidBooking(server);
  await sql`UPDATE bookings SET private_details = private_details - 'arrivalNote'`.execute(server.database);

  const { arrivalNote } = await callApi(server, seeker, 'GET', `/listings/${listingId}/unlocked`);

  expect(arrivalNote).toBe('');
});

it("reports a field that a listing's approved terms lack as not stated", async ({ server }) => {
  const listing = await createApprovedListing(server);
  await sql`UPDATE listings SET approved_terms = approved_terms - 'floor'`.execute(server.database);

  const { approvedTerms } = await getListingReview(server, listing);

  expect(approvedTerms.floor).toBeNull();
});
