import { describe, expect } from 'vitest';
import { createErrorReply, DARAJA_FAULTS } from '../../dev/daraja-simulator/daraja-faults.ts';
import { createConfirmationBody } from '../../dev/daraja-simulator/daraja-paybill.ts';
import { runAdminCommand } from '../../src/admin/admin-commands.ts';
import { parsePulledRow } from '../../src/integrations/daraja-paybill-reports.ts';
import { pullPayments } from '../../src/modules/bookings/payments/paybill-report-service.ts';
import { createPendingBooking, getBooking } from '../support/factories.ts';
import { createUnreachableBooking, registerPaybill } from '../support/paybill-factories.ts';
import { it } from '../support/server-test.ts';
import { listMpesaTransactions } from '../support/transaction-factories.ts';

function runRegistration(server) {
  return runAdminCommand(server.dependencies, ['register-payment-urls', '0700 000 100']);
}

async function pullPaymentsAfter(server, duration) {
  server.clock.advanceTime(duration);
  await pullPayments(server.dependencies);
}

describe('register-payment-urls', () => {
  it('registers a confirmation URL that ends in a 128-bit secret', async ({ server }) => {
    await runRegistration(server);

    expect(server.daraja.paybill.confirmationUrl).toMatch(/\/payments\/confirmation\/[0-9a-f]{32}$/);
  });

  it('says that Daraja kept its URLs when it is repeated', async ({ server }) => {
    await runRegistration(server);

    expect(await runRegistration(server)).toContain('already had URLs');
  });

  it('keeps the secret when it is repeated after a lost response', async ({ server }) => {
    server.daraja.queueFault('register', 'lost_response');
    await expect(runRegistration(server)).rejects.toThrow('Run the command again');

    await runRegistration(server);

    expect(await server.daraja.sendConfirmation(server.daraja.payByPaybill('RENT', 200))).toBe(200);
  });
});

describe('a C2B confirmation', () => {
  it('reserves the listing for an account number as people type it', async ({ server }) => {
    await registerPaybill(server);
    const booking = await createUnreachableBooking(server);
    const accountNumber = booking.id.replaceAll('0', 'O').toLowerCase().replace(/^.{5}/, ' $& ');
    const debit = server.daraja.payByPaybill(accountNumber, 200);

    await server.daraja.sendConfirmation(debit);

    expect(await getBooking(server, booking)).toMatchObject({ status: 'paid', receiptCode: debit.receiptCode });
  });

  it('counts an STK payment once when it arrives with the callback', async ({ server }) => {
    await registerPaybill(server);
    const booking = await createPendingBooking(server);
    server.daraja.completePrompt(booking.id, 0);
    const [debit] = server.daraja.listDebits();

    await Promise.all([server.daraja.sendConfirmation(debit), server.daraja.sendCallback(booking.id)]);

    expect(await listMpesaTransactions(server)).toMatchObject([{ type: 'booking_fee' }]);
  });

  it('is stored although its account number and time are unreadable', async ({ server }) => {
    await registerPaybill(server);
    const body = { TransID: 'SBK7XY12AB', TransAmount: '200.00', TransTime: 'today', BillRefNumber: null };

    await server.sendRequest(null, 'POST', server.daraja.paybill.confirmationUrl, body);

    expect(await listMpesaTransactions(server)).toMatchObject([{ type: 'unmatched_payment', amountKes: 200 }]);
  });

  it('is refused with another secret', async ({ server }) => {
    await registerPaybill(server);
    const body = createConfirmationBody(server.daraja.payByPaybill('RENT', 200));

    const { status } = await server.sendRequest(null, 'POST', `/payments/confirmation/${'0'.repeat(32)}`, body);

    expect(status).toBe(404);
  });
});

describe('Pull Transactions', () => {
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

  it.for(['2027-01-10 00:30:21', '2027-01-10T00:30:21+03:00', '2027-01-09T21:30:21Z'])(
    'reads trxDate=%s',
    (trxDate) => {
      const report = parsePulledRow({ transactionId: 'SBK7XY12AB', amount: '200', trxDate });

      expect(report.debitedAt).toEqual(new Date('2027-01-09T21:30:21Z'));
    },
  );
});
