import type { BlockedUserCount, User } from '@house-hunting/domain/accounts/account-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { getListingRow } from '../listings/listing-repository.ts';
import { countBlockedUsers, deleteBlockedUsers, insertBlockedUser } from '../users/blocked-user-repository.ts';

/** Takes a listing id, because a client never learns who owns a listing. */
export async function blockListingOwner({ database }: Dependencies, user: User, listingId: string): Promise<void> {
  const { ownerId } = await getListingRow(database, listingId);
  if (ownerId === user.id) throw new HttpError('own_listing', `User cannot block themselves: listingId=${listingId}`);
  await insertBlockedUser(database, user.id, ownerId);
}

export async function getBlockedUserCount({ database }: Dependencies, user: User): Promise<BlockedUserCount> {
  return { blockedUserCount: await countBlockedUsers(database, user.id) };
}

export async function unblockUsers({ database }: Dependencies, user: User): Promise<void> {
  await deleteBlockedUsers(database, user.id);
}
