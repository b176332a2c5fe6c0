import { userSchema, type User } from '@house-hunting/domain/accounts/account-schemas';
import { bookingSchema } from '@house-hunting/domain/bookings/booking-schemas';
import { disputeSchema } from '@house-hunting/domain/disputes/dispute-schemas';
import { listingTermsSchema } from '@house-hunting/domain/listings/listing-schemas';
import {
  contactAnswersSchema,
  privateDetailsSchema,
  unlockedListingSchema,
} from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { notificationSchema } from '@house-hunting/domain/notifications/notification-schemas';
import { searchAlertSchema } from '@house-hunting/domain/search/saved-search-schemas';
import { viewingEventSchema } from '@house-hunting/domain/viewings/viewing-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { calculateHmac } from '../../hashing.ts';
import { toBookings } from '../bookings/booking-responses.ts';
import { applyContactVisibility, getContactVisibility } from '../bookings/contact-visibility.ts';
import { omitDeclinedContacts } from '../bookings/declined-contacts.ts';
import { toDispute } from '../bookings/disputes/dispute-mappers.ts';
import { listOwnerReplies } from '../bookings/disputes/dispute-reply-repository.ts';
import { listBookingDisputes } from '../bookings/disputes/dispute-repository.ts';
import { listViewingEventRows } from '../bookings/viewings/viewing-repository.ts';
import { listPhoneConfirmations } from '../listings/contact-confirmations/confirmation-repository.ts';
import { getContactAnswers } from '../listings/contact-confirmations/contact-answers.ts';
import { toListingTerms, toPrivateDetails, toStoredTerms } from '../listings/listing-mappers.ts';
import { listSearchAlerts } from '../search-alerts/search-alert-service.ts';
import { countBlockedUsers } from '../users/blocked-user-repository.ts';
import { getUserRows } from './data-export-repository.ts';

export const userDataSchema = z.object({
  exportedAt: z.date(),
  user: userSchema.extend({ createdAt: z.date() }),
  listings: z.array(
    listingTermsSchema.extend({
      ...privateDetailsSchema.shape,
      ...contactAnswersSchema.shape,
      id: z.string(),
      status: z.string(),
      vacantUnitCount: z.number(),
      importKey: z.string().nullable(),
      createdAt: z.date(),
    }),
  ),
  bookings: z.array(bookingSchema.omit({ dispute: true, disputes: true })),
  unlockedListings: z.array(unlockedListingSchema.extend({ bookingId: z.string() })),
  disputes: z.array(disputeSchema),
  disputeReplies: z.array(z.object({ bookingId: z.string(), text: z.string(), repliedAt: z.date() })),
  viewingEvents: z.array(
    viewingEventSchema.pick({ type: true, slot: true }).extend({ bookingId: z.string(), createdAt: z.date() }),
  ),
  viewerFeedback: z.array(
    z.object({
      listingId: z.string(),
      matchedPhotos: z.boolean().nullable(),
      hadWater: z.boolean().nullable(),
      wasFeeDemanded: z.boolean().nullable(),
      answeredAt: z.date(),
    }),
  ),
  notifications: z.array(notificationSchema.omit({ listingTitle: true }).extend({ createdAt: z.date() })),
  savedListings: z.array(z.object({ id: z.string(), title: z.string(), note: z.string() })),
  searchAlerts: z.array(searchAlertSchema),
  listingReports: z.array(
    z.object({ listingId: z.string(), reason: z.string(), note: z.string(), createdAt: z.date() }),
  ),
  /** The listers' requests to name the user as a contact. */
  contactRequests: z.array(z.object({ status: z.string(), updatedAt: z.date() })),
  blockedUserCount: z.number(),
});

export async function exportUserData(dependencies: Dependencies, user: User): Promise<z.infer<typeof userDataSchema>> {
  const { database, config, clock } = dependencies;
  const now = clock.now();
  const { createdAt, listings, bookings, notifications, savedListings, viewerFeedback, listingReports } =
    await getUserRows(database, user.id);
  const bookingIds = bookings.map((booking) => booking.id);
  const disputes = await listBookingDisputes(database, bookingIds);
  // One listing at a time, so that a large export does not occupy every connection.
  const exportedListings = [];
  for (const listing of listings) {
    exportedListings.push({
      ...listing,
      ...toListingTerms(toStoredTerms(listing), config.publicUrl),
      ...toPrivateDetails(listing, listing.contacts),
      ...(await getContactAnswers(dependencies, listing, listing.contacts)),
    });
  }

  return {
    exportedAt: now,
    user: { ...user, createdAt },
    listings: exportedListings,
    bookings: await toBookings(dependencies, bookings),
    unlockedListings: bookings.flatMap((booking) => {
      const visibility = getContactVisibility({ viewer: user, isOwner: false, booking, now });
      const unlockedListing = applyContactVisibility(omitDeclinedContacts(booking), visibility);
      return unlockedListing ? [{ bookingId: booking.id, ...unlockedListing }] : [];
    }),
    disputes: disputes.map(toDispute),
    disputeReplies: await listOwnerReplies(database, user.id),
    viewingEvents: await listViewingEventRows(database, bookingIds),
    viewerFeedback,
    notifications,
    savedListings,
    ...(await listSearchAlerts(dependencies, user)),
    listingReports,
    contactRequests: await listPhoneConfirmations(database, calculateHmac(config.authSecret, user.phone)),
    blockedUserCount: await countBlockedUsers(database, user.id),
  };
}
