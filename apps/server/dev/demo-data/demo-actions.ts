import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { listingInputSchema, type ListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import { phoneSchema } from '@house-hunting/domain/phones/phone-number';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { addDays } from 'date-fns/addDays';
import type { Dependencies } from '../../src/dependencies.ts';
import { calculateHmac } from '../../src/hashing.ts';
import { settlePayment } from '../../src/modules/bookings/payments/settle-payment.ts';
import { startBooking } from '../../src/modules/bookings/start-booking-service.ts';
import { createBuildingKey } from '../../src/modules/imports/rows/import-keys.ts';
import { answerContactRequest } from '../../src/modules/listing-management/contact-answer-service.ts';
import { saveListing } from '../../src/modules/listing-management/save-listing-service.ts';
import { listConfirmations } from '../../src/modules/listings/contact-confirmations/confirmation-repository.ts';
import { listNotifications, markNotificationsRead } from '../../src/modules/notifications/notification-service.ts';
import { reviewListing } from '../../src/modules/reviews/review-service.ts';
import { matchSearchAlerts } from '../../src/modules/search-alerts/search-alert-service.ts';
import type { DarajaSimulator } from '../daraja-simulator/daraja-simulator.ts';
import { getDemoListing, type DemoListing } from './demo-listings.ts';
import type { DemoPhoto } from './demo-photos.ts';
import type { DemoUsers } from './demo-users.ts';

/** `clock` is set to the time of the event. */
export interface DemoContext extends Dependencies {
  daraja: DarajaSimulator;
  users: DemoUsers;
  photos: DemoPhoto[];
}

export interface DemoEvent {
  hoursAgo: number;
  applyEvent(context: DemoContext): Promise<unknown>;
}

export async function submitListing(
  context: DemoContext,
  listing: DemoListing,
  changes: Partial<ListingInput> = {},
): Promise<void> {
  const { availableInDays, contactName, contactPhone, photoNames } = listing;
  const owner = context.users[listing.owner];
  const ownerPhotos = context.photos.filter((photo) => photo.owner === listing.owner);
  const input = listingInputSchema.parse({
    ...listing,
    photoIds: photoNames.map((name) => ownerPhotos.find((photo) => photo.name === name)?.id),
    availableFrom: availableInDays
      ? formatNairobiTime(addDays(context.clock.now(), availableInDays), 'yyyy-MM-dd')
      : null,
    contacts: [
      { name: contactName, role: 'caretaker', phone: contactPhone },
      { name: owner.displayName, role: listing.owner === 'lister' ? 'landlord' : 'agent', phone: owner.phone },
    ],
    ...changes,
  });
  // The lister's listings match the rows of `vacant-units.csv`. Each arrival note starts with its building's name.
  const buildingName = listing.owner === 'lister' ? input.arrivalNote?.split(',')[0] : undefined;
  await saveListing(context, owner, listing.id, {
    ...input,
    importKey: buildingName && createBuildingKey(buildingName, input),
  });
}

export async function answerAsContact(
  context: DemoContext,
  listing: DemoListing,
  phone: string,
  status: 'confirmed' | 'declined',
): Promise<void> {
  const phoneHmac = calculateHmac(context.config.authSecret, phoneSchema.parse(phone));
  const [confirmation] = await listConfirmations(context.database, context.users[listing.owner].id, [phoneHmac]);
  if (!confirmation) throw new Error(`Demo contact was not asked: listingId=${listing.id}`);
  await answerContactRequest(context, confirmation, status);
}

export async function approveListing(context: DemoContext, listing: DemoListing): Promise<void> {
  await answerAsContact(context, listing, listing.contactPhone, 'confirmed');
  await reviewListing(context, context.users.verifier, listing.id, { version: 1, approve: true });
  await matchSearchAlerts(context, listing.id);
}

export async function bookListing(context: DemoContext, seeker: User, listingKey: string): Promise<void> {
  const { daraja, clock } = context;
  const booking = await startBooking(context, seeker, {
    listingId: getDemoListing(listingKey).id,
    phone: seeker.phone,
  });
  daraja.completePrompt(booking.id, 0);
  // An HTTP callback would be handled at the server's current time, not at the time of the event.
  await settlePayment(context, booking.id, 'callback', {
    ...daraja.getPrompt(booking.id).debit,
    debitedAt: clock.now(),
  });
}

export async function getLatestBookingId({ database }: DemoContext, listingKey: string): Promise<string> {
  const { id } = await database
    .selectFrom('bookings')
    .select('id')
    .where('listingId', '=', getDemoListing(listingKey).id)
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return id;
}

export async function getDisputeId(context: DemoContext, listingKey: string): Promise<string> {
  const { id } = await context.database
    .selectFrom('disputes')
    .select('id')
    .where('bookingId', '=', await getLatestBookingId(context, listingKey))
    .executeTakeFirstOrThrow();
  return id;
}

export async function markAllNotificationsRead(context: DemoContext, user: User): Promise<void> {
  const { notifications } = await listNotifications(context, user, { limit: 1 });
  if (notifications[0]) await markNotificationsRead(context, user, notifications[0].id);
}
