import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

export function isOwnerNotBlockedBy(userId: string | Expression<string>): RawBuilder<boolean> {
  return sql`listings.owner_id <> ALL(ARRAY(SELECT blocked_user_id FROM blocked_users WHERE user_id = ${userId}))`;
}

export async function insertBlockedUser(database: Database, userId: string, blockedUserId: string): Promise<void> {
  await database
    .insertInto('blockedUsers')
    .values({ userId, blockedUserId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function countBlockedUsers(database: Database, userId: string): Promise<number> {
  const { blockedUserCount } = await database
    .selectFrom('blockedUsers')
    .select(database.fn.countAll<number>().as('blockedUserCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return blockedUserCount;
}

export async function deleteBlockedUsers(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('blockedUsers').where('userId', '=', userId).execute();
}
