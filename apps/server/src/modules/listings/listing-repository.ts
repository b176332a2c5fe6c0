import type { Availability } from '@house-hunting/domain/listings/listing-schemas';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ListingRow, Tables } from '../../database/tables.ts';
import { HttpError } from '../../http/http-error.ts';
import { selectAvailability } from './bookable.ts';

/** Only `transitionListing` changes `status`. */
export type ListingChanges = Omit<Updateable<Tables['listings']>, 'status'> & { status?: never };

export function createListingNotFoundError(listingId: string): HttpError {
  return new HttpError('listing_not_found', `No such listing: listingId=${listingId}`);
}

function selectListing(database: Database, listingId: string): SelectQueryBuilder<Tables, 'listings', ListingRow> {
  return database.selectFrom('listings').selectAll().where('id', '=', listingId);
}

export function getListingRow(database: Database, listingId: string): Promise<ListingRow> {
  return selectListing(database, listingId)
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow(() => createListingNotFoundError(listingId));
}

export function findApprovedListing(database: Database, listingId: string): Promise<ListingRow | undefined> {
  return selectListing(database, listingId).where('status', '=', 'approved').executeTakeFirst();
}

export function getListingIncludingDeleted(database: Database, listingId: string): Promise<ListingRow> {
  return selectListing(database, listingId).executeTakeFirstOrThrow(() => createListingNotFoundError(listingId));
}

/** Includes a deleted listing. Every transition takes this lock before it reads the listing's bookings. */
export function findListingForUpdate(transaction: Database, listingId: string): Promise<ListingRow | undefined> {
  return selectListing(transaction, listingId).forNoKeyUpdate().executeTakeFirst();
}

export async function getListingForUpdate(transaction: Database, listingId: string): Promise<ListingRow> {
  const listing = await findListingForUpdate(transaction, listingId);
  if (!listing || listing.status === 'deleted') throw createListingNotFoundError(listingId);
  return listing;
}

/** Locks in id order, so that two transactions that lock several listings cannot deadlock. */
export function listOwnerListingsForUpdate(transaction: Database, ownerId: string): Promise<ListingRow[]> {
  return transaction
    .selectFrom('listings')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'deleted')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function getListingAvailability(database: Database, listingId: string, now: Date): Promise<Availability> {
  const { availability } = await database
    .selectFrom('listings')
    .select(selectAvailability(now).as('availability'))
    .where('id', '=', listingId)
    .executeTakeFirstOrThrow();
  return availability;
}

/** One row for each active booking, ordered by expiry. */
export function listUnitLocks(
  database: Database,
  listingId: string,
  now: Date,
): Promise<Pick<ListingRow, 'lockedUntil' | 'lockedBy'>[]> {
  return database
    .selectFrom('bookings')
    .select(['expiresAt as lockedUntil', 'seekerId as lockedBy'])
    .where('listingId', '=', listingId)
    .where('status', '=', 'paid')
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();
}

export async function countOwnerListings(database: Database, ownerId: string): Promise<number> {
  const { listingCount } = await database
    .selectFrom('listings')
    .select(database.fn.countAll<number>().as('listingCount'))
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow();
  return listingCount;
}

export async function hasImportKey(database: Database, ownerId: string, importKey: string): Promise<boolean> {
  const listing = await database
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('importKey', '=', importKey)
    .executeTakeFirst();
  return listing !== undefined;
}

export function insertListing(database: Database, listing: Insertable<Tables['listings']>): Promise<ListingRow> {
  return database.insertInto('listings').values(listing).returningAll().executeTakeFirstOrThrow();
}

export function updateListing(database: Database, listingId: string, changes: ListingChanges): Promise<ListingRow> {
  return database
    .updateTable('listings')
    .set(changes)
    .where('id', '=', listingId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function selectContacts(database: Database, listingId: string): SelectQueryBuilder<Tables, 'contacts', Contact> {
  return database
    .selectFrom('contacts')
    .select(['name', 'role', 'phone'])
    .where('listingId', '=', listingId)
    .orderBy('position');
}

export function listContacts(database: Database, listingId: string): Promise<Contact[]> {
  return selectContacts(database, listingId).execute();
}

/** Makes PostgreSQL look each listing up by index. For a lister with hundreds, a join scans the other table instead. */
export function isListingOfOwner(listingIdColumn: string, ownerId: string): RawBuilder<boolean> {
  return sql`${sql.ref(listingIdColumn)} = ANY(ARRAY(SELECT id FROM listings WHERE owner_id = ${ownerId}))`;
}

export async function deleteContacts(database: Database, listingId: string): Promise<void> {
  await database.deleteFrom('contacts').where('listingId', '=', listingId).execute();
}

export async function replaceContacts(transaction: Database, listingId: string, contacts: Contact[]): Promise<void> {
  await deleteContacts(transaction, listingId);
  // A listing has none after its last contact declined.
  if (contacts.length === 0) return;
  await transaction
    .insertInto('contacts')
    .values(contacts.map((contact, position) => ({ ...contact, listingId, position })))
    .execute();
}
