import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import {
  viewingStateSchema,
  type SetViewingInput,
  type ViewingOutcomeInput,
} from '@house-hunting/domain/viewings/viewing-schemas';
import type { ViewingEndpoints } from '../../src/api/endpoints/viewing-endpoints';
import type { InMemoryServer } from './in-memory-server';

export function mockViewingEndpoints({ state, mockWrite, getBooking }: InMemoryServer) {
  function updateBooking(id: string, changes: Partial<Booking>) {
    state.bookings = state.bookings.map((booking) => (booking.id === id ? { ...booking, ...changes } : booking));
    return getBooking(id);
  }

  return {
    setViewing: mockWrite((id: string, { isAgreedByPhone = false, ...slot }: SetViewingInput) =>
      updateBooking(id, {
        viewing: { ...slot, status: isAgreedByPhone ? 'confirmed' : 'requested', contactName: null, isAgreedByPhone },
      }),
    ),
    recordViewingOutcome: mockWrite((id: string, { outcome }: ViewingOutcomeInput) =>
      updateBooking(id, { outcome, outcomeDueAt: null }),
    ),
    answerViewing: mockWrite(() => viewingStateSchema.parse({})),
  } satisfies ViewingEndpoints;
}
