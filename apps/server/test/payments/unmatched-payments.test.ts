import { describe, expect } from 'vitest';
import { createPaidBooking, createPendingBooking, createVerifier, getBooking } from '../support/factories.ts';
import { listRefundPayouts, recordRefundPayout } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import { listMpesaTransactions, payByPaybill, sendPayoutAction } from '../support/transaction-factories.ts';

async function arrangeUnmatchedPayment(server) {
  await payByPaybill(server);
  const [payout] = await listRefundPayouts(server);
  const verifier = await createVerifier(server);
  return { payout, verifier, sendAction: (action, body) => sendPayoutAction(server, verifier, payout, action, body) };
}

describe('assigning an unmatched payment', () => {
  it('settles a recent booking', async ({ server }) => {
    const { sendAction } = await arrangeUnmatchedPayment(server);
    const booking = await createPendingBooking(server);

    await sendAction('assign', { bookingId: booking.id.toLowerCase() });

    expect(await getBooking(server, booking)).toMatchObject({ status: 'paid', receiptCode: 'SPB0000001' });
    expect(await listRefundPayouts(server)).toEqual([]);
  });

  it('keeps one transaction, with its verifier, when M-Pesa reports it again', async ({ server }) => {
    const { sendAction, verifier } = await arrangeUnmatchedPayment(server);
    await sendAction('assign', { bookingId: (await createPendingBooking(server)).id });

    await payByPaybill(server);

    expect(await listMpesaTransactions(server)).toMatchObject([{ type: 'booking_fee', decidedBy: verifier.id }]);
  });

  it('makes it an extra payment of a paid booking', async ({ server }) => {
    const { sendAction } = await arrangeUnmatchedPayment(server);
    const { id: bookingId } = await createPaidBooking(server);

    await sendAction('assign', { bookingId });

    expect(await listRefundPayouts(server)).toMatchObject([{ bookingId, isExtraPayment: true }]);
  });

  it('refuses an unknown booking', async ({ server }) => {
    const { sendAction } = await arrangeUnmatchedPayment(server);

    const { body } = await sendAction('assign', { bookingId: 'BK7Q2M9X4T' });

    expect(body.fieldErrors).toEqual({ bookingId: 'No booking has this number' });
  });

  it("refuses the verifier's own booking", async ({ server }) => {
    const { sendAction, verifier } = await arrangeUnmatchedPayment(server);
    const booking = await createPendingBooking(server, { seeker: verifier });

    expect((await sendAction('assign', { bookingId: booking.id })).body.code).toBe('conflict_of_interest');
  });

  it('is refused while another verifier is refunding it', async ({ server }) => {
    const { sendAction, payout } = await arrangeUnmatchedPayment(server);
    const booking = await createPendingBooking(server);
    await sendPayoutAction(server, await createVerifier(server), payout, 'claim', {});

    expect((await sendAction('assign', { bookingId: booking.id })).body.code).toBe('payout_claimed');
  });

  it('is refused after its refund', async ({ server }) => {
    const { sendAction } = await arrangeUnmatchedPayment(server);
    const booking = await createPendingBooking(server);
    await recordRefundPayout(server, 'SPAY0UT001');

    expect((await sendAction('assign', { bookingId: booking.id })).body.code).toBe('payout_already_recorded');
  });
});

describe('recording that a payment is not a booking fee', () => {
  it('keeps it as an other_payment with the note', async ({ server }) => {
    const { sendAction } = await arrangeUnmatchedPayment(server);

    await sendAction('dismiss', { note: 'Advertising' });

    expect(await listMpesaTransactions(server)).toMatchObject([{ type: 'other_payment', note: 'Advertising' }]);
  });

  it('keeps it out of Refunds to pay when M-Pesa reports it again', async ({ server }) => {
    const { sendAction } = await arrangeUnmatchedPayment(server);
    await sendAction('dismiss', { note: 'Advertising' });

    await payByPaybill(server);

    expect(await listRefundPayouts(server)).toEqual([]);
  });

  it('is refused for the extra payment of a booking', async ({ server }) => {
    await payByPaybill(server, { accountNumber: (await createPaidBooking(server)).id });
    const [payout] = await listRefundPayouts(server);

    const { body } = await sendPayoutAction(server, await createVerifier(server), payout, 'dismiss', { note: 'Tip' });

    expect(body.code).toBe('already_decided');
  });
});
