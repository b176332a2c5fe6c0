import { timeout, TimeoutStrategy } from 'cockatiel';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';

const PROBE_TIMEOUT_MS = 3000;
const probeTimeout = timeout(PROBE_TIMEOUT_MS, TimeoutStrategy.Aggressive);

/** Concurrent callers share one run of `probe`, so that health checks do not accumulate behind a frozen dependency. */
function shareProbe(probe: () => Promise<unknown>): () => Promise<unknown> {
  let runningProbe: Promise<unknown> | undefined;
  return () => {
    runningProbe ??= probeTimeout.execute(probe).finally(() => {
      runningProbe = undefined;
    });
    return runningProbe;
  };
}

/** The returned function throws unless PostgreSQL answers and the photo directory accepts a file, both in time. */
export function createHealthCheck({ database, photoStorage }: Dependencies): () => Promise<void> {
  const probeDatabase = shareProbe(() => sql`SELECT 1`.execute(database));
  const probePhotoStorage = shareProbe(() => photoStorage.checkWritable());

  return async () => {
    await Promise.all([
      probeDatabase().catch(() => {
        throw new HttpError('database_unavailable', `PostgreSQL did not answer within ${PROBE_TIMEOUT_MS} ms`);
      }),
      probePhotoStorage().catch(() => {
        throw new HttpError('photo_storage_unavailable', 'PHOTO_DIRECTORY is missing, full or not writable');
      }),
    ]);
  };
}
