import type { User } from '@house-hunting/domain/accounts/account-schemas';
import {
  MAX_SEARCH_ALERT_COUNT,
  SEARCH_ALERT_LIFETIME_DAYS,
  type SearchAlert,
  type SearchAlertList,
} from '@house-hunting/domain/search/saved-search-schemas';
import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { addHours } from 'date-fns/addHours';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import type { PreviousOffer } from '../../jobs/job-queue.ts';
import { createOneRideCheck } from '../commutes/plan-commute.ts';
import { getListingRow } from '../listings/listing-repository.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { toSearchCriteria } from '../search/search-criteria.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import {
  deleteSearchAlertRow,
  deleteSearchAlertsExpiredBy,
  listAlertCandidates,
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

/**
 * Gives equal searches one representation, because the unique constraint compares the JSON. Release 1.0 of the app
 * reads only `area` and `beds`, so they hold the first value of each list.
 */
function toStoredFilters(input: SearchFilters): SearchFilters {
  const { areas = [], bedrooms = [], amenities, ...filters } = normalizeSearchFilters(input);
  const sortedAreas = areas.toSorted();
  return {
    ...filters,
    area: sortedAreas[0],
    areas: areas.length > 1 ? sortedAreas : undefined,
    beds: bedrooms[0],
    bedrooms: bedrooms.length > 1 ? bedrooms : undefined,
    amenities: amenities?.toSorted(),
  };
}

export function createSearchAlert(dependencies: Dependencies, user: User, input: SearchFilters): Promise<SearchAlert> {
  const filters = toStoredFilters(input);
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
    const candidates = await listAlertCandidates(context.transaction, listingId, context.now, previousOffer);
    if (candidates.length === 0) return;

    const { publicLat, publicLng } = await getListingRow(context.transaction, listingId);
    const isWithinOneRide = createOneRideCheck({ lat: publicLat, lng: publicLng });
    const matches = candidates.filter(({ oneRideWorkplace }) => !oneRideWorkplace || isWithinOneRide(oneRideWorkplace));
    const userIds = [...new Set(matches.map(({ userId }) => userId))];
    await sendNotification(context, { type: 'search_alert_matched', userIds, listingId });
  });
}
