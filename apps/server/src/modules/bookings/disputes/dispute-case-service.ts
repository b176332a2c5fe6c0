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
import { toViewingEvent } from '../viewings/viewing-mappers.ts';
import { listViewingEventRows } from '../viewings/viewing-repository.ts';
import { toDispute } from './dispute-mappers.ts';
import { findDisputeReply } from './dispute-reply-repository.ts';
import { getCaseDisputeRow, listOpenDisputeRows, listPartyDisputes } from './dispute-repository.ts';

export async function listOpenDisputes(
  { database, config }: Dependencies,
  user: User,
  pageQuery: PageQuery,
): Promise<DisputePage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listOpenDisputeRows(database, pageQuery);
  const disputes = rows.map(({ listingTerms, bookingStatus, ...row }) => ({
    ...toDispute(row),
    isRefundDue: bookingStatus === 'disputed',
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
  const disputes = await listPartyDisputes(database, partyColumn, user.id);
  const earlierDisputes = disputes.filter(({ id }) => id !== disputeId).map(toDispute);
  return { id: user.id, displayName: user.displayName, phone: user.phone, earlierDisputes };
}

export async function getDisputeCase(dependencies: Dependencies, user: User, disputeId: string): Promise<DisputeCase> {
  requireVerifier(user);
  const { database, config } = dependencies;
  const dispute = await getCaseDisputeRow(database, disputeId);
  const booking = await getBookingRow(database, dispute.bookingId);
  const { ownerId, status: listingStatus } = await getListingIncludingDeleted(database, booking.listingId);
  const viewingEvents = await listViewingEventRows(database, [booking.id]);
  return {
    dispute: toDispute(dispute),
    booking: await toBooking(dependencies, booking),
    bookedTerms: booking.listingTerms && toListingTerms(booking.listingTerms, config.publicUrl),
    viewingEvents: viewingEvents.map((event) => toViewingEvent(booking, event)),
    listerReply: (await findDisputeReply(database, dispute.id)) ?? null,
    isListingDeleted: listingStatus === 'deleted',
    seeker: await findParty(database, 'seekerId', booking.seekerId, dispute.id),
    lister: await findParty(database, 'ownerId', ownerId, dispute.id),
  };
}
