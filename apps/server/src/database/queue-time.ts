import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';

const QUEUE_INTERVAL_HOURS = 1;

/**
 * The sort key of a new item in a verifier's queue. An account's waiting items are an hour apart, so that other
 * accounts' items sort between them. The key is stored, so a decision moves no other item across a page cursor.
 */
export function calculateQueueTime(lastQueueTimeOfAccount: Date | null, now: Date): Date {
  return lastQueueTimeOfAccount ? max([now, addHours(lastQueueTimeOfAccount, QUEUE_INTERVAL_HOURS)]) : now;
}
