import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { Dependencies } from '../../src/dependencies.ts';
import { QUEUE_NAMES } from '../../src/jobs/job-queue.ts';
import type { DarajaSimulator } from '../daraja-simulator/daraja-simulator.ts';
import { DEMO_HISTORY } from './demo-history.ts';
import { uploadDemoPhotos } from './demo-photos.ts';
import { createDemoUsers } from './demo-users.ts';

const ACCOUNT_AGE_DAYS = 60;

/**
 * Replays the demo history through the services, with dates relative to `dependencies.clock`. The database must be
 * empty, no job worker may be running, and `daraja.onPrompt` must be unset.
 */
export async function seedDemoData(dependencies: Dependencies, daraja: DarajaSimulator): Promise<void> {
  const now = dependencies.clock.now();
  const users = await createDemoUsers(dependencies, subDays(now, ACCOUNT_AGE_DAYS));
  const photos = await uploadDemoPhotos(dependencies, users);

  for (const { hoursAgo, applyEvent } of DEMO_HISTORY) {
    await applyEvent({ ...dependencies, clock: { now: () => subHours(now, hoursAgo) }, daraja, users, photos });
  }

  // These jobs belong to past events. A worker would send their notifications and messages at the current time.
  for (const queueName of QUEUE_NAMES) await dependencies.jobQueue.deleteQueuedJobs(queueName);
}
