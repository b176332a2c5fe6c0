import { subHours } from 'date-fns/subHours';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { deleteUnusedPhotos } from '../photos/photo-service.ts';
import { eraseAccountHistories } from './account-history-repository.ts';
import { completeDeletionRequest, listIncompleteDeletionRequests } from './deletion-repository.ts';
import {
  eraseDisputeNotes,
  eraseDisputeReplies,
  eraseListingCopies,
  eraseListings,
  erasePayerDetails,
  eraseProfile,
} from './erasure-repository.ts';

// One hour short of 30 days and of a year, so that the job erases the data before each limit and not after it.
const EVIDENCE_RETENTION_HOURS = 30 * 24 - 1;
const HISTORY_RETENTION_HOURS = 365 * 24 - 1;

/** Erases the accounts whose deletion was requested, and whatever earlier runs had to retain but no longer must. */
export async function eraseDeletedAccounts(dependencies: Dependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const requests = await listIncompleteDeletionRequests(database);

  for (const { userId } of requests) {
    await runTransaction(dependencies, async ({ transaction, now }) => {
      await eraseListings(transaction, userId, now);
      await eraseProfile(transaction, userId);
    });
  }

  await runTransaction(dependencies, async ({ transaction, now }) => {
    const evidenceCutoff = subHours(now, EVIDENCE_RETENTION_HOURS);
    await erasePayerDetails(transaction, subHours(now, 1));
    await eraseDisputeNotes(transaction, evidenceCutoff);
    await eraseDisputeReplies(transaction, evidenceCutoff);
    await eraseListingCopies(transaction, evidenceCutoff, now);
    await eraseAccountHistories(transaction, subHours(now, HISTORY_RETENTION_HOURS));
  });
  await deleteUnusedPhotos(dependencies);

  for (const { userId } of requests) {
    await completeDeletionRequest(database, userId, clock.now());
    logger.info({ deletedUserId: userId }, 'Account erased');
  }
}
