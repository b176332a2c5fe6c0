import { describe, expect, it } from 'vitest';
import {
  containsLink,
  containsMapPin,
  containsPaymentNumber,
  containsPhoneNumber,
  containsSocialHandle,
} from '../../src/text/contact-detection.ts';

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
    '0712x345x678',
    '0712 x 345 x 678',
    '07123456789',
    '+254 712 345 6789',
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
    'Plots of 100x100x150',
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

describe('containsSocialHandle', () => {
  it.for(['IG: @gracehomes', 'Instagram grace_homes', 'See @gracehomes on TikTok', 'DM @gracehomes'])(
    'detects %j',
    (text) => {
      expect(containsSocialHandle(text)).toBe(true);
    },
  );

  it.for(['Instagram-worthy views', 'Flats @Kilimani', 'Big @ 15k'])('allows %j', (text) => {
    expect(containsSocialHandle(text)).toBe(false);
  });
});

describe('containsPaymentNumber', () => {
  it.for([
    'Send deposit to Till 5123456',
    'Till no. 512 3456',
    'Paybill: 247247',
    'Buy Goods 5123456',
    'A/C 0123456789012',
    'till five one two three four',
  ])('detects %j', (text) => {
    expect(containsPaymentNumber(text)).toBe(true);
  });

  it.for([
    'Open till 2027',
    'Available till 01-07-2027',
    'From 10000 till 15000',
    'Rent by M-Pesa 15,500',
    'Pay by paybill',
  ])('allows %j', (text) => {
    expect(containsPaymentNumber(text)).toBe(false);
  });
});

describe('containsMapPin', () => {
  it.for([
    'Pin -1.292173, 36.783461',
    'lat 1.2921 S long 36.7834 E',
    '1°17\'31.8"S 36°47\'00.5"E',
    'PQ5M+49 Nairobi',
    '6GCRPQ5M+49',
    '///filled.count.soap',
  ])('detects %j', (text) => {
    expect(containsMapPin(text)).toBe(true);
  });

  it.for(['0.125 acre at 35.5m', 'Rent 7500+250', '3br+dsq', '360° views'])('allows %j', (text) => {
    expect(containsMapPin(text)).toBe(false);
  });
});
