import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

/** The deleted accounts that had this user's number, as an SQL array. */
function selectFormerUserIds(userId: string): RawBuilder<string[]> {
  return sql`ARRAY(SELECT user_id FROM former_accounts WHERE successor_id = ${userId})`;
}

/** Whether `column` holds `userId` or a deleted account that had the same number. */
export function isUserOrFormerAccount(column: string, userId: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = ANY(${selectFormerUserIds(userId)} || ${userId}::uuid)`;
}

/** `isUserOrFormerAccount` for a booking, whose `seekerId` the erasure clears. */
export function isBookedByUserOrFormerAccount(userId: string): RawBuilder<boolean> {
  return sql`(bookings.seeker_id = ${userId} OR bookings.former_seeker_id = ANY(${selectFormerUserIds(userId)}))`;
}

export async function linkFormerAccounts(database: Database, phoneHmac: string, successorId: string): Promise<void> {
  await database.updateTable('formerAccounts').set({ successorId }).where('phoneHmac', '=', phoneHmac).execute();
}
