import { LISTING_REPORT_REASONS, reportListingSchema } from '@house-hunting/domain/reviews/moderation-schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useReloadQueries } from '../../api/use-api-query';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useSuccessToast } from '../../components/actions/use-toast-action';
import { ReasonFields } from '../../components/forms/reason-fields';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { getListingReportReasonLabel } from '../../components/listing/listing-labels';
import { useAppNavigation } from '../../components/routes';
import { SelectionRow } from '../../ui/selection-controls';

export function ReportListingSheet({ listingId, onClose }: { listingId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const navigation = useAppNavigation();
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  const [shouldBlockOwner, setShouldBlockOwner] = useState(false);
  const choices = LISTING_REPORT_REASONS.map((value) => ({ value, label: getListingReportReasonLabel(value) }));

  const form = useSchemaForm(reportListingSchema, { reason: '', note: '' }, async (input) => {
    await apiClient.reportListing(listingId, input);
    if (shouldBlockOwner) {
      await apiClient.blockListingOwner(listingId);
      reloadQueries('savedListings');
    }
    onClose();
    showSuccess((t) => t('listingDetail.report.sent'));
    if (shouldBlockOwner) navigation.goBack();
  });

  return (
    <ActionSheet
      title={t('listingDetail.report.title')}
      actionLabel={t('listingDetail.report.send')}
      action={form.submitAction}
      onClose={onClose}
    >
      <ReasonFields form={form} choices={choices} />
      <SelectionRow
        role="checkbox"
        label={t('listingDetail.report.hideLister')}
        isChecked={shouldBlockOwner}
        onPress={() => setShouldBlockOwner(!shouldBlockOwner)}
      />
    </ActionSheet>
  );
}
