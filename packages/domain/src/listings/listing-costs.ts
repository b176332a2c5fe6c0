export interface ListingCosts {
  rentKes: number;
  monthlyChargesKes: number | null;
  depositKes: number | null;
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

export function calculateMoveInCost({ rentKes, monthlyChargesKes, depositKes }: ListingCosts): CostTotal {
  return sumCosts([rentKes, monthlyChargesKes, depositKes]);
}
