import type { FormContact } from '../../../api/storage/listing-drafts';

/** Keeps the first contact of each phone number. */
export function dedupeContacts<Item extends FormContact>(contacts: Item[]): Item[] {
  return contacts.filter((contact, index) => contacts.findIndex(({ phone }) => phone === contact.phone) === index);
}
