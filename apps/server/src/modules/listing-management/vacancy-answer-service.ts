import type { MarkLetInput } from '@house-hunting/domain/listings/own-listing-schemas';
import { getVacancyDueCutoff } from '@house-hunting/domain/listings/vacancy';
import type { ListingRow } from '../../database/tables.ts';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { setVacantUnitCount } from '../bookings/unit-locks.ts';
import { getListingForUpdate } from '../listings/listing-repository.ts';
import { letListing } from './listing-status-service.ts';
import { recordVacancyConfirmation } from './vacancy-service.ts';

function isDue({ status, vacancyConfirmedAt }: ListingRow, now: Date): boolean {
  return status === 'approved' && vacancyConfirmedAt <= getVacancyDueCutoff(now);
}

/**
 * "Taken" can correct a "still vacant". It is refused once the lister has edited or relisted the home since the
 * reminder, because it could then be a resubmitted form.
 */
export function canMarkLetByReminder(listing: ListingRow, now: Date): boolean {
  const { status, updatedAt, vacancyRemindedAt } = listing;
  return isDue(listing, now) || (status === 'approved' && vacancyRemindedAt !== null && updatedAt < vacancyRemindedAt);
}

/** Changes only a due listing, which makes a repeat harmless. The caller has checked who owns the listing. */
export async function confirmVacancyByReminder(
  dependencies: Dependencies,
  listingId: string,
  vacantUnitCount: number | undefined,
): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const listing = await getListingForUpdate(context.transaction, listingId);
    if (!isDue(listing, context.now)) return;

    if (vacantUnitCount !== undefined && vacantUnitCount > listing.vacantUnitCount) {
      throw new HttpError(
        'unit_count_changed',
        `vacantUnitCount=${vacantUnitCount} exceeds the current count of ${listing.vacantUnitCount}`,
      );
    }
    // The count changes first, so that a listing whose remaining units are all locked is not announced.
    if (vacantUnitCount !== undefined) await setVacantUnitCount(context, listingId, vacantUnitCount);
    await recordVacancyConfirmation(context, listing);
  });
}

/** The caller has checked who owns the listing. */
export async function markLetByReminder(
  dependencies: Dependencies,
  listingId: string,
  input: MarkLetInput,
): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const listing = await getListingForUpdate(context.transaction, listingId);
    if (canMarkLetByReminder(listing, context.now)) await letListing(context, listing, input);
  });
}
