import { describe, expect, it } from 'vitest';
import { formatCompactKes, formatKes, parseKes } from '../../src/money/kes.ts';

describe('parseKes', () => {
  it.for([
    '15000',
    '15,000',
    '15 000',
    '15.000',
    '15, 000',
    '15,000.00',
    'KSh 15,000/=',
    'Kshs. 15000/-',
    'KES\u00a015,000',
    '15000 bob',
    '15,000 per month',
    '15,000 p.m.',
    '15k',
    '15 K',
  ])('reads %j as 15,000', (text) => {
    expect(parseKes(text)).toBe(15_000);
  });

  it('reads fractional thousands without a floating-point error', () => {
    expect(parseKes('16.1k')).toBe(16_100);
  });

  it.for(['', 'KSh', 'negotiable', '-15000', '15000.50', '15,00', '15000-18000', '1e5'])('rejects %j', (text) => {
    expect(parseKes(text)).toBeUndefined();
  });
});

describe('formatKes', () => {
  it.for([
    [200, 'KES\u00a0200'],
    [24_000, 'KES\u00a024,000'],
    [1_000_000, 'KES\u00a01,000,000'],
  ])('formats %i as %s', ([amountKes, expectedText]) => {
    expect(formatKes(amountKes)).toBe(expectedText);
  });
});

describe('formatCompactKes', () => {
  it.for([
    [8000, '8K'],
    [21_540, '21.5K'],
    [999_990, '1M'],
  ])('formats %i as %s', ([amountKes, expectedText]) => {
    expect(formatCompactKes(amountKes)).toBe(expectedText);
  });
});
