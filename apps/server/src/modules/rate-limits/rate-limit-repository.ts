import type { Database } from '../../database/database.ts';

interface RateLimitKey {
  action: string;
  subject: string;
}

/** `rank` 1 is the newest event. */
export async function findEventTimeByRank(
  database: Database,
  { action, subject }: RateLimitKey,
  rank: number,
): Promise<Date | undefined> {
  const event = await database
    .selectFrom('rateLimitEvents')
    .select('createdAt')
    .where('subject', '=', subject)
    .where('action', '=', action)
    .orderBy('createdAt', 'desc')
    .offset(rank - 1)
    .limit(1)
    .executeTakeFirst();
  return event?.createdAt;
}

export async function insertRateLimitEvent(database: Database, key: RateLimitKey, createdAt: Date): Promise<number> {
  const { id } = await database
    .insertInto('rateLimitEvents')
    .values({ ...key, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteRateLimitEvents(database: Database, eventIds: number[]): Promise<void> {
  await database.deleteFrom('rateLimitEvents').where('id', 'in', eventIds).execute();
}

export async function deleteRateLimitEventsBySubjectPrefix(database: Database, prefix: string): Promise<void> {
  await database.deleteFrom('rateLimitEvents').where('subject', '^@', prefix).execute();
}

export async function deleteRateLimitEventsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('rateLimitEvents').where('createdAt', '<', cutoff).execute();
}
