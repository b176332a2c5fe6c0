import { formatReason } from '@house-hunting/domain/reviews/moderation-reasons';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export async function insertModerationDecision(
  database: Database,
  decision: Omit<Insertable<Tables['moderationDecisions']>, 'reason'>,
): Promise<void> {
  const reason = decision.reasonParts && formatReason(decision.reasonParts);
  await database
    .insertInto('moderationDecisions')
    .values({ ...decision, reason })
    .execute();
}
