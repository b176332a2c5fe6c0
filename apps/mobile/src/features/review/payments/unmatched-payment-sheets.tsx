import { formatKes } from '@house-hunting/domain/money/kes';
import { assignPaymentSchema, dismissPaymentSchema } from '@house-hunting/domain/payments/payment-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../api/api-context';
import { useReloadQueries } from '../../../api/use-api-query';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { useSuccessToast } from '../../../components/actions/use-toast-action';
import { useSchemaForm } from '../../../components/forms/use-schema-form';
import { TextField } from '../../../ui/text-field';
import { useApplyDecision } from '../review-queries';
import type { PayoutSheetProps } from './pay-refund-sheet';

export function AssignPaymentSheet({ payout, onClose }: PayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  const form = useSchemaForm(assignPaymentSchema, { bookingId: '' }, async ({ bookingId }) => {
    const { outcome } = await apiClient
      .assignUnmatchedPayment(payout.id, { bookingId, receiptCode: payout.receiptCode })
      .finally(() => reloadQueries('refundPayouts', 'disputes'));
    showSuccess((t) => t([`refunds.assign.outcomes.${outcome}`, 'refunds.assign.outcomes.other']));
    onClose();
  });
  return (
    <ActionSheet
      title={t('refunds.assign.title')}
      message={t('refunds.assign.message', { receipt: payout.receiptCode ?? '', amount: formatKes(payout.amountKes) })}
      actionLabel={t('refunds.assign.submit')}
      action={form.submitAction}
      onClose={onClose}
    >
      <TextField
        label={t('refunds.assign.bookingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...form.getTextProps('bookingId')}
      />
    </ActionSheet>
  );
}

export function DismissPaymentSheet({ payout, onClose }: PayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const form = useSchemaForm(dismissPaymentSchema, { note: '' }, async ({ note }) => {
    const request = apiClient.dismissUnmatchedPayment(payout.id, { note, receiptCode: payout.receiptCode });
    await applyDecision(request, (t) => t('refunds.dismiss.recorded'));
    onClose();
  });
  return (
    <ActionSheet
      title={t('refunds.dismiss.title')}
      message={t('refunds.dismiss.message', { receipt: payout.receiptCode ?? '', amount: formatKes(payout.amountKes) })}
      actionLabel={t('refunds.dismiss.submit')}
      action={form.submitAction}
      onClose={onClose}
    >
      <TextField label={t('refunds.dismiss.note')} multiline {...form.getTextProps('note')} />
    </ActionSheet>
  );
}
