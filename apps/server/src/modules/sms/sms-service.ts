import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { DEFAULT_LANGUAGE, type Language } from '@house-hunting/domain/i18n/languages';
import type { Database } from '../../database/database.ts';
import type { BookingRow } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SmsJob } from '../../jobs/job-queue.ts';
import { listListerPhones } from '../bookings/booking-notifications.ts';
import { getBookingRow } from '../bookings/booking-repository.ts';
import { countDueListings } from '../listing-management/vacancy-repository.ts';
import { findApprovedListing, getListingIncludingDeleted } from '../listings/listing-repository.ts';
import type { SmsNotificationType } from '../notifications/notification-channels.ts';
import { findUser, findUserByPhone } from '../users/user-repository.ts';
import {
  formatBookingExpiringSms,
  formatListingBookedSms,
  formatSearchAlertSms,
  formatVacancyDueSms,
  type BookingSmsFields,
} from './sms-texts.ts';

interface Sms {
  phone: string;
  text: string;
}

/** Returns undefined when the message is no longer true, or the recipient's account was deleted. */
type SmsComposer = (dependencies: Dependencies, job: SmsJob) => Promise<Sms | undefined>;

function getJobId(job: SmsJob, name: 'userId' | 'listingId' | 'bookingId'): string {
  const id = job[name];
  if (id === undefined) throw new Error(`SMS job has no ${name}: kind=${job.kind}`);
  return id;
}

function findActiveBookingFields(booking: BookingRow, now: Date): BookingSmsFields | undefined {
  if (getBookingStatus(booking, now) !== 'paid' || !booking.expiresAt || !booking.listingTerms) return undefined;
  return { bookingId: booking.id, listingTitle: booking.listingTerms.title, expiresAt: booking.expiresAt };
}

/** A contact without an account gets the language of the listing's owner. */
async function getContactLanguage(database: Database, phone: string, listingId: string): Promise<Language> {
  const { ownerId } = await getListingIncludingDeleted(database, listingId);
  const user = (await findUserByPhone(database, phone)) ?? (await findUser(database, ownerId));
  return user?.language ?? DEFAULT_LANGUAGE;
}

async function composeBookingExpiringSms({ database, clock }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const booking = await getBookingRow(database, getJobId(job, 'bookingId'));
  const fields = findActiveBookingFields(booking, clock.now());
  const seeker = await findUser(database, booking.seekerId);
  return fields && seeker && { phone: seeker.phone, text: formatBookingExpiringSms(fields, seeker.language) };
}

async function composeListingBookedSms({ database, clock }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const booking = await getBookingRow(database, getJobId(job, 'bookingId'));
  const fields = findActiveBookingFields(booking, clock.now());
  const seeker = await findUser(database, booking.seekerId);
  const phones = await listListerPhones(database, booking);
  const phone = phones[job.recipientIndex ?? 0];
  if (!fields || !phone) return undefined;

  const language = await getContactLanguage(database, phone, booking.listingId);
  return { phone, text: formatListingBookedSms(fields, seeker?.displayName ?? '', language) };
}

async function composeVacancyDueSms({ database, clock }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const userId = getJobId(job, 'userId');
  const user = await findUser(database, userId);
  const listingCount = await countDueListings(database, userId, clock.now());
  return user && listingCount > 0
    ? { phone: user.phone, text: formatVacancyDueSms(listingCount, user.language) }
    : undefined;
}

async function composeSearchAlertSms({ database }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const user = await findUser(database, getJobId(job, 'userId'));
  const listing = await findApprovedListing(database, getJobId(job, 'listingId'));
  return user && listing && { phone: user.phone, text: formatSearchAlertSms(listing, user.language) };
}

const SMS_COMPOSERS: Partial<Record<SmsJob['kind'], SmsComposer>> = {
  booking_expiring: composeBookingExpiringSms,
  listing_booked: composeListingBookedSms,
  vacancy_due: composeVacancyDueSms,
  search_alert_matched: composeSearchAlertSms,
} satisfies Record<SmsNotificationType, SmsComposer>;

export async function sendQueuedSms(dependencies: Dependencies, job: SmsJob): Promise<void> {
  const composeSms = SMS_COMPOSERS[job.kind];
  if (!composeSms) throw new Error(`SMS job has no composer: kind=${job.kind}`);

  const sms = await composeSms(dependencies, job);
  if (sms) await dependencies.smsSender.sendSms(sms.phone, sms.text);
}
