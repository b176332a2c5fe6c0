import { expect } from 'vitest';

/** The simulator's debits, each with the id of the booking that its payer meant, or null. */
function listDebits({ server, paybillBookingIds }) {
  return server.daraja.listDebits().map((debit) => ({
    ...debit,
    bookingId: paybillBookingIds.has(debit.receiptCode)
      ? paybillBookingIds.get(debit.receiptCode)
      : debit.accountReference,
  }));
}

export function checkPaymentsHaveDebits(state) {
  const debitsByBookingId = Map.groupBy(listDebits(state), (debit) => debit.bookingId);
  const unmatchedBookings = state.bookings
    .filter(({ status }) => ['paid', 'expired', 'disputed', 'refunded'].includes(status))
    .filter(({ id, paidAmountKes, receiptCode }) => {
      const debits = (debitsByBookingId.get(id) ?? []).filter((debit) => debit.amountKes === paidAmountKes);
      return !debits.some((debit) => receiptCode === null || debit.receiptCode === receiptCode);
    });
  expect(unmatchedBookings, 'Every recorded payment has a debit of its amount').toEqual([]);
}

export function checkReversedFeesAreRefunded({ bookings, reversedReceiptCodes }) {
  const invalidBookings = bookings.filter(
    ({ receiptCode, status }) => reversedReceiptCodes.has(receiptCode) && status !== 'refunded',
  );
  expect(invalidBookings, 'A booking whose fee was reversed is refunded').toEqual([]);
}

function listPayouts(debit, booking, payouts) {
  return payouts.filter(({ bookingId, extraReceiptCode }) =>
    extraReceiptCode === null ? bookingId === booking?.id : extraReceiptCode === debit.receiptCode,
  );
}

function isAccountedFor(debit, { bookings, reversedReceiptCodes }, { payouts, openDisputes }) {
  const booking = bookings.find(({ receiptCode }) => receiptCode === debit.receiptCode);
  const debitPayouts = listPayouts(debit, booking, payouts);
  const hasRefund = debitPayouts.length === 1 && debitPayouts[0].amountKes === debit.amountKes;

  if (reversedReceiptCodes.has(debit.receiptCode)) return hasRefund && debitPayouts[0].paidAt !== null;
  if (!booking || booking.status === 'refunded') return hasRefund;
  if (debitPayouts.length > 0) return false;
  if (booking.status === 'disputed') return openDisputes.some(({ bookingId }) => bookingId === booking.id);
  return ['paid', 'expired'].includes(booking.status);
}

function formatPayment({ receiptCode, bookingId, amountKes }) {
  return `receiptCode=${receiptCode}, bookingId=${bookingId}, amountKes=${amountKes}`;
}

/** Holds only directly after a pull or a statement, because the server may not know of a debit before it. */
export async function checkDebitsAreAccountedFor(state) {
  const { database } = state.server;
  const openDisputes = await database.selectFrom('disputes').select('bookingId').where('status', '=', 'open').execute();
  const payouts = await database.selectFrom('refundPayouts').selectAll().execute();
  const payments = await database.selectFrom('mpesaTransactions').selectAll().where('amountKes', '>', 0).execute();
  const debits = listDebits(state);

  expect(payments.map(formatPayment).toSorted(), 'Every debit is stored once').toEqual(
    debits.map(formatPayment).toSorted(),
  );
  expect(
    debits.filter((debit) => !isAccountedFor(debit, state, { payouts, openDisputes })),
    'Every debit has a reservation, an open dispute or one refund, and a reversed one is not due',
  ).toEqual([]);
}
