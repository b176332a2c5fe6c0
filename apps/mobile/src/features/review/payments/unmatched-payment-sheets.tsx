import { formatKes } from '@house-hunting/domain/money/kes';
import {
  assignPaymentSchema,
  dismissPaymentSchema,
  type PaymentAssignment,
} from '@house-hunting/domain/payments/payment-schemas';
import type { ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { useReloadQueries } from '../../../api/use-api-query';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { useSuccessToast } from '../../../components/actions/use-toast-action';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { useSchemaForm } from '../../../components/forms/use-schema-form';
import { TextField } from '../../../ui/text-field';
import { useApplyDecision } from '../review-queries';
import type { PayoutSheetProps } from './pay-refund-sheet';

const getAssignmentMessage = createEnumLookup<PaymentAssignment['outcome']>(
  {
    locked: 'Assigned. The home is now reserved.',
    disputed: 'Assigned. It could not reserve the home, so it is now in Disputes.',
    receipt_added: 'Assigned. The booking now has its receipt.',
    extra_payment: 'Assigned. The booking was already paid, so this is still to refund.',
  },
  'Assigned',
);

export function AssignPaymentSheet({ payout, onClose }: PayoutSheetProps): ReactElement {
  const apiClient = useApiClient();
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  const form = useSchemaForm(assignPaymentSchema, { bookingId: '' }, async ({ bookingId }) => {
    const { outcome } = await apiClient
      .assignUnmatchedPayment(payout.id, bookingId)
      .finally(() => reloadQueries('refundPayouts', 'disputes'));
    showSuccess(getAssignmentMessage(outcome));
    onClose();
  });
  return (
    <ActionSheet
      title="Assign to a booking"
      message={`First check that the seeker's M-Pesa message shows ${payout.receiptCode}. The ${formatKes(payout.amountKes)} reserves the home if it is the right fee, the home is still free and the booking is under an hour old. Otherwise it becomes the seeker's refund.`}
      actionLabel="Assign payment"
      action={form.submitAction}
      onClose={onClose}
    >
      <TextField
        label="Booking number"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...form.getTextProps('bookingId')}
      />
    </ActionSheet>
  );
}

export function DismissPaymentSheet({ payout, onClose }: PayoutSheetProps): ReactElement {
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const form = useSchemaForm(dismissPaymentSchema, { note: '' }, ({ note }) =>
    applyDecision(apiClient.dismissUnmatchedPayment(payout.id, note), 'Recorded as other income').then(onClose),
  );
  return (
    <ActionSheet
      title="Not a booking fee"
      message={`The ${formatKes(payout.amountKes)} of receipt ${payout.receiptCode} stays in the ledger as other income and is not refunded. You can't undo this.`}
      actionLabel="Keep payment"
      action={form.submitAction}
      onClose={onClose}
    >
      <TextField label="What was it for?" multiline {...form.getTextProps('note')} />
    </ActionSheet>
  );
}
