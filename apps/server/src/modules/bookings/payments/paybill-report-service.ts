import type { PaymentSource } from '@house-hunting/domain/payments/payment-schemas';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../../dependencies.ts';
import { parsePulledRow, type PaybillReport } from '../../../integrations/daraja-paybill-reports.ts';
import { findPaymentRegistration, updatePaymentRegistration } from './payment-registration-repository.ts';
import { recordPaybillPayment } from './record-paybill-payment.ts';

// Daraja keeps 48 hours. The margin keeps the start inside them while the pages are read.
const PULL_HISTORY_MINUTES = 48 * 60 - 10;
// Daraja can list a payment some time after it happened, so each period overlaps the previous one.
const PULL_OVERLAP_MINUTES = 60;
// Ends the paging if Daraja ignores the offset.
const MAX_PAGE_COUNT = 500;

export async function recordPaybillReport(
  dependencies: Dependencies,
  report: PaybillReport,
  source: PaymentSource,
): Promise<void> {
  const debitedAt = report.debitedAt ?? dependencies.clock.now();
  await recordPaybillPayment(dependencies, { ...report, debitedAt, source });
}

/** Returns false when the row could not be stored. That must not keep the later rows from being stored. */
async function recordPulledRow(dependencies: Dependencies, row: unknown): Promise<boolean> {
  const report = parsePulledRow(row);
  if (!report) {
    dependencies.logger.error('Pulled row has no readable receipt or amount. Reconcile a statement.');
    return true;
  }
  try {
    await recordPaybillReport(dependencies, report, 'pull');
    return true;
  } catch (error) {
    dependencies.logger.error({ err: error }, 'Pulled payment was not stored');
    return false;
  }
}

/** Returns true when every payment of the period is stored. */
async function pullPeriod(dependencies: Dependencies, startTime: Date, endTime: Date): Promise<boolean> {
  let rowOffset = 0;
  let isComplete = true;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const rows = await dependencies.darajaClient.pullTransactions(startTime, endTime, rowOffset);
    if (rows.length === 0) return isComplete;

    for (const row of rows) if (!(await recordPulledRow(dependencies, row))) isComplete = false;
    rowOffset += rows.length;
  }
  throw new Error(`Pull Transactions returned more than ${MAX_PAGE_COUNT} pages`);
}

/** Stores the payments that Daraja lists since the last complete pull. After a failure the next run repeats them. */
export async function pullPayments(dependencies: Dependencies): Promise<void> {
  const { database, config, clock, logger } = dependencies;
  const registration = await findPaymentRegistration(database, config.daraja.shortcode);
  if (!registration?.registeredAt) return;

  const now = clock.now();
  const { shortcode, pulledUntil } = registration;
  const historyStart = subMinutes(now, PULL_HISTORY_MINUTES);
  if (pulledUntil && pulledUntil < historyStart)
    logger.error({ pulledUntil }, 'No complete pull for 48 hours. Reconcile a statement from pulledUntil.');
  const startTime = pulledUntil ? max([subMinutes(pulledUntil, PULL_OVERLAP_MINUTES), historyStart]) : historyStart;

  try {
    if (await pullPeriod(dependencies, startTime, now))
      await updatePaymentRegistration(database, shortcode, { pulledUntil: now });
  } catch (error) {
    // Only a warning, because Daraja can answer HTTP 500 for a period without payments.
    logger.warn({ err: error }, 'Pull Transactions failed');
  }
}
