import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { Database } from '../../database/database.ts';
import type { ListingRow } from '../../database/tables.ts';
import { isPendingOrActive } from '../bookings/booking-repository.ts';
import { CONTACTS_COLUMN, PREVIEW_COLUMNS, type PreviewRow } from '../listings/listing-mappers.ts';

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
    .select([...PREVIEW_COLUMNS, ...COLUMNS, CONTACTS_COLUMN])
    .select(({ selectFrom }) =>
      selectFrom('bookings')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('listingId', '=', 'listings.id')
        .where(isPendingOrActive(now))
        .as('bookingCount'),
    )
    .where('ownerId', '=', ownerId)
    .where('importKey', 'is not', null)
    .orderBy('importKey')
    .execute();
}
