import { subDays } from 'date-fns/subDays';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';

const RETENTION_DAYS = 180;
const BATCH_ROW_COUNT = 5000;

/** Returns the number of deleted rows. */
async function deleteNotificationBatch(database: Database, cutoff: Date): Promise<number> {
  const ids = database.selectFrom('notifications').select('id').where('createdAt', '<', cutoff).limit(BATCH_ROW_COUNT);
  const { numDeletedRows } = await database
    .deleteFrom('notifications')
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** Deletes in batches, so that a backlog cannot make a statement reach its timeout. */
export async function deleteOldNotifications({ database, clock }: Dependencies): Promise<void> {
  const cutoff = subDays(clock.now(), RETENTION_DAYS);
  let deletedRowCount;
  do {
    deletedRowCount = await deleteNotificationBatch(database, cutoff);
  } while (deletedRowCount === BATCH_ROW_COUNT);
}
