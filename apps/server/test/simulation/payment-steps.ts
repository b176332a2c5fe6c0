import { expect } from 'vitest';
import { DARAJA_FAULTS } from '../../dev/daraja-simulator/daraja-faults.ts';
import { formatStatement } from '../../dev/daraja-simulator/daraja-statement.ts';
import { queryUnresolvedPayments } from '../../src/modules/bookings/payments/payment-query-service.ts';
import { startBooking } from '../../src/modules/bookings/start-booking-service.ts';
import { reconcileStatement } from '../../src/modules/ledger/reconcile-statement.ts';
import { selectItem, selectRecentItem } from './simulation-state.ts';

const CANCELLED_RESULT_CODE = 1032;
const UNREACHABLE_RESULT_CODE = 1037;

export function startSeekerBooking({ dependencies }, { seeker, listing }) {
  return startBooking(dependencies, seeker, { listingId: listing.id, phone: seeker.phone });
}

/** Returns the booking id, or undefined when the recent prompts are all answered. */
export function completeRecentPrompt({ daraja }, index, resultCode) {
  const unansweredPrompts = daraja.prompts.slice(-2).filter((prompt) => prompt.resultCode === undefined);
  const bookingId = selectItem(unansweredPrompts, index)?.accountReference;
  if (bookingId) daraja.completePrompt(bookingId, resultCode);
  return bookingId;
}

function selectAnsweredBookingId({ daraja }, index) {
  const answeredPrompts = daraja.prompts.filter((prompt) => prompt.resultCode !== undefined);
  return selectRecentItem(answeredPrompts, index)?.accountReference;
}

async function sendCallback({ daraja }, bookingId) {
  if (bookingId) expect(await daraja.sendCallback(bookingId), 'A callback is acknowledged').toBe(200);
}

export const PAYMENT_STEPS = {
  startBooking: ({ server }, targets) => startSeekerBooking(server, targets),

  async startBookingWithEarlyCallback({ server }, targets) {
    server.daraja.onPrompt = (prompt) => server.daraja.answerPrompt(prompt.accountReference, 0);
    await startSeekerBooking(server, targets).finally(() => delete server.daraja.onPrompt);
  },

  loseNextPushResponse: ({ server }) => server.daraja.queueFault('push', 'lost_response'),

  rejectNextPush({ server }, { index }) {
    const { expiredToken, subscriberLocked, firewallUnavailable } = DARAJA_FAULTS;
    server.daraja.queueFault('push', selectItem([expiredToken, subscriberLocked, firewallUnavailable], index));
  },

  rejectNextQuery: ({ server }) => server.daraja.queueFault('query', DARAJA_FAULTS.spikeArrest),

  payPrompt: ({ server }, { index }) => sendCallback(server, completeRecentPrompt(server, index, 0)),

  payPromptAndLoseCallback: ({ server }, { index }) => completeRecentPrompt(server, index, 0),

  cancelPrompt: ({ server }, { index }) =>
    sendCallback(server, completeRecentPrompt(server, index, CANCELLED_RESULT_CODE)),

  failToReachPhone: ({ server }, { index }) =>
    sendCallback(server, completeRecentPrompt(server, index, UNREACHABLE_RESULT_CODE)),

  sendLateCallback: ({ server }, { index }) => sendCallback(server, selectAnsweredBookingId(server, index)),

  async sendConcurrentCallbacks({ server }, { index }) {
    const bookingId = selectAnsweredBookingId(server, index);
    await Promise.all([sendCallback(server, bookingId), sendCallback(server, bookingId)]);
  },

  queryUnresolvedPayments: ({ server }) => queryUnresolvedPayments(server.dependencies),

  reconcileStatement: ({ server }) =>
    reconcileStatement(server.dependencies, formatStatement(server.daraja.listDebits())),
};
