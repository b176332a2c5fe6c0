import {
  isDefinitiveFailure,
  isPendingStatus,
  PAYBILL_OFFER_MINUTES,
  UNDELIVERED_PROMPT_FAIL_REASONS,
} from '@house-hunting/domain/bookings/booking-enums';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { addMinutes } from 'date-fns/addMinutes';
import type { BookingRow } from '../../../database/tables.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { getListingIncludingDeleted } from '../../listings/listing-repository.ts';
import { listSeekerListingBookings } from '../booking-repository.ts';
import { findPaymentRegistration } from './payment-registration-repository.ts';
import { findDisputeReason } from './settle-payment.ts';

function isUnresolved({ status, failReason }: BookingRow): boolean {
  return isPendingStatus(status) || (failReason !== null && !isDefinitiveFailure(failReason));
}

/** Returns null unless a Paybill payment for `booking` would be detected, be the only debit, and lock a unit. */
export async function findPaybillInstructions(
  { database, config, clock }: Dependencies,
  booking: BookingRow,
): Promise<Booking['paybill']> {
  const now = clock.now();
  if (!UNDELIVERED_PROMPT_FAIL_REASONS.includes(booking.failReason) || booking.seekerId === null) return null;
  if (now >= addMinutes(booking.createdAt, PAYBILL_OFFER_MINUTES)) return null;

  const registration = await findPaymentRegistration(database, config.daraja.shortcode);
  if (!registration?.registeredAt) return null;

  const attempts = await listSeekerListingBookings(database, booking.seekerId, booking.listingId);
  if (attempts.some(isUnresolved)) return null;

  const listing = await getListingIncludingDeleted(database, booking.listingId);
  if (await findDisputeReason({ transaction: database, now }, listing, booking, booking.feeKes)) return null;

  return { businessNumber: registration.shortcode, accountNumber: booking.id, amountKes: booking.feeKes };
}
