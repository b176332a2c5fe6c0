import { expect, it } from 'vitest';
import { calculateMonthlyCost, calculateMoveInCost } from '../../src/listings/listing-costs.ts';

const COSTS = { rentKes: 24_000, monthlyChargesKes: 1500, depositKes: 26_000 };

it('adds the monthly charges to the rent', () => {
  expect(calculateMonthlyCost(COSTS)).toEqual({ amountKes: 25_500, isComplete: true });
});

it("adds the deposit to the first month's cost", () => {
  expect(calculateMoveInCost(COSTS)).toEqual({ amountKes: 51_500, isComplete: true });
});

it('marks a total with an unstated part as incomplete', () => {
  expect(calculateMoveInCost({ ...COSTS, depositKes: null })).toEqual({ amountKes: 25_500, isComplete: false });
});

it('treats zero as a stated amount', () => {
  expect(calculateMonthlyCost({ ...COSTS, monthlyChargesKes: 0 })).toEqual({ amountKes: 24_000, isComplete: true });
});
