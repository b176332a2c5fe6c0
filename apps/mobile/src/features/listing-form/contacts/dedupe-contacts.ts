import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';

/** Keeps the first contact of each phone number. */
export function dedupeContacts(contacts: Contact[]): Contact[] {
  return contacts.filter((contact, index) => contacts.findIndex(({ phone }) => phone === contact.phone) === index);
}
