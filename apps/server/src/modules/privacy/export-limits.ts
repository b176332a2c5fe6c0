import { secondsInHour } from 'date-fns/constants';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { createSerialQueue } from '../../http/serial-queue.ts';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limit-service.ts';

const EXPORTS_PER_ACCOUNT: RateLimit = {
  action: 'data_export',
  errorCode: 'export_rate_limited',
  windows: [{ maxCount: 5, windowSeconds: secondsInHour }],
};
const MAX_QUEUED_EXPORT_COUNT = 3;

// An export holds all of an account's rows in memory, so a process runs one at a time.
const runInExportQueue = createSerialQueue('export', MAX_QUEUED_EXPORT_COUNT);

export function limitExport<Result>(
  dependencies: Dependencies,
  userId: string,
  runExport: () => Promise<Result>,
): Promise<Result> {
  return runInExportQueue(async () => {
    await runTransaction(dependencies, (context) => consumeRateLimit(context, EXPORTS_PER_ACCOUNT, userId));
    return runExport();
  });
}
