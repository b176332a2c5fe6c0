// A booking's copy keeps a declined number as evidence, so that declining cannot hide a contact from a dispute.
import type { PrivateDetails } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { Database } from '../../database/database.ts';
import type { BookingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { calculateHmac } from '../../hashing.ts';
import { updateBooking } from './booking-repository.ts';
import { openSystemDispute } from './disputes/create-dispute.ts';

export function hasDeclined({ privateDetails, declinedContactIndexes }: BookingRow, phone: string): boolean {
  return declinedContactIndexes.some((index) => privateDetails?.contacts[index]?.phone === phone);
}

export function omitDeclinedContacts(booking: BookingRow): PrivateDetails | null {
  const { privateDetails: details } = booking;
  return details && { ...details, contacts: details.contacts.filter(({ phone }) => !hasDeclined(booking, phone)) };
}

function listListerBookings(database: Database, listerId: string): Promise<BookingRow[]> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('privateDetails', 'is not', null)
    .where('listingId', 'in', database.selectFrom('listings').select('id').where('ownerId', '=', listerId))
    .execute();
}

/**
 * Hides the number on every booking of the lister's listings, and opens a refund for an active booking that is left
 * with nobody to call. The transaction must hold the listings' row locks.
 */
export async function declineBookedContact(
  context: TransactionContext,
  listerId: string,
  phoneHmac: string,
): Promise<void> {
  const { transaction, config, now } = context;
  for (const booking of await listListerBookings(transaction, listerId)) {
    const contacts = booking.privateDetails?.contacts ?? [];
    const index = contacts.findIndex(({ phone }) => calculateHmac(config.authSecret, phone) === phoneHmac);
    if (index === -1 || booking.declinedContactIndexes.includes(index)) continue;

    const declinedContactIndexes = [...booking.declinedContactIndexes, index];
    await updateBooking(transaction, booking.id, { declinedContactIndexes });
    const hasContact = omitDeclinedContacts({ ...booking, declinedContactIndexes })?.contacts.length !== 0;
    if (!hasContact && getBookingStatus(booking, now) === 'paid')
      await openSystemDispute(context, booking, 'listing_removed');
  }
}
