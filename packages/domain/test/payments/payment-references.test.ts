import { expect, it } from 'vitest';
import { extractPaymentReferences } from '../../src/payments/payment-references.ts';

it.for([
  'sbk7 xy12ab',
  'SBK7XY12AB Confirmed. Ksh200.00 sent to EXAMPLE HOMES for account BK7Q2M9X4T on 10/1/27 at 3:28 PM',
  'SBK7XY12ABConfirmed.Ksh200.00 sent to EXAMPLE HOMES',
  '[15:30, 10/01/2027] Amani: Nimelipa\nSBK7XY12AB Imethibitishwa. Ksh200.00 imetumwa',
])('finds the M-Pesa code in %j', (text) => {
  expect(extractPaymentReferences(text).mpesaCodes).toContain('SBK7XY12AB');
});

it('finds the booking id in an SMS whose account number has a space and O for 0', () => {
  const text = 'SBK7XY12AB Confirmed. Ksh200.00 sent to EXAMPLE HOMES for account bk7q2 m9xot on 10/1/27 at 3:28 PM';

  expect(extractPaymentReferences(text).bookingIds).toContain('BK7Q2M9X0T');
});
