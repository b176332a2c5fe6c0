import { PAYMENT_QUERY_PERIOD_HOURS } from '@house-hunting/domain/bookings/booking-enums';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import pLimit from 'p-limit';
import type { Dependencies, TransactionContext } from '../../../dependencies.ts';
import { enqueueJob } from '../../../jobs/job-queue.ts';
import { getBookingRow, updateBooking } from '../booking-repository.ts';
import { failPayment } from './fail-payment.ts';
import { claimPaymentQuery, listBookingsDueForQuery } from './payment-repository.ts';
import { applyPaymentResult } from './payment-result-service.ts';
import { PAYMENT_TIMEOUT_SECONDS } from './payment-timeout.ts';

const QUERY_PERIOD_SECONDS = PAYMENT_QUERY_PERIOD_HOURS * secondsInHour;
// The job queue runs on the database's clock. The margin keeps a job from starting before its query is due.
const JOB_DELAY_MARGIN_SECONDS = 1;
const MAX_QUERIES_PER_RUN = 200;
const QUERY_CONCURRENCY = 4;

export async function scheduleFirstPaymentQuery(context: TransactionContext, bookingId: string): Promise<void> {
  await updateBooking(context.transaction, bookingId, {
    nextQueryAt: addSeconds(context.now, PAYMENT_TIMEOUT_SECONDS),
  });
  await enqueueJob(context, {
    name: 'query-payment',
    payload: { bookingId },
    delaySeconds: PAYMENT_TIMEOUT_SECONDS + JOB_DELAY_MARGIN_SECONDS,
  });
}

/** The booking's age doubles between queries: 2, 4, 8 minutes and so on, with a last query at 24 hours. */
function getNextQueryTime(createdAt: Date, now: Date): Date | null {
  const ageSeconds = differenceInSeconds(now, createdAt);
  return ageSeconds < QUERY_PERIOD_SECONDS
    ? addSeconds(createdAt, Math.min(ageSeconds * 2, QUERY_PERIOD_SECONDS))
    : null;
}

async function fetchResultCode(
  { darajaClient, logger }: Dependencies,
  checkoutRequestId: string,
): Promise<string | undefined> {
  try {
    return await darajaClient.queryStkPush(checkoutRequestId);
  } catch (error) {
    logger.warn({ err: error }, 'STK query failed');
    return undefined;
  }
}

/** Asks Daraja for the result of a payment whose query is due. A pending booking without a result times out. */
export async function queryPayment(dependencies: Dependencies, bookingId: string): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const { createdAt, checkoutRequestId } = await getBookingRow(database, bookingId);
  if (!(await claimPaymentQuery(database, bookingId, now, getNextQueryTime(createdAt, now)))) return;

  // A push whose response was lost has no `checkoutRequestId`, so it cannot be queried.
  const resultCode = checkoutRequestId ? await fetchResultCode(dependencies, checkoutRequestId) : undefined;
  if (!resultCode) return failPayment(dependencies, bookingId, 'timeout');

  const isConclusive = await applyPaymentResult(dependencies, bookingId, { resultCode, source: 'query', details: {} });
  if (!isConclusive) await failPayment(dependencies, bookingId, 'timeout');
}

export async function queryUnresolvedPayments(dependencies: Dependencies): Promise<void> {
  const bookings = await listBookingsDueForQuery(dependencies.database, dependencies.clock.now(), MAX_QUERIES_PER_RUN);
  await pLimit(QUERY_CONCURRENCY).map(bookings, ({ id }) => queryPayment(dependencies, id));
}
