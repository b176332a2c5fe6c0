import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import { secondsInDay } from 'date-fns/constants';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/database.ts';

export type JobQueue = PgBoss;

/** The ids of a notification. The text is composed when the job runs. */
export interface SmsJob {
  /** A `contact_request` is not a notification, because its recipient needs no account. */
  kind: Notification['type'] | 'contact_request';
  userId?: string;
  listingId?: string;
  bookingId?: string;
  /** 0 is the lister. A higher index is one of the booking's contacts. */
  recipientIndex?: number;
  confirmationId?: string;
}

/** A listing's searchable values before a change, which Browse showed until `listedUntil`. */
export interface PreviousOffer {
  rentKes: number;
  bedrooms: number;
  amenities: string[];
  /** These three are absent from a job that an earlier release queued. */
  waterDaysPerWeek?: number | null;
  toilet?: string | null;
  furnishing?: string | null;
  listedUntil: string;
}

/** Payloads hold no personal data, so that none remains in the job table after an account is erased. */
export interface JobPayloads {
  'send-sms': SmsJob;
  'query-payment': { bookingId: string };
  'time-out-payment': { bookingId: string };
  'match-search-alerts': { listingId: string; previousOffer?: PreviousOffer };
  'notify-savers': { listingId: string; endedBookingId?: string };
}

interface Job<Name extends keyof JobPayloads> {
  name: Name;
  payload: JobPayloads[Name];
  delaySeconds?: number;
}

export const QUEUE_NAMES: (keyof JobPayloads)[] = [
  'query-payment',
  'time-out-payment',
  'match-search-alerts',
  'notify-savers',
  'send-sms',
];

const MAX_CONNECTION_COUNT = 4;
const QUEUE_OPTIONS = {
  retryLimit: 6,
  retryDelay: 15,
  retryBackoff: true,
  expireInSeconds: 120,
  deleteAfterSeconds: secondsInDay,
};

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: MAX_CONNECTION_COUNT });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  await jobQueue.start();
  for (const name of QUEUE_NAMES) await jobQueue.createQueue(name, QUEUE_OPTIONS);
  return jobQueue;
}

/** The job exists only if `transaction` commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  { jobQueue, transaction }: { jobQueue: JobQueue; transaction: Database },
  { name, payload, delaySeconds }: Job<Name>,
): Promise<void> {
  await jobQueue.send(name, payload, { db: fromKysely(transaction), startAfter: delaySeconds });
}

/** `enqueueJob` for many payloads, in one statement. */
export async function enqueueJobs<Name extends keyof JobPayloads>(
  { jobQueue, transaction }: { jobQueue: JobQueue; transaction: Database },
  { name, payloads, priority }: { name: Name; payloads: JobPayloads[Name][]; priority?: number },
): Promise<void> {
  const jobs = payloads.map((data) => ({ data, priority }));
  await jobQueue.insert(name, jobs, { db: fromKysely(transaction) });
}
