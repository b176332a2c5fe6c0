import { formatSubscriberNumber } from '@house-hunting/domain/phones/phone-number';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../../api/api-context';
import { useCurrentUser } from '../../../../api/shared-queries';
import { findDraft, saveDrafts, type ImportedDraft } from '../../../../api/storage/listing-drafts';
import { useAction } from '../../../../api/use-action';
import { useReloadQueries } from '../../../../api/use-api-query';
import { useSignedInState } from '../../../../api/viewer-context';
import { ActionSheet } from '../../../../components/actions/action-sheet';
import { BatchFailureSheet } from '../../../../components/actions/batch-failure-sheet';
import { BatchProgressBar } from '../../../../components/actions/batch-progress-bar';
import { useBatch } from '../../../../components/actions/use-batch';
import { useSuccessToast } from '../../../../components/actions/use-toast-action';
import { joinParts } from '../../../../components/join-parts';
import { useDevice } from '../../../../device/device-context';
import { Field } from '../../../../ui/field';
import { SelectionRow } from '../../../../ui/selection-controls';
import { submitDraft } from './submit-draft';

/** Closing it stops after the current draft. */
export function SubmitSheet({ readyDrafts, onClose }: { readyDrafts: ImportedDraft[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const device = useDevice();
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  const ownPhone = formatSubscriberNumber(useCurrentUser().phone);
  const { draftStore } = useSignedInState().storage;
  const { progress, runBatch } = useBatch<ImportedDraft>();
  const [drafts] = useState(readyDrafts);
  const [consent, setConsent] = useState<'unasked' | 'missing' | 'given'>('unasked');

  const count = drafts.length;
  const doneCount = count - readyDrafts.length;
  const needsConsent = readyDrafts.some(
    ({ values }) => !values.hasContactConsent && values.contacts.some(({ phone }) => phone !== ownPhone),
  );

  const submitAction = useAction(async () => {
    if (needsConsent && consent !== 'given') return setConsent('missing');
    const remainingDrafts = drafts.flatMap(({ listingId }) => findDraft(draftStore, listingId) ?? []);
    await saveDrafts(
      draftStore,
      remainingDrafts.map((draft) => ({ ...draft, values: { ...draft.values, hasContactConsent: true } })),
    );

    const context = { apiClient, devicePhotos: device.photos, draftStore };
    const result = await runBatch(readyDrafts, ({ listingId }) => submitDraft(context, listingId));
    void reloadQueries('ownListings');
    if (result?.error) throw result.error;
    if (result?.status !== 'finished' || result.failures.length > 0) return undefined;
    showSuccess((t) => t('listingImport.submit.done', { count }));
    return onClose();
  });

  if (progress?.status === 'finished' && progress.failures.length > 0)
    return (
      <BatchFailureSheet
        doneCount={doneCount}
        totalCount={count}
        message={t('listingImport.submit.failed', { count: progress.failures.length })}
        failures={progress.failures.map(({ item, error }) => ({
          title: joinParts([item.importedRow.buildingName, item.values.title]),
          error,
        }))}
        onClose={onClose}
      />
    );

  return (
    <ActionSheet
      title={t('listingImport.submit.title', { count })}
      message={progress ? t('listingImport.submit.safeToStop') : t('listingImport.submit.message')}
      actionLabel={progress ? t('listingBatch.resume') : t('listingForm.submit')}
      action={submitAction}
      onClose={onClose}
    >
      {needsConsent && (
        <Field error={consent === 'missing' ? t('listingImport.submit.consentRequired') : undefined}>
          <SelectionRow
            role="checkbox"
            label={t('listingImport.submit.consent')}
            isChecked={consent === 'given'}
            onPress={() => setConsent(consent === 'given' ? 'unasked' : 'given')}
          />
        </Field>
      )}
      {progress && (
        <BatchProgressBar doneCount={doneCount} totalCount={count} isWaiting={progress.status === 'waiting'} />
      )}
    </ActionSheet>
  );
}
