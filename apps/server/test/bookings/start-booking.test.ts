import { expect } from 'vitest';
import { updateBooking } from '../../src/modules/bookings/booking-repository.ts';
import {
  createApprovedListing,
  createPaidBooking,
  createPendingBooking,
  createPendingListing,
  createUser,
  getBooking,
} from '../support/factories.ts';
import { createCancelledBooking, sendBookingRequest } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

it('sends one prompt for the fee and returns the booking as awaiting_pin', async ({ server }) => {
  const booking = await createPendingBooking(server, { phone: '0712 345 678' });

  expect(booking).toMatchObject({ status: 'awaiting_pin', feeKes: 200 });
  expect(server.daraja.prompts).toMatchObject([
    { accountReference: booking.id, msisdn: '254712345678', amountKes: 200 },
  ]);
});

it('gives the booking an id of 10 Crockford base32 characters', async ({ server }) => {
  const booking = await createPendingBooking(server);

  expect(booking.id).toMatch(/^[0-9A-HJKMNP-TV-Z]{10}$/);
});

it.for(['0141000001', '0110000001'])('accepts a payment from %s', async (phone, { server }) => {
  const booking = await createPaidBooking(server, { phone });

  expect(booking.status).toBe('paid');
});

it('refuses a number that is not a Kenyan mobile number', async ({ server }) => {
  const listing = await createApprovedListing(server);

  const response = await sendBookingRequest(server, await createUser(server), listing, { phone: '+255712345678' });

  expect(response).toMatchObject({ status: 422, body: { fieldErrors: { phone: 'Enter a Safaricom M-Pesa number' } } });
});

it('commits the booking as initiated before it calls Daraja', async ({ server }) => {
  let bookingsDuringPush;
  server.daraja.onPrompt = async () => {
    bookingsDuringPush = await server.database.selectFrom('bookings').select('status').execute();
  };

  await createPendingBooking(server);

  expect(bookingsDuringPush).toEqual([{ status: 'initiated' }]);
});

it('responds while the push is in flight, and records the push response afterwards', async ({ server }) => {
  server.dependencies.config.daraja.pushWaitMs = 0;
  const pushResponse = Promise.withResolvers();
  server.daraja.onPrompt = () => pushResponse.promise;

  const booking = await createPendingBooking(server);
  pushResponse.resolve();
  await server.dependencies.backgroundTasks.waitForAll();

  expect(booking.status).toBe('initiated');
  expect(await getBooking(server, booking)).toMatchObject({ status: 'awaiting_pin' });
});

it.for([
  ['pending', createPendingBooking],
  ['active', createPaidBooking],
])(
  'returns the %s booking without a second prompt when the seeker repeats the request',
  async ([, createBooking], { server }) => {
    const booking = await createBooking(server);

    const response = await sendBookingRequest(server, booking.seeker, booking.bookedListing);

    expect(response.body.id).toBe(booking.id);
    expect(server.daraja.prompts).toHaveLength(1);
  },
);

it.for([
  ['payment_in_progress', createPendingBooking],
  ['listing_locked', createPaidBooking],
])('refuses a second seeker with %s', async ([code, createBooking], { server }) => {
  const booking = await createBooking(server);

  const response = await sendBookingRequest(server, await createUser(server), booking.bookedListing);

  expect(response).toMatchObject({ status: 409, body: { code } });
});

it('refuses the owner of the listing', async ({ server }) => {
  const listing = await createApprovedListing(server);

  const response = await sendBookingRequest(server, listing.owner, listing);

  expect(response).toMatchObject({ status: 403, body: { code: 'own_listing' } });
});

it('refuses a listing that is not approved', async ({ server }) => {
  const listing = await createPendingListing(server);

  const response = await sendBookingRequest(server, await createUser(server), listing);

  expect(response).toMatchObject({ status: 409, body: { code: 'listing_unavailable' } });
});

it('refuses a listing whose vacancy was confirmed 14 days ago', async ({ server }) => {
  const listing = await createApprovedListing(server);
  server.clock.advanceTime({ days: 14 });

  const response = await sendBookingRequest(server, await createUser(server), listing);

  expect(response).toMatchObject({ status: 409, body: { code: 'listing_unavailable' } });
});

it.for([{ listingVersion: 2 }, { expectedFeeKes: 150 }])(
  'refuses %j before any prompt',
  async (displayedTerms, { server }) => {
    const listing = await createApprovedListing(server);

    const response = await sendBookingRequest(server, await createUser(server), listing, displayedTerms);

    expect(response).toMatchObject({ status: 409, body: { code: 'terms_changed' } });
    expect(server.daraja.prompts).toEqual([]);
  },
);

it('accepts the current listingVersion and expectedFeeKes', async ({ server }) => {
  const listing = await createApprovedListing(server);
  const displayedTerms = { listingVersion: listing.version, expectedFeeKes: 200 };

  const response = await sendBookingRequest(server, await createUser(server), listing, displayedTerms);

  expect(response.status).toBe(201);
});

it('has a unique index against two pending bookings of one seeker and listing', async ({ server }) => {
  const cancelledBooking = await createCancelledBooking(server);
  await createPendingBooking(server, { listing: cancelledBooking.bookedListing, seeker: cancelledBooking.seeker });

  const update = updateBooking(server.database, cancelledBooking.id, { status: 'initiated' });

  await expect(update).rejects.toMatchObject({ constraint: 'bookings_one_pending_per_seeker' });
});
