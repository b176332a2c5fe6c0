import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { calculateHmac } from '../../hashing.ts';
import { deleteUserSessions } from '../auth/session-repository.ts';
import { listActiveBookings } from '../bookings/booking-repository.ts';
import { disputeActiveBookings, releaseActiveBooking } from '../bookings/end-booking.ts';
import { transitionListing } from '../listings/transition-listing.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import { insertSuspendedPhone, updateUser } from '../users/user-repository.ts';
import { retainAccountHistory } from './account-history-repository.ts';
import { insertDeletionRequest, listOwnedOrBookedListingsForUpdate } from './deletion-repository.ts';

/** Signs the user out, removes their listings from Browse and ends their locks. `eraseDeletedAccounts` does the rest. */
export async function requestDeletion(dependencies: Dependencies, sessionUser: User): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const { transaction, config, now } = context;
    const user = await lockCurrentUser(transaction, sessionUser);

    for (const listing of await listOwnedOrBookedListingsForUpdate(transaction, user.id)) {
      if (listing.ownerId === user.id) {
        if (listing.status !== 'deleted') await transitionListing(context, listing, 'deleted', { updatedAt: now });
        await disputeActiveBookings(context, listing.id);
      } else {
        const activeBookings = await listActiveBookings(transaction, listing.id, now);
        const ownBooking = activeBookings.find((booking) => booking.seekerId === user.id);
        if (ownBooking) await releaseActiveBooking(context, listing, ownBooking);
      }
    }

    const phoneHmac = calculateHmac(config.authSecret, user.phone);
    await retainAccountHistory(transaction, user.id, phoneHmac, now);
    if (user.suspensionReason !== null) await insertSuspendedPhone(transaction, phoneHmac);
    await deleteUserSessions(transaction, user.id);
    await updateUser(transaction, user.id, { deletedAt: now });
    await insertDeletionRequest(transaction, user.id, now);
  });
  // The log outlives a database restore, after which `erase-accounts` takes these ids.
  dependencies.logger.info({ deletedUserId: sessionUser.id }, 'Account deleted');
}
