import { listViewingSlots } from '@house-hunting/domain/viewings/viewing-slots';
import { addHours } from 'date-fns/addHours';
import { expect } from 'vitest';
import { toBookings } from '../../src/modules/bookings/booking-responses.ts';
import { answerViewing } from '../../src/modules/bookings/viewings/answer-viewing-service.ts';
import { setViewing } from '../../src/modules/bookings/viewings/set-viewing-service.ts';
import { followUpViewings } from '../../src/modules/bookings/viewings/viewing-follow-up-service.ts';
import { recordViewingOutcome } from '../../src/modules/bookings/viewings/viewing-outcome-service.ts';
import { createLinkUrl } from '../../src/modules/link-tokens/link-token-service.ts';
import { requestLinkPage } from '../support/viewing-factories.ts';
import { selectDebitedBooking } from './dispute-steps.ts';
import { listActiveBookings, selectItem } from './simulation-state.ts';

/** Returns an active booking of the step's listing with one of its slots, or undefined when there is no such pair. */
function selectBookingAndSlot(state, { listing, index }) {
  const booking = selectItem(listActiveBookings(state, listing), index);
  const slot = booking && selectItem(listViewingSlots(state.server.clock.now(), booking.expiresAt), index);
  return slot && { booking, slot };
}

export const VIEWING_STEPS = {
  async setViewing(state, targets) {
    const { booking, slot } = selectBookingAndSlot(state, targets) ?? {};
    if (!booking) return;
    const seeker = state.seekers.find(({ id }) => id === booking.seekerId);
    const isAgreedByPhone = selectItem([false, false, true], targets.index);
    await setViewing(state.server.dependencies, seeker, booking.id, { ...slot, isAgreedByPhone });
  },

  /** Proposing the requested slot confirms it. */
  async answerViewing(state, targets) {
    const { booking, slot } = selectBookingAndSlot(state, targets) ?? {};
    const input = { answer: 'reschedule', slot };
    if (booking) await answerViewing(state.server.dependencies, targets.listing.owner, booking.id, input);
  },

  /** Includes bookings that have ended, whose link must change nothing. */
  async answerTakenByLink(state, { listing, index }) {
    const { server, bookings } = state;
    const booking = bookings.findLast(({ listingId, expiresAt }) => listingId === listing.id && expiresAt);
    if (!booking) return;
    const url = await createLinkUrl(server.dependencies, {
      purpose: 'viewing',
      subjectId: booking.id,
      listerId: listing.owner.id,
      phone: listing.owner.phone,
      language: 'en',
      expiresAt: addHours(server.clock.now(), 1),
    });

    const tenant = selectItem(['seeker', 'other'], index);
    await requestLinkPage(server, new URL(url).pathname, { answer: 'taken', tenant });

    if (!listActiveBookings(state, listing).includes(booking)) return;
    if (listing.unitCount > 1) listing.unitCount -= 1;
    else listing.isLet = true;
  },

  async recordViewingOutcome(state, targets) {
    const booking = selectDebitedBooking(state, targets);
    const outcome = selectItem(['took_it', 'not_for_me', 'could_not_view'], targets.index);
    const input = { outcome, wasFeeDemanded: selectItem([true, false], targets.index) };
    if (booking) await recordViewingOutcome(state.server.dependencies, targets.seeker, booking.id, input);
  },

  followUpViewings: ({ server }) => followUpViewings(server.dependencies),
};

/** Reads only the bookings that have had a slot, which are few. */
export async function checkViewingsEndWithBookings({ server }) {
  const rows = await server.database
    .selectFrom('bookings')
    .innerJoin('viewings', 'viewings.bookingId', 'bookings.id')
    .selectAll('bookings')
    .where('slot', 'is not', null)
    .execute();
  for (const { status, viewing } of await toBookings(server.dependencies, rows)) {
    expect(viewing !== null, 'A booking has its viewing exactly while it is active').toBe(status === 'paid');
  }
}
