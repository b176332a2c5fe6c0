import type { User } from '@house-hunting/domain/accounts/account-schemas';
import {
  MAX_SEARCH_ALERT_COUNT,
  SEARCH_ALERT_LIFETIME_DAYS,
  type SearchAlert,
  type SearchAlertList,
} from '@house-hunting/domain/search/saved-search-schemas';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { addHours } from 'date-fns/addHours';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import type { PreviousOffer } from '../../jobs/job-queue.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { toSearchCriteria } from '../search/search-predicate.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import {
  deleteSearchAlertRow,
  deleteSearchAlertsExpiredBy,
  listAlertedUserIds,
  listSearchAlertRows,
  lockAlertMatching,
  upsertSearchAlert,
  type SearchAlertRow,
} from './search-alert-repository.ts';

function toSearchAlert(row: SearchAlertRow): SearchAlert {
  return { ...row, expiresAt: row.expiresAt.toISOString() };
}

export async function listSearchAlerts({ database, clock }: Dependencies, user: User): Promise<SearchAlertList> {
  const rows = await listSearchAlertRows(database, user.id, clock.now());
  return { searchAlerts: rows.map(toSearchAlert) };
}

export function createSearchAlert(dependencies: Dependencies, user: User, input: SearchFilters): Promise<SearchAlert> {
  // One representation for equal searches, because the unique constraint compares the JSON.
  const filters = {
    ...input,
    area: input.area || undefined,
    amenities: input.amenities?.length ? input.amenities.toSorted() : undefined,
  };

  return runTransaction(dependencies, async ({ transaction, now }) => {
    await lockCurrentUser(transaction, user);
    const alert = await upsertSearchAlert(transaction, {
      ...toSearchCriteria(filters),
      userId: user.id,
      filters,
      expiresAt: addHours(now, SEARCH_ALERT_LIFETIME_DAYS * 24),
    });

    const alerts = await listSearchAlertRows(transaction, user.id, now);
    if (alerts.length > MAX_SEARCH_ALERT_COUNT)
      throw new HttpError('search_alert_limit_reached', `Limit of ${MAX_SEARCH_ALERT_COUNT} search alerts reached`);
    return toSearchAlert(alert);
  });
}

export async function deleteSearchAlert({ database }: Dependencies, user: User, alertId: string): Promise<void> {
  await deleteSearchAlertRow(database, user.id, alertId);
}

export async function deleteLapsedSearchAlerts({ database, clock }: Dependencies): Promise<void> {
  await deleteSearchAlertsExpiredBy(database, clock.now());
}

/** Runs as a job when a listing can newly match, so that the number of alerts slows no request down. */
export async function matchSearchAlerts(
  dependencies: Dependencies,
  listingId: string,
  previousOffer?: PreviousOffer,
): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    await lockAlertMatching(context.transaction, listingId);
    const userIds = await listAlertedUserIds(context.transaction, listingId, context.now, previousOffer);
    await sendNotification(context, { type: 'search_alert_matched', userIds, listingId });
  });
}
