import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { addDays } from 'date-fns/addDays';
import type { BookingRow } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SmsJob } from '../../jobs/job-queue.ts';
import { getBookingRow } from '../bookings/booking-repository.ts';
import { listListerDisputes } from '../bookings/disputes/dispute-reply-repository.ts';
import { createLinkUrl } from '../link-tokens/link-token-service.ts';
import { countDueListings } from '../listing-management/vacancy-repository.ts';
import { findApprovedListing } from '../listings/listing-repository.ts';
import type { SmsNotificationType } from '../notifications/notification-channels.ts';
import { findUser } from '../users/user-repository.ts';
import { composeContactRequestSms } from './contact-request-sms.ts';
import { DECISION_SMS_COMPOSERS } from './decision-sms.ts';
import { getJobId, type Sms, type SmsComposer } from './sms-composer.ts';
import {
  formatBookingExpiringSms,
  formatDisputeReportedSms,
  formatSearchAlertSms,
  formatVacancyDueSms,
  type BookingSmsFields,
} from './sms-texts.ts';
import { VIEWING_SMS_COMPOSERS } from './viewing-sms.ts';

// A listing is hidden 7 days after its reminder. For 7 more, the link can bring it back.
const VACANCY_LINK_LIFETIME_DAYS = 14;

function findActiveBookingFields(booking: BookingRow, now: Date): BookingSmsFields | undefined {
  if (getBookingStatus(booking, now) !== 'paid' || !booking.expiresAt || !booking.listingTerms) return undefined;
  return { bookingId: booking.id, listingTitle: booking.listingTerms.title, expiresAt: booking.expiresAt };
}

async function composeBookingExpiringSms({ database, clock }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const booking = await getBookingRow(database, getJobId(job, 'bookingId'));
  const fields = findActiveBookingFields(booking, clock.now());
  const seeker = await findUser(database, booking.seekerId);
  return fields && seeker && { phone: seeker.phone, text: formatBookingExpiringSms(fields, seeker.language) };
}

async function composeVacancyDueSms(dependencies: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const { database, clock } = dependencies;
  const userId = getJobId(job, 'userId');
  const user = await findUser(database, userId);
  const listingCount = await countDueListings(database, userId, clock.now());
  if (!user || listingCount === 0) return undefined;

  const { phone, language } = user;
  const expiresAt = addDays(clock.now(), VACANCY_LINK_LIFETIME_DAYS);
  const link = { subjectId: userId, listerId: userId, phone, language, expiresAt };
  const url = await createLinkUrl(dependencies, { purpose: 'vacancy', ...link });
  return { phone, text: formatVacancyDueSms(listingCount, url, language) };
}

async function composeSearchAlertSms({ database }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const user = await findUser(database, getJobId(job, 'userId'));
  const listing = await findApprovedListing(database, getJobId(job, 'listingId'));
  return user && listing && { phone: user.phone, text: formatSearchAlertSms(listing, user.language) };
}

async function composeDisputeReportedSms({ database }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const userId = getJobId(job, 'userId');
  const user = await findUser(database, userId);
  const disputes = await listListerDisputes(database, userId);
  const dispute = disputes.findLast(({ listingId, replyText }) => listingId === job.listingId && replyText === null);
  return user && dispute && { phone: user.phone, text: formatDisputeReportedSms(dispute, user.language) };
}

const SMS_COMPOSERS: Partial<Record<SmsJob['kind'], SmsComposer>> = {
  ...VIEWING_SMS_COMPOSERS,
  ...DECISION_SMS_COMPOSERS,
  contact_request: composeContactRequestSms,
  booking_expiring: composeBookingExpiringSms,
  dispute_reported: composeDisputeReportedSms,
  vacancy_due: composeVacancyDueSms,
  search_alert_matched: composeSearchAlertSms,
} satisfies Record<SmsNotificationType | 'contact_request', SmsComposer>;

export async function sendQueuedSms(dependencies: Dependencies, job: SmsJob): Promise<void> {
  const composeSms = SMS_COMPOSERS[job.kind];
  if (!composeSms) throw new Error(`SMS job has no composer: kind=${job.kind}`);

  const sms = await composeSms(dependencies, job);
  if (sms) await dependencies.smsSender.sendSms(sms.phone, sms.text);
}
