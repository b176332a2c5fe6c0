import { subDays } from 'date-fns/subDays';
import type { Database } from '../../database/database.ts';

/** Keeps the bookings that a dispute history or a prompt limit counts: the disputed ones and those of the last day. */
export async function retainAccountHistory(
  transaction: Database,
  userId: string,
  phoneHmac: string,
  now: Date,
): Promise<void> {
  await transaction.insertInto('formerAccounts').values({ userId, phoneHmac }).execute();
  await transaction
    .updateTable('bookings')
    .set({ formerSeekerId: userId })
    .where('seekerId', '=', userId)
    .where((builder) =>
      builder.or([
        builder('createdAt', '>', subDays(now, 1)),
        builder.exists(builder.selectFrom('disputes').select('id').whereRef('bookingId', '=', 'bookings.id')),
      ]),
    )
    .execute();
}

/** Applies to the accounts deleted before `cutoff`. A foreign key clears their bookings' `formerSeekerId`. */
export async function eraseAccountHistories(transaction: Database, cutoff: Date): Promise<void> {
  const userIds = transaction.selectFrom('deletionRequests').select('userId').where('requestedAt', '<', cutoff);
  const listingIds = transaction.selectFrom('listings').select('id').where('ownerId', 'in', userIds);
  await transaction.deleteFrom('contactIncidents').where('listingId', 'in', listingIds).execute();
  await transaction.deleteFrom('contactConfirmations').where('listerId', 'in', userIds).execute();
  await transaction.deleteFrom('formerAccounts').where('userId', 'in', userIds).execute();
}
