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

/** Sends the queued SMS, and returns the path of the newest link that `phone` received. */
export async function getLinkPath(server, phone) {
  await server.runQueuedJobs();
  return server.inbox
    .listTexts(phone)
    .join(' ')
    .match(/\/r\/\w+/g)
    .at(-1);
}

/** Returns the booking with the `linkPath` that its caretaker received. */
export async function createLinkedBooking(server, options) {
  // Jobs run in any order, so an earlier booking's link could otherwise arrive last.
  await server.runQueuedJobs();
  const booking = await createViewingBooking(server, options);
  return { ...booking, linkPath: await getLinkPath(server, booking.bookedListing.input.contacts[0].phone) };
}

/** Without `form`, a GET request. */
export async function requestLinkPage(server, linkPath, form) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const response = form
    ? await server.sendRequest(null, 'POST', linkPath, String(new URLSearchParams(form)), headers)
    : await server.sendRequest(null, 'GET', linkPath);
  return { ...response, html: String(response.body) };
}
