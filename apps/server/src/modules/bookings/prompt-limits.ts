import { secondsInHour } from 'date-fns/constants';
import { acquireAdvisoryLock } from '../../database/database.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { requireBelowLimits, type WindowUsage } from '../rate-limits/rate-limit-service.ts';
import { findUnpaidPromptTimeByRank, type PromptFilter } from './payments/payment-repository.ts';

/** Limits unpaid prompts, which block a listing for two minutes and can be used to harass a third party's phone. */
export async function checkPromptLimits(
  { transaction, now }: TransactionContext,
  { seekerId, listingId, payerPhone, isOwnPhone }: Required<PromptFilter>,
): Promise<void> {
  const limits: { action: string; maxCount: number; filter: PromptFilter }[] = [
    { action: 'unpaid_prompt_per_account', maxCount: 15, filter: { seekerId } },
    { action: 'unpaid_prompt_per_listing', maxCount: 5, filter: { seekerId, listingId } },
  ];
  if (!isOwnPhone) {
    // This limit spans accounts, so the seeker's row lock does not serialize it.
    await acquireAdvisoryLock(transaction, `prompt:${payerPhone}`);
    limits.push({ action: 'unpaid_prompt_per_other_phone', maxCount: 5, filter: { payerPhone, isOwnPhone } });
  }

  const usages: WindowUsage[] = [];
  for (const { action, maxCount, filter } of limits) {
    const limitingEventTime = await findUnpaidPromptTimeByRank(transaction, filter, maxCount);
    usages.push({ action, maxCount, windowSeconds: secondsInHour, limitingEventTime });
  }
  requireBelowLimits('prompt_rate_limited', usages, now);
}
