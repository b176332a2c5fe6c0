import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { SEARCH_ALERT_LIFETIME_DAYS } from '@house-hunting/domain/search/saved-search-schemas';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import { acquireAdvisoryLock, type Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { PreviousOffer } from '../../jobs/job-queue.ts';
import { createAlertPredicate } from '../search/search-predicate.ts';

export type SearchAlertRow = Pick<Selectable<Tables['searchAlerts']>, 'id' | 'filters' | 'expiresAt'>;

/** An alert that matches a listing, unless the listing is more than one ride from `oneRideWorkplace`. */
export interface AlertCandidate {
  userId: string;
  oneRideWorkplace: Coordinates | null;
}

const REPEAT_INTERVAL_DAYS = 30;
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

/** Serializes the matching jobs of one listing. The listing's row lock would also block its bookings. */
export function lockAlertMatching(transaction: Database, listingId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `match-search-alerts:${listingId}`);
}

/** True for an alert that existed while Browse showed `offer`, and matched it. */
function hasMatchedOffer(offer: PreviousOffer, now: Date): RawBuilder<boolean> {
  const { rentKes, waterDaysPerWeek, listedUntil, ...columns } = offer;
  const previousColumns = JSON.stringify({ ...columns, rent_kes: rentKes, water_days_per_week: waterDaysPerWeek });
  return sql`(
    search_alerts.expires_at <= ${addHours(listedUntil, SEARCH_ALERT_LIFETIME_DAYS * 24)}
    AND EXISTS (
      SELECT FROM jsonb_populate_record(listings, ${previousColumns}::jsonb) AS listings WHERE ${createAlertPredicate(now)}
    )
  )`;
}

/** Omits the users who were alerted to the listing, or paid for it, within `REPEAT_INTERVAL_DAYS`. */
export async function listAlertCandidates(
  database: Database,
  listingId: string,
  now: Date,
  previousOffer: PreviousOffer | undefined,
): Promise<AlertCandidate[]> {
  const cutoff = subHours(now, REPEAT_INTERVAL_DAYS * 24);
  const recentAlerts = database
    .selectFrom('notifications')
    .select('userId')
    .where('listingId', '=', listingId)
    .where('type', '=', 'search_alert_matched')
    .where('createdAt', '>', cutoff);
  const recentBookings = database
    .selectFrom('bookings')
    .select('seekerId')
    .where('listingId', '=', listingId)
    .where('seekerId', 'is not', null)
    .where('paidAt', '>', cutoff);

  let query = database
    .selectFrom(['listings', 'searchAlerts'])
    .select([
      'userId',
      sql<Coordinates | null>`CASE WHEN filters ? 'maxRides' THEN filters -> 'workplace' END`.as('oneRideWorkplace'),
    ])
    .where('listings.id', '=', listingId)
    .where('expiresAt', '>', now)
    .whereRef('userId', '<>', 'ownerId')
    .where(createAlertPredicate(now))
    .where('userId', 'not in', recentAlerts)
    .where('userId', 'not in', recentBookings);
  if (previousOffer) query = query.where((builder) => builder.not(hasMatchedOffer(previousOffer, now)));
  return query.execute();
}
