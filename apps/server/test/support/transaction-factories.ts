import { recordPaybillPayment } from '../../src/modules/bookings/payments/record-paybill-payment.ts';

export function payByPaybill(server, overrides = {}) {
  return recordPaybillPayment(server.dependencies, {
    receiptCode: 'SPB0000001',
    accountNumber: 'RENT',
    amountKes: 200,
    debitedAt: server.clock.now(),
    source: 'confirmation',
    ...overrides,
  });
}

export function listMpesaTransactions({ database }) {
  return database.selectFrom('mpesaTransactions').selectAll().orderBy('occurredAt').orderBy('type').execute();
}
