import type { ContactConfirmationRow } from '../../database/contact-tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { declineBookedContact } from '../bookings/declined-contacts.ts';
import {
  moveContactToDeclined,
  updateConfirmationStatus,
  type ListedContact,
} from '../listings/contact-confirmations/confirmation-repository.ts';
import { listConfirmationContacts } from '../listings/contact-confirmations/contact-answers.ts';
import { getListingRow, listOwnerListingsForUpdate, updateListing } from '../listings/listing-repository.ts';
import { queueForReview, revokeApproval } from '../listings/queue-for-review.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { findUserForUpdate } from '../users/user-repository.ts';

async function removeContact(context: TransactionContext, contact: ListedContact): Promise<void> {
  const { transaction, now } = context;
  const listing = await getListingRow(transaction, contact.listingId);
  const { id, ownerId, status, version, approvedDetails } = listing;

  await moveContactToDeclined(transaction, contact, now);
  await revokeApproval(context, listing);
  // Recounts the review flags, some of which concern contacts.
  if (status === 'pending') await queueForReview(context, listing);
  // A new version invalidates a review and a payment that are in progress.
  await updateListing(transaction, id, {
    version: version + 1,
    approvedDetails: approvedDetails && {
      ...approvedDetails,
      contacts: approvedDetails.contacts.filter(({ phone }) => phone !== contact.phone),
    },
    updatedAt: now,
  });
  await sendNotification(context, { type: 'contact_declined', userIds: [ownerId], listingId: id });
}

/** The answer covers all of the lister's listings. Confirming after a refusal lets the lister add the number again. */
export async function answerContactRequest(
  dependencies: Dependencies,
  confirmation: ContactConfirmationRow,
  status: 'confirmed' | 'declined',
): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const { transaction, config, now } = context;
    const { id, listerId, phoneHmac } = confirmation;
    // `saveListing` takes this lock too, so it cannot add the number while it is being removed.
    await findUserForUpdate(transaction, listerId);
    await updateConfirmationStatus(transaction, id, status, now);
    if (status === 'confirmed') return;

    await listOwnerListingsForUpdate(transaction, listerId);
    for (const contact of await listConfirmationContacts(transaction, config.authSecret, confirmation)) {
      await removeContact(context, contact);
    }
    await declineBookedContact(context, listerId, phoneHmac);
  });
}
