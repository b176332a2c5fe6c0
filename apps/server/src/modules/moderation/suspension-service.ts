import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { formatReason, toReasonParts } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ModerationReasonInput, SuspensionPage } from '@house-hunting/domain/reviews/moderation-schemas';
import type { Database } from '../../database/database.ts';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { disputeActiveBookings } from '../bookings/end-booking.ts';
import { listOwnerListingsForUpdate } from '../listings/listing-repository.ts';
import { revokeApproval } from '../listings/queue-for-review.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { requireNotParty, requireVerifier } from '../users/authorization.ts';
import { findUserForUpdate, updateUser } from '../users/user-repository.ts';
import { insertModerationDecision, isRepeatedDecision, type NewDecision } from './moderation-decision-repository.ts';
import { listSuspensionRows } from './suspension-repository.ts';

async function lockLister(transaction: Database, listerId: string): Promise<User> {
  const lister = await findUserForUpdate(transaction, listerId);
  if (!lister) throw new HttpError('not_found', `No such user: userId=${listerId}`);
  return lister;
}

export async function suspendLister(
  dependencies: Dependencies,
  user: User,
  listerId: string,
  input: ModerationReasonInput,
): Promise<void> {
  requireVerifier(user);
  requireNotParty(user, [listerId]);
  const reasonParts = toReasonParts(input);
  await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    const lister = await lockLister(transaction, listerId);
    const decision: NewDecision = { verifierId: user.id, listerId, action: 'suspend', reasonParts };
    if (lister.suspensionReason !== null) {
      if (await isRepeatedDecision(transaction, decision)) return;
      throw new HttpError('already_decided', `User is already suspended: userId=${listerId}`);
    }

    await updateUser(transaction, listerId, {
      suspendedAt: now,
      suspensionReason: formatReason(reasonParts),
      suspensionReasonParts: reasonParts,
    });
    for (const listing of await listOwnerListingsForUpdate(transaction, listerId)) {
      await revokeApproval(context, listing);
      await disputeActiveBookings(context, listing.id);
    }
    await insertModerationDecision(transaction, decision, now);
    await sendNotification(context, { type: 'account_suspended', userIds: [listerId], reasonParts });
  });
}

/** The listings that the suspension made `pending` then appear in the review queue. */
export async function liftSuspension(
  dependencies: Dependencies,
  user: User,
  listerId: string,
  input: ModerationReasonInput,
): Promise<void> {
  requireVerifier(user);
  requireNotParty(user, [listerId]);
  const reasonParts = toReasonParts(input);
  await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    const lister = await lockLister(transaction, listerId);
    const decision: NewDecision = { verifierId: user.id, listerId, action: 'lift_suspension', reasonParts };
    if (lister.suspensionReason === null) {
      if (await isRepeatedDecision(transaction, decision)) return;
      throw new HttpError('already_decided', `User is not suspended: userId=${listerId}`);
    }

    await updateUser(transaction, listerId, { suspendedAt: null, suspensionReason: null, suspensionReasonParts: null });
    await insertModerationDecision(transaction, decision, now);
    await sendNotification(context, { type: 'suspension_lifted', userIds: [listerId] });
  });
}

export async function listSuspensions(
  { database }: Dependencies,
  user: User,
  pageQuery: PageQuery,
): Promise<SuspensionPage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listSuspensionRows(database, pageQuery);
  return { suspensions: rows.map((row) => ({ ...row, suspendedAt: row.suspendedAt.toISOString() })), nextCursor };
}
