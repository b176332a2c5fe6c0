import {
  openDisputeSchema,
  SEEKER_DISPUTE_REASONS,
  type OpenDisputeInput,
} from '@house-hunting/domain/disputes/dispute-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { getDisputeReasonLabel } from '../../components/booking/booking-labels';
import { ReasonFields } from '../../components/forms/reason-fields';
import { useSchemaForm } from '../../components/forms/use-schema-form';

interface ReportProblemSheetProps {
  bookingId: string;
  initialReason: OpenDisputeInput['reason'] | undefined;
  onClose(): void;
}

export function ReportProblemSheet({ bookingId, initialReason, onClose }: ReportProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('booking', 'bookings');
  const choices = SEEKER_DISPUTE_REASONS.map((value) => ({ value, label: getDisputeReasonLabel(value) }));
  const form = useSchemaForm(openDisputeSchema, { reason: initialReason ?? '', note: '' }, async (input) => {
    await applyChange(apiClient.openDispute(bookingId, input), (t) => t('bookings.report.sent'));
    onClose();
  });
  return (
    <ActionSheet
      title={t('bookings.report.title')}
      message={t('bookings.report.message')}
      actionLabel={t('bookings.report.send')}
      action={form.submitAction}
      onClose={onClose}
    >
      <ReasonFields form={form} choices={choices} />
    </ActionSheet>
  );
}
