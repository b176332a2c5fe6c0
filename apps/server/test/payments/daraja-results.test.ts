import { expect, it } from 'vitest';
import { getPaymentDetails } from '../../src/integrations/daraja-results.ts';
import { createSuccessCallback } from '../support/payment-factories.ts';

it('reads metadata items by name, with TransactionDate in Nairobi time', () => {
  const callback = createSuccessCallback({
    PhoneNumber: '2547****001',
    TransactionDate: 20270110003021,
    Balance: undefined,
    MpesaReceiptNumber: 'SBK7XY12AB',
    Amount: '200.00',
  });

  expect(getPaymentDetails(callback)).toEqual({
    receiptCode: 'SBK7XY12AB',
    amountKes: 200,
    debitedAt: new Date('2027-01-09T21:30:21Z'),
  });
});

it.for([
  { Amount: undefined, MpesaReceiptNumber: undefined, TransactionDate: undefined },
  { Amount: null, MpesaReceiptNumber: null, TransactionDate: null },
  { Amount: 'unknown', MpesaReceiptNumber: '', TransactionDate: 20271345000000 },
])('treats the unreadable values %j as unreported', (values) => {
  expect(getPaymentDetails(createSuccessCallback(values))).toEqual({});
});
