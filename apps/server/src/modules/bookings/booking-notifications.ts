import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import type { Database } from '../../database/database.ts';
import type { BookingRow } from '../../database/tables.ts';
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

/** Null for a lister who is not one of the booking's contacts. */
export function findContactIndex({ privateDetails }: BookingRow, phone: string): number | null {
  const contactIndex = privateDetails?.contacts.findIndex((contact) => contact.phone === phone) ?? -1;
  return contactIndex === -1 ? null : contactIndex;
}

/** Notifies the lister and the booking's contacts, except the one with `excludedPhone`. */
export async function notifyContacts(
  context: TransactionContext,
  booking: BookingRow,
  type: Notification['type'],
  excludedPhone?: string,
): Promise<void> {
  const { ownerId } = await getListingIncludingDeleted(context.transaction, booking.listingId);
  const phones = await listListerPhones(context.transaction, booking);
  const recipientIndexes = [...phones.keys()].filter((index) => phones[index] !== excludedPhone);
  if (recipientIndexes.length === 0) return;

  await sendNotification(context, {
    type,
    userIds: recipientIndexes.includes(0) ? [ownerId] : [],
    listingId: booking.listingId,
    smsContacts: { bookingId: booking.id, recipientIndexes },
  });
}
