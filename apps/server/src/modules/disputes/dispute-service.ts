import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Dispute, OpenDisputeInput, ResolveDisputeInput } from '@house-hunting/domain/disputes/dispute-schemas';
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { requireNotParty, requireVerifier } from '../auth/authorization.ts';
import { recordBookingEvent } from '../bookings/booking-event-repository.ts';
import { updateBooking } from '../bookings/booking-repository.ts';
import { requireSeeker } from '../bookings/booking-service.ts';
import { createDispute, lockBooking } from '../bookings/booking-transitions.ts';
import { refreshListingLock } from '../bookings/unit-locks.ts';
import { notifySeeker, notifyUsers } from '../notifications/notification-service.ts';
import { insertRefundPayout } from '../payments/refund-payout-repository.ts';
import { recordContactIncidents } from '../reviews/contact-incidents.ts';
import { revokeApproval } from '../reviews/queue-for-review.ts';
import { toDispute } from './dispute-mappers.ts';
import { getDisputeRow, updateOpenDisputes } from './dispute-repository.ts';

export function openDispute(
  dependencies: Dependencies,
  user: User,
  bookingId: string,
  input: OpenDisputeInput,
): Promise<Dispute> {
  return runTransaction(dependencies, async (context) => {
    const { booking } = await lockBooking(context.transaction, bookingId);
    requireSeeker(booking, user);

    const isDisputable = booking.status === 'paid' || booking.status === 'expired';
    if (!isDisputable || !booking.expiresAt || context.now >= booking.expiresAt) {
      throw new HttpError(
        'dispute_window_closed',
        `Booking cannot be disputed: bookingId=${bookingId}, status=${booking.status}`,
      );
    }

    const dispute = await createDispute(context, booking, { ...input, origin: 'seeker' });
    if (!dispute) throw new HttpError('dispute_exists', `Booking already has a dispute: bookingId=${bookingId}`);
    return toDispute(dispute);
  });
}

/** An upheld complaint counts against the booked contacts and returns the listing to review. */
async function recordUpheldComplaint(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
): Promise<void> {
  await recordContactIncidents(context, listing, booking.privateDetails?.contacts ?? [], 'upheld_dispute');
  await revokeApproval(context, listing);
  if (listing.status === 'approved')
    await notifyUsers(context, [listing.ownerId], { type: 'listing_returned_to_review', listingId: listing.id });
}

async function refundBooking(context: TransactionContext, booking: BookingRow): Promise<void> {
  const { transaction, now } = context;
  await updateBooking(transaction, booking.id, { status: 'refunded' });
  await insertRefundPayout(transaction, {
    bookingId: booking.id,
    amountKes: booking.paidAmountKes ?? booking.feeKes,
    createdAt: now,
  });
  await refreshListingLock(context, booking.listingId);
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

    const dispute = await getDisputeRow(transaction, disputeId);
    if (dispute.status !== 'open')
      throw new HttpError('already_decided', `Dispute is resolved: disputeId=${disputeId}`);
    if (!refund && booking.status === 'disputed') {
      throw new HttpError('refund_required', `A disputed booking can only be refunded: bookingId=${bookingId}`);
    }

    if (refund && dispute.origin !== 'system') await recordUpheldComplaint(context, listing, booking);
    if (refund) await refundBooking(context, booking);

    // A seeker's dispute and a system dispute can both be open. One refund resolves both.
    await updateOpenDisputes(transaction, bookingId, {
      status: refund ? 'resolved_refund' : 'resolved_no_refund',
      resolutionNote: note,
      resolvedBy: user.id,
      resolvedAt: now,
    });
    const decision = refund ? 'refund_approved' : 'refund_declined';
    await recordBookingEvent(context, bookingId, decision);
    await notifySeeker(context, booking, decision, note);
    return toDispute(await getDisputeRow(transaction, disputeId));
  });
}
