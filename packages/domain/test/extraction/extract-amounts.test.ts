import { expect, it } from 'vitest';
import { extractAmounts } from '../../src/extraction/extract-amounts.ts';

it.each([
  ['rent 9k deposit 18k', { rent: 9000, deposit: 18_000 }],
  ['9k rent 18k deposit', { rent: 9000, deposit: 18_000 }],
  ['45k plus 3k service charge', { rent: 45_000, serviceCharge: 3000 }],
  ['7k water 500 garbage 200', { rent: 7000, water: 500, garbage: 200 }],
  ['15k, agent fee ya elfu mbili', { rent: 15_000, agentFee: 2000 }],
  ['sale price 6.5m', { salePrice: 6_500_000 }],
  ['3,500 per night', { nightlyRate: 3500 }],
  ['with parking 12k', { rent: 12_000 }],
  ['no deposit 6k', { rent: 6000 }],
])('gives each amount of "%s" its role', (text, expectedKesByRole) => {
  const { amounts } = extractAmounts(text);

  expect(Object.fromEntries(amounts.map(({ role, kes }) => [role, kes]))).toEqual(expectedKesByRole);
});
