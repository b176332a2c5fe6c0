import { expect, it } from 'vitest';
import { calculateMonthlyCost, calculateMoveInCost } from '../../src/listings/listing-costs.ts';

const COSTS = {
  rentKes: 24_000,
  monthlyChargesKes: 1500,
  depositKes: 26_000,
  agentFeeKes: null,
  contactRoles: ['caretaker'],
};

it('adds the monthly charges to the rent', () => {
  expect(calculateMonthlyCost(COSTS)).toEqual({ amountKes: 25_500, isComplete: true });
});

it("adds the deposit to the first month's cost", () => {
  expect(calculateMoveInCost(COSTS)).toEqual({ amountKes: 51_500, isComplete: true });
});

it('marks a total with an unstated part as incomplete', () => {
  expect(calculateMoveInCost({ ...COSTS, depositKes: null })).toEqual({ amountKes: 25_500, isComplete: false });
});

it.for([
  { contactRoles: ['agent'], agentFeeKes: 5000, amountKes: 56_500, isComplete: true },
  { contactRoles: ['agent'], agentFeeKes: 0, amountKes: 51_500, isComplete: true },
  { contactRoles: ['caretaker', 'agent'], agentFeeKes: null, amountKes: 51_500, isComplete: false },
  { contactRoles: ['caretaker'], agentFeeKes: 5000, amountKes: 56_500, isComplete: true },
])(
  'totals $amountKes for $contactRoles and agentFeeKes=$agentFeeKes',
  ({ contactRoles, agentFeeKes, ...expectedTotal }) => {
    expect(calculateMoveInCost({ ...COSTS, contactRoles, agentFeeKes })).toEqual(expectedTotal);
  },
);

it('treats zero as a stated amount', () => {
  expect(calculateMonthlyCost({ ...COSTS, monthlyChargesKes: 0 })).toEqual({ amountKes: 24_000, isComplete: true });
});
