import { formatKes } from '@house-hunting/domain/money/kes';
import type { MpesaTransaction } from '@house-hunting/domain/payments/payment-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../components/join-parts';
import { Timeline, type TimelineStep } from '../../../components/timeline';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';

function toTimelineSteps(transaction: MpesaTransaction): TimelineStep[] {
  const { type, amountKes, receiptCode, occurredAt, accountNumber, note, isRefundDue } = transaction;
  const detailLines = [
    joinParts([formatKes(Math.abs(amountKes)), receiptCode]),
    formatDateTime(occurredAt),
    accountNumber && t('refunds.transactions.accountTyped', { accountNumber }),
    note && `“${note}”`,
  ];
  const step = {
    title: t([`refunds.transactions.${type}`, 'refunds.transactions.other']),
    detail: detailLines.filter(Boolean).join('\n'),
    state: 'done',
  } as const;
  return isRefundDue
    ? [
        step,
        {
          title: t('refunds.transactions.refundDue'),
          detail: t('refunds.transactions.refundDueDetail'),
          state: 'current',
        },
      ]
    : [step];
}

export function UnmatchedTransactionsCard({ transactions }: { transactions: MpesaTransaction[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading">{t('refunds.transactions.title')}</Text>
      <Timeline steps={transactions.flatMap(toTimelineSteps)} />
    </Card>
  );
}
