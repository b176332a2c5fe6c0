import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { findDisputeRefusal } from '@house-hunting/domain/disputes/dispute-eligibility';
import type { Dispute, OpenDisputeInput, ResolveDisputeInput } from '@house-hunting/domain/disputes/dispute-schemas';
import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import type { BookingRow, ListingRow } from '../../../database/tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { revokeApproval } from '../../listings/queue-for-review.ts';
import { recordContactIncidents } from '../../listings/review-flags/contact-incidents.ts';
import { sendNotification } from '../../notifications/send-notification.ts';
import { requireNotParty, requireVerifier } from '../../users/authorization.ts';
import { recordBookingEvent } from '../booking-event-repository.ts';
import { notifySeeker } from '../booking-notifications.ts';
import { requireSeeker } from '../booking-service.ts';
import { lockBooking } from '../lock-booking.ts';
import { insertRefundPayout } from '../refunds/refund-payout-repository.ts';
import { transitionBooking } from '../transition-booking.ts';
import { recordViewerFeedback } from '../viewings/viewer-feedback.ts';
import { createDispute } from './create-dispute.ts';
import { toDispute } from './dispute-mappers.ts';
import { getCaseDisputeRow, getDisputeRow, listBookingDisputes, updateOpenDisputes } from './dispute-repository.ts';

function notifyLister(context: TransactionContext, listing: ListingRow, type: Notification['type']): Promise<void> {
  return sendNotification(context, { type, userIds: [listing.ownerId], listingId: listing.id });
}

export function openDispute(
  dependencies: Dependencies,
  user: User,
  bookingId: string,
  input: OpenDisputeInput,
): Promise<Dispute> {
  return runTransaction(dependencies, async (context) => {
    const { listing, booking } = await lockBooking(context.transaction, bookingId);
    requireSeeker(booking, user);

    const disputes = await listBookingDisputes(context.transaction, [bookingId]);
    const repeatedDispute = disputes.find(
      ({ origin, reason, note }) => origin === 'seeker' && reason === input.reason && note === input.note,
    );
    if (repeatedDispute) return toDispute(repeatedDispute);

    const refusal = findDisputeRefusal(booking, disputes, context.now);
    if (refusal)
      throw new HttpError(refusal, `Booking cannot be disputed: bookingId=${bookingId}, status=${booking.status}`);

    const dispute = await createDispute(context, booking, { ...input, origin: 'seeker' });
    if (!dispute) throw new Error(`Booking already has a dispute: bookingId=${bookingId}`);
    if (input.reason === 'fee_demanded')
      await recordViewerFeedback(context, listing, booking, { wasFeeDemanded: true });
    await notifyLister(context, listing, 'dispute_reported');
    return toDispute(dispute);
  });
}

/** An upheld dispute counts against the booked contacts and returns the listing to review. */
async function recordUpheldDispute(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
): Promise<void> {
  await recordContactIncidents(context, listing, booking.privateDetails?.contacts ?? [], 'upheld_dispute');
  await revokeApproval(context, listing);
  await notifyLister(context, listing, listing.status === 'approved' ? 'listing_returned_to_review' : 'dispute_upheld');
}

async function refundBooking(context: TransactionContext, booking: BookingRow): Promise<void> {
  const { transaction, now } = context;
  await transitionBooking(context, booking, 'refund_approved');
  await insertRefundPayout(transaction, {
    bookingId: booking.id,
    amountKes: booking.paidAmountKes ?? booking.feeKes,
    createdAt: now,
  });
}

export function resolveDispute(
  dependencies: Dependencies,
  user: User,
  disputeId: string,
  { refund, note }: ResolveDisputeInput,
): Promise<Dispute> {
  requireVerifier(user);
  return runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    const { bookingId } = await getDisputeRow(transaction, disputeId);
    const { listing, booking } = await lockBooking(transaction, bookingId);
    requireNotParty(user, [booking.seekerId, listing.ownerId]);

    const dispute = await getCaseDisputeRow(transaction, disputeId);
    const status = refund ? 'resolved_refund' : 'resolved_no_refund';
    const isRepeat = dispute.resolvedBy === user.id && dispute.status === status && dispute.resolutionNote === note;
    if (isRepeat) return toDispute(await getDisputeRow(transaction, disputeId));
    if (dispute.status !== 'open')
      throw new HttpError('already_decided', `Dispute is resolved: disputeId=${disputeId}`);
    if (!refund && booking.status === 'disputed') {
      throw new HttpError('refund_required', `A disputed booking can only be refunded: bookingId=${bookingId}`);
    }

    if (refund && dispute.origin !== 'system') await recordUpheldDispute(context, listing, booking);
    await (refund ? refundBooking(context, booking) : recordBookingEvent(context, bookingId, 'refund_declined'));

    // A seeker's dispute and a system dispute can both be open. One refund resolves both.
    await updateOpenDisputes(transaction, bookingId, {
      status,
      resolutionNote: note,
      resolvedBy: user.id,
      resolvedAt: now,
    });
    await notifySeeker(context, booking, refund ? 'refund_approved' : 'refund_declined', note);
    if (!refund && dispute.origin === 'seeker') await notifyLister(context, listing, 'dispute_dismissed');
    return toDispute(await getDisputeRow(transaction, disputeId));
  });
}
