import { formatKes } from '@house-hunting/domain/money/kes';
import { recordRefundPayoutSchema, type RefundPayout } from '@house-hunting/domain/payments/payment-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import type { ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { CopyableRow } from '../../../components/copyable-row';
import { useSchemaForm } from '../../../components/forms/use-schema-form';
import { Card } from '../../../ui/card';
import { TextField } from '../../../ui/text-field';
import { useApplyDecision } from '../review-queries';

export interface PayoutSheetProps {
  payout: RefundPayout;
  onClose(): void;
}

const SEND_MESSAGE = 'Send this amount by M-Pesa, then enter the code of that transaction.';
const REVERSE_MESSAGE =
  'Anyone may have made this payment, so do not send it to a number. Reverse its receipt in the M-Pesa portal, then enter the code of the reversal.';

/** `payout` must be the response to this verifier's claim, so that nobody else has the same instruction. */
export function PayRefundSheet({ payout, onClose }: PayoutSheetProps): ReactElement {
  const { id, phone, receiptCode, amountKes } = payout;
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const form = useSchemaForm(recordRefundPayoutSchema, { payoutCode: '' }, ({ payoutCode }) =>
    applyDecision(apiClient.recordRefundPayout(id, payoutCode), 'Refund recorded').then(onClose),
  );
  const phoneText = phone && formatPhone(phone);
  return (
    <ActionSheet
      title={phone ? 'Send refund' : 'Reverse payment'}
      message={phone ? SEND_MESSAGE : REVERSE_MESSAGE}
      actionLabel="Record refund"
      action={form.submitAction}
      onClose={onClose}
    >
      <Card isFilled>
        {phoneText ? (
          <CopyableRow label="Number" value={phoneText} copiedText={phoneText.replace(/\s/g, '')} />
        ) : (
          receiptCode && <CopyableRow label="Receipt" value={receiptCode} />
        )}
        <CopyableRow label="Amount" value={formatKes(amountKes)} copiedText={String(amountKes)} />
      </Card>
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
