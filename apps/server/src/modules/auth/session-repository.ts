import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { USER_COLUMNS } from '../users/user-repository.ts';

export async function insertSession(database: Database, session: Tables['sessions']): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSessionUser(
  database: Database,
  tokenHash: string,
): Promise<(User & { lastUsedAt: Date }) | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export async function updateSessionLastUsedAt(database: Database, tokenHash: string, lastUsedAt: Date): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteSessionsIdleSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', cutoff).execute();
}
