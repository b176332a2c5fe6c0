import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type {
  Lister,
  ListerHistory,
  ListerList,
  ListerListingPage,
} from '@house-hunting/domain/reviews/lister-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { toDispute } from '../../bookings/disputes/dispute-mappers.ts';
import { listPartyDisputes } from '../../bookings/disputes/dispute-repository.ts';
import { toListingPreview } from '../../listings/listing-mappers.ts';
import { listListerDecisions } from '../../moderation/moderation-decision-repository.ts';
import { requireVerifier } from '../../users/authorization.ts';
import { getListerRecord } from '../review-repository.ts';
import { getListerRow, listListerListingRows, listListerRowsByPhone, type ListerRow } from './lister-repository.ts';

function toLister(row: ListerRow): Lister {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function searchListers({ database }: Dependencies, user: User, phone: string): Promise<ListerList> {
  requireVerifier(user);
  const rows = await listListerRowsByPhone(database, phone);
  return { listers: rows.map(toLister) };
}

export async function getListerHistory(
  { database }: Dependencies,
  user: User,
  listerId: string,
): Promise<ListerHistory> {
  requireVerifier(user);
  const lister = toLister(await getListerRow(database, listerId));
  const { approvedCount, rejectedCount } = await getListerRecord(database, listerId);
  const decisions = await listListerDecisions(database, listerId);
  const disputeRows = await listPartyDisputes(database, 'ownerId', listerId);
  return { lister, approvedCount, rejectedCount, decisions, disputes: disputeRows.map(toDispute) };
}

export async function listListerListings(
  { database, config }: Dependencies,
  user: User,
  listerId: string,
  pageQuery: PageQuery,
): Promise<ListerListingPage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listListerListingRows(database, listerId, pageQuery);
  return { listings: rows.map((row) => ({ ...row, ...toListingPreview(row, config.publicUrl) })), nextCursor };
}
