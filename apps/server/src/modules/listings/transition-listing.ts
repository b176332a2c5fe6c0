import { LISTING_STATUSES } from '@house-hunting/domain/listings/listing-enums';
import type { ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { announceIfRelisted } from './listing-announcements.ts';
import { refreshListingLock } from './listing-lock.ts';
import type { ListingChanges } from './listing-repository.ts';

type StoredStatus = ListingRow['status'];

const LISTING_TRANSITIONS = {
  submitted: { from: LISTING_STATUSES, to: 'pending' },
  approved: { from: ['pending'], to: 'approved' },
  rejected: { from: ['pending'], to: 'rejected' },
  approval_revoked: { from: ['approved'], to: 'pending' },
  taken_down: { from: LISTING_STATUSES, to: 'rejected' },
  marked_let: { from: LISTING_STATUSES, to: 'let' },
  marked_available: { from: ['let', 'approved'], to: 'approved' },
  deleted: { from: LISTING_STATUSES, to: 'deleted' },
} as const satisfies Record<string, { from: readonly StoredStatus[]; to: StoredStatus }>;

type ListingEvent = keyof typeof LISTING_TRANSITIONS;

/**
 * The only function that changes a listing's status. It checks the stored status, records `event`, refreshes the
 * lock and announces a listing that became bookable. The transaction must hold the listing's row lock.
 */
export async function transitionListing(
  context: TransactionContext,
  listing: ListingRow,
  event: ListingEvent,
  changes: ListingChanges = {},
): Promise<void> {
  const { transaction, now } = context;
  const { from, to } = LISTING_TRANSITIONS[event];
  await transaction
    .updateTable('listings')
    .set({ ...changes, status: to, pausedAt: event === 'submitted' ? listing.pausedAt : null })
    .where('id', '=', listing.id)
    .where('status', 'in', from)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error(`Invalid listing transition: listingId=${listing.id}, status=${listing.status}, event=${event}`),
    );
  await transaction
    .insertInto('listingEvents')
    .values({ listingId: listing.id, type: event, createdAt: now })
    .execute();
  await refreshListingLock(context, listing.id);
  await announceIfRelisted(context, listing);
}
