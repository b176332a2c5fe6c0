import type { BookingEndpoints } from '../../src/api/endpoints/booking-endpoints';
import { createPendingBooking } from '../factories';
import { throwMissingResult, type InMemoryServer } from './in-memory-server';

export function mockBookingEndpoints(server: InMemoryServer) {
  const { state, mockRequest, mockWrite, mockEmptyWrite, getBooking } = server;
  return {
    startBooking: mockWrite(() => {
      const booking = createPendingBooking();
      state.bookings = [booking, ...state.bookings];
      return booking;
    }),
    getBooking: mockRequest(getBooking),
    listBookings: mockRequest(() => ({ bookings: state.bookings, nextCursor: null })),
    releaseBooking: mockWrite(getBooking),
    openDispute: mockWrite(throwMissingResult),
    replyToDispute: mockEmptyWrite(),

    listOpenDisputes: mockRequest(() => ({ disputes: [], nextCursor: null })),
    getDisputeCase: mockRequest(throwMissingResult),
    resolveDispute: mockWrite(throwMissingResult),
    listRefundPayouts: mockRequest(() => ({ refundPayouts: [], nextCursor: null })),
    claimRefundPayout: mockWrite(throwMissingResult),
    releaseRefundPayout: mockEmptyWrite(),
    assignUnmatchedPayment: mockWrite(throwMissingResult),
    dismissUnmatchedPayment: mockEmptyWrite(),
    recordRefundPayout: mockEmptyWrite(),
    searchPayments: mockRequest(() => ({ payments: [], unmatchedTransactions: [], nextCursor: null })),
  } satisfies BookingEndpoints;
}
