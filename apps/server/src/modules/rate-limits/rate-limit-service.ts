import type { ErrorCode } from '@house-hunting/domain/errors/error-codes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { acquireAdvisoryLock } from '../../database/database.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { findEventTimeByRank, insertRateLimitEvent } from './rate-limit-repository.ts';

interface RateWindow {
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimit {
  /** Names the counter in the database and the limit in the error message. */
  action: string;
  errorCode: ErrorCode;
  windows: RateWindow[];
}

/** `limitingEventTime` is the time of the `maxCount`-th newest event. The limit is reached while it is in the window. */
function getRetryAfterSeconds(windowSeconds: number, limitingEventTime: Date | undefined, now: Date): number {
  return limitingEventTime ? windowSeconds - differenceInSeconds(now, limitingEventTime) : 0;
}

export function requireBelowLimit(
  { action, errorCode, maxCount, windowSeconds }: Omit<RateLimit, 'windows'> & RateWindow,
  limitingEventTime: Date | undefined,
  now: Date,
): void {
  const retryAfterSeconds = getRetryAfterSeconds(windowSeconds, limitingEventTime, now);
  if (retryAfterSeconds > 0) {
    throw new HttpError(errorCode, `Limit of ${maxCount} per ${windowSeconds} s exceeded: action=${action}`, {
      retryAfterSeconds,
    });
  }
}

/** Throws when `subject` has reached the limit. Concurrent checks of `subject` wait until the transaction ends. */
export async function checkRateLimit(
  { transaction, now }: TransactionContext,
  { action, errorCode, windows }: RateLimit,
  subject: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `${action}:${subject}`);
  const windowStates = [];
  for (const window of windows) {
    const limitingEventTime = await findEventTimeByRank(transaction, { action, subject }, window.maxCount);
    const retryAfterSeconds = getRetryAfterSeconds(window.windowSeconds, limitingEventTime, now);
    windowStates.push({ window, limitingEventTime, retryAfterSeconds });
  }

  // Several windows can be full at once. The error must give the latest of their retry times.
  windowStates.sort((first, second) => second.retryAfterSeconds - first.retryAfterSeconds);
  for (const { window, limitingEventTime } of windowStates) {
    requireBelowLimit({ action, errorCode, ...window }, limitingEventTime, now);
  }
}

/** Checks the limit, counts one event and returns the event's id. */
export async function consumeRateLimit(
  context: TransactionContext,
  rateLimit: RateLimit,
  subject: string,
): Promise<number> {
  await checkRateLimit(context, rateLimit, subject);
  return insertRateLimitEvent(context.transaction, { action: rateLimit.action, subject }, context.now);
}
