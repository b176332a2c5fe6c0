import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type {
  ActiveBooking,
  OwnListingPage,
  OwnListingQuery,
} from '@house-hunting/domain/listings/own-listing-schemas';
import type { ViewingRow } from '../../database/viewing-tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listListerDisputes } from '../bookings/disputes/dispute-reply-repository.ts';
import { toViewingState } from '../bookings/viewings/viewing-mappers.ts';
import { listViewingRows } from '../bookings/viewings/viewing-repository.ts';
import { toListingSummary } from '../listings/listing-mappers.ts';
import {
  listBookedUnits,
  listOwnListingRows,
  listReportedTakenIds,
  type BookedUnitRow,
} from './own-listing-repository.ts';
import { countDueListings } from './vacancy-repository.ts';

function toActiveBooking(booking: BookedUnitRow, viewings: ViewingRow[], now: Date): ActiveBooking {
  const viewing = viewings.find(({ bookingId }) => bookingId === booking.bookingId);
  return {
    ...toViewingState(booking, viewing, now),
    bookingId: booking.bookingId,
    seekerName: booking.seekerName,
    seekerPhone: viewing?.isPhoneShared ? booking.seekerPhone : null,
    expiresAt: booking.expiresAt.toISOString(),
  };
}

export async function listOwnListings(
  { database, clock, config }: Dependencies,
  user: User,
  query: OwnListingQuery,
): Promise<OwnListingPage> {
  const now = clock.now();
  const { rows, nextCursor } = await listOwnListingRows(database, user.id, query, now);
  const listingIds = rows.map((row) => row.id);
  const reportedTakenIds = await listReportedTakenIds(database, listingIds, now);
  const bookings = await listBookedUnits(database, listingIds, now);
  const viewings = await listViewingRows(
    database,
    bookings.map((booking) => booking.bookingId),
  );

  const listings = rows.map((row) => ({
    ...row,
    ...toListingSummary(row, config.publicUrl),
    isReportedTaken: reportedTakenIds.includes(row.id),
    reservations: bookings
      .filter((booking) => booking.listingId === row.id)
      .map((booking) => toActiveBooking(booking, viewings, now)),
  }));
  return {
    listings,
    nextCursor,
    vacancyDueCount: await countDueListings(database, user.id, now),
    openDisputes: await listListerDisputes(database, user.id),
  };
}
