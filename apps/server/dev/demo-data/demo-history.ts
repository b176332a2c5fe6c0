import { expireBookings, warnExpiringBookings } from '../../src/modules/bookings/booking-expiry-service.ts';
import { replyToDispute } from '../../src/modules/bookings/disputes/dispute-reply-service.ts';
import { openDispute, resolveDispute } from '../../src/modules/bookings/disputes/dispute-service.ts';
import { recordPaybillPayment } from '../../src/modules/bookings/payments/record-paybill-payment.ts';
import { markListingLet } from '../../src/modules/listing-management/listing-status-service.ts';
import { confirmVacancy, sendVacancyReminders } from '../../src/modules/listing-management/vacancy-service.ts';
import { reportListing } from '../../src/modules/listing-reports/listing-report-service.ts';
import { reviewListing } from '../../src/modules/reviews/review-service.ts';
import { addSavedListing, setSavedNote } from '../../src/modules/saved-listings/saved-listing-service.ts';
import { createSearchAlert } from '../../src/modules/search-alerts/search-alert-service.ts';
import {
  answerAsContact,
  approveListing,
  bookListing,
  getDisputeId,
  getLatestBookingId,
  markAllNotificationsRead,
  submitListing,
  type DemoEvent,
} from './demo-actions.ts';
import { DEMO_LISTINGS, getDemoListing, type DemoListing } from './demo-listings.ts';
import { PAST_BOOKING_EVENTS } from './demo-past-bookings.ts';
import { VIEWING_EVENTS } from './demo-viewings.ts';

const REVIEW_DELAY_HOURS = 1;

function listListingEvents(listing: DemoListing): DemoEvent[] {
  const { id, owner, submittedHoursAgo, confirmedHoursAgo } = listing;
  const events: DemoEvent[] = [
    { hoursAgo: submittedHoursAgo, applyEvent: (context) => submitListing(context, listing) },
  ];
  if (listing.isApproved) {
    events.push({
      hoursAgo: submittedHoursAgo - REVIEW_DELAY_HOURS,
      applyEvent: (context) => approveListing(context, listing),
    });
  }
  if (confirmedHoursAgo < submittedHoursAgo) {
    events.push({
      hoursAgo: confirmedHoursAgo,
      applyEvent: (context) => confirmVacancy(context, context.users[owner], id),
    });
  }
  return events;
}

const EXPIRED_BOOKING_EVENTS: DemoEvent[] = [
  { hoursAgo: 240, applyEvent: (context) => bookListing(context, context.users.seeker, 'expired') },
  { hoursAgo: 194, applyEvent: warnExpiringBookings },
  { hoursAgo: 192, applyEvent: expireBookings },
];

const REFUNDED_BOOKING_EVENTS: DemoEvent[] = [
  { hoursAgo: 54, applyEvent: (context) => bookListing(context, context.users.seeker, 'refunded') },
  {
    hoursAgo: 47,
    applyEvent: async (context) =>
      openDispute(context, context.users.seeker, await getLatestBookingId(context, 'refunded'), {
        reason: 'already_let',
        note: 'The caretaker told me at the gate that someone moved in last weekend.',
      }),
  },
  {
    hoursAgo: 14,
    applyEvent: async (context) =>
      resolveDispute(context, context.users.verifier, await getDisputeId(context, 'refunded'), {
        refund: true,
        note: 'The caretaker confirmed that it was taken. Sorry for the wasted trip.',
      }),
  },
];

const DISPUTED_BOOKING_EVENTS: DemoEvent[] = [
  { hoursAgo: 27, applyEvent: (context) => bookListing(context, context.users.seeker, 'disputed') },
  {
    hoursAgo: 21,
    applyEvent: async (context) =>
      openDispute(context, context.users.seeker, await getLatestBookingId(context, 'disputed'), {
        reason: 'not_as_listed',
        note: 'I was shown a smaller flat on the ground floor. It has no balcony.',
      }),
  },
  {
    hoursAgo: 18,
    applyEvent: async (context) =>
      replyToDispute(context, context.users.oneBedroomAgent, await getDisputeId(context, 'disputed'), {
        reply: 'The key to 2C was with the landlord, so the caretaker showed another flat. 2C is still vacant.',
      }),
  },
];

const ACTIVE_BOOKING_EVENTS: DemoEvent[] = [
  { hoursAgo: 9, applyEvent: (context) => bookListing(context, context.users.otherSeeker, 'several-units') },
  { hoursAgo: 5, applyEvent: (context) => bookListing(context, context.users.otherSeeker, 'locked') },
  { hoursAgo: 1, applyEvent: (context) => bookListing(context, context.users.seeker, 'booked') },
];

/** The flagged lister names a landlord, who declines. */
const DECLINED_CONTACT_EVENTS = DEMO_LISTINGS.filter(({ owner }) => owner === 'flaggedLister').flatMap(
  (listing): DemoEvent[] => {
    const caretaker = { name: listing.contactName, role: 'caretaker', phone: listing.contactPhone } as const;
    const landlord = { name: 'Samuel Kiptoo', role: 'landlord', phone: '0700 000 399' } as const;
    return [
      { hoursAgo: 15, applyEvent: (context) => submitListing(context, listing, { contacts: [caretaker, landlord] }) },
      { hoursAgo: 13, applyEvent: (context) => answerAsContact(context, listing, landlord.phone, 'declined') },
    ];
  },
);

/** Oldest first. */
const SAVED_LISTING_KEYS = [
  'let',
  'locked',
  'edited',
  'also-saved',
  'saved',
  'compared-studio',
  'compared-one-bedroom',
  'compared-bedsitter',
];

const SAVED_NOTES_BY_LISTING_KEY = {
  'compared-bedsitter': 'Close to Mum',
  'compared-one-bedroom': 'Room for a desk',
  locked: 'Only if Wanjiru shares with me',
};

const SEEKER_EVENTS: DemoEvent[] = [
  ...SAVED_LISTING_KEYS.map((listingKey, index): DemoEvent => ({
    hoursAgo: 110 - index,
    applyEvent: (context) => addSavedListing(context, context.users.seeker, getDemoListing(listingKey).id),
  })),
  ...Object.entries(SAVED_NOTES_BY_LISTING_KEY).map(([listingKey, note]): DemoEvent => ({
    hoursAgo: 100,
    applyEvent: (context) => setSavedNote(context, context.users.seeker, getDemoListing(listingKey).id, { note }),
  })),
  {
    hoursAgo: 96,
    applyEvent: (context) =>
      createSearchAlert(context, context.users.seeker, { area: 'Ruaka, Kiambu', beds: 1, max: 30_000 }),
  },
  { hoursAgo: 20, applyEvent: (context) => markAllNotificationsRead(context, context.users.seeker) },
];

const LISTER_EVENTS: DemoEvent[] = [
  {
    hoursAgo: 72,
    applyEvent: (context) => markListingLet(context, context.users.lister, getDemoListing('let').id, {}),
  },
  {
    hoursAgo: 58,
    applyEvent: (context) =>
      reviewListing(context, context.users.verifier, getDemoListing('rejected').id, {
        version: 1,
        approve: false,
        reason: 'The photos show only the kitchenette and the bathroom. Add one of the whole room.',
      }),
  },
  { hoursAgo: 50, applyEvent: (context) => markAllNotificationsRead(context, context.users.lister) },
  { hoursAgo: 1.5, applyEvent: sendVacancyReminders },
];

const REVIEW_QUEUE_EVENTS: DemoEvent[] = [
  {
    hoursAgo: 12,
    applyEvent: (context) =>
      recordPaybillPayment(context, {
        receiptCode: 'UAD7K2M9XT',
        accountNumber: 'Ruaka house',
        amountKes: 200,
        debitedAt: context.clock.now(),
        source: 'confirmation',
      }),
  },
  {
    hoursAgo: 9,
    applyEvent: (context) =>
      submitListing(context, getDemoListing('edited'), { rentKes: 120_000, monthlyChargesKes: 8000 }),
  },
  {
    hoursAgo: 6,
    applyEvent: (context) =>
      reportListing(context, context.users.otherSeeker, getDemoListing('expired').id, {
        reason: 'wrong_details',
        note: 'My friend lives in this block and says that the rent went up last month.',
      }),
  },
];

/** Oldest first, because notifications and booking events are displayed in insertion order. */
export const DEMO_HISTORY = [
  ...DEMO_LISTINGS.flatMap(listListingEvents),
  ...EXPIRED_BOOKING_EVENTS,
  ...REFUNDED_BOOKING_EVENTS,
  ...DISPUTED_BOOKING_EVENTS,
  ...PAST_BOOKING_EVENTS,
  ...ACTIVE_BOOKING_EVENTS,
  ...SEEKER_EVENTS,
  ...LISTER_EVENTS,
  ...REVIEW_QUEUE_EVENTS,
  ...DECLINED_CONTACT_EVENTS,
  ...VIEWING_EVENTS,
].toSorted((first, second) => second.hoursAgo - first.hoursAgo);
