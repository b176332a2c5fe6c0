import { expect } from 'vitest';
import { DARAJA_FAULTS } from '../../dev/daraja-simulator/daraja-faults.ts';
import { createApprovedListing, createPendingBooking, createUser, getBooking } from '../support/factories.ts';
import { sendBookingRequest } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';

it.for([
  ['the token endpoint returns 503 with HTML', 'token', DARAJA_FAULTS.firewallUnavailable, 'provider_unavailable'],
  ['the token endpoint returns an empty 400', 'token', DARAJA_FAULTS.emptyBadRequest, 'provider_unavailable'],
  ['the push is rejected', 'push', DARAJA_FAULTS.subscriberLocked, 'phone_busy'],
  ['the push is unanswered', 'push', 'lost_response', 'push_unanswered'],
])('fails the booking and frees the listing when %s', async ([, endpoint, fault, failReason], { server }) => {
  const listing = await createApprovedListing(server);
  server.daraja.queueFault(endpoint, fault);

  const response = await sendBookingRequest(server, await createUser(server), listing);

  expect(response.body).toMatchObject({ status: 'failed', failReason });
  expect(await createPendingBooking(server, { listing })).toMatchObject({ status: 'awaiting_pin' });
});

it('accepts the callback of a push whose response was lost', async ({ server }) => {
  server.daraja.queueFault('push', 'lost_response');
  const booking = await createPendingBooking(server);

  await server.daraja.answerPrompt(booking.id, 0);

  expect(await getBooking(server, booking)).toMatchObject({ status: 'paid' });
  expect(server.daraja.prompts).toHaveLength(1);
});

it('keeps the booking paid when the push response is lost after the callback', async ({ server }) => {
  server.daraja.queueFault('push', 'lost_response');
  server.daraja.onPrompt = (prompt) => server.daraja.answerPrompt(prompt.accountReference, 0);

  const response = await sendBookingRequest(server, await createUser(server), await createApprovedListing(server));

  expect(response.body).toMatchObject({ status: 'paid', failReason: null });
});
