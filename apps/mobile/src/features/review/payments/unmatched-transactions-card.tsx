import { formatKes } from '@house-hunting/domain/money/kes';
import type { MpesaTransaction } from '@house-hunting/domain/payments/payment-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { joinParts } from '../../../components/join-parts';
import { Timeline, type TimelineStep } from '../../../components/timeline';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';

const getTransactionTitle = createEnumLookup<MpesaTransaction['type']>(
  {
    booking_fee: 'Booking fee',
    extra_payment: 'Extra payment',
    unmatched_payment: 'Payment received',
    other_payment: 'Not a booking fee',
    refund: 'Refund sent',
    reversal: 'Reversed by M-Pesa',
  },
  'Other transaction',
);

function toTimelineSteps(transaction: MpesaTransaction): TimelineStep[] {
  const { type, amountKes, receiptCode, occurredAt, accountNumber, note, isRefundDue } = transaction;
  const detailLines = [
    joinParts([formatKes(Math.abs(amountKes)), receiptCode]),
    formatDateTime(occurredAt),
    accountNumber && `Account typed: ${accountNumber}`,
    note && `“${note}”`,
  ];
  const step = {
    title: getTransactionTitle(type),
    detail: detailLines.filter(Boolean).join('\n'),
    state: 'done',
  } as const;
  return isRefundDue
    ? [step, { title: 'In Refunds to pay', detail: 'Refund it or assign it to a booking there.', state: 'current' }]
    : [step];
}

export function UnmatchedTransactionsCard({ transactions }: { transactions: MpesaTransaction[] }): ReactElement {
  return (
    <Card>
      <Text variant="heading">Not linked to a booking</Text>
      <Timeline steps={transactions.flatMap(toTimelineSteps)} />
    </Card>
  );
}
