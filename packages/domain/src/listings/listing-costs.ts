import type { ContactRole } from './listing-enums.ts';

export interface ListingCosts {
  rentKes: number;
  monthlyChargesKes: number | null;
  depositKes: number | null;
  agentFeeKes: number | null;
  contactRoles: ContactRole[];
}

export interface CostTotal {
  amountKes: number;
  /** False when a part is not stated, so `amountKes` is only a lower bound. */
  isComplete: boolean;
}

function sumCosts(amountsKes: (number | null)[]): CostTotal {
  const statedAmountsKes = amountsKes.filter((amountKes) => amountKes !== null);
  return {
    amountKes: statedAmountsKes.reduce((totalKes, amountKes) => totalKes + amountKes, 0),
    isComplete: statedAmountsKes.length === amountsKes.length,
  };
}

export function calculateMonthlyCost({ rentKes, monthlyChargesKes }: ListingCosts): CostTotal {
  return sumCosts([rentKes, monthlyChargesKes]);
}

/** An agent among the contacts may charge a fee that the listing does not state. */
export function isAgentFeeRelevant({ agentFeeKes, contactRoles }: ListingCosts): boolean {
  return agentFeeKes !== null || contactRoles.includes('agent');
}

export function calculateMoveInCost(costs: ListingCosts): CostTotal {
  const { rentKes, monthlyChargesKes, depositKes, agentFeeKes } = costs;
  return sumCosts([rentKes, monthlyChargesKes, depositKes, isAgentFeeRelevant(costs) ? agentFeeKes : 0]);
}
