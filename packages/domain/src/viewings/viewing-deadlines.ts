import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getNairobiDayStart } from '../time/nairobi-time.ts';
import type { ViewingSlot } from './viewing-schemas.ts';
import { getSlotEnd, PERIOD_HOURS } from './viewing-slots.ts';

const ANSWER_TIMEOUT_DAYTIME_HOURS = 4;

// A dispute must be opened before `expiresAt`, so the question leaves time for one.
const OUTCOME_LEAD_MS = 3 * millisecondsInHour;
const MIN_OUTCOME_LEAD_MS = millisecondsInHour;

/** The daytime of the Nairobi date that contains `timeMs`. */
function getDaytime(timeMs: number): { startMs: number; endMs: number } {
  const midnightMs = getNairobiDayStart(timeMs).getTime();
  return {
    startMs: midnightMs + PERIOD_HOURS.morning.startHour * millisecondsInHour,
    endMs: midnightMs + PERIOD_HOURS.evening.endHour * millisecondsInHour,
  };
}

/** Counts only the hours from 8 am to 6 pm. */
export function calculateAnswerDueTime(requestedAt: Date): Date {
  const timeoutMs = ANSWER_TIMEOUT_DAYTIME_HOURS * millisecondsInHour;
  const { startMs, endMs } = getDaytime(requestedAt.getTime());
  const countedFromMs = Math.min(Math.max(requestedAt.getTime(), startMs), endMs);
  const overflowMs = countedFromMs + timeoutMs - endMs;
  return new Date(overflowMs > 0 ? startMs + millisecondsInDay + overflowMs : countedFromMs + timeoutMs);
}

/** The latest daytime instant at or before `timeMs`. */
function floorToDaytime(timeMs: number): number {
  const { startMs, endMs } = getDaytime(timeMs);
  return timeMs < startMs ? endMs - millisecondsInDay : Math.min(timeMs, endMs);
}

/** When to ask "How did it go?": after the slot, or without one, in the booking's last daytime hours. */
export function calculateOutcomeDueTime(slot: ViewingSlot | null, paidAt: Date, expiresAt: Date): Date {
  const expiryMs = expiresAt.getTime();
  const dueMs = slot ? getSlotEnd(slot).getTime() : floorToDaytime(expiryMs - OUTCOME_LEAD_MS);
  // With a small `lockHours`, the lead times could otherwise reach back to the payment.
  const earliestMs = slot ? paidAt.getTime() : (paidAt.getTime() + expiryMs) / 2;
  return new Date(Math.max(Math.min(dueMs, expiryMs - MIN_OUTCOME_LEAD_MS), earliestMs));
}
