import { searchQuerySchema } from '@house-hunting/domain/search/search-schemas';
import { expect } from 'vitest';
import { getUnlockedListing } from '../../src/modules/listing-management/listing-read-service.ts';
import { searchListings } from '../../src/modules/search/search-service.ts';
import { listActiveBookings, listBookableIds } from './simulation-state.ts';

export function checkBookingCounts(state) {
  for (const listing of state.listings) {
    const unitNumbers = listActiveBookings(state, listing).map((booking) => booking.unitNumber);

    expect(unitNumbers, 'A unit has at most one active booking').toEqual([...new Set(unitNumbers)]);
    expect(Math.max(0, ...unitNumbers), 'An active booking locks a unit that exists').toBeLessThanOrEqual(
      listing.unitCount,
    );
  }
}

/** `previous` holds the bookings from before the step. */
export function checkNewBookingHadFreeUnit(state, previous) {
  const newBooking = state.bookings[previous.bookings.length];
  if (!newBooking) return;
  const listing = state.listings.find(({ id }) => id === newBooking.listingId);
  const pendingBookings = previous.bookings.filter(
    ({ listingId, status, createdAt }) =>
      listingId === listing.id &&
      ['initiated', 'awaiting_pin'].includes(status) &&
      newBooking.createdAt - createdAt < 120_000,
  );
  const activeBookings = listActiveBookings({ ...state, bookings: previous.bookings }, listing);
  expect(pendingBookings.length + activeBookings.length, 'A free unit has at most one pending booking').toBeLessThan(
    listing.unitCount,
  );
}

/** `previous` holds the bookings and the bookable listing ids from before the step. */
export function checkNewLocksWereBookable({ bookings, listings }, previous) {
  const previousLockIds = new Set(previous.bookings.filter(({ expiresAt }) => expiresAt).map(({ id }) => id));
  const newLocks = bookings.filter(({ id, expiresAt }) => expiresAt && !previousLockIds.has(id));
  const invalidLocks = newLocks.filter(({ listingId }) => !previous.bookableIds.includes(listingId));
  expect(invalidLocks, 'A payment locks only a bookable listing').toEqual([]);
  for (const { listingId, amenities } of newLocks) {
    const { input } = listings.find(({ id }) => id === listingId);
    expect(amenities, 'A payment locks only the terms that its seeker saw').toEqual(input.amenities);
  }
}

export async function checkSearchEqualsBookableSet(state, seeker) {
  const { listings } = await searchListings(state.server.dependencies, seeker, searchQuerySchema.parse({}));
  const listingIds = listings.map((listing) => listing.id);
  expect(listingIds.toSorted(), 'Browse equals the bookable set').toEqual(listBookableIds(state).toSorted());
}

function listPermittedFields(state, seeker, listing) {
  if (listActiveBookings(state, listing).some(({ seekerId }) => seekerId === seeker.id)) {
    return ['arrivalNote', 'contacts', 'lat', 'lng'];
  }
  const hasExpiredBooking = state.bookings.some(
    ({ listingId, seekerId, status }) =>
      listingId === listing.id && seekerId === seeker.id && ['paid', 'expired'].includes(status),
  );
  return hasExpiredBooking ? ['contacts'] : [];
}

async function listUnlockedFields({ dependencies }, seeker, listingId, bookingId) {
  try {
    return Object.keys(await getUnlockedListing(dependencies, seeker, listingId, bookingId)).toSorted();
  } catch (error) {
    if (error.code === 'forbidden') return [];
    throw error;
  }
}

export async function checkContactVisibility(state, seeker, listing) {
  const fields = await listUnlockedFields(state.server, seeker, listing.id);
  expect(fields, 'A seeker sees what the visibility table permits').toEqual(
    listPermittedFields(state, seeker, listing),
  );
}

export async function checkOtherBookingUnlocksNothing({ server, bookings }, seeker) {
  const booking = bookings.findLast(({ seekerId, expiresAt }) => expiresAt && seekerId !== seeker.id);
  if (!booking) return;
  const fields = await listUnlockedFields(server, seeker, booking.listingId, booking.id);
  expect(fields, "Another seeker's booking id unlocks nothing").toEqual([]);
}
