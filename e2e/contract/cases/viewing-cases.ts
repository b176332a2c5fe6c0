import { expect } from '@playwright/test';
import { createViewingBooking, SUNDAY_MORNING } from '../../../apps/server/test/support/viewing-factories.ts';

export const VIEWING_CASES = {
  async setViewing(server, callMethod) {
    const { id, seeker } = await createViewingBooking(server);
    const booking = await callMethod(seeker, id, SUNDAY_MORNING);
    expect(booking).toMatchObject({ id, viewing: { ...SUNDAY_MORNING, status: 'requested' } });
  },

  async recordViewingOutcome(server, callMethod) {
    const { id, seeker } = await createViewingBooking(server);
    const booking = await callMethod(seeker, id, { outcome: 'not_for_me', hadWater: true });
    expect(booking).toMatchObject({ outcome: 'not_for_me', endReason: 'released' });
  },

  async answerViewing(server, callMethod) {
    const { id, bookedListing } = await createViewingBooking(server);
    const state = await callMethod(bookedListing.owner, id, { answer: 'reschedule', slot: SUNDAY_MORNING });
    expect(state).toMatchObject({ viewing: { ...SUNDAY_MORNING, status: 'proposed' } });
  },
};
