import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { PrivateDetails, UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { BookingRow } from '../../database/tables.ts';

type ContactVisibility = 'none' | 'contacts' | 'contacts_and_location';

interface VisibilityInput {
  viewer: User;
  isOwner: boolean;
  booking: BookingRow | undefined;
  now: Date;
}

/** The only function that decides who may see a listing's contacts, exact pin and arrival note. */
export function getContactVisibility({ viewer, isOwner, booking, now }: VisibilityInput): ContactVisibility {
  if (isOwner || viewer.role === 'verifier') return 'contacts_and_location';
  if (booking?.seekerId !== viewer.id) return 'none';

  const status = getBookingStatus(booking, now);
  if (status === 'paid') return 'contacts_and_location';
  return status === 'expired' ? 'contacts' : 'none';
}

export function applyContactVisibility(
  details: PrivateDetails | null,
  visibility: ContactVisibility,
): UnlockedListing | undefined {
  if (details === null || visibility === 'none') return undefined;
  return visibility === 'contacts' ? { contacts: details.contacts } : details;
}
