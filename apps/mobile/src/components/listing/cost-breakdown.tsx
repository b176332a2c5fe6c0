import {
  calculateMonthlyCost,
  calculateMoveInCost,
  type ListingCosts,
} from '@house-hunting/domain/listings/listing-costs';
import { formatNumber } from '@house-hunting/domain/money/kes';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Divider } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { formatCostTotal, NOT_STATED } from './listing-labels';

function formatOptionalAmount(amountKes: number | null): string {
  if (amountKes === null) return NOT_STATED;
  return amountKes === 0 ? 'None' : formatNumber(amountKes);
}

export function CostBreakdown({ costs }: { costs: ListingCosts & { depositNote: string } }): ReactElement {
  return (
    <Card gap="sm">
      <DetailRow label="Rent" value={formatNumber(costs.rentKes)} />
      <DetailRow label="Water, garbage, service" value={formatOptionalAmount(costs.monthlyChargesKes)} />
      <DetailRow label="Every month" value={formatCostTotal(calculateMonthlyCost(costs))} isTotal />
      <Divider />
      <DetailRow label="Deposits" value={formatOptionalAmount(costs.depositKes)} />
      <DetailRow label="To move in" value={formatCostTotal(calculateMoveInCost(costs))} isTotal />
      {costs.depositNote !== '' && <Caption>{costs.depositNote}</Caption>}
    </Card>
  );
}
