import type { Availability } from '@house-hunting/domain/listings/listing-schemas';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { BookingSettings } from '@house-hunting/domain/settings/settings-schemas';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { ListingRow } from '../../database/tables.ts';
import { selectAvailability } from '../listings/bookable.ts';
import { createListingNotFoundError, selectContacts } from '../listings/listing-repository.ts';
import { isOwnerNotBlockedBy } from '../users/blocked-user-repository.ts';

interface ListingDetailRow extends ListingRow, BookingSettings {
  availability: Availability;
  contacts: Contact[];
  ownerPhone: string | null;
  ownerCreatedAt: Date;
  isOwnerBlocked: boolean;
}

/** One statement, because a round trip costs more than any of these lookups. Includes a deleted listing. */
export function getListingDetailRow(
  database: Database,
  listingId: string,
  viewerId: string | undefined,
  now: Date,
): Promise<ListingDetailRow> {
  const isOwnerBlocked = viewerId === undefined ? sql.lit(false) : sql<boolean>`NOT ${isOwnerNotBlockedBy(viewerId)}`;
  return database
    .selectFrom('listings')
    .innerJoin('users as owner', 'owner.id', 'listings.ownerId')
    .crossJoin('settings')
    .selectAll('listings')
    .select([
      'bookingFeeKes',
      'lockHours',
      'owner.phone as ownerPhone',
      'owner.createdAt as ownerCreatedAt',
      selectAvailability(now).as('availability'),
      jsonArrayFrom(selectContacts(database, listingId)).as('contacts'),
      isOwnerBlocked.as('isOwnerBlocked'),
    ])
    .where('listings.id', '=', listingId)
    .executeTakeFirstOrThrow(() => createListingNotFoundError(listingId));
}
