import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { calculateAnswerDueTime } from '@house-hunting/domain/viewings/viewing-deadlines';
import {
  MAX_VIEWING_CHANGE_COUNT,
  type SetViewingInput,
  type ViewingSlot,
} from '@house-hunting/domain/viewings/viewing-schemas';
import { isSameSlot } from '@house-hunting/domain/viewings/viewing-slots';
import type { BookingRow } from '../../../database/tables.ts';
import type { ViewingRow } from '../../../database/viewing-tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { notifyContacts } from '../booking-notifications.ts';
import { getBooking, requireSeeker } from '../booking-service.ts';
import { lockBooking, requireActiveBooking } from '../lock-booking.ts';
import { requireAvailableSlot } from './viewing-lifecycle.ts';
import { findViewingRow, recordViewingEvent, toAnsweredColumns, upsertViewing } from './viewing-repository.ts';

/** The `changeCount` after `slot` is stored. The first choice is not a change. */
function countChange(viewing: ViewingRow | undefined, slot: ViewingSlot): number {
  if (!viewing?.slot) return 0;
  if (isSameSlot(viewing.slot, slot)) return viewing.changeCount;
  if (viewing.changeCount >= MAX_VIEWING_CHANGE_COUNT) {
    throw new HttpError(
      'viewing_limit_reached',
      `Viewing has changeCount=${viewing.changeCount}: bookingId=${viewing.bookingId}`,
    );
  }
  return viewing.changeCount + 1;
}

async function acceptProposal(context: TransactionContext, booking: BookingRow, slot: ViewingSlot): Promise<void> {
  await upsertViewing(context.transaction, booking.id, { status: 'confirmed', isPhoneShared: true });
  await recordViewingEvent(context, booking.id, { type: 'accepted', slot });
  await notifyContacts(context, booking, 'viewing_agreed');
}

async function recordPhoneAgreement(
  context: TransactionContext,
  booking: BookingRow,
  viewing: ViewingRow | undefined,
  slot: ViewingSlot,
): Promise<void> {
  await upsertViewing(context.transaction, booking.id, {
    ...toAnsweredColumns(viewing, context.now),
    slot,
    status: 'confirmed',
    contactIndex: null,
    isAgreedByPhone: true,
    isPhoneShared: true,
    changeCount: countChange(viewing, slot),
  });
  await recordViewingEvent(context, booking.id, { type: 'agreed_by_phone', slot });
  await notifyContacts(context, booking, 'viewing_agreed');
}

async function requestSlot(
  context: TransactionContext,
  booking: BookingRow,
  viewing: ViewingRow | undefined,
  slot: ViewingSlot,
): Promise<void> {
  await upsertViewing(context.transaction, booking.id, {
    slot,
    status: 'requested',
    contactIndex: null,
    isAgreedByPhone: false,
    isPhoneShared: true,
    changeCount: countChange(viewing, slot),
    answerDueAt: viewing?.answerDueAt ?? calculateAnswerDueTime(context.now),
  });
  await recordViewingEvent(context, booking.id, { type: 'requested', slot });
  await notifyContacts(context, booking, 'viewing_requested');
}

/** Idempotent: repeating a request changes nothing and sends no message. */
export async function setViewing(
  dependencies: Dependencies,
  user: User,
  bookingId: string,
  { isAgreedByPhone, ...slot }: SetViewingInput,
): Promise<Booking> {
  await runTransaction(dependencies, async (context) => {
    const { booking } = await lockBooking(context.transaction, bookingId);
    requireSeeker(booking, user);
    requireActiveBooking(booking, context.now);
    requireAvailableSlot(slot, booking, context.now);

    const viewing = await findViewingRow(context.transaction, bookingId);
    const slotStatus = viewing && isSameSlot(viewing.slot, slot) ? viewing.status : null;
    if (slotStatus === 'confirmed') return;
    if (slotStatus === 'proposed') return acceptProposal(context, booking, slot);
    if (isAgreedByPhone) return recordPhoneAgreement(context, booking, viewing, slot);
    if (slotStatus === null) return requestSlot(context, booking, viewing, slot);
  });
  return getBooking(dependencies, user, bookingId);
}
