import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export const USER_COLUMNS = [
  'id',
  'phone',
  'displayName',
  'role',
  'language',
  'suspensionReason',
  'suspensionReasonParts',
] as const;

function selectUndeletedUsers(database: Database): SelectQueryBuilder<Tables, 'users', User> {
  return database.selectFrom('users').select(USER_COLUMNS).where('deletedAt', 'is', null);
}

export function findUser(database: Database, userId: string | null): Promise<User | undefined> {
  return selectUndeletedUsers(database).where('id', '=', userId).executeTakeFirst();
}

/** A transaction that locks a user and listings must lock the user first, or it can deadlock. */
export function findUserForUpdate(transaction: Database, userId: string): Promise<User | undefined> {
  return selectUndeletedUsers(transaction).where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();
}

export function findUserByPhone(database: Database, phone: string): Promise<User | undefined> {
  return selectUndeletedUsers(database).where('phone', '=', phone).executeTakeFirst();
}

export function insertUser(database: Database, user: Insertable<Tables['users']>): Promise<User> {
  return database.insertInto('users').values(user).returning(USER_COLUMNS).executeTakeFirstOrThrow();
}

export function updateUser(database: Database, userId: string, changes: Updateable<Tables['users']>): Promise<User> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function insertSuspendedPhone(database: Database, phoneHmac: string): Promise<void> {
  await database.insertInto('suspendedPhones').values({ phoneHmac }).execute();
}

/** Returns whether the number was recorded as suspended. */
export async function deleteSuspendedPhone(database: Database, phoneHmac: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('suspendedPhones')
    .where('phoneHmac', '=', phoneHmac)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
