import { expect } from 'vitest';
import { createPendingBooking, getBooking } from '../support/factories.ts';
import { createSuccessCallback, listRefundPayouts } from '../support/payment-factories.ts';
import { it } from '../support/server-test.ts';
import { listMpesaTransactions, payByPaybill } from '../support/transaction-factories.ts';

it('settles the booking whose id was typed in lower case, with spaces and O for 0', async ({ server }) => {
  const booking = await createPendingBooking(server);
  const accountNumber = ` ${booking.id.slice(0, 5)} ${booking.id.slice(5)}`.replaceAll('0', 'O').toLowerCase();

  await payByPaybill(server, { accountNumber });

  expect(await getBooking(server, booking)).toMatchObject({ status: 'paid', receiptCode: 'SPB0000001' });
});

it('stores a payment to an unknown account number once, however often it is reported', async ({ server }) => {
  await Promise.all([1, 2, 3].map(() => payByPaybill(server, { accountNumber: 'rent jan' })));

  expect(await listMpesaTransactions(server)).toMatchObject([{ type: 'unmatched_payment', accountNumber: 'rent jan' }]);
});

it('lists an unmatched payment in Refunds to pay', async ({ server }) => {
  await payByPaybill(server);

  expect(await listRefundPayouts(server)).toMatchObject([{ receiptCode: 'SPB0000001', phone: null }]);
});

it('moves an unmatched payment to the booking whose callback names its receipt', async ({ server }) => {
  const booking = await createPendingBooking(server);
  await payByPaybill(server);

  await server.daraja.sendCallback(booking.id, createSuccessCallback({ MpesaReceiptNumber: 'SPB0000001' }));

  expect(await listMpesaTransactions(server)).toMatchObject([{ type: 'booking_fee', bookingId: booking.id }]);
  expect(await listRefundPayouts(server)).toEqual([]);
});
