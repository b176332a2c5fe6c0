import { calculateQueueTime } from '../../database/queue-time.ts';
import type { ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { updateListing } from '../listings/listing-repository.ts';
import { detectReviewFlags } from './review-flags/review-flags.ts';
import { transitionListing } from './transition-listing.ts';

export async function getNextQueueTime({ transaction, now }: TransactionContext, ownerId: string): Promise<Date> {
  const { lastQueueTime } = await transaction
    .selectFrom('listings')
    .select(({ fn }) => fn.max<Date | null>('queueTime').as('lastQueueTime'))
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return calculateQueueTime(lastQueueTime, now);
}

/** A listing that is already pending keeps its position in the queue. */
export async function queueForReview(
  context: TransactionContext,
  listing: ListingRow,
  event: 'submitted' | 'approval_revoked' = 'submitted',
): Promise<void> {
  const { transaction, config, now } = context;
  const reviewFlags = await detectReviewFlags(transaction, config, listing);
  const queuePosition =
    listing.status === 'pending'
      ? {}
      : { submittedAt: now, queueTime: await getNextQueueTime(context, listing.ownerId) };
  await transitionListing(context, listing, event, {
    rejectReason: null,
    rejectReasonParts: null,
    reviewFlagCount: reviewFlags.length,
    ...queuePosition,
  });
}

/** Also applies to a `let` listing, so that Mark available cannot restore its approval. */
export async function revokeApproval(context: TransactionContext, listing: ListingRow): Promise<void> {
  if (listing.status === 'approved') await queueForReview(context, listing, 'approval_revoked');
  await updateListing(context.transaction, listing.id, { approvedVersion: null });
}
