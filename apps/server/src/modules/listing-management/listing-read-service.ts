import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { getListingPath } from '@house-hunting/domain/links/shared-links';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { PrivateDetails, UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { BookingRow } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import {
  findBookingRow,
  listPendingOrActiveBookings,
  listSeekerListingBookings,
} from '../bookings/booking-repository.ts';
import { applyContactVisibility, getContactVisibility } from '../bookings/contact-visibility.ts';
import { omitDeclinedContacts } from '../bookings/declined-contacts.ts';
import { isEveryFreeUnitPending } from '../bookings/payments/payment-timeout.ts';
import { getViewingStatistics } from '../bookings/viewings/viewing-statistics.ts';
import { getContactAnswers } from '../listings/contact-confirmations/contact-answers.ts';
import { toContactRoles, toListingTerms, toPrivateDetails, toStoredTerms } from '../listings/listing-mappers.ts';
import {
  createListingNotFoundError,
  getListingIncludingDeleted,
  listContacts,
} from '../listings/listing-repository.ts';
import { getListingDetailRow } from './listing-detail-repository.ts';
import { calculateRevision, toListingInput } from './listing-edit-rules.ts';
import { findBookedFields } from './booked-listing.ts';

/** `bookings` must be newest first. */
function findUnlockingBooking(bookings: BookingRow[], now: Date): BookingRow | undefined {
  return (
    bookings.find((booking) => getBookingStatus(booking, now) === 'paid') ??
    bookings.find((booking) => getBookingStatus(booking, now) === 'expired')
  );
}

export async function getListing(
  { database, clock, config }: Dependencies,
  viewer: User | undefined,
  listingId: string,
): Promise<Listing> {
  const now = clock.now();
  const listing = await getListingDetailRow(database, listingId, viewer?.id, now);
  const { availability, contacts } = listing;
  const isOwner = listing.ownerId === viewer?.id;
  const isSeeker = !isOwner && viewer?.role !== 'verifier';
  const isVisible = listing.status !== 'deleted' && (listing.approvedVersion === listing.version || !isSeeker);

  const [currentBookings, viewerBookings, viewingStatistics] = await Promise.all([
    listPendingOrActiveBookings(database, listingId, now),
    viewer ? listSeekerListingBookings(database, viewer.id, listingId) : [],
    getViewingStatistics(database, listing, now),
  ]);
  const listerRole = contacts.find((contact) => contact.phone === listing.ownerPhone)?.role ?? null;
  const currentBooking = currentBookings.find((booking) => booking.seekerId === viewer?.id);
  const viewerBooking = currentBooking ?? findUnlockingBooking(viewerBookings, now);

  // After a booking ends, a visible listing shows its current terms, because the seeker can book those.
  const copySource = isVisible ? currentBooking : (currentBooking ?? viewerBookings.find(({ paidAt }) => paidAt));
  const bookedFields = isSeeker && copySource ? findBookedFields(listing, copySource, config.publicUrl) : undefined;
  if (!isVisible && !bookedFields) throw createListingNotFoundError(listingId);

  return {
    ...toListingTerms(toStoredTerms(listing), config.publicUrl),
    ...viewingStatistics,
    bookingFeeKes: listing.bookingFeeKes,
    lockHours: listing.lockHours,
    id: listing.id,
    status: listing.status === 'deleted' ? 'let' : listing.status,
    version: listing.version,
    rejectReason: listing.rejectReason,
    rejectReasonParts: listing.rejectReasonParts,
    photoIds: listing.photos.map((photo) => photo.id),
    contactRoles: toContactRoles(contacts),
    // The contacts of a listing that is not visible may await review.
    listerRole: isVisible ? listerRole : null,
    shareUrl: config.publicUrl + getListingPath(listing.id),
    availability,
    hasPendingBooking: isEveryFreeUnitPending(listing, currentBookings, now),
    lockedUntil: availability === 'locked' && listing.lockedUntil ? listing.lockedUntil.toISOString() : null,
    vacantUnitCount: listing.vacantUnitCount,
    lockedUnitCount: currentBookings.filter((booking) => booking.status === 'paid').length,
    vacancyConfirmedAt: listing.vacancyConfirmedAt.toISOString(),
    verifiedAt: listing.verifiedAt?.toISOString() ?? null,
    createdAt: listing.createdAt.toISOString(),
    updatedAt: listing.updatedAt.toISOString(),
    isOwner,
    isOwnerBlocked: listing.isOwnerBlocked,
    viewerBooking: viewerBooking ? { id: viewerBooking.id, status: getBookingStatus(viewerBooking, now) } : null,
    ...bookedFields,
  };
}

function getBookedDetails(booking: BookingRow, viewer: User): PrivateDetails | null {
  return viewer.role === 'verifier' ? booking.privateDetails : omitDeclinedContacts(booking);
}

/** A seeker always gets their booking's copy. The owner and verifiers get a copy only when they pass `bookingId`. */
export async function getUnlockedListing(
  { database, clock, config }: Dependencies,
  viewer: User,
  listingId: string,
  bookingId?: string,
): Promise<UnlockedListing> {
  const now = clock.now();
  const listing = await getListingIncludingDeleted(database, listingId);
  const isOwner = listing.ownerId === viewer.id;

  if (bookingId === undefined && getContactVisibility({ viewer, isOwner, booking: undefined, now }) !== 'none') {
    if (listing.status === 'deleted') throw createListingNotFoundError(listingId);
    const contacts = await listContacts(database, listingId);
    return {
      ...toPrivateDetails(listing, contacts),
      ...(await getContactAnswers({ database, config }, listing, contacts)),
      approvedDetails: listing.approvedDetails ?? undefined,
      revision: calculateRevision(toListingInput(listing, contacts)),
    };
  }

  const booking = bookingId
    ? await findBookingRow(database, bookingId)
    : findUnlockingBooking(await listSeekerListingBookings(database, viewer.id, listingId), now);
  const bookedDetails = booking?.listingId === listingId ? getBookedDetails(booking, viewer) : null;
  const unlockedListing = applyContactVisibility(
    bookedDetails,
    getContactVisibility({ viewer, isOwner, booking, now }),
  );
  if (!unlockedListing)
    throw new HttpError('forbidden', `No booking unlocks this listing: listingId=${listingId}, userId=${viewer.id}`);
  return unlockedListing;
}
