import type { Contact, ContactAnswer, ContactAnswers } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ContactConfirmationRow } from '../../../database/contact-tables.ts';
import type { Database } from '../../../database/database.ts';
import type { ListingRow } from '../../../database/tables.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { calculateHmac } from '../../../hashing.ts';
import { findUser } from '../../users/user-repository.ts';
import {
  listConfirmations,
  listDeclinedContacts,
  listListerContacts,
  type ListedContact,
} from './confirmation-repository.ts';

/** One for each listing that still names the number of `confirmation`. */
export async function listConfirmationContacts(
  database: Database,
  authSecret: string,
  { listerId, phoneHmac }: ContactConfirmationRow,
): Promise<ListedContact[]> {
  const contacts = await listListerContacts(database, listerId);
  return contacts.filter(({ phone }) => calculateHmac(authSecret, phone) === phoneHmac);
}

export async function getContactAnswers(
  { database, config }: Pick<Dependencies, 'database' | 'config'>,
  listing: ListingRow,
  contacts: Contact[],
): Promise<ContactAnswers> {
  const lister = await findUser(database, listing.ownerId);
  const phoneHmacs = contacts.map(({ phone }) => calculateHmac(config.authSecret, phone));
  const confirmations = await listConfirmations(database, listing.ownerId, phoneHmacs);

  const contactAnswers = contacts.map(({ phone }, index): ContactAnswer => {
    if (phone === lister?.phone) return { phone, status: 'own_number' };
    const status = confirmations.find(({ phoneHmac }) => phoneHmac === phoneHmacs[index])?.status;
    return { phone, status: status === 'confirmed' || status === 'waiting' ? status : 'not_asked' };
  });
  return { contactAnswers, declinedContacts: await listDeclinedContacts(database, listing.id) };
}
