import { expect } from 'vitest';
import { createErrorReply, DARAJA_FAULTS } from '../../dev/daraja-simulator/daraja-faults.ts';
import { parsePulledRow } from '../../src/integrations/daraja-paybill-reports.ts';
import { pullPayments } from '../../src/modules/bookings/payments/paybill-report-service.ts';
import { createPendingBooking, getBooking } from '../support/factories.ts';
import { registerPaybill } from '../support/paybill-factories.ts';
import { it } from '../support/server-test.ts';
import { listMpesaTransactions } from '../support/transaction-factories.ts';

async function pullPaymentsAfter(server, duration) {
  server.clock.advanceTime(duration);
  await pullPayments(server.dependencies);
}

it('settles a payment whose push response and callback were both lost', async ({ server }) => {
  await registerPaybill(server);
  server.daraja.queueFault('push', 'lost_response');
  const booking = await createPendingBooking(server);
  server.daraja.completePrompt(booking.id, 0);

  await pullPaymentsAfter(server, { minutes: 2 });

  const [{ receiptCode }] = server.daraja.listDebits();
  expect(await getBooking(server, booking)).toMatchObject({ status: 'paid', receiptCode });
});

it('is not called before the registration', async ({ server }) => {
  await pullPayments(server.dependencies);

  expect(server.daraja.requestCounts.pull).toBe(0);
});

it('reads every page', async ({ server }) => {
  await registerPaybill(server);
  server.daraja.paybill.pullPageSize = 2;
  Array.from({ length: 5 }, () => server.daraja.payByPaybill('RENT', 200));

  await pullPayments(server.dependencies);

  expect(await listMpesaTransactions(server)).toHaveLength(5);
});

it('finds a payment that Daraja lists late', async ({ server }) => {
  await registerPaybill(server);
  server.daraja.payByPaybill('RENT', 200);
  server.daraja.queueFault('pull', { status: 200, body: { ResponseCode: '1001' } });
  await pullPaymentsAfter(server, { minutes: 20 });

  await pullPaymentsAfter(server, { minutes: 2 });

  expect(await listMpesaTransactions(server)).toHaveLength(1);
});

it.for([
  ['HTTP 500', createErrorReply(500, '500.003.1001', 'Internal Server Error')],
  ['a firewall response', DARAJA_FAULTS.firewallForbidden],
  ['a lost response', 'lost_response'],
])('repeats the period after %s', async ([, fault], { server }) => {
  await registerPaybill(server);
  await pullPayments(server.dependencies);
  server.daraja.payByPaybill('RENT', 200);
  server.daraja.queueFault('pull', fault);
  await pullPaymentsAfter(server, { hours: 5 });

  await pullPaymentsAfter(server, { minutes: 2 });

  expect(await listMpesaTransactions(server)).toHaveLength(1);
});

it('stores the rows that follow an unreadable one', async ({ server }) => {
  await registerPaybill(server);
  const rows = [{ amount: '200' }, { transactionId: 'SBK7XY12AB', amount: 200 }];
  server.daraja.queueFault('pull', { status: 200, body: { ResponseCode: '1000', Response: [rows] } });

  await pullPayments(server.dependencies);

  expect(await listMpesaTransactions(server)).toMatchObject([{ receiptCode: 'SBK7XY12AB' }]);
});

it.for(['2027-01-10 00:30:21', '2027-01-10T00:30:21+03:00', '2027-01-09T21:30:21Z'])('reads trxDate=%s', (trxDate) => {
  const report = parsePulledRow({ transactionId: 'SBK7XY12AB', amount: '200', trxDate });

  expect(report.debitedAt).toEqual(new Date('2027-01-09T21:30:21Z'));
});
