import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { OwnListingPage, OwnListingQuery } from '@house-hunting/domain/listings/own-listing-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { toListingPreview } from '../listings/listing-mappers.ts';
import { listBookedUnits, listOwnListingRows } from './own-listing-repository.ts';
import { countDueListings } from './vacancy-repository.ts';

export async function listOwnListings(
  { database, clock, config }: Dependencies,
  user: User,
  query: OwnListingQuery,
): Promise<OwnListingPage> {
  const now = clock.now();
  const { rows, nextCursor } = await listOwnListingRows(database, user.id, query, now);
  const bookings = await listBookedUnits(
    database,
    rows.map((row) => row.id),
    now,
  );

  const listings = rows.map((row) => ({
    ...row,
    ...toListingPreview(row, config.publicUrl),
    vacancyConfirmedAt: row.vacancyConfirmedAt.toISOString(),
    reservations: bookings
      .filter((booking) => booking.listingId === row.id)
      .map((booking) => ({ ...booking, expiresAt: booking.expiresAt.toISOString() })),
  }));
  return { listings, nextCursor, vacancyDueCount: await countDueListings(database, user.id, now) };
}
