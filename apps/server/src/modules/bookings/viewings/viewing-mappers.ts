import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { calculateOutcomeDueTime } from '@house-hunting/domain/viewings/viewing-deadlines';
import type { Viewing, ViewingEvent, ViewingState } from '@house-hunting/domain/viewings/viewing-schemas';
import { addDays } from 'date-fns/addDays';
import type { BookingRow } from '../../../database/tables.ts';
import type { ViewingEventRow, ViewingRow } from '../../../database/viewing-tables.ts';

type BookingFields = Pick<BookingRow, 'status' | 'expiresAt' | 'privateDetails'>;

const OUTCOME_WINDOW_DAYS = 7;

export function findContactName({ privateDetails }: BookingFields, contactIndex: number | null): string | null {
  return contactIndex === null ? null : (privateDetails?.contacts[contactIndex]?.name ?? null);
}

function toViewing(booking: BookingFields, row: ViewingRow | undefined): Viewing | null {
  if (!row?.slot || !row.status) return null;
  const { slot, status, contactIndex, isAgreedByPhone } = row;
  return { ...slot, status, contactName: findContactName(booking, contactIndex), isAgreedByPhone };
}

/** The booking's status decides whether it has a viewing, so no way of ending a booking can leave one behind. */
export function toViewingState(booking: BookingFields, row: ViewingRow | undefined, now: Date): ViewingState {
  const status = getBookingStatus(booking, now);
  return {
    viewing: status === 'paid' || isPendingStatus(status) ? toViewing(booking, row) : null,
    answeredAt: row?.answeredAt?.toISOString() ?? null,
    answerDueAt: status === 'paid' ? (row?.answerDueAt?.toISOString() ?? null) : null,
    outcome: row?.outcome ?? null,
  };
}

export function toViewingEvent(booking: BookingFields, row: ViewingEventRow): ViewingEvent {
  const { type, slot, contactIndex, createdAt } = row;
  return { type, slot, contactName: findContactName(booking, contactIndex), createdAt: createdAt.toISOString() };
}

export function acceptsOutcome({ status, expiresAt }: BookingRow, now: Date): boolean {
  const hasLockedUnit = status === 'paid' || status === 'expired';
  return hasLockedUnit && expiresAt !== null && now < addDays(expiresAt, OUTCOME_WINDOW_DAYS);
}

/** Returns undefined when the outcome is already known from an answer, a dispute or an early end. */
export function findOutcomeDueTime(
  booking: BookingRow,
  row: ViewingRow | undefined,
  hasDispute: boolean,
  now: Date,
): Date | undefined {
  const { paidAt, expiresAt, endReason } = booking;
  if (!paidAt || !expiresAt || !acceptsOutcome(booking, now)) return undefined;
  if (row?.outcome || hasDispute || endReason) return undefined;
  return calculateOutcomeDueTime(row?.slot ?? null, paidAt, expiresAt);
}
