import { expect } from 'vitest';
import { DARAJA_FAULTS } from '../../dev/daraja-simulator/daraja-faults.ts';
import { getBooking } from '../../src/modules/bookings/booking-service.ts';
import { pullPayments } from '../../src/modules/bookings/payments/paybill-report-service.ts';
import { recordReversal } from '../../src/modules/bookings/transactions/record-reversal.ts';
import { selectItem, selectRecentItem } from './simulation-state.ts';

/** `bookingId` is the booking that the payer means, or null. One confirmation in three is lost. */
async function payByPaybill(state, { bookingId, accountNumber, amountKes }, index) {
  const debit = state.server.daraja.payByPaybill(accountNumber, amountKes);
  state.paybillBookingIds.set(debit.receiptCode, bookingId);
  if (selectItem([true, true, false], index)) await sendConfirmation(state.server, debit);
}

async function sendConfirmation({ daraja }, debit) {
  if (debit) expect(await daraja.sendConfirmation(debit), 'A confirmation is acknowledged').toBe(200);
}

export const PAYBILL_STEPS = {
  async followPaybillInstructions(state, { index }) {
    const booking = state.bookings.findLast(({ status }) => status === 'failed');
    const seeker = state.seekers.find(({ id }) => id === booking?.seekerId);
    const paybill = seeker && (await getBooking(state.server.dependencies, seeker, booking.id)).paybill;
    if (paybill) await payByPaybill(state, { ...paybill, bookingId: booking.id }, index);
  },

  async payRecentBookingByPaybill(state, { index }) {
    const bookingId = selectRecentItem(state.bookings, index)?.id;
    if (!bookingId) return;
    const accountNumber = bookingId.replaceAll('0', 'O').toLowerCase().replace(/^.{5}/, '$& ');
    await payByPaybill(state, { bookingId, accountNumber, amountKes: selectItem([200, 200, 200, 5000], index) }, index);
  },

  payUnknownAccount: (state, { index }) =>
    payByPaybill(state, { bookingId: null, accountNumber: 'RENT', amountKes: 200 }, index),

  sendConfirmation: ({ server }, { index }) =>
    sendConfirmation(server, selectRecentItem(server.daraja.listDebits(), index)),

  pullPayments: ({ server }) => pullPayments(server.dependencies),

  async failPull({ server }, { index }) {
    server.daraja.queueFault('pull', selectItem([DARAJA_FAULTS.emptyErrorMessage, 'lost_response'], index));
    await pullPayments(server.dependencies);
  },

  /** The server may not know of the debit yet, and may have refunded it. */
  async reverseDebit({ server, reversedReceiptCodes }, { index }) {
    const debit = selectRecentItem(server.daraja.listDebits(), index);
    if (!debit) return;
    await recordReversal(server.dependencies, {
      receiptCode: `V${debit.receiptCode.slice(1)}`,
      reversedReceiptCode: debit.receiptCode,
      amountKes: -debit.amountKes,
      occurredAt: server.clock.now(),
    });
    reversedReceiptCodes.add(debit.receiptCode);
  },
};
