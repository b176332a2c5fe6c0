import type { Contact, DeclinedContact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { sql } from 'kysely';
import type { ContactConfirmationRow } from '../../../database/contact-tables.ts';
import type { Database } from '../../../database/database.ts';
import { isUserOrFormerAccount } from '../../users/former-account-repository.ts';
import { isListingOfOwner } from '../listing-repository.ts';

export function findConfirmation(database: Database, id: string): Promise<ContactConfirmationRow | undefined> {
  return database.selectFrom('contactConfirmations').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Includes the refusals given to a deleted account with the lister's number. */
export function listConfirmations(
  database: Database,
  listerId: string,
  phoneHmacs: string[],
): Promise<ContactConfirmationRow[]> {
  return database
    .selectFrom('contactConfirmations')
    .selectAll()
    .where('phoneHmac', '=', sql<string>`ANY(${phoneHmacs})`)
    .where(isUserOrFormerAccount('listerId', listerId))
    .where((builder) => builder.or([builder('listerId', '=', listerId), builder('status', '=', 'declined')]))
    .execute();
}

export function listPhoneConfirmations(database: Database, phoneHmac: string): Promise<ContactConfirmationRow[]> {
  return database
    .selectFrom('contactConfirmations')
    .selectAll()
    .where('phoneHmac', '=', phoneHmac)
    .orderBy('updatedAt')
    .execute();
}

/** Ordered by `phoneHmac`, so that two transactions take the numbers' quota locks in the same order. */
export function listUnaskedConfirmations(database: Database, listerId: string): Promise<ContactConfirmationRow[]> {
  return database
    .selectFrom('contactConfirmations')
    .selectAll()
    .where('listerId', '=', listerId)
    .where('status', '=', 'not_asked')
    .orderBy('phoneHmac', (order) => order.collate('C'))
    .execute();
}

export function listListersWithUnaskedContacts(database: Database): Promise<{ listerId: string }[]> {
  return database
    .selectFrom('contactConfirmations')
    .select('listerId')
    .distinct()
    .where('status', '=', 'not_asked')
    .execute();
}

/** Returns undefined when the lister has named the number before. */
export function insertConfirmation(
  database: Database,
  values: Pick<ContactConfirmationRow, 'listerId' | 'phoneHmac' | 'updatedAt'>,
): Promise<ContactConfirmationRow | undefined> {
  return database
    .insertInto('contactConfirmations')
    .values({ ...values, status: 'not_asked' })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateConfirmationStatus(
  database: Database,
  id: string,
  status: ContactConfirmationRow['status'],
  now: Date,
): Promise<void> {
  await database
    .updateTable('contactConfirmations')
    .set({ status, updatedAt: now })
    .where('id', '=', id)
    .where('status', '<>', status)
    .execute();
}

export async function deleteConfirmation(database: Database, id: string): Promise<void> {
  await database.deleteFrom('contactConfirmations').where('id', '=', id).execute();
}

export type ListedContact = Contact & { listingId: string };

/** The contacts of all of a lister's listings, oldest listing first. */
export function listListerContacts(database: Database, listerId: string): Promise<ListedContact[]> {
  return database
    .selectFrom('contacts')
    .innerJoin('listings', 'listings.id', 'contacts.listingId')
    .select(['listingId', 'name', 'role', 'phone'])
    .where(isListingOfOwner('listingId', listerId))
    .where('status', '<>', 'deleted')
    .orderBy('createdAt')
    .orderBy('listingId')
    .execute();
}

export async function moveContactToDeclined(
  database: Database,
  { listingId, name, role, phone }: ListedContact,
  now: Date,
): Promise<void> {
  await database.deleteFrom('contacts').where('listingId', '=', listingId).where('phone', '=', phone).execute();
  await database.insertInto('declinedContacts').values({ listingId, name, role, declinedAt: now }).execute();
}

export async function listDeclinedContacts(database: Database, listingId: string): Promise<DeclinedContact[]> {
  const rows = await database
    .selectFrom('declinedContacts')
    .select(['name', 'role', 'declinedAt'])
    .where('listingId', '=', listingId)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, declinedAt: row.declinedAt.toISOString() }));
}

export async function deleteDeclinedContacts(database: Database, listingId: string): Promise<void> {
  await database.deleteFrom('declinedContacts').where('listingId', '=', listingId).execute();
}
