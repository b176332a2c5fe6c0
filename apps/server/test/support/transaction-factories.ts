import { recordPaybillPayment } from '../../src/modules/bookings/payments/record-paybill-payment.ts';
import { recordReversal } from '../../src/modules/bookings/transactions/record-reversal.ts';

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

export function reverseTransaction(server, reversedReceiptCode, overrides = {}) {
  return recordReversal(server.dependencies, {
    receiptCode: 'SRV0000001',
    reversedReceiptCode,
    amountKes: -200,
    occurredAt: server.clock.now(),
    ...overrides,
  });
}

/** `action` is the last segment of the route, such as `claim`. */
export function sendPayoutAction(server, verifier, payout, action, body) {
  return server.sendRequest(verifier, 'POST', `/refund-payouts/${payout.id}/${action}`, body);
}
