import { searchQuerySchema } from '@house-hunting/domain/search/search-schemas';
import { expect } from 'vitest';
import { getUnlockedListing } from '../../src/modules/listing-management/listing-read-service.ts';
import { searchListings } from '../../src/modules/search/search-service.ts';
import { listActiveBookings, listBookableIds } from './simulation-state.ts';

export function checkBookingCounts(state) {
  for (const listing of state.listings) {
    const pendingBookings = state.bookings.filter(
      ({ listingId, status }) => listingId === listing.id && ['initiated', 'awaiting_pin'].includes(status),
    );
    const unitNumbers = listActiveBookings(state, listing).map((booking) => booking.unitNumber);

    expect(pendingBookings.length, 'A listing has at most one pending booking').toBeLessThanOrEqual(1);
    expect(unitNumbers, 'A unit has at most one active booking').toEqual([...new Set(unitNumbers)]);
    expect(Math.max(0, ...unitNumbers), 'An active booking locks a unit that exists').toBeLessThanOrEqual(
      listing.unitCount,
    );
  }
}

export function checkPaymentsHaveDebits({ server, bookings }) {
  const debitsByBookingId = Map.groupBy(server.daraja.listDebits(), (debit) => debit.accountReference);
  const unmatchedBookings = bookings
    .filter(({ status }) => ['paid', 'expired', 'disputed', 'refunded'].includes(status))
    .filter(({ id, paidAmountKes }) => {
      const debits = debitsByBookingId.get(id) ?? [];
      return debits.length !== 1 || debits[0].amountKes !== paidAmountKes;
    });
  expect(unmatchedBookings, 'Every recorded payment has exactly one debit of its amount').toEqual([]);
}

/** `previous` holds the bookings and the bookable listing ids from before the step. */
export function checkNewLocksWereBookable({ bookings }, previous) {
  const previousLockIds = new Set(previous.bookings.filter(({ expiresAt }) => expiresAt).map(({ id }) => id));
  const newLocks = bookings.filter(({ id, expiresAt }) => expiresAt && !previousLockIds.has(id));
  const invalidLocks = newLocks.filter(({ listingId }) => !previous.bookableIds.includes(listingId));
  expect(invalidLocks, 'A payment locks only a bookable listing').toEqual([]);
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

export async function checkContactVisibility(state, listing) {
  for (const seeker of state.seekers) {
    const fields = await listUnlockedFields(state.server, seeker, listing.id);
    expect(fields, 'A seeker sees what the visibility table permits').toEqual(
      listPermittedFields(state, seeker, listing),
    );
  }
}

export async function checkOtherBookingUnlocksNothing({ server, bookings }, seeker) {
  const booking = bookings.findLast(({ seekerId, expiresAt }) => expiresAt && seekerId !== seeker.id);
  if (!booking) return;
  const fields = await listUnlockedFields(server, seeker, booking.listingId, booking.id);
  expect(fields, "Another seeker's booking id unlocks nothing").toEqual([]);
}

/** Holds only directly after reconciliation, because the server may not know of a debit before it. */
export async function checkDebitsAreAccountedFor({ server: { daraja, database }, bookings }) {
  const openDisputes = await database.selectFrom('disputes').select('bookingId').where('status', '=', 'open').execute();
  const payouts = await database.selectFrom('refundPayouts').select(['bookingId', 'amountKes']).execute();

  const unaccountedDebits = daraja.listDebits().filter(({ accountReference, receiptCode, amountKes }) => {
    const booking = bookings.find(({ id }) => id === accountReference);
    const bookingPayouts = payouts.filter(({ bookingId }) => bookingId === booking.id);
    const isReservation = ['paid', 'expired'].includes(booking.status) && bookingPayouts.length === 0;
    const isDisputed = booking.status === 'disputed' && openDisputes.some(({ bookingId }) => bookingId === booking.id);
    const isRefunded =
      booking.status === 'refunded' && bookingPayouts.length === 1 && bookingPayouts[0].amountKes === amountKes;
    return booking.receiptCode !== receiptCode || !(isReservation || isDisputed || isRefunded);
  });
  expect(unaccountedDebits, 'Every debit has a reservation, an open dispute or one refund').toEqual([]);
}
