import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export async function insertModerationDecision(
  database: Database,
  decision: Insertable<Tables['moderationDecisions']>,
): Promise<void> {
  await database.insertInto('moderationDecisions').values(decision).execute();
}
