import type { ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { listActiveBookings } from '../bookings/booking-repository.ts';
import { setVacantUnitCount } from '../bookings/unit-locks.ts';
import { transitionListing } from '../listings/transition-listing.ts';

/** Keeps `rejectReason`, which the lister needs before offering the listing again. */
export function transitionToLet(context: TransactionContext, listing: ListingRow): Promise<void> {
  return transitionListing(context, listing, 'marked_let', { updatedAt: context.now });
}

/**
 * Marks one unit that no booking locks as let. Letting the last unit marks the listing let. The transaction must hold
 * the listing's row lock.
 *
 * `expectedVacantUnitCount` is the count that the caller saw. When the count is already one lower, the call is a
 * repeat and changes nothing.
 */
export async function letUnbookedUnit(
  context: TransactionContext,
  listing: ListingRow,
  expectedVacantUnitCount: number,
): Promise<void> {
  const { id, status, vacantUnitCount } = listing;
  if (status === 'let' || vacantUnitCount === expectedVacantUnitCount - 1) return;
  if (vacantUnitCount !== expectedVacantUnitCount) {
    throw new HttpError(
      'unit_count_changed',
      `vacantUnitCount=${vacantUnitCount} differs from expectedVacantUnitCount=${expectedVacantUnitCount}`,
    );
  }
  if ((await listActiveBookings(context.transaction, id, context.now)).length >= vacantUnitCount)
    throw new HttpError('bookings_changed', `Every unit has an active booking: listingId=${id}`);

  if (vacantUnitCount === 1) await transitionToLet(context, listing);
  else await setVacantUnitCount(context, id, vacantUnitCount - 1);
}
