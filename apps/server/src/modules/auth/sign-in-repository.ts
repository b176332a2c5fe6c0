import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export type SignInCodeRow = Selectable<Tables['signInCodes']>;

export function findSignInCodeForUpdate(transaction: Database, phoneHmac: string): Promise<SignInCodeRow | undefined> {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneHmac', '=', phoneHmac)
    .forUpdate()
    .executeTakeFirst();
}

/** Replaces the number's previous code and keeps its failed attempt count. */
export async function upsertSignInCode(database: Database, code: Insertable<Tables['signInCodes']>): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('phoneHmac').doUpdateSet(code))
    .execute();
}

export async function updateSignInCode(
  database: Database,
  phoneHmac: string,
  changes: Updateable<Tables['signInCodes']>,
): Promise<void> {
  await database.updateTable('signInCodes').set(changes).where('phoneHmac', '=', phoneHmac).execute();
}

export async function deleteSignInCode(database: Database, phoneHmac: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('phoneHmac', '=', phoneHmac).execute();
}

export async function deleteSignInCodesExpiredBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<', cutoff).execute();
}
