import { toPaymentDependencies, type Dependencies } from '../dependencies.ts';
import { deleteExpiredCredentials } from '../modules/auth/session-service.ts';
import { expireBookings, warnExpiringBookings } from '../modules/bookings/booking-expiry-service.ts';
import { pullPayments } from '../modules/bookings/payments/paybill-report-service.ts';
import { queryPayment, queryUnresolvedPayments } from '../modules/bookings/payments/payment-query-service.ts';
import { timeOutPayment } from '../modules/bookings/payments/payment-timeout.ts';
import { followUpViewings } from '../modules/bookings/viewings/viewing-follow-up-service.ts';
import { deleteExpiredLinkTokens } from '../modules/link-tokens/link-token-service.ts';
import { sendVacancyReminders } from '../modules/listing-management/vacancy-service.ts';
import { sendDeferredContactRequests } from '../modules/listings/contact-confirmations/request-confirmations.ts';
import { deleteOldNotifications } from '../modules/notifications/notification-retention.ts';
import { deleteUnusedPhotos } from '../modules/photos/photo-service.ts';
import { eraseDeletedAccounts } from '../modules/privacy/erasure-service.ts';
import { notifySavers } from '../modules/saved-listings/saved-listing-service.ts';
import { deleteLapsedSearchAlerts, matchSearchAlerts } from '../modules/search-alerts/search-alert-service.ts';
import { sendQueuedSms } from '../modules/sms/sms-service.ts';
import { QUEUE_NAMES, type JobPayloads } from './job-queue.ts';

type JobHandlers = {
  [Name in keyof JobPayloads]: (dependencies: Dependencies, payload: JobPayloads[Name]) => Promise<void>;
};

export const JOB_HANDLERS: JobHandlers = {
  'send-sms': sendQueuedSms,
  'query-payment': (dependencies, { bookingId }) => queryPayment(toPaymentDependencies(dependencies), bookingId),
  'time-out-payment': (dependencies, { bookingId }) => timeOutPayment(toPaymentDependencies(dependencies), bookingId),
  'match-search-alerts': (dependencies, { listingId, previousOffer }) =>
    matchSearchAlerts(dependencies, listingId, previousOffer),
  'notify-savers': notifySavers,
};

const SCHEDULED_JOBS = [
  {
    name: 'query-unresolved-payments',
    cron: '* * * * *',
    handler: (dependencies: Dependencies) => queryUnresolvedPayments(toPaymentDependencies(dependencies)),
  },
  {
    name: 'pull-payments',
    cron: '*/2 * * * *',
    handler: (dependencies: Dependencies) => pullPayments(toPaymentDependencies(dependencies)),
  },
  { name: 'expire-bookings', cron: '*/5 * * * *', handler: expireBookings },
  { name: 'warn-expiring-bookings', cron: '*/5 * * * *', handler: warnExpiringBookings },
  { name: 'follow-up-viewings', cron: '*/5 * * * *', handler: followUpViewings },
  { name: 'erase-deleted-accounts', cron: '*/10 * * * *', handler: eraseDeletedAccounts },
  { name: 'delete-unused-photos', cron: '15 * * * *', handler: deleteUnusedPhotos },
  { name: 'delete-expired-credentials', cron: '30 * * * *', handler: deleteExpiredCredentials },
  { name: 'delete-expired-link-tokens', cron: '0 3 * * *', handler: deleteExpiredLinkTokens },
  { name: 'delete-old-notifications', cron: '15 3 * * *', handler: deleteOldNotifications },
  { name: 'delete-lapsed-search-alerts', cron: '45 3 * * *', handler: deleteLapsedSearchAlerts },
  { name: 'send-deferred-contact-requests', cron: '5 8-17 * * *', handler: sendDeferredContactRequests },
  { name: 'send-vacancy-reminders', cron: '0 9 * * *', handler: sendVacancyReminders },
];

const WORKER_COUNT_PER_QUEUE = 4;
const SCHEDULED_JOB_POLL_INTERVAL_SECONDS = 5;

/** Rethrows, so that pg-boss retries the job. */
async function logJobFailure({ logger }: Dependencies, jobName: string, execution: Promise<void>): Promise<void> {
  try {
    await execution;
  } catch (error) {
    logger.error({ err: error, jobName }, 'Job failed');
    throw error;
  }
}

async function startQueueWorker<Name extends keyof JobPayloads>(dependencies: Dependencies, name: Name): Promise<void> {
  await dependencies.jobQueue.work<JobPayloads[Name]>(
    name,
    // With `burstWhenBatchFull` a worker fetches until the queue is empty. Otherwise it runs one job for each poll.
    { localConcurrency: WORKER_COUNT_PER_QUEUE, burstWhenBatchFull: true },
    async (jobs) => {
      for (const job of jobs) await logJobFailure(dependencies, name, JOB_HANDLERS[name](dependencies, job.data));
    },
  );
}

/** pg-boss gives each job, and each tick of a schedule, to exactly one process. */
export async function startJobWorkers(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  for (const name of QUEUE_NAMES) await startQueueWorker(dependencies, name);

  for (const { name, cron, handler } of SCHEDULED_JOBS) {
    await jobQueue.createQueue(name, { policy: 'short' });
    await jobQueue.schedule(name, cron, null, { tz: 'Africa/Nairobi' });
    await jobQueue.work(name, { pollingIntervalSeconds: SCHEDULED_JOB_POLL_INTERVAL_SECONDS }, () =>
      logJobFailure(dependencies, name, handler(dependencies)),
    );
  }
}
