import { expireBookings } from '../../src/modules/bookings/booking-expiry-service.ts';
import { openDispute, resolveDispute } from '../../src/modules/bookings/disputes/dispute-service.ts';
import { recordRefundPayout } from '../../src/modules/bookings/refunds/refund-payout-service.ts';
import { recordViewingOutcome } from '../../src/modules/bookings/viewings/viewing-outcome-service.ts';
import { getListing } from '../../src/modules/listing-management/listing-read-service.ts';
import { reviewListing } from '../../src/modules/reviews/review-service.ts';
import { bookListing, getDisputeId, getLatestBookingId, type DemoContext, type DemoEvent } from './demo-actions.ts';
import { getDemoListing } from './demo-listings.ts';

async function payRefund(context: DemoContext, listingKey: string): Promise<void> {
  const { id } = await context.database
    .selectFrom('refundPayouts')
    .select('id')
    .where('bookingId', '=', await getLatestBookingId(context, listingKey))
    .executeTakeFirstOrThrow();
  await recordRefundPayout(context, context.users.verifier, id, 'UAC4R8N2QW');
}

const TAKEN_UNIT_EVENTS: DemoEvent[] = [
  { hoursAgo: 105, applyEvent: (context) => bookListing(context, context.users.firstViewer, 'several-units') },
  {
    hoursAgo: 98,
    applyEvent: async (context) =>
      recordViewingOutcome(context, context.users.firstViewer, await getLatestBookingId(context, 'several-units'), {
        outcome: 'took_it',
      }),
  },
  { hoursAgo: 57, applyEvent: expireBookings },
];

/** An upheld dispute returns its listing to review. */
const SENT_REFUND_EVENTS: DemoEvent[] = [
  { hoursAgo: 116, applyEvent: (context) => bookListing(context, context.users.firstViewer, 'refunded') },
  {
    hoursAgo: 108,
    applyEvent: async (context) =>
      openDispute(context, context.users.firstViewer, await getLatestBookingId(context, 'refunded'), {
        reason: 'no_answer',
        note: 'Both numbers were off all afternoon.',
      }),
  },
  {
    hoursAgo: 90,
    async applyEvent(context) {
      const { verifier } = context.users;
      const decision = { refund: true, note: 'We could not reach them that day either.' };
      await resolveDispute(context, verifier, await getDisputeId(context, 'refunded'), decision);
      await payRefund(context, 'refunded');
      const { id, version } = await getListing(context, verifier, getDemoListing('refunded').id);
      await reviewListing(context, verifier, id, { version, approve: true });
    },
  },
];

const UNANSWERED_DISPUTE_EVENTS: DemoEvent[] = [
  { hoursAgo: 56, applyEvent: (context) => bookListing(context, context.users.secondViewer, 'booked') },
  {
    hoursAgo: 10,
    applyEvent: async (context) =>
      openDispute(context, context.users.secondViewer, await getLatestBookingId(context, 'booked'), {
        reason: 'no_answer',
        note: 'I called the caretaker three times and waited at the gate for an hour.',
      }),
  },
  { hoursAgo: 8, applyEvent: expireBookings },
];

/** Fills the verifier's overview, and gives the lister a dispute to reply to. */
export const PAST_BOOKING_EVENTS = [...TAKEN_UNIT_EVENTS, ...SENT_REFUND_EVENTS, ...UNANSWERED_DISPUTE_EVENTS];
