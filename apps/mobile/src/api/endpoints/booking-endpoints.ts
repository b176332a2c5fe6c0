import type { Booking, BookingPage, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import type { DisputeCase, DisputePage } from '@house-hunting/domain/disputes/dispute-case-schemas';
import type { ReplyToDisputeInput } from '@house-hunting/domain/disputes/dispute-reply-schemas';
import type { Dispute, OpenDisputeInput, ResolveDisputeInput } from '@house-hunting/domain/disputes/dispute-schemas';
import type {
  AssignPaymentInput,
  DismissPaymentInput,
  PaymentAssignment,
  PaymentPage,
  RefundPayout,
  RefundPayoutPage,
} from '@house-hunting/domain/payments/payment-schemas';
import type { HttpClient } from '../http-client';

/** Bookings, with their payments, disputes and refunds. */
export interface BookingEndpoints {
  startBooking(input: StartBookingInput): Promise<Booking>;
  getBooking(bookingId: string): Promise<Booking>;
  listBookings(cursor?: string): Promise<BookingPage>;
  releaseBooking(bookingId: string): Promise<Booking>;
  openDispute(bookingId: string, input: OpenDisputeInput): Promise<Dispute>;
  /** For the lister. */
  replyToDispute(disputeId: string, input: ReplyToDisputeInput): Promise<void>;

  listOpenDisputes(cursor?: string): Promise<DisputePage>;
  getDisputeCase(disputeId: string): Promise<DisputeCase>;
  resolveDispute(disputeId: string, input: ResolveDisputeInput): Promise<Dispute>;
  listRefundPayouts(cursor?: string): Promise<RefundPayoutPage>;
  claimRefundPayout(payoutId: string, isTakeover: boolean): Promise<RefundPayout>;
  releaseRefundPayout(payoutId: string): Promise<void>;
  assignUnmatchedPayment(payoutId: string, input: AssignPaymentInput): Promise<PaymentAssignment>;
  dismissUnmatchedPayment(payoutId: string, input: DismissPaymentInput): Promise<void>;
  recordRefundPayout(payoutId: string, payoutCode: string): Promise<void>;
  searchPayments(text: string, cursor?: string): Promise<PaymentPage>;
}

export function createBookingEndpoints({ sendRequest }: HttpClient): BookingEndpoints {
  return {
    startBooking: (data) => sendRequest('POST', '/bookings', { data }),
    getBooking: (id) => sendRequest('GET', `/bookings/${id}`),
    listBookings: (cursor) => sendRequest('GET', '/bookings', { params: { cursor } }),
    releaseBooking: (id) => sendRequest('POST', `/bookings/${id}/release`),
    openDispute: (id, data) => sendRequest('POST', `/bookings/${id}/disputes`, { data }),
    replyToDispute: (id, data) => sendRequest('PUT', `/disputes/${id}/reply`, { data }),

    listOpenDisputes: (cursor) => sendRequest('GET', '/disputes', { params: { cursor } }),
    getDisputeCase: (id) => sendRequest('GET', `/disputes/${id}`),
    resolveDispute: (id, data) => sendRequest('POST', `/disputes/${id}/resolve`, { data }),
    listRefundPayouts: (cursor) => sendRequest('GET', '/refund-payouts', { params: { cursor } }),
    claimRefundPayout: (id, isTakeover) => sendRequest('POST', `/refund-payouts/${id}/claim`, { data: { isTakeover } }),
    releaseRefundPayout: (id) => sendRequest('POST', `/refund-payouts/${id}/release`),
    assignUnmatchedPayment: (id, data) => sendRequest('POST', `/refund-payouts/${id}/assign`, { data }),
    dismissUnmatchedPayment: (id, data) => sendRequest('POST', `/refund-payouts/${id}/dismiss`, { data }),
    recordRefundPayout: (id, payoutCode) =>
      sendRequest('POST', `/refund-payouts/${id}/record`, { data: { payoutCode } }),
    searchPayments: (text, cursor) => sendRequest('GET', '/payments', { params: { text, cursor } }),
  };
}
