import { callApi, createApprovedListing, createUser, getBooking } from './factories.ts';

// The test clock starts on Saturday 9 January at 9:41 am in Nairobi, and a booking lasts 48 hours.
export const SATURDAY_AFTERNOON = { date: '2027-01-09', period: 'afternoon' };
export const SATURDAY_EVENING = { date: '2027-01-09', period: 'evening' };
export const SUNDAY_MORNING = { date: '2027-01-10', period: 'morning' };

/** Like `createPaidBooking`, from an app that says that the contacts get the seeker's number. */
export async function createViewingBooking(server, { listing, seeker, ...input } = {}) {
  listing ??= await createApprovedListing(server);
  seeker ??= await createUser(server);
  const body = { listingId: listing.id, phone: seeker.phone, viewing: SATURDAY_AFTERNOON, isPhoneShared: true };
  const booking = await callApi(server, seeker, 'POST', '/bookings', { ...body, ...input });
  await server.daraja.answerPrompt(booking.id, 0);
  return getBooking(server, { ...booking, seeker, bookedListing: listing });
}

export function setViewing(server, booking, input) {
  return server.sendRequest(booking.seeker, 'PUT', `/bookings/${booking.id}/viewing`, input);
}

export function answerViewing(server, booking, input = { answer: 'confirm' }) {
  return server.sendRequest(booking.bookedListing.owner, 'POST', `/bookings/${booking.id}/viewing/answer`, input);
}

export function recordOutcome(server, booking, input) {
  return server.sendRequest(booking.seeker, 'PUT', `/bookings/${booking.id}/viewing/outcome`, input);
}
