import type { Database } from '../../database/database.ts';
import type { ListingRow } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SmsJob } from '../../jobs/job-queue.ts';
import { getBookingRow } from '../bookings/booking-repository.ts';
import { listBookingDisputes } from '../bookings/disputes/dispute-repository.ts';
import { listFeeRefundPayouts } from '../bookings/refunds/refund-payout-repository.ts';
import { listDeclinedContacts } from '../listings/contact-confirmations/confirmation-repository.ts';
import { getListingIncludingDeleted } from '../listings/listing-repository.ts';
import { listListingDecisions } from '../moderation/moderation-decision-repository.ts';
import { findUser } from '../users/user-repository.ts';
import {
  formatListingSms,
  formatRefundApprovedSms,
  formatRefundDeclinedSms,
  type ListingSmsName,
} from './decision-sms-texts.ts';
import { getJobId, type Sms, type SmsComposer } from './sms-composer.ts';

type ListingPredicate = (database: Database, listing: ListingRow) => Promise<boolean>;

function createListerComposer(textName: ListingSmsName, isCurrent: ListingPredicate): SmsComposer {
  return async ({ database }, job) => {
    const listing = await getListingIncludingDeleted(database, getJobId(job, 'listingId'));
    const lister = await findUser(database, listing.ownerId);
    if (!lister || !(await isCurrent(database, listing))) return undefined;
    return { phone: lister.phone, text: formatListingSms(textName, listing.title, lister.language) };
  };
}

function isRejectedBy(action: 'reject' | 'take_down'): ListingPredicate {
  return async (database, listing) => {
    const [lastDecision] = await listListingDecisions(database, listing.id);
    return listing.status === 'rejected' && lastDecision?.action === action;
  };
}

async function hasDeclinedContact(database: Database, listing: ListingRow): Promise<boolean> {
  return (await listDeclinedContacts(database, listing.id)).length > 0;
}

/** Once the refund is paid, M-Pesa's own SMS has told the seeker. */
async function composeRefundApprovedSms({ database }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const booking = await getBookingRow(database, getJobId(job, 'bookingId'));
  const seeker = await findUser(database, booking.seekerId);
  const payout = (await listFeeRefundPayouts(database, [booking.id])).find(({ paidAt }) => paidAt === null);
  if (!seeker || !payout) return undefined;
  return { phone: seeker.phone, text: formatRefundApprovedSms(booking.id, payout.amountKes, seeker.language) };
}

async function composeRefundDeclinedSms({ database }: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const booking = await getBookingRow(database, getJobId(job, 'bookingId'));
  const seeker = await findUser(database, booking.seekerId);
  const disputes = await listBookingDisputes(database, [booking.id]);
  if (!seeker || disputes.some(({ status }) => status !== 'resolved_no_refund')) return undefined;
  return { phone: seeker.phone, text: formatRefundDeclinedSms(booking.id, seeker.language) };
}

export const DECISION_SMS_COMPOSERS = {
  listing_approved: createListerComposer('approved', async (_database, { status }) => status === 'approved'),
  listing_rejected: createListerComposer('rejected', isRejectedBy('reject')),
  listing_taken_down: createListerComposer('takenDown', isRejectedBy('take_down')),
  contact_declined: createListerComposer('contactDeclined', hasDeclinedContact),
  refund_approved: composeRefundApprovedSms,
  refund_declined: composeRefundDeclinedSms,
};
