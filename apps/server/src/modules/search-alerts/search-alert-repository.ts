import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { createAlertPredicate } from '../search/search-predicate.ts';

export type SearchAlertRow = Pick<Selectable<Tables['searchAlerts']>, 'id' | 'filters' | 'expiresAt'>;

const ALERT_COLUMNS = ['id', 'filters', 'expiresAt'] as const;

export function listSearchAlertRows(database: Database, userId: string, now: Date): Promise<SearchAlertRow[]> {
  return database
    .selectFrom('searchAlerts')
    .select(ALERT_COLUMNS)
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();
}

/** An alert with the same filters is renewed. */
export function upsertSearchAlert(
  database: Database,
  alert: Insertable<Tables['searchAlerts']>,
): Promise<SearchAlertRow> {
  return database
    .insertInto('searchAlerts')
    .values(alert)
    .onConflict((conflict) => conflict.columns(['userId', 'filters']).doUpdateSet({ expiresAt: alert.expiresAt }))
    .returning(ALERT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteSearchAlertRow(database: Database, userId: string, alertId: string): Promise<void> {
  await database.deleteFrom('searchAlerts').where('userId', '=', userId).where('id', '=', alertId).execute();
}

export async function deleteSearchAlertsExpiredBy(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('searchAlerts').where('expiresAt', '<=', now).execute();
}

export async function listAlertedUserIds(database: Database, listingId: string, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom(['listings', 'searchAlerts'])
    .select('userId')
    .distinct()
    .where('listings.id', '=', listingId)
    .where('expiresAt', '>', now)
    .whereRef('userId', '<>', 'ownerId')
    .where(createAlertPredicate(now))
    .execute();
  return rows.map((row) => row.userId);
}
