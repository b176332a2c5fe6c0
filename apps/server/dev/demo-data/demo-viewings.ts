import { phoneSchema } from '@house-hunting/domain/phones/phone-number';
import { listViewingSlots } from '@house-hunting/domain/viewings/viewing-slots';
import { runTransaction } from '../../src/dependencies.ts';
import { listSeekerListingBookings } from '../../src/modules/bookings/booking-repository.ts';
import { lockBooking } from '../../src/modules/bookings/lock-booking.ts';
import { applyViewingAnswer } from '../../src/modules/bookings/viewings/answer-viewing-service.ts';
import { setViewing } from '../../src/modules/bookings/viewings/set-viewing-service.ts';
import { recordViewingOutcome } from '../../src/modules/bookings/viewings/viewing-outcome-service.ts';
import type { AccountName } from './demo-accounts.ts';
import { bookListing, type DemoContext, type DemoEvent } from './demo-actions.ts';
import { getDemoListing } from './demo-listings.ts';

interface DemoViewing {
  accountName: AccountName;
  listingKey: string;
  /** Among the slots that remain in the booking. */
  slotIndex: number;
}

/** Returns the booking's id. */
async function requestViewing(context: DemoContext, viewing: DemoViewing): Promise<string> {
  const { accountName, listingKey, slotIndex } = viewing;
  const seeker = context.users[accountName];
  const [booking] = await listSeekerListingBookings(context.database, seeker.id, getDemoListing(listingKey).id);
  const slot = booking?.expiresAt && listViewingSlots(context.clock.now(), booking.expiresAt).at(slotIndex);
  if (!booking || !slot) throw new Error(`No active booking has slotIndex=${slotIndex}: listingKey=${listingKey}`);
  await setViewing(context, seeker, booking.id, slot);
  return booking.id;
}

/** Requests the slot, and confirms it as the caretaker. Returns the booking's id. */
async function arrangeViewing(context: DemoContext, viewing: DemoViewing): Promise<string> {
  const bookingId = await requestViewing(context, viewing);
  const caretakerPhone = phoneSchema.parse(getDemoListing(viewing.listingKey).contactPhone);
  await runTransaction(context, async (transactionContext) => {
    const { booking } = await lockBooking(transactionContext.transaction, bookingId);
    await applyViewingAnswer(transactionContext, booking, caretakerPhone, { answer: 'confirm' });
  });
  return bookingId;
}

const PAST_VIEWERS = [
  { accountName: 'firstViewer', hoursAgo: 125, hadWater: true },
  { accountName: 'secondViewer', hoursAgo: 118, hadWater: false },
  { accountName: 'otherSeeker', hoursAgo: 112, hadWater: true },
] as const;

/** Enough viewings for two listings to show their viewers' counts and their lister's answer rate. */
const PAST_VIEWING_EVENTS = ['several-units', 'saved'].flatMap((listingKey) =>
  PAST_VIEWERS.map(({ accountName, hoursAgo, hadWater }): DemoEvent => ({
    hoursAgo,
    async applyEvent(context) {
      const viewer = context.users[accountName];
      await bookListing(context, viewer, listingKey);
      const bookingId = await arrangeViewing(context, { accountName, listingKey, slotIndex: 0 });
      const answers = { matchedPhotos: true, hadWater, wasFeeDemanded: false };
      await recordViewingOutcome(context, viewer, bookingId, { outcome: 'not_for_me', ...answers });
    },
  })),
);

/** The last three need bookings that earlier events of `DEMO_HISTORY` create. */
export const VIEWING_EVENTS: DemoEvent[] = [
  ...PAST_VIEWING_EVENTS,
  {
    hoursAgo: 26.5,
    applyEvent: (context) => arrangeViewing(context, { accountName: 'seeker', listingKey: 'disputed', slotIndex: 0 }),
  },
  {
    hoursAgo: 8.5,
    applyEvent: (context) =>
      requestViewing(context, { accountName: 'otherSeeker', listingKey: 'several-units', slotIndex: -1 }),
  },
  {
    hoursAgo: 0.5,
    applyEvent: (context) => arrangeViewing(context, { accountName: 'seeker', listingKey: 'booked', slotIndex: 1 }),
  },
];
