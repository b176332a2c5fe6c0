import type { ModerationDecision } from '@house-hunting/domain/reviews/decision-schemas';
import type { QueueReason } from '@house-hunting/domain/reviews/review-schemas';
import type { Database } from '../../database/database.ts';
import type { ListingRow } from '../../database/tables.ts';
import { listDeclinedContacts } from '../listings/contact-confirmations/confirmation-repository.ts';

async function hasUpheldDisputeSince(database: Database, listingId: string, since: Date): Promise<boolean> {
  const dispute = await database
    .selectFrom('disputes')
    .innerJoin('bookings', 'bookings.id', 'disputes.bookingId')
    .select('disputes.id')
    .where('listingId', '=', listingId)
    .where('origin', '<>', 'system')
    .where('disputes.status', '=', 'resolved_refund')
    .where('resolvedAt', '>=', since)
    .limit(1)
    .executeTakeFirst();
  return dispute !== undefined;
}

/** Returns null for a listing that is not pending. */
export async function findQueueReason(
  database: Database,
  listing: ListingRow,
  lastDecision: ModerationDecision | undefined,
): Promise<QueueReason | null> {
  if (listing.status !== 'pending') return null;
  if (!lastDecision) return 'new';
  if (lastDecision.action === 'take_down') return 'taken_down';
  if (lastDecision.action === 'reject') return 'rejected';
  if (listing.approvedVersion !== null) return 'edited';

  // Besides a takedown, only an upheld dispute, a declined contact and a suspension clear `approvedVersion`.
  const hasUpheldDispute = await hasUpheldDisputeSince(database, listing.id, new Date(lastDecision.createdAt));
  if (hasUpheldDispute) return 'dispute_upheld';
  return (await listDeclinedContacts(database, listing.id)).length > 0 ? 'contact_declined' : 'lister_suspended';
}
