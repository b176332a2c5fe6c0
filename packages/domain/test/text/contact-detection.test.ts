import { describe, expect, it } from 'vitest';
import { containsLink, containsPhoneNumber } from '../../src/text/contact-detection.ts';

describe('containsPhoneNumber', () => {
  it.for([
    'Call0712345678now',
    '0110 000 001',
    '0700 000 000',
    '+254 (0) 712 345 678',
    '0 7 1 2 3 4 5 6 7 8',
    '0712-34-56-78',
    '07.12.10.11.12',
    '0712,345,600',
    '0712 • 345 • 678',
    '0712|345|678',
    '0712\n345678',
    '0712\u200b345\u200b678',
    '0️⃣7️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣',
    'O7I2 345 67o',
    'zero seven one two 345 678',
    'sifuri saba moja mbili tatu nne tano sita saba nane',
    '712 345 678',
    'Door 4 712345678',
    'Tel.712345678',
    '020 2345678',
    '+44 7700 900123',
  ])('detects %j', (text) => {
    expect(containsPhoneNumber(text)).toBe(true);
  });

  it.for([
    'Rent 15,000, deposit 15,000, water 1,500',
    'From 150,000 - 175,500',
    'Rent 125 000 125 000 deposit',
    'Rent 7500 8500 9500',
    'Rent 15000 +15000 15000',
    'KES 15,000.00 12,000.00 10,000',
    'House 07, 15,000/- 500 for water',
    'Sizes 750 800 950 sq ft',
    '0.125 acre, 50x100',
    'Available 01/07/2027 15k',
    'Available 01.07.27 7500',
    'From 01 02 2027 10am',
    '01/07/2027-31/12/2027',
    '2027-01-15 120000',
    'Viewing 07.00-18.00, 24/7 security',
    'LR 209/12345/678',
    'One, two and three bedrooms with a 10000l tank',
  ])('allows %j', (text) => {
    expect(containsPhoneNumber(text)).toBe(false);
  });
});

describe('containsLink', () => {
  it.for([
    'https://example.test',
    'WWW.example',
    'example.co.ke',
    'See example.info',
    'wa.me/caretaker',
    'bit.ly/home',
    'joseph@example.com',
    'joseph at gmail',
    'example dot co dot ke',
    'example(dot)com',
    'example[.]com',
    'example . com',
    'example.\u200bcom',
  ])('detects %j', (text) => {
    expect(containsLink(text)).toBe(true);
  });

  it.for([
    'Spacious.Come and view',
    'Water included.Net rent is 15k',
    'New block.Info at the gate',
    '2br @ 15k.Call the caretaker',
    'Gated . Compound has parking',
    'Polka dot curtains',
  ])('allows %j', (text) => {
    expect(containsLink(text)).toBe(false);
  });
});
