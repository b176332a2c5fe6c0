import * as fc from 'fast-check';
import { HttpError } from '../../src/http/http-error.ts';
import { ACCOUNT_STEPS } from './account-steps.ts';
import { DISPUTE_STEPS } from './dispute-steps.ts';
import {
  checkBookingCounts,
  checkContactVisibility,
  checkNewBookingHadFreeUnit,
  checkNewLocksWereBookable,
  checkOtherBookingUnlocksNothing,
  checkSearchEqualsBookableSet,
} from './invariants.ts';
import { LISTING_STEPS } from './listing-steps.ts';
import {
  checkDebitsAreAccountedFor,
  checkPaymentsHaveDebits,
  checkReversedFeesAreRefunded,
} from './money-invariants.ts';
import { OUTAGE_STEPS } from './outage-steps.ts';
import { PAYBILL_STEPS } from './paybill-steps.ts';
import { PAYMENT_STEPS } from './payment-steps.ts';
import { createSimulationState, listBookableIds, listBookingRows, selectItem } from './simulation-state.ts';
import { TIME_STEPS } from './time-steps.ts';
import { checkViewingsEndWithBookings, VIEWING_STEPS } from './viewing-steps.ts';

export const STEPS_PER_SCENARIO = 250;

const STEPS = {
  ...PAYMENT_STEPS,
  ...PAYBILL_STEPS,
  ...OUTAGE_STEPS,
  ...LISTING_STEPS,
  ...DISPUTE_STEPS,
  ...VIEWING_STEPS,
  ...ACCOUNT_STEPS,
  ...TIME_STEPS,
};

/** Other steps have weight 1. These weights keep listings bookable often enough for payments to occur. */
const STEP_WEIGHTS = {
  startBooking: 22,
  startBookingWithEarlyCallback: 7,
  payPrompt: 12,
  payPromptAndLoseCallback: 5,
  cancelPrompt: 2,
  failToReachPhone: 4,
  followPaybillInstructions: 6,
  sendConfirmation: 3,
  pullPayments: 2,
  payRecentBookingByPaybill: 2,
  startBookingIntoOutage: 2,
  sendLateCallback: 3,
  sendConcurrentCallbacks: 3,
  queryUnresolvedPayments: 7,
  approveListing: 14,
  markListingAvailable: 10,
  markUnitLet: 3,
  updateVacantUnitCount: 2,
  releaseBooking: 4,
  setViewing: 8,
  answerViewing: 4,
  recordViewingOutcome: 2,
  openDispute: 4,
  resolveDispute: 3,
  advanceMinutes: 7,
  advanceHours: 3,
  expireBookings: 2,
};

// 12 values divide evenly among 2, 3 or 4 items.
const indexArbitrary = fc.nat(11);
const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({ arbitrary: fc.constant(name), weight: STEP_WEIGHTS[name] ?? 1 })),
  ),
  seekerIndex: indexArbitrary,
  listingIndex: indexArbitrary,
  index: indexArbitrary,
});

export const scenarioArbitrary = fc.record({
  isExpiryJobEnabled: fc.boolean(),
  steps: fc.array(stepArbitrary, { minLength: STEPS_PER_SCENARIO, maxLength: STEPS_PER_SCENARIO }),
});

// A pull and not a statement, so that every debit must settle without the operator.
const FINAL_STEP = { name: 'pullPayments', seekerIndex: 0, listingIndex: 0, index: 0 };

/** Returns false when a service refused the step with a conflict or a rate limit. */
async function applyStep(state, name, targets) {
  try {
    await STEPS[name](state, targets);
    return true;
  } catch (error) {
    if (error instanceof HttpError && [409, 429].includes(error.statusCode)) return false;
    throw error;
  }
}

async function runStep(state, { name, seekerIndex, listingIndex, index }) {
  state.server.clock.advanceTime({ seconds: 1 });
  const seeker = selectItem(state.seekers, seekerIndex);
  const listing = selectItem(state.listings, listingIndex);
  const previous = { bookings: state.bookings, bookableIds: listBookableIds(state) };

  const isAccepted = await applyStep(state, name, { seeker, listing, index });
  if (!isAccepted) state.refusedStepCount += 1;

  state.bookings = await listBookingRows(state.server);
  checkBookingCounts(state);
  checkNewBookingHadFreeUnit(state, previous);
  checkPaymentsHaveDebits(state);
  checkReversedFeesAreRefunded(state);
  checkNewLocksWereBookable(state, previous);
  if (['pullPayments', 'reconcileStatement'].includes(name)) await checkDebitsAreAccountedFor(state);
  // These reads are most of a step's cost, and a refused step was rolled back.
  if (!isAccepted) return;
  await checkSearchEqualsBookableSet(state, seeker);
  await checkContactVisibility(state, seeker, listing);
  await checkOtherBookingUnlocksNothing(state, seeker);
  await checkViewingsEndWithBookings(state);
}

/** Checks the invariants after every step, and returns the final state. */
export async function runScenario(server, { isExpiryJobEnabled, steps }) {
  const state = { ...(await createSimulationState(server)), isExpiryJobEnabled, refusedStepCount: 0, outageCount: 0 };
  for (const [stepIndex, step] of [...steps, FINAL_STEP].entries()) {
    await runStep(state, step).catch((cause) => {
      throw new Error(`Step failed: stepIndex=${stepIndex}, name=${step.name}`, { cause });
    });
  }
  return state;
}
