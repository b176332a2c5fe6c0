import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import sharp from 'sharp';
import { runTransaction } from '../../src/dependencies.ts';
import { createSession } from '../../src/modules/auth/session-service.ts';
import { insertUser } from '../../src/modules/users/user-repository.ts';
import { insertStoredPhoto } from './insert-stored-photo.ts';
import { toQueryString } from './to-query-string.ts';

let createdUserCount = 0;

/** Returns the response body, and throws unless the request succeeded. */
export async function callApi(server, user, method, url, payload, headers) {
  const { status, body } = await server.sendRequest(user, method, url, payload, headers);
  if (status >= 300) throw new Error(`${method} ${url} failed: status=${status}, body=${JSON.stringify(body)}`);
  return body;
}

/** Returns the user's fields with a session `token`. */
export function createUser(server, overrides = {}) {
  createdUserCount += 1;
  const phone = `+254722${String(createdUserCount).padStart(6, '0')}`;
  return runTransaction(server.dependencies, async (context) => {
    const user = await insertUser(context.transaction, {
      phone,
      displayName: 'Achieng Otieno',
      createdAt: context.now,
      ...overrides,
    });
    const { token } = await createSession(context, user);
    return { ...user, token };
  });
}

export function createVerifier(server) {
  return createUser(server, { role: 'verifier', displayName: 'Faith Njeri' });
}

export async function callApiAsVerifier(server, method, url, payload) {
  return callApi(server, await createVerifier(server), method, url, payload);
}

export function requestDeletion(server, user) {
  return callApi(server, user, 'POST', '/account/deletion-request');
}

/** Random pixels, so that no two photos match as duplicates. */
export function createPhotoBytes() {
  return sharp(randomBytes(32 * 24 * 3), { raw: { width: 32, height: 24, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export async function createPhoto(server, owner, bytes) {
  return callApi(server, owner, 'POST', '/photos', bytes ?? (await createPhotoBytes()), {
    'content-type': 'image/jpeg',
  });
}

export function createListingInput(overrides = {}) {
  return {
    title: 'Sunny one-bedroom with balcony',
    type: 'apartment',
    bedrooms: 1,
    rentKes: 24_000,
    amenities: ['water', 'wifi'],
    description: 'Bright rooms on a quiet street.',
    lat: -1.205678,
    lng: 36.781234,
    areaName: 'Ruaka',
    county: 'Kiambu',
    arrivalNote: 'Acacia Court, door 3B',
    contacts: [{ name: 'Joseph Mwangi', role: 'caretaker', phone: '+254700000101' }],
    ...overrides,
  };
}

/** Returns the listing with its `owner` and the `input` that created it. */
export async function createPendingListing(server, { owner, ...overrides } = {}) {
  owner ??= await createUser(server, { displayName: 'Grace Wanjiru' });
  const photoIds = overrides.photoIds ?? [await insertStoredPhoto(server, owner)];
  const input = createListingInput({ ...overrides, photoIds });
  return { ...(await callApi(server, owner, 'PUT', `/listings/${randomUUID()}`, input)), owner, input };
}

export async function approveListing(server, listing) {
  const approvedListing = await callApiAsVerifier(server, 'POST', `/listings/${listing.id}/review`, {
    version: listing.version,
    approve: true,
  });
  return { ...listing, ...approvedListing };
}

/** A listing that was approved some time ago: the SMS about its submission and approval are not in the queue. */
export async function createApprovedListing(server, overrides = {}) {
  const listing = await approveListing(server, await createPendingListing(server, overrides));
  await sql`
    DELETE FROM pgboss.job WHERE name = 'send-sms' AND data ->> 'kind' IN ('contact_request', 'listing_approved')
  `.execute(server.database);
  return listing;
}

export async function editListing(server, listing, changes) {
  const input = { ...listing.input, ...changes };
  return { ...listing, ...(await callApi(server, listing.owner, 'PUT', `/listings/${listing.id}`, input)), input };
}

/** Returns the booking with its `seeker`, and `bookedListing` as `createApprovedListing` returns it. */
export async function createPendingBooking(server, { listing, seeker, phone } = {}) {
  listing ??= await createApprovedListing(server);
  seeker ??= await createUser(server);
  const booking = await callApi(server, seeker, 'POST', '/bookings', {
    listingId: listing.id,
    phone: phone ?? seeker.phone,
  });
  return { ...booking, seeker, bookedListing: listing };
}

/** Returns `booking` with its current fields. */
export async function getBooking(server, booking) {
  return { ...booking, ...(await callApi(server, booking.seeker, 'GET', `/bookings/${booking.id}`)) };
}

export async function createPaidBooking(server, options = {}) {
  const booking = await createPendingBooking(server, options);
  await server.daraja.answerPrompt(booking.id, 0);
  return getBooking(server, booking);
}

export function createDispute(server, booking, overrides = {}) {
  const body = { reason: 'already_let', note: 'Someone moved in last week.', ...overrides };
  return callApi(server, booking.seeker, 'POST', `/bookings/${booking.id}/disputes`, body);
}

export function resolveDispute(server, dispute, decision) {
  return callApiAsVerifier(server, 'POST', `/disputes/${dispute.id}/resolve`, decision);
}

/** The ids that Browse shows to `viewer`, or to a new user. */
export async function searchListingIds(server, query = {}, viewer) {
  const { listings } = await callApi(
    server,
    viewer ?? (await createUser(server)),
    'GET',
    `/listings?${toQueryString(query)}`,
  );
  return listings.map((listing) => listing.id);
}

export async function listNotificationTypes(server, user) {
  const { notifications } = await callApi(server, user, 'GET', '/notifications');
  return notifications.map((notification) => notification.type);
}
