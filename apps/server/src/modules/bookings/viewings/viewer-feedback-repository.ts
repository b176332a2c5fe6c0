import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { Tables } from '../../../database/tables.ts';

export type ViewerFeedbackRow = Selectable<Tables['viewerFeedback']>;

/** An undefined answer keeps its stored value. */
export async function upsertViewerFeedback(
  database: Database,
  feedback: Insertable<Tables['viewerFeedback']>,
): Promise<void> {
  await database
    .insertInto('viewerFeedback')
    .values(feedback)
    .onConflict((conflict) => conflict.columns(['listingId', 'seekerId']).doUpdateSet(feedback))
    .execute();
}

/** Newest first. Omits deleted accounts, whose number can already belong to a new one. */
export function listViewerFeedback(database: Database, listingId: string): Promise<ViewerFeedbackRow[]> {
  return database
    .selectFrom('viewerFeedback')
    .innerJoin('users', 'users.id', 'viewerFeedback.seekerId')
    .selectAll('viewerFeedback')
    .where('listingId', '=', listingId)
    .where('users.deletedAt', 'is', null)
    .orderBy('answeredAt', 'desc')
    .execute();
}

export async function listFeeReporterIds(database: Database, listingId: string): Promise<string[]> {
  const rows = await listViewerFeedback(database, listingId);
  return rows.filter((row) => row.wasFeeDemanded).map((row) => row.seekerId);
}

export async function hasOpenFeeReport(database: Database, listingId: string): Promise<boolean> {
  const report = await database
    .selectFrom('listingReports')
    .select('id')
    .where('listingId', '=', listingId)
    .where('reason', '=', 'fee_demanded')
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
  return report !== undefined;
}
