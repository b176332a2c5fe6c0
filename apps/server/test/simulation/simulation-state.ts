import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { createApprovedListing, createPhoto, createUser, createVerifier } from '../support/factories.ts';
import { registerPaybill } from '../support/paybill-factories.ts';

const SEEKER_COUNT = 4;
const INITIAL_UNIT_COUNTS = [1, 1, 3];
const RECENT_ITEM_COUNT = 3;

export function selectItem(items, index) {
  return items[index % items.length];
}

/** Selects among the newest items, where most steps have an effect. Returns undefined when `items` is empty. */
export function selectRecentItem(items, index) {
  return selectItem(items.slice(-RECENT_ITEM_COUNT), index);
}

export async function createLister(server) {
  const lister = await createUser(server);
  return { ...lister, photoIds: [(await createPhoto(server, lister)).id] };
}

/** The steps update the returned model by the product's rules, and never from the `listings` table. */
export async function createListingModel(server, owner, unitCount) {
  const { id, input } = await createApprovedListing(server, {
    owner,
    photoIds: owner.photoIds,
    vacantUnitCount: unitCount,
  });
  return { id, owner, input, unitCount, isApproved: true, isLet: false, confirmedAt: server.clock.now() };
}

export async function createSimulationState(server) {
  await registerPaybill(server);
  const listers = [await createLister(server), await createLister(server)];
  const state = {
    server,
    verifier: await createVerifier(server),
    seekers: [],
    listings: [],
    bookings: [],
    paybillBookingIds: new Map(),
    reversedReceiptCodes: new Set(),
  };
  while (state.seekers.length < SEEKER_COUNT) state.seekers.push(await createUser(server));
  for (const [index, unitCount] of INITIAL_UNIT_COUNTS.entries()) {
    state.listings.push(await createListingModel(server, selectItem(listers, index), unitCount));
  }
  return state;
}

/** Oldest first. */
export function listBookingRows({ database }) {
  return database
    .selectFrom('bookings')
    .select(['id', 'listingId', 'seekerId', 'status', 'unitNumber', 'receiptCode', 'paidAmountKes', 'expiresAt'])
    .select(['createdAt', sql`listing_terms -> 'amenities'`.as('amenities')])
    .orderBy('createdAt')
    .execute();
}

export function listActiveBookings({ server, bookings }, listing) {
  return bookings.filter(
    ({ listingId, status, expiresAt }) =>
      listingId === listing.id && status === 'paid' && server.clock.now() < expiresAt,
  );
}

export function listBookableIds(state) {
  const staleCutoff = subHours(state.server.clock.now(), 14 * 24);
  return state.listings
    .filter((listing) => listing.isApproved && !listing.isLet && listing.confirmedAt > staleCutoff)
    .filter((listing) => listActiveBookings(state, listing).length < listing.unitCount)
    .map((listing) => listing.id);
}
