import { randomBytes, randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { BOOKING_ID_ALPHABET, BOOKING_ID_LENGTH } from '@house-hunting/domain/bookings/booking-id';
import type { Booking, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { hashToken } from '../../hashing.ts';
import { HttpError } from '../../http/http-error.ts';
import { toStoredTerms } from '../listings/listing-mappers.ts';
import { getListingAvailability, getListingForUpdate } from '../listings/listing-repository.ts';
import { getBookingSettings } from '../settings/settings-repository.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import { recordBookingEvent } from './booking-event-repository.ts';
import { insertBooking, listPendingOrActiveBookings } from './booking-repository.ts';
import { getBooking } from './booking-service.ts';
import { sendPaymentPrompt } from './payments/payment-prompt-service.ts';
import { scheduleFirstPaymentQuery } from './payments/payment-query-service.ts';
import { isEveryFreeUnitPending, schedulePaymentTimeout } from './payments/payment-timeout.ts';
import { checkPromptLimits } from './prompt-limits.ts';
import { createViewing } from './viewings/viewing-lifecycle.ts';

const CALLBACK_TOKEN_BYTE_COUNT = 16;

function createBookingId(): string {
  return Array.from(
    { length: BOOKING_ID_LENGTH },
    () => BOOKING_ID_ALPHABET[randomInt(BOOKING_ID_ALPHABET.length)],
  ).join('');
}

async function requireBookable(
  { transaction, now }: TransactionContext,
  listing: ListingRow,
  currentBookings: BookingRow[],
): Promise<void> {
  const listingId = listing.id;
  const availability = await getListingAvailability(transaction, listingId, now);
  if (availability === 'locked') throw new HttpError('listing_locked', `Every unit is locked: listingId=${listingId}`);
  if (availability === 'unavailable')
    throw new HttpError('listing_unavailable', `Listing is not bookable: listingId=${listingId}`);
  if (isEveryFreeUnitPending(listing, currentBookings, now)) {
    throw new HttpError('payment_in_progress', `Every free unit has a pending booking: listingId=${listingId}`);
  }
}

function requireDisplayedTerms(
  { listingVersion, expectedFeeKes }: StartBookingInput,
  { version }: ListingRow,
  feeKes: number,
): void {
  if ((listingVersion ?? version) !== version || (expectedFeeKes ?? feeKes) !== feeKes) {
    throw new HttpError('terms_changed', `Terms differ from those displayed: version=${version}, feeKes=${feeKes}`);
  }
}

async function findOrCreateBooking(
  context: TransactionContext,
  seeker: User,
  input: StartBookingInput,
  callbackToken: string,
): Promise<{ booking: BookingRow; isNew: boolean }> {
  const { transaction, now } = context;
  await lockCurrentUser(transaction, seeker);
  const listing = await getListingForUpdate(transaction, input.listingId);
  if (listing.ownerId === seeker.id)
    throw new HttpError('own_listing', `Owner cannot book the listing: listingId=${listing.id}`);

  const currentBookings = await listPendingOrActiveBookings(transaction, listing.id, now);
  const ownBooking = currentBookings.find((booking) => booking.seekerId === seeker.id);
  if (ownBooking) return { booking: ownBooking, isNew: false };

  const { bookingFeeKes, lockHours } = await getBookingSettings(transaction);
  const prompt = {
    seekerId: seeker.id,
    listingId: listing.id,
    payerPhone: input.phone,
    isOwnPhone: input.phone === seeker.phone,
  };
  await requireBookable(context, listing, currentBookings);
  requireDisplayedTerms(input, listing, bookingFeeKes);
  await checkPromptLimits(context, prompt);

  const booking = await insertBooking(transaction, {
    ...prompt,
    id: createBookingId(),
    status: 'initiated',
    listingVersion: listing.version,
    listingTerms: toStoredTerms(listing),
    feeKes: bookingFeeKes,
    lockHours,
    callbackTokenHash: hashToken(callbackToken),
    createdAt: now,
  });
  await recordBookingEvent(context, booking.id, 'started');
  await createViewing(context, booking, input);
  await scheduleFirstPaymentQuery(context, booking.id);
  await schedulePaymentTimeout(context, booking.id);
  return { booking, isNew: true };
}

/** Commits the booking as `initiated`, then sends the M-Pesa prompt outside the transaction. */
export async function startBooking(
  dependencies: Dependencies,
  seeker: User,
  input: StartBookingInput,
): Promise<Booking> {
  const responseDeadline = setTimeout(dependencies.config.daraja.pushWaitMs, undefined, { ref: false });
  const callbackToken = randomBytes(CALLBACK_TOKEN_BYTE_COUNT).toString('hex');
  const { booking, isNew } = await runTransaction(dependencies, (context) =>
    findOrCreateBooking(context, seeker, input, callbackToken),
  );

  if (isNew) {
    const promptTask = sendPaymentPrompt(dependencies, { booking, phone: input.phone, callbackToken });
    await Promise.race([dependencies.backgroundTasks.addTask(promptTask), responseDeadline]);
  }
  return getBooking(dependencies, seeker, booking.id);
}
