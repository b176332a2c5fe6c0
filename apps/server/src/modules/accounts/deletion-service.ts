import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { calculateHmac } from '../auth/hashing.ts';
import { deleteUserSessions } from '../auth/session-repository.ts';
import { listActiveBookings } from '../bookings/booking-repository.ts';
import { disputeActiveBookings, releaseActiveBooking } from '../bookings/booking-transitions.ts';
import { updateListing } from '../listings/listing-repository.ts';
import { lockCurrentUser } from './account-service.ts';
import { insertDeletionRequest, listOwnedOrBookedListingsForUpdate } from './deletion-repository.ts';
import { insertSuspendedPhone, updateUser } from './user-repository.ts';

/** Signs the user out, removes their listings from Browse and ends their locks. `eraseDeletedAccounts` does the rest. */
export async function requestDeletion(dependencies: Dependencies, sessionUser: User): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const { transaction, config, now } = context;
    const user = await lockCurrentUser(transaction, sessionUser);

    for (const listing of await listOwnedOrBookedListingsForUpdate(transaction, user.id)) {
      if (listing.ownerId === user.id) {
        await updateListing(transaction, listing.id, { status: 'deleted', updatedAt: now });
        await disputeActiveBookings(context, listing.id);
      } else {
        const activeBookings = await listActiveBookings(transaction, listing.id, now);
        const ownBooking = activeBookings.find((booking) => booking.seekerId === user.id);
        if (ownBooking) await releaseActiveBooking(context, listing, ownBooking);
      }
    }

    if (user.suspensionReason !== null)
      await insertSuspendedPhone(transaction, calculateHmac(config.authSecret, user.phone));
    await deleteUserSessions(transaction, user.id);
    await updateUser(transaction, user.id, { deletedAt: now });
    await insertDeletionRequest(transaction, user.id, now);
  });
}
