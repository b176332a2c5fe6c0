import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { BookingRow } from '../../database/tables.ts';
import type { ViewingRow } from '../../database/viewing-tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SmsJob } from '../../jobs/job-queue.ts';
import { listListerPhones } from '../bookings/booking-notifications.ts';
import { getBookingRow } from '../bookings/booking-repository.ts';
import { hasDeclined } from '../bookings/declined-contacts.ts';
import { listBookingDisputes } from '../bookings/disputes/dispute-repository.ts';
import { findContactName } from '../bookings/viewings/viewing-mappers.ts';
import { findViewingRow } from '../bookings/viewings/viewing-repository.ts';
import { createLinkUrl } from '../link-tokens/link-token-service.ts';
import { getListingIncludingDeleted } from '../listings/listing-repository.ts';
import { findUser } from '../users/user-repository.ts';
import { getContactLanguage, getJobId, type SmsComposer } from './sms-composer.ts';
import { formatViewingSms, type ViewingSmsFields, type ViewingSmsName } from './viewing-sms-texts.ts';

/** The booking when the job runs, which can be later than the event. */
interface BookingState {
  booking: BookingRow;
  viewing: ViewingRow | undefined;
  seeker: User | undefined;
  isActive: boolean;
  hasOpenDispute: boolean;
  isListerRecipient: boolean;
}

/** Returns undefined when the message is no longer true. */
type TextSelector = (state: BookingState) => ViewingSmsName | undefined;

const LINKED_TEXT_NAMES: ViewingSmsName[] = [
  'booked',
  'bookedWithSlot',
  'requested',
  'agreed',
  'reminder',
  'letRequested',
];

async function getBookingState({ database, clock }: Dependencies, job: SmsJob): Promise<BookingState> {
  const booking = await getBookingRow(database, getJobId(job, 'bookingId'));
  const disputes = await listBookingDisputes(database, [booking.id]);
  return {
    booking,
    viewing: await findViewingRow(database, booking.id),
    seeker: await findUser(database, booking.seekerId),
    isActive: getBookingStatus(booking, clock.now()) === 'paid',
    hasOpenDispute: disputes.some(({ status }) => status === 'open'),
    isListerRecipient: job.recipientIndex === 0,
  };
}

function findSmsFields({ booking, viewing, seeker }: BookingState): ViewingSmsFields | undefined {
  if (!booking.listingTerms || !booking.expiresAt) return undefined;
  return {
    bookingId: booking.id,
    listingTitle: booking.listingTerms.title,
    expiresAt: booking.expiresAt,
    slot: viewing?.slot ?? null,
    seekerName: seeker?.displayName ?? '',
    seekerPhone: viewing?.isPhoneShared ? seeker?.phone : undefined,
    contactName: findContactName(booking, viewing?.contactIndex ?? null),
  };
}

function createSeekerComposer(selectText: TextSelector): SmsComposer {
  return async (dependencies, job) => {
    const state = await getBookingState(dependencies, job);
    const textName = selectText(state);
    const fields = findSmsFields(state);
    if (!textName || !fields || !state.seeker) return undefined;
    return { phone: state.seeker.phone, text: formatViewingSms(textName, fields, state.seeker.language) };
  };
}

function createContactComposer(selectText: TextSelector): SmsComposer {
  return async (dependencies, job) => {
    const { database } = dependencies;
    const state = await getBookingState(dependencies, job);
    const { booking } = state;
    const textName = selectText(state);
    const fields = findSmsFields(state);
    const phone = (await listListerPhones(database, booking))[job.recipientIndex ?? 0];
    if (!textName || !fields || !phone || hasDeclined(booking, phone)) return undefined;

    const { ownerId: listerId } = await getListingIncludingDeleted(database, booking.listingId);
    const language = await getContactLanguage(database, phone, listerId);
    const link = { subjectId: booking.id, listerId, phone, language, expiresAt: fields.expiresAt };
    const url = LINKED_TEXT_NAMES.includes(textName)
      ? await createLinkUrl(dependencies, { purpose: 'viewing', ...link })
      : undefined;
    return { phone, text: formatViewingSms(textName, { ...fields, url }, language) };
  };
}

/** Selects `textName` while the booking is active and its viewing has `status`. Null stands for no slot. */
function selectForStatus(status: ViewingRow['status'], textName: ViewingSmsName): TextSelector {
  return ({ isActive, viewing }) => (isActive && viewing?.status === status ? textName : undefined);
}

function selectWhileUnanswered(textName: ViewingSmsName): TextSelector {
  return ({ isActive, viewing }) => (isActive && viewing?.answerDueAt ? textName : undefined);
}

function selectBookedText({ isActive, viewing }: BookingState): ViewingSmsName | undefined {
  if (!isActive) return undefined;
  return viewing?.slot ? 'bookedWithSlot' : 'booked';
}

function selectOtherAnswerText({ isActive, viewing }: BookingState): ViewingSmsName | undefined {
  if (!isActive || !viewing || viewing.status === 'requested' || viewing.isAgreedByPhone) return undefined;
  if (viewing.status === null) return 'otherAvailable';
  return viewing.status === 'confirmed' ? 'otherConfirmed' : 'otherProposed';
}

/** A link expires with its booking. After that only the lister can mark the unit let. */
function selectLetRequestText({ booking, isActive, isListerRecipient }: BookingState): ViewingSmsName | undefined {
  if (isActive) return 'letRequested';
  return isListerRecipient && !booking.endReason ? 'letRequestedInApp' : undefined;
}

/** App 1.0.0, which never shares the number, cannot ask the question. */
function selectOutcomeText({ isActive, viewing }: BookingState): ViewingSmsName | undefined {
  return isActive && viewing?.isPhoneShared && !viewing.outcome ? 'outcomeDue' : undefined;
}

export const VIEWING_SMS_COMPOSERS = {
  listing_booked: createContactComposer(selectBookedText),
  viewing_requested: createContactComposer(selectForStatus('requested', 'requested')),
  viewing_agreed: createContactComposer(selectForStatus('confirmed', 'agreed')),
  viewing_answered: createContactComposer(selectOtherAnswerText),
  viewing_reminder: createContactComposer(selectWhileUnanswered('reminder')),
  viewing_cancelled: createContactComposer(() => 'cancelled'),
  let_requested: createContactComposer(selectLetRequestText),

  booking_answered: createSeekerComposer(selectForStatus(null, 'available')),
  viewing_confirmed: createSeekerComposer(selectForStatus('confirmed', 'confirmed')),
  viewing_proposed: createSeekerComposer(selectForStatus('proposed', 'proposed')),
  viewing_unanswered: createSeekerComposer(selectWhileUnanswered('unanswered')),
  viewing_outcome_due: createSeekerComposer(selectOutcomeText),
  booking_ended: createSeekerComposer(({ hasOpenDispute }) => (hasOpenDispute ? 'takenWithClaim' : 'taken')),
  let_to_seeker: createSeekerComposer(() => 'letToSeeker'),
};
