import type { ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { updateListing } from '../listings/listing-repository.ts';
import { detectReviewFlags } from './review-flags/review-flags.ts';
import { transitionListing } from './transition-listing.ts';

/** A listing that is already pending keeps its position in the queue. */
export async function queueForReview(
  context: TransactionContext,
  listing: ListingRow,
  event: 'submitted' | 'approval_revoked' = 'submitted',
): Promise<void> {
  const { transaction, config, now } = context;
  const reviewFlags = await detectReviewFlags(transaction, config, listing);
  await transitionListing(context, listing, event, {
    rejectReason: null,
    rejectReasonParts: null,
    reviewFlagCount: reviewFlags.length,
    submittedAt: listing.status === 'pending' ? listing.submittedAt : now,
  });
}

/** Also applies to a `let` listing, so that Mark available cannot restore its approval. */
export async function revokeApproval(context: TransactionContext, listing: ListingRow): Promise<void> {
  if (listing.status === 'approved') await queueForReview(context, listing, 'approval_revoked');
  await updateListing(context.transaction, listing.id, { approvedVersion: null });
}
