import { subHours } from 'date-fns/subHours';
import { fromKysely } from 'pg-boss';
import type { TransactionContext } from '../../dependencies.ts';
import type { SmsJob } from '../../jobs/job-queue.ts';
import { claimAlertSms } from './search-alert-repository.ts';

const ALERT_SMS_INTERVAL_HOURS = 24;
// Below the default of 0. One listing can alert thousands of seekers, which must not delay an SMS about a booking.
const ALERT_SMS_PRIORITY = -1;

/** Enqueues one SMS for each of `userIds` who has had no alert SMS for 24 hours. */
export async function enqueueAlertSms(
  { transaction, jobQueue, now }: TransactionContext,
  userIds: string[],
  listingId: string,
): Promise<void> {
  const recipients = await claimAlertSms(transaction, userIds, subHours(now, ALERT_SMS_INTERVAL_HOURS), now);
  const jobs = recipients.map(({ id }) => ({
    data: { kind: 'search_alert_matched', userId: id, listingId } satisfies SmsJob,
    priority: ALERT_SMS_PRIORITY,
  }));
  await jobQueue.insert('send-sms', jobs, { db: fromKysely(transaction) });
}
