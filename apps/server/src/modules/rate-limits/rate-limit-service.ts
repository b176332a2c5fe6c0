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

export interface WindowUsage extends RateWindow {
  action: string;
  /** The time of the `maxCount`-th newest event. The window is full while it contains that event. */
  limitingEventTime: Date | undefined;
}

function getRetryAfterSeconds({ windowSeconds, limitingEventTime }: WindowUsage, now: Date): number {
  return limitingEventTime ? windowSeconds - differenceInSeconds(now, limitingEventTime) : 0;
}

/** When several windows are full, the error names the one with the latest retry time. */
export function requireBelowLimits(errorCode: ErrorCode, usages: WindowUsage[], now: Date): void {
  const [fullWindow] = usages
    .map((usage) => ({ ...usage, retryAfterSeconds: getRetryAfterSeconds(usage, now) }))
    .filter(({ retryAfterSeconds }) => retryAfterSeconds > 0)
    .toSorted((first, second) => second.retryAfterSeconds - first.retryAfterSeconds);
  if (!fullWindow) return;

  const { action, maxCount, windowSeconds, retryAfterSeconds } = fullWindow;
  throw new HttpError(errorCode, `Limit of ${maxCount} per ${windowSeconds} s exceeded: action=${action}`, {
    retryAfterSeconds,
  });
}

/** Throws when `subject` has reached the limit. Concurrent checks of `subject` wait until the transaction ends. */
export async function checkRateLimit(
  { transaction, now }: TransactionContext,
  { action, errorCode, windows }: RateLimit,
  subject: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `${action}:${subject}`);
  const usages: WindowUsage[] = [];
  for (const window of windows) {
    const limitingEventTime = await findEventTimeByRank(transaction, { action, subject }, window.maxCount);
    usages.push({ ...window, action, limitingEventTime });
  }
  requireBelowLimits(errorCode, usages, now);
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
