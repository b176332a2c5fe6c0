import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { hasPhoneAsAccountNumber } from '../bookings/transactions/mpesa-transaction-repository.ts';
import { ERASED_LISTING_COLUMNS } from '../listings/erased-columns.ts';

const LISTING_IDS_OF_DELETED_USERS = sql<string>`(
  SELECT listings.id FROM listings JOIN deletion_requests ON deletion_requests.user_id = listings.owner_id
)`;

const HAS_DELETED_PARTY = sql<boolean>`(
  bookings.seeker_id IS NULL OR bookings.listing_id IN ${LISTING_IDS_OF_DELETED_USERS}
)`;

function hasOpenDisputeSince(cutoff: Date): RawBuilder<boolean> {
  return sql`bookings.id IN (SELECT booking_id FROM disputes WHERE status = 'open' AND created_at > ${cutoff})`;
}

export async function eraseProfile(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('mpesaTransactions')
    .set({ accountNumber: null })
    .where(hasPhoneAsAccountNumber(sql`(SELECT phone FROM users WHERE id = ${userId})`))
    .execute();
  await transaction
    .updateTable('users')
    .set({ phone: '', displayName: '', suspensionReason: null, suspensionReasonParts: null, suspendedAt: null })
    .where('id', '=', userId)
    .execute();
  await transaction.updateTable('bookings').set({ seekerId: null }).where('seekerId', '=', userId).execute();
  await transaction
    .updateTable('moderationDecisions')
    .set({ reason: null, reasonParts: null })
    .where('listerId', '=', userId)
    .execute();
  await transaction.deleteFrom('listingReports').where('reporterId', '=', userId).execute();
  await transaction.deleteFrom('viewerFeedback').where('seekerId', '=', userId).execute();
  await transaction.deleteFrom('blockedUsers').where('blockedUserId', '=', userId).execute();
  for (const table of ['notifications', 'savedListings', 'searchAlerts', 'blockedUsers'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** The emptied listing rows remain, because bookings refer to them. */
export async function eraseListings(transaction: Database, ownerId: string, now: Date): Promise<void> {
  const listingIds = transaction.selectFrom('listings').select('id').where('ownerId', '=', ownerId);
  await transaction.updateTable('listings').set(ERASED_LISTING_COLUMNS).where('ownerId', '=', ownerId).execute();
  await transaction.updateTable('photos').set({ cleanupAt: now }).where('ownerId', '=', ownerId).execute();
  await transaction.deleteFrom('linkTokens').where('listerId', '=', ownerId).execute();
  await transaction
    .deleteFrom('contactConfirmations')
    .where('listerId', '=', ownerId)
    .where('status', '<>', 'declined')
    .execute();
  for (const table of ['contacts', 'declinedContacts', 'listingReports', 'savedListings', 'viewerFeedback'] as const) {
    await transaction.deleteFrom(table).where('listingId', 'in', listingIds).execute();
  }
}

/**
 * A deleted seeker's number stays only while a payment or refund is unresolved. `checkoutRequestId` embeds it. Another
 * phone's number also stays if it was prompted after `promptCutoff`, because that phone's prompt limit counts by it.
 */
export async function erasePayerDetails(transaction: Database, promptCutoff: Date): Promise<void> {
  await transaction
    .updateTable('bookings')
    .set({ payerPhone: null, checkoutRequestId: null })
    .where('seekerId', 'is', null)
    .where((builder) =>
      builder.or([builder('payerPhone', 'is not', null), builder('checkoutRequestId', 'is not', null)]),
    )
    .where('nextQueryAt', 'is', null)
    .where((builder) => builder.or([builder('isOwnPhone', '=', true), builder('createdAt', '<=', promptCutoff)]))
    .where('id', 'not in', transaction.selectFrom('disputes').select('bookingId').where('status', '=', 'open'))
    .where(
      'id',
      'not in',
      transaction
        .selectFrom('refundPayouts')
        .select('bookingId')
        .where('bookingId', 'is not', null)
        .where('paidAt', 'is', null),
    )
    .execute();
}

/** A note can quote either party's number. An open dispute created after `evidenceCutoff` keeps its note. */
export async function eraseDisputeNotes(transaction: Database, evidenceCutoff: Date): Promise<void> {
  await transaction
    .updateTable('disputes')
    .from('bookings')
    .set({ note: '', resolutionNote: '' })
    .whereRef('bookings.id', '=', 'disputes.bookingId')
    .where((builder) => builder.or([builder('note', '<>', ''), builder('resolutionNote', '<>', '')]))
    .where(HAS_DELETED_PARTY)
    .where((builder) => builder.not(hasOpenDisputeSince(evidenceCutoff)))
    .execute();
  await transaction
    .updateTable('notifications')
    .set({ note: null, noteParts: null })
    .where('note', 'is not', null)
    .where('listingId', 'in', LISTING_IDS_OF_DELETED_USERS)
    .execute();
}

/** Follows the rule of `eraseDisputeNotes`. */
export async function eraseDisputeReplies(transaction: Database, evidenceCutoff: Date): Promise<void> {
  await transaction
    .deleteFrom('disputeReplies')
    .using(['disputes', 'bookings'])
    .whereRef('disputes.id', '=', 'disputeReplies.disputeId')
    .whereRef('bookings.id', '=', 'disputes.bookingId')
    .where(HAS_DELETED_PARTY)
    .where((builder) => builder.not(hasOpenDisputeSince(evidenceCutoff)))
    .execute();
}

/** Erases the copies of deleted users' listings on bookings, and schedules the deletion of the photos in them. */
export async function eraseListingCopies(transaction: Database, evidenceCutoff: Date, now: Date): Promise<void> {
  await transaction
    .with('erasedBookings', (query) =>
      query
        .updateTable('bookings')
        .set({ listingTerms: null, privateDetails: null })
        .where('listingTerms', 'is not', null)
        .where('listingId', 'in', LISTING_IDS_OF_DELETED_USERS)
        .where((builder) => builder.not(hasOpenDisputeSince(evidenceCutoff)))
        .returning('listingId'),
    )
    .updateTable('photos')
    .set({ cleanupAt: now })
    .where('ownerId', 'in', (builder) =>
      builder
        .selectFrom('erasedBookings')
        .innerJoin('listings', 'listings.id', 'erasedBookings.listingId')
        .select('listings.ownerId'),
    )
    .execute();
}
