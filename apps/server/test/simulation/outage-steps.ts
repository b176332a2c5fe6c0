import { pullPayments } from '../../src/modules/bookings/payments/paybill-report-service.ts';
import {
  endDatabaseOutage,
  retryQueuedWrites,
  runDuringDatabaseOutage,
  startDatabaseOutage,
} from '../support/database-outage.ts';
import { completeRecentPrompt, startSeekerBooking } from './payment-steps.ts';
import { selectItem } from './simulation-state.ts';

export const OUTAGE_STEPS = {
  /** Neither the push response nor the callback, if one is sent, can be written. */
  async startBookingIntoOutage(state, targets) {
    const { server } = state;
    const { daraja } = server;
    let isOutage = false;
    daraja.onPrompt = async ({ accountReference }) => {
      isOutage = true;
      state.outageCount += 1;
      await startDatabaseOutage(server);
      daraja.completePrompt(accountReference, 0);
      if (selectItem([true, false], targets.index)) await daraja.sendCallback(accountReference);
    };
    try {
      await startSeekerBooking(server, targets);
    } catch (error) {
      if (!isOutage) throw error;
    } finally {
      delete daraja.onPrompt;
      if (isOutage) await endDatabaseOutage(server);
    }
    await retryQueuedWrites(server);
  },

  /** The callback, the confirmation and a pull all fail. */
  async payPromptDuringOutage(state, { index }) {
    const { server } = state;
    const { daraja } = server;
    const bookingId = completeRecentPrompt(server, index, 0);
    if (!bookingId) return;
    state.outageCount += 1;
    await runDuringDatabaseOutage(server, () =>
      Promise.allSettled([
        daraja.sendCallback(bookingId),
        daraja.sendConfirmation(daraja.getPrompt(bookingId).debit),
        pullPayments(server.dependencies),
      ]),
    );
    await retryQueuedWrites(server);
  },
};
