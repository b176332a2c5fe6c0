import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import type { Database } from '../../database/database.ts';
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { getListingIncludingDeleted } from '../listings/listing-repository.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { findUser } from '../users/user-repository.ts';

export async function notifySeeker(
  context: TransactionContext,
  { id, seekerId, listingId }: BookingRow,
  type: Notification['type'],
  note?: string,
): Promise<void> {
  if (seekerId !== null) await sendNotification(context, { type, userIds: [seekerId], listingId, bookingId: id, note });
}

/** The owner first, then the contacts, each number once. Empty after the owner's account is deleted. */
export async function listListerPhones(database: Database, booking: BookingRow): Promise<string[]> {
  const { ownerId } = await getListingIncludingDeleted(database, booking.listingId);
  const owner = await findUser(database, ownerId);
  if (!owner || !booking.privateDetails) return [];
  return [...new Set([owner.phone, ...booking.privateDetails.contacts.map((contact) => contact.phone)])];
}

export async function notifyListingBooked(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
): Promise<void> {
  const [, ...contactPhones] = await listListerPhones(context.transaction, booking);
  await sendNotification(context, {
    type: 'listing_booked',
    userIds: [listing.ownerId],
    listingId: listing.id,
    smsContacts: { bookingId: booking.id, contactCount: contactPhones.length },
  });
}
