import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { BookingRow, ListingRow, Tables } from '../../database/tables.ts';
import { CONTACTS_COLUMN } from '../listings/listing-mappers.ts';

interface UserRows {
  createdAt: Date;
  listings: (ListingRow & { contacts: Contact[] })[];
  bookings: BookingRow[];
  notifications: Selectable<Tables['notifications']>[];
  savedListings: { id: string; title: string; note: string }[];
  viewerFeedback: Selectable<Tables['viewerFeedback']>[];
  listingReports: Selectable<Tables['listingReports']>[];
}

export async function getUserRows(database: Database, userId: string): Promise<UserRows> {
  const { createdAt } = await database
    .selectFrom('users')
    .select('createdAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    createdAt,
    listings: await database
      .selectFrom('listings')
      .selectAll()
      .select(CONTACTS_COLUMN)
      .where('ownerId', '=', userId)
      .where('status', '<>', 'deleted')
      .orderBy('createdAt')
      .execute(),
    bookings: await database
      .selectFrom('bookings')
      .selectAll()
      .where('seekerId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    notifications: await database
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
    // Includes the listings of hidden listers, which Saved homes omits. A title that awaits review stays private.
    savedListings: await database
      .selectFrom('savedListings')
      .innerJoin('listings', 'listings.id', 'savedListings.listingId')
      .select([
        'id',
        'note',
        sql<string>`CASE WHEN approved_version = version THEN title ELSE coalesce(approved_terms ->> 'title', title) END`.as(
          'title',
        ),
      ])
      .where('userId', '=', userId)
      .orderBy('savedListings.createdAt', 'desc')
      .execute(),
    viewerFeedback: await database
      .selectFrom('viewerFeedback')
      .selectAll()
      .where('seekerId', '=', userId)
      .orderBy('answeredAt')
      .execute(),
    listingReports: await database
      .selectFrom('listingReports')
      .selectAll()
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute(),
  };
}
