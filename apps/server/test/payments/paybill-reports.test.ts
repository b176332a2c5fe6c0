import { describe, expect } from 'vitest';
import { createConfirmationBody } from '../../dev/daraja-simulator/daraja-paybill.ts';
import { runAdminCommand } from '../../src/admin/admin-commands.ts';
import { createPendingBooking, getBooking } from '../support/factories.ts';
import { createUnreachableBooking, registerPaybill } from '../support/paybill-factories.ts';
import { it } from '../support/server-test.ts';
import { listMpesaTransactions } from '../support/transaction-factories.ts';

function runRegistration(server) {
  return runAdminCommand(server.dependencies, ['register-payment-urls', '0700 000 100']);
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
  it('reserves the listing for an account number in lower case, with spaces and O for 0', async ({ server }) => {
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
