import { formatKes } from '@house-hunting/domain/money/kes';
import { recordRefundPayoutSchema, type RefundPayout } from '@house-hunting/domain/payments/payment-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import { useState, type ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { usePagedQuery } from '../../../api/use-paged-query';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { useSchemaForm } from '../../../components/forms/use-schema-form';
import { joinParts } from '../../../components/join-parts';
import { QueryList } from '../../../components/queries/query-list';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useApplyDecision } from '../review-queries';

function formatTransfer({ amountKes, phone }: RefundPayout): string {
  return `${formatKes(amountKes)} to ${phone ? formatPhone(phone) : 'the payer of the receipt'}`;
}

function RecordPayoutSheet({ payout, onClose }: { payout: RefundPayout; onClose(): void }): ReactElement {
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const form = useSchemaForm(recordRefundPayoutSchema, { payoutCode: '' }, ({ payoutCode }) =>
    applyDecision(apiClient.recordRefundPayout(payout.id, payoutCode), 'Refund recorded').then(onClose),
  );
  return (
    <ActionSheet
      title="Record refund"
      message={`Send ${formatTransfer(payout)} by M-Pesa, then enter the code of that transaction.`}
      actionLabel="Record refund"
      action={form.submitAction}
      onClose={onClose}
    >
      <TextField
        label="M-Pesa code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...form.getTextProps('payoutCode')}
      />
    </ActionSheet>
  );
}

export function RefundPayoutList(): ReactElement {
  const query = usePagedQuery(['refundPayouts'], (apiClient, cursor) => apiClient.listRefundPayouts(cursor));
  const [payoutToRecord, setPayoutToRecord] = useState<RefundPayout>();

  return (
    <>
      <QueryList
        query={query}
        items={query.data?.flatMap((page) => page.refundPayouts)}
        getKey={(payout) => payout.id}
        renderItem={(payout) => (
          <Card>
            <Column gap="xs">
              <Text variant="heading" selectable>
                {formatTransfer(payout)}
              </Text>
              <Caption selectable>
                {joinParts([`Booking ${payout.bookingId}`, payout.receiptCode && `Receipt\u00a0${payout.receiptCode}`])}
              </Caption>
              <Caption>
                {joinParts([`Due since ${formatDateTime(payout.createdAt)}`, payout.isExtraPayment && 'Paid twice'])}
              </Caption>
            </Column>
            <Button label="Enter M-Pesa code" variant="secondary" isSmall onPress={() => setPayoutToRecord(payout)} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={BanknoteIcon}
            title="No refunds to pay."
            message="An approved refund stays here until you record its M-Pesa code."
          />
        }
      />
      {payoutToRecord && <RecordPayoutSheet payout={payoutToRecord} onClose={() => setPayoutToRecord(undefined)} />}
    </>
  );
}
