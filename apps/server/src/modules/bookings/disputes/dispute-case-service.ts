import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { DisputeCase, DisputePage, DisputeParty } from '@house-hunting/domain/disputes/dispute-case-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { Database } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { toListingPreview, toListingTerms } from '../../listings/listing-mappers.ts';
import { getListingIncludingDeleted } from '../../listings/listing-repository.ts';
import { requireVerifier } from '../../users/authorization.ts';
import { findUser } from '../../users/user-repository.ts';
import { getBookingRow } from '../booking-repository.ts';
import { toBooking } from '../booking-responses.ts';
import { toDispute } from './dispute-mappers.ts';
import { getDisputeRow, listOpenDisputeRows, listPartyDisputes } from './dispute-repository.ts';

export async function listOpenDisputes(
  { database, config }: Dependencies,
  user: User,
  pageQuery: PageQuery,
): Promise<DisputePage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listOpenDisputeRows(database, pageQuery);
  const disputes = rows.map(({ listingTerms, ...row }) => ({
    ...toDispute(row),
    listing: listingTerms && toListingPreview(listingTerms, config.publicUrl),
  }));
  return { disputes, nextCursor };
}

async function findParty(
  database: Database,
  partyColumn: 'seekerId' | 'ownerId',
  userId: string | null,
  disputeId: string,
): Promise<DisputeParty | null> {
  const user = await findUser(database, userId);
  if (!user) return null;
  const earlierDisputes = await listPartyDisputes(database, partyColumn, user.id, disputeId);
  return { displayName: user.displayName, phone: user.phone, earlierDisputes: earlierDisputes.map(toDispute) };
}

export async function getDisputeCase(dependencies: Dependencies, user: User, disputeId: string): Promise<DisputeCase> {
  requireVerifier(user);
  const { database, config } = dependencies;
  const dispute = await getDisputeRow(database, disputeId);
  const booking = await getBookingRow(database, dispute.bookingId);
  const { ownerId } = await getListingIncludingDeleted(database, booking.listingId);
  return {
    dispute: toDispute(dispute),
    booking: await toBooking(dependencies, booking),
    bookedTerms: booking.listingTerms && toListingTerms(booking.listingTerms, config.publicUrl),
    seeker: await findParty(database, 'seekerId', booking.seekerId, disputeId),
    lister: await findParty(database, 'ownerId', ownerId, disputeId),
  };
}
