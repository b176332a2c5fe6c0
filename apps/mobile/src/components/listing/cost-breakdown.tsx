import {
  calculateMonthlyCost,
  calculateMoveInCost,
  isAgentFeeRelevant,
  type ListingCosts,
} from '@house-hunting/domain/listings/listing-costs';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Divider } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { formatCostTotal } from './listing-labels';

function formatOptionalAmount(amountKes: number | null): string {
  if (amountKes === null) return t('common.notStated');
  return amountKes === 0 ? t('listingParts.costs.none') : formatNumber(amountKes);
}

export function CostBreakdown({ costs }: { costs: ListingCosts & { depositNote: string } }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <DetailRow label={t('listingParts.fields.rentKes')} value={formatNumber(costs.rentKes)} />
      <DetailRow label={t('listingParts.costs.charges')} value={formatOptionalAmount(costs.monthlyChargesKes)} />
      <DetailRow label={t('listingParts.costs.monthly')} value={formatCostTotal(calculateMonthlyCost(costs))} isTotal />
      <Divider />
      <DetailRow label={t('listingParts.fields.depositKes')} value={formatOptionalAmount(costs.depositKes)} />
      {isAgentFeeRelevant(costs) && (
        <DetailRow label={t('listingParts.fields.agentFeeKes')} value={formatOptionalAmount(costs.agentFeeKes)} />
      )}
      <DetailRow label={t('listingParts.costs.moveIn')} value={formatCostTotal(calculateMoveInCost(costs))} isTotal />
      {costs.depositNote !== '' && <Caption>{costs.depositNote}</Caption>}
    </Card>
  );
}
