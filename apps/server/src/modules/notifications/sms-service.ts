import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { Database } from '../../database/database.ts';
import type { BookingRow } from '../../database/tables.ts';
import type { Dependencies, TransactionContext } from '../../dependencies.ts';
import { enqueueJob, type SmsJob } from '../../jobs/job-queue.ts';
import { findUser } from '../accounts/user-repository.ts';
import { getBookingRow } from '../bookings/booking-repository.ts';
import { getListingIncludingDeleted } from '../listings/listing-repository.ts';
import {
  formatBookingExpiringSms,
  formatListingBookedSms,
  formatSearchAlertSms,
  formatVacancyDueSms,
} from './sms-texts.ts';

interface Sms {
  /** Undefined when the recipient's account was deleted after the job was enqueued. */
  phone: string | undefined;
  text: string;
}

export async function enqueueSms(context: TransactionContext, payload: SmsJob): Promise<void> {
  await enqueueJob(context, { name: 'send-sms', payload });
}

/** The owner and the contacts, each number once. */
async function listListerPhones(database: Database, booking: BookingRow): Promise<string[]> {
  const { ownerId } = await getListingIncludingDeleted(database, booking.listingId);
  const owner = await findUser(database, ownerId);
  if (!owner || !booking.privateDetails) return [];
  return [...new Set([owner.phone, ...booking.privateDetails.contacts.map((contact) => contact.phone)])];
}

/** One job for each recipient, so that a retry repeats no delivered message. */
export async function enqueueListingBookedSms(context: TransactionContext, booking: BookingRow): Promise<void> {
  const phones = await listListerPhones(context.transaction, booking);
  for (const recipientIndex of phones.keys())
    await enqueueSms(context, { kind: 'listing_booked', bookingId: booking.id, recipientIndex });
}

/** Returns undefined when the booking has ended since the job was enqueued. */
async function composeBookingSms(
  { database, clock }: Dependencies,
  job: Extract<SmsJob, { bookingId: string }>,
): Promise<Sms | undefined> {
  const booking = await getBookingRow(database, job.bookingId);
  if (getBookingStatus(booking, clock.now()) !== 'paid' || !booking.expiresAt || !booking.listingTerms)
    return undefined;

  const fields = { bookingId: booking.id, listingTitle: booking.listingTerms.title, expiresAt: booking.expiresAt };
  const seeker = await findUser(database, booking.seekerId);
  if (job.kind === 'booking_expiring') return { phone: seeker?.phone, text: formatBookingExpiringSms(fields) };

  const phones = await listListerPhones(database, booking);
  return { phone: phones[job.recipientIndex], text: formatListingBookedSms(fields, seeker?.displayName ?? '') };
}

async function composeSms(dependencies: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  if ('bookingId' in job) return composeBookingSms(dependencies, job);

  const user = await findUser(dependencies.database, job.userId);
  if (job.kind === 'vacancy_due') return { phone: user?.phone, text: formatVacancyDueSms(job.listingCount) };

  const listing = await getListingIncludingDeleted(dependencies.database, job.listingId);
  return listing.status === 'approved' ? { phone: user?.phone, text: formatSearchAlertSms(listing) } : undefined;
}

export async function sendQueuedSms(dependencies: Dependencies, job: SmsJob): Promise<void> {
  const sms = await composeSms(dependencies, job);
  if (sms?.phone) await dependencies.smsSender.sendSms(sms.phone, sms.text);
}
