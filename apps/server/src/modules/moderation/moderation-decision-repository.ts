import { MAX_PAGE_SIZE } from '@house-hunting/domain/paging/page-schemas';
import type { ModerationDecision } from '@house-hunting/domain/reviews/decision-schemas';
import { formatReason } from '@house-hunting/domain/reviews/moderation-reasons';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { isUserOrFormerAccount } from '../users/former-account-repository.ts';

export type NewDecision = Omit<Insertable<Tables['moderationDecisions']>, 'reason' | 'createdAt'>;

function formatDecisionReason({ reasonParts }: NewDecision): string | null {
  return reasonParts ? formatReason(reasonParts) : null;
}

export async function insertModerationDecision(
  database: Database,
  decision: NewDecision,
  createdAt: Date,
): Promise<void> {
  await database
    .insertInto('moderationDecisions')
    .values({ ...decision, reason: formatDecisionReason(decision), createdAt })
    .execute();
}

/** Whether `decision` equals the latest one about its listing or, without a `listingId`, about the lister's account. */
export async function isRepeatedDecision(database: Database, decision: NewDecision): Promise<boolean> {
  const latestDecision = await database
    .selectFrom('moderationDecisions')
    .select(['verifierId', 'action', 'reason'])
    .where('listerId', '=', decision.listerId)
    .where('listingId', 'is not distinct from', decision.listingId ?? null)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (
    latestDecision?.verifierId === decision.verifierId &&
    latestDecision.action === decision.action &&
    latestDecision.reason === formatDecisionReason(decision)
  );
}

async function listLatestDecisions(database: Database, condition: RawBuilder<boolean>): Promise<ModerationDecision[]> {
  const rows = await database
    .selectFrom('moderationDecisions as decisions')
    .innerJoin('users', 'users.id', 'decisions.verifierId')
    .leftJoin('listings', 'listings.id', 'decisions.listingId')
    .select(['decisions.id', 'action', 'reason', 'reasonParts', 'decisions.createdAt'])
    .select(['displayName as verifierName', 'title as listingTitle'])
    .where(condition)
    .orderBy('decisions.id', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Newest first. */
export function listListingDecisions(database: Database, listingId: string): Promise<ModerationDecision[]> {
  return listLatestDecisions(database, sql`listing_id = ${listingId}`);
}

/** Newest first, without approvals, which would outnumber the others. */
export function listListerDecisions(database: Database, listerId: string): Promise<ModerationDecision[]> {
  return listLatestDecisions(database, sql`${isUserOrFormerAccount('listerId', listerId)} AND action <> 'approve'`);
}
