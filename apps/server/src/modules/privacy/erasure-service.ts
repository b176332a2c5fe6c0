import { subHours } from 'date-fns/subHours';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { deleteUnusedPhotos } from '../photos/photo-service.ts';
import { completeDeletionRequest, listIncompleteDeletionRequests } from './deletion-repository.ts';
import {
  eraseDisputeNotes,
  eraseListingCopies,
  eraseListings,
  erasePayerDetails,
  eraseProfile,
} from './erasure-repository.ts';

// One hour short of 30 days, so that the job erases the evidence before the limit and not after it.
const EVIDENCE_RETENTION_HOURS = 30 * 24 - 1;

/** Erases the accounts whose deletion was requested, and whatever earlier runs had to retain but no longer must. */
export async function eraseDeletedAccounts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const requests = await listIncompleteDeletionRequests(database);

  for (const { userId } of requests) {
    await runTransaction(dependencies, async ({ transaction, now }) => {
      await eraseListings(transaction, userId, now);
      await eraseProfile(transaction, userId);
    });
  }

  await runTransaction(dependencies, async ({ transaction, now }) => {
    const evidenceCutoff = subHours(now, EVIDENCE_RETENTION_HOURS);
    await erasePayerDetails(transaction);
    await eraseDisputeNotes(transaction, evidenceCutoff);
    await eraseListingCopies(transaction, evidenceCutoff, now);
  });
  await deleteUnusedPhotos(dependencies);

  for (const { userId } of requests) await completeDeletionRequest(database, userId, clock.now());
}
