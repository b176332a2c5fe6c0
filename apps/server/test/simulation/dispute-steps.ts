import { releaseBooking } from '../../src/modules/bookings/booking-service.ts';
import { listOpenDisputes } from '../../src/modules/bookings/disputes/dispute-case-service.ts';
import { openDispute, resolveDispute } from '../../src/modules/bookings/disputes/dispute-service.ts';
import { listRefundPayouts, recordRefundPayout } from '../../src/modules/bookings/refunds/refund-payout-service.ts';
import { selectItem, selectRecentItem } from './simulation-state.ts';

const FIRST_PAGE = { limit: 50 };

/** Includes bookings that have ended, so that some steps are refused. */
export function selectDebitedBooking({ bookings }, { seeker, index }) {
  const debitedBookings = bookings.filter(
    (booking) => booking.seekerId === seeker.id && booking.paidAmountKes !== null,
  );
  return selectRecentItem(debitedBookings, index);
}

export const DISPUTE_STEPS = {
  async releaseBooking(state, targets) {
    const booking = selectDebitedBooking(state, targets);
    if (booking) await releaseBooking(state.server.dependencies, targets.seeker, booking.id);
  },

  async openDispute(state, targets) {
    const booking = selectDebitedBooking(state, targets);
    const input = { reason: 'wrong_contacts', note: '' };
    if (booking) await openDispute(state.server.dependencies, targets.seeker, booking.id, input);
  },

  async resolveDispute({ server, verifier, bookings, listings }, { index }) {
    const { disputes } = await listOpenDisputes(server.dependencies, verifier, FIRST_PAGE);
    // Dispute ids are random. Selecting by the order of the bookings keeps a seed reproducible.
    const orderedDisputes = bookings.flatMap(({ id }) => disputes.filter(({ bookingId }) => bookingId === id));
    const dispute = selectItem(orderedDisputes, index);
    if (!dispute) return;

    const refund = selectItem([true, true, false], index);
    await resolveDispute(server.dependencies, verifier, dispute.id, { refund, note: 'Called both parties.' });

    const { listingId } = bookings.find(({ id }) => id === dispute.bookingId);
    const listing = listings.find(({ id }) => id === listingId);
    if (listing && refund && dispute.origin !== 'system') listing.isApproved = false;
  },

  async recordRefundPayouts({ server, verifier }) {
    const { refundPayouts } = await listRefundPayouts(server.dependencies, verifier, FIRST_PAGE);
    for (const { id } of refundPayouts) {
      await recordRefundPayout(server.dependencies, verifier, id, `R${id.slice(-9).toUpperCase()}`);
    }
  },
};
