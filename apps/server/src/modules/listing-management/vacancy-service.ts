import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { getListingRow, updateListing } from '../listings/listing-repository.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { requireOwner } from '../users/authorization.ts';
import { getListing } from './listing-read-service.ts';
import { confirmDueListings, listOwnersToRemind, markListingsReminded } from './vacancy-repository.ts';

export async function confirmVacancy(dependencies: Dependencies, user: User, listingId: string): Promise<Listing> {
  const { database, clock } = dependencies;
  requireOwner(await getListingRow(database, listingId), user);
  await updateListing(database, listingId, { vacancyConfirmedAt: clock.now() });
  return getListing(dependencies, user, listingId);
}

export async function confirmDueVacancies({ database, clock }: Dependencies, user: User): Promise<void> {
  await confirmDueListings(database, user.id, clock.now());
}

/** Sends each lister one notification and one SMS for all of their due listings. */
export async function sendVacancyReminders(dependencies: Dependencies): Promise<void> {
  for (const { ownerId } of await listOwnersToRemind(dependencies.database, dependencies.clock.now())) {
    await runTransaction(dependencies, async (context) => {
      const { transaction, now } = context;
      if ((await markListingsReminded(transaction, ownerId, now)) === 0) return;

      await sendNotification(context, { type: 'vacancy_due', userIds: [ownerId] });
    });
  }
}
