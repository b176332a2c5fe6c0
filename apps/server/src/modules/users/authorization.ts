import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { ListingRow } from '../../database/tables.ts';
import { HttpError } from '../../http/http-error.ts';

export function requireVerifier(user: User): void {
  if (user.role !== 'verifier') throw new HttpError('forbidden', `Verifier role required: userId=${user.id}`);
}

/** A verifier must not decide a case in which they are one of `partyIds`. */
export function requireNotParty(verifier: User, partyIds: (string | null)[]): void {
  if (partyIds.includes(verifier.id)) {
    throw new HttpError('conflict_of_interest', `Verifier is a party to this decision: userId=${verifier.id}`);
  }
}

export function requireOwner(listing: ListingRow, user: User): void {
  if (listing.ownerId !== user.id) {
    throw new HttpError('forbidden', `User does not own the listing: userId=${user.id}, listingId=${listing.id}`);
  }
}

export function requireNotSuspended(user: User): void {
  if (user.suspensionReason !== null) throw new HttpError('lister_suspended', `Lister is suspended: userId=${user.id}`);
}
