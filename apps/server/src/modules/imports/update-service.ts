import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { ImportUpdate, ImportUpdateResult } from '@house-hunting/domain/imports/import-update-schemas';
import type { ListingRow } from '../../database/tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { listPendingOrActiveBookings } from '../bookings/booking-repository.ts';
import { setVacantUnitCount } from '../bookings/unit-locks.ts';
import { toListingInput } from '../listing-management/listing-edit-rules.ts';
import { letListing, makeListingAvailable } from '../listing-management/listing-status-service.ts';
import { editListing } from '../listing-management/save-listing-service.ts';
import { recordVacancyConfirmation } from '../listing-management/vacancy-service.ts';
import { findListingForUpdate, getListingRow, listContacts } from '../listings/listing-repository.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import { requireNotSuspended } from '../users/authorization.ts';
import { findRefusal, formatListingState, listChangedFields } from './update-rules.ts';

/** Uses the functions behind Mark let, the form, Mark available and Still vacant, so that their rules apply. */
async function changeListing(context: TransactionContext, listing: ListingRow, update: ImportUpdate): Promise<void> {
  const { transaction } = context;
  const { rentKes = listing.rentKes, depositKes, vacantUnitCount } = update;
  if (vacantUnitCount === 0) return letListing(context, listing, { expectedBookingIds: [] });

  const hasNewCosts = listChangedFields(listing, { rentKes, depositKes }).length > 0;
  if (hasNewCosts) {
    const currentInput = toListingInput(listing, await listContacts(transaction, listing.id));
    await editListing(context, listing, { ...currentInput, rentKes, depositKes, vacantUnitCount });
  }

  if (listing.status === 'let') {
    if (vacantUnitCount)
      await makeListingAvailable(context, await getListingRow(transaction, listing.id), vacantUnitCount);
  } else if (!hasNewCosts) {
    if (vacantUnitCount) await setVacantUnitCount(context, listing.id, vacantUnitCount);
    await recordVacancyConfirmation(context, listing);
  }
}

async function findUpdateRefusal(
  { transaction, now }: TransactionContext,
  listing: ListingRow,
  update: ImportUpdate,
): Promise<ImportUpdateResult['outcome'] | undefined> {
  const isStale = update.expectedState !== formatListingState(listing);
  // A repeated update is stale too, but overwrites nothing.
  const isRepeat =
    listChangedFields(listing, update).length === 0 && (listing.status !== 'let' || update.vacantUnitCount === 0);
  if (isStale && !isRepeat) return 'listing_changed';

  const bookings = await listPendingOrActiveBookings(transaction, listing.id, now);
  return findRefusal(listing, update, bookings.length);
}

async function applyUpdate(context: TransactionContext, user: User, update: ImportUpdate): Promise<ImportUpdateResult> {
  const { transaction } = context;
  const { listingId } = update;
  requireNotSuspended(await lockCurrentUser(transaction, user));
  const listing = await findListingForUpdate(transaction, listingId);
  if (listing?.ownerId !== user.id || listing.status === 'deleted')
    return { listingId, outcome: 'listing_not_found', isInReview: false };

  const refusal = await findUpdateRefusal(context, listing, update);
  if (!refusal) await changeListing(context, listing, update);
  const { status } = await getListingRow(transaction, listingId);
  return { listingId, outcome: refusal ?? 'applied', isInReview: status === 'pending' };
}

/** Each update has its own transaction, so a payment waits for one listing's lock at most. */
export async function applyImportUpdates(
  dependencies: Dependencies,
  user: User,
  updates: ImportUpdate[],
): Promise<{ results: ImportUpdateResult[] }> {
  const results: ImportUpdateResult[] = [];
  for (const update of updates) {
    results.push(await runTransaction(dependencies, (context) => applyUpdate(context, user, update)));
  }
  return { results };
}
