import { PENDING_BOOKING_STATUSES } from '@house-hunting/domain/bookings/booking-enums';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { ListingRow } from '../../database/tables.ts';
import { PREVIEW_COLUMNS, type PreviewRow } from '../listings/listing-mappers.ts';

const COLUMNS = [
  'id',
  'importKey',
  'status',
  'version',
  'rejectReason',
  'bedrooms',
  'depositKes',
  'vacantUnitCount',
  'county',
  'exactLat',
  'exactLng',
  'arrivalNote',
] as const;

export interface ImportedListingRow extends PreviewRow, Pick<ListingRow, (typeof COLUMNS)[number]> {
  contacts: Contact[];
  /** Pending or active. */
  bookingCount: number | null;
}

/** A deleted listing has no `importKey`. */
export function listImportedListings(database: Database, ownerId: string, now: Date): Promise<ImportedListingRow[]> {
  return database
    .selectFrom('listings')
    .select([...PREVIEW_COLUMNS, ...COLUMNS])
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('contacts')
          .select(['name', 'role', 'phone'])
          .whereRef('listingId', '=', 'listings.id')
          .orderBy('position'),
      ).as('contacts'),
      selectFrom('bookings')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('listingId', '=', 'listings.id')
        .where((builder) =>
          builder.or([
            builder('bookings.status', 'in', PENDING_BOOKING_STATUSES),
            builder('bookings.status', '=', 'paid').and('expiresAt', '>', now),
          ]),
        )
        .as('bookingCount'),
    ])
    .where('ownerId', '=', ownerId)
    .where('importKey', 'is not', null)
    .orderBy('importKey')
    .execute();
}
