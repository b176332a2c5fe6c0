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

export interface UnitLetRequest {
  /** The count that the caller saw. */
  expectedVacantUnitCount: number;
  /** Whether the caller sent this request before and got no answer. */
  isRetry: boolean;
}

/**
 * Marks one unit that no booking locks as let. Letting the last unit marks the listing let. The transaction must hold
 * the listing's row lock.
 *
 * When the count is already one lower, a retry changes nothing. A first attempt is refused, because someone else
 * lowered it, possibly for another unit.
 */
export async function letUnbookedUnit(
  context: TransactionContext,
  listing: ListingRow,
  { expectedVacantUnitCount, isRetry }: UnitLetRequest,
): Promise<void> {
  const { id, status, vacantUnitCount } = listing;
  if (status === 'let' || (isRetry && vacantUnitCount === expectedVacantUnitCount - 1)) return;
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
