import { formatKes } from '@house-hunting/domain/money/kes';
import { recordRefundPayoutSchema, type RefundPayout } from '@house-hunting/domain/payments/payment-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

/** `payout` must be the response to this verifier's claim, so that nobody else has the same instruction. */
export function PayRefundSheet({ payout, onClose }: PayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, phone, receiptCode, amountKes } = payout;
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const form = useSchemaForm(recordRefundPayoutSchema, { payoutCode: '' }, ({ payoutCode }) =>
    applyDecision(apiClient.recordRefundPayout(id, payoutCode), (t) => t('refunds.pay.recorded')).then(onClose),
  );
  const phoneText = phone && formatPhone(phone);
  return (
    <ActionSheet
      title={phone ? t('refunds.pay.sendTitle') : t('refunds.pay.reverseTitle')}
      message={phone ? t('refunds.pay.sendMessage') : t('refunds.pay.reverseMessage')}
      actionLabel={t('refunds.pay.record')}
      action={form.submitAction}
      onClose={onClose}
    >
      <Card isFilled>
        {phoneText ? (
          <CopyableRow label={t('refunds.pay.number')} value={phoneText} copiedText={phoneText.replace(/\s/g, '')} />
        ) : (
          receiptCode && <CopyableRow label={t('refunds.receipt')} value={receiptCode} />
        )}
        <CopyableRow label={t('refunds.pay.amount')} value={formatKes(amountKes)} copiedText={String(amountKes)} />
      </Card>
      <TextField
        label={t('refunds.pay.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...form.getTextProps('payoutCode')}
      />
    </ActionSheet>
  );
}
