import { describe, expect, it } from 'vitest';
import { formatPhone, mpesaPhoneSchema, normalizePhone, toMsisdn } from '../../src/phones/phone-number.ts';
import { listIssues } from '../list-issues.ts';

describe('normalizePhone', () => {
  it.for([
    '0712 345 678',
    '712345678',
    '254712345678',
    '+254712345678',
    '+254 (0) 712 345 678',
    '00254712345678',
    '0712-345-678',
    ' 0712\u00a0345\u00a0678\n',
    '\u202a+254 712 345678\u202c',
    '\u200e0712\u2011345\u2011678',
    '０７１２３４５６７８',
  ])('converts %j to E.164', (text) => {
    expect(normalizePhone(text)).toBe('+254712345678');
  });

  it.for([
    ['0110000001', '+254110000001'],
    ['0141000001', '+254141000001'],
    ['0180000001', '+254180000001'],
  ])('accepts %s without checking its carrier prefix', ([text, expectedPhone]) => {
    expect(normalizePhone(text)).toBe(expectedPhone);
  });

  it.for(['', '071234567', '07123456789', '020 234 5678', '+256712345678', '0712 345 67x', '0712345678/0722345678'])(
    'rejects %j',
    (text) => {
      expect(normalizePhone(text)).toBeUndefined();
    },
  );
});

it('formats a number in local groups that do not wrap', () => {
  expect(formatPhone('+254712345678')).toBe('0712\u00a0345\u00a0678');
});

it('converts a number to the 12 digits that Daraja expects', () => {
  expect(toMsisdn('+254712345678')).toBe('254712345678');
});

it('asks for an M-Pesa number when the payer is not a Kenyan mobile number', () => {
  expect(listIssues(mpesaPhoneSchema.safeParse('+447700900123'))).toMatchObject([
    { message: 'Enter a Safaricom M-Pesa number' },
  ]);
});
