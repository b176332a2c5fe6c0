import { subHours } from 'date-fns/subHours';
import { acquireAdvisoryLock } from '../../database/database.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { findEventTimeByRank, insertRateLimitEvent } from './rate-limit-repository.ts';

interface DailyQuota {
  action: string;
  subject: string;
  maxCount: number;
}

/**
 * A limit for a side effect that is skipped, where `consumeRateLimit` would refuse the request. Counts one event in
 * every quota and returns true, or counts none when one of them is exhausted.
 */
export async function tryConsumeDailyQuotas(
  { transaction, now }: TransactionContext,
  quotas: DailyQuota[],
): Promise<boolean> {
  for (const { action, subject, maxCount } of quotas) {
    await acquireAdvisoryLock(transaction, `${action}:${subject}`);
    const limitingEventTime = await findEventTimeByRank(transaction, { action, subject }, maxCount);
    if (limitingEventTime && limitingEventTime > subHours(now, 24)) return false;
  }
  for (const { action, subject } of quotas) await insertRateLimitEvent(transaction, { action, subject }, now);
  return true;
}
