import { MAX_IMPORT_CORRECTION_COUNT, MAX_IMPORT_ROW_COUNT } from '@house-hunting/domain/imports/import-limits';
import type { ImportOptions } from '@house-hunting/domain/imports/import-option-schemas';
import type { ImportFault } from '@house-hunting/domain/imports/import-preview-schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../../api/api-context';
import { isImportedDraft } from '../../../../api/storage/listing-drafts';
import { useSignedInState } from '../../../../api/viewer-context';
import { ActionStatus } from '../../../../components/actions/action-status';
import { BatchProgressBar } from '../../../../components/actions/batch-progress-bar';
import { useToastAction } from '../../../../components/actions/use-toast-action';
import { ScreenFooter } from '../../../../components/screen/screen';
import { useDevice } from '../../../../device/device-context';
import { Button } from '../../../../ui/button';
import { Chip } from '../../../../ui/chip';
import { Caption } from '../../../../ui/text';
import { planImport } from '../import-plan';
import type { LoadedSheet } from '../use-sheet-preview';
import { CorrectionSheet, FaultyRow, type RowFault } from './faulty-row';
import { ImportSummary } from './import-summary';
import { needsReview } from './planned-row-view';
import { PreviewList } from './preview-list';
import { useImportSaver } from './use-import-saver';

interface PreviewStepProps {
  sheet: LoadedSheet;
  onChangeOptions(changes: ImportOptions): Promise<LoadedSheet>;
  onEditColumns(): void;
  onChangeFile(): void;
}

export function PreviewStep({ sheet, onChangeOptions, onEditColumns, onChangeFile }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { createUuid } = useDevice();
  const isOffline = useIsOffline();
  const { draftStore } = useSignedInState().storage;
  const { corrections = [], excludedRowNumbers = [] } = sheet.options;
  const [openFault, setOpenFault] = useState<RowFault>();

  // It does not follow the store, so that saving the drafts leaves the preview as it was.
  const { plan, earlierDraftCount } = useMemo(() => {
    const drafts = draftStore.getState().drafts.filter(isImportedDraft);
    return { plan: planImport(sheet.preview, drafts, createUuid), earlierDraftCount: drafts.length };
  }, [sheet.preview, draftStore, createUuid]);
  const { saveAction, hasStarted, isSaved, isWaiting, results } = useImportSaver(plan);
  const excludeAction = useToastAction((rowNumber: number) =>
    onChangeOptions({ excludedRowNumbers: [...excludedRowNumbers, rowNumber] }),
  );

  async function correctCell(
    { rowNumber, fault: { field } }: RowFault,
    value: string,
  ): Promise<ImportFault | undefined> {
    if (!field) return undefined;
    const otherCorrections = corrections.filter((cell) => cell.rowNumber !== rowNumber || cell.field !== field);
    const { preview } = await onChangeOptions({ corrections: [...otherCorrections, { rowNumber, field, value }] });
    return preview.rows.find((row) => row.rowNumber === rowNumber)?.faults?.find((fault) => fault.field === field);
  }

  if (isSaved) return <ImportSummary plan={plan} results={results} excludedCount={excludedRowNumbers.length} />;

  const updateCount = plan.rows.filter(({ row }) => row.update).length;
  const saveCount = plan.rows.filter(({ row, draft }) => row.update ?? draft).length;
  const reviewCount = plan.rows.filter(needsReview).length;
  const newCount = plan.rows.filter(({ status }) => status === 'new').length;
  const hasTooManyDrafts = earlierDraftCount - plan.obsoleteDrafts.length + newCount > MAX_IMPORT_ROW_COUNT;
  const isBlockedOffline = isOffline && updateCount > 0;
  const canFix = corrections.length < MAX_IMPORT_CORRECTION_COUNT;

  return (
    <>
      <PreviewList
        plan={plan}
        chips={!saveAction.isRunning && <Chip label={t('listingImport.preview.columns')} onPress={onEditColumns} />}
        renderFaultyRow={({ row }) => (
          <FaultyRow
            row={row}
            isDisabled={saveAction.isRunning}
            onFix={canFix ? setOpenFault : undefined}
            onExclude={excludeAction.runAction}
          />
        )}
      />
      <ScreenFooter>
        {hasStarted && updateCount > 0 ? (
          <BatchProgressBar
            doneCount={saveCount - updateCount + results.length}
            totalCount={saveCount}
            isWaiting={isWaiting}
          />
        ) : (
          updateCount > 0 && (
            <Caption>
              {reviewCount > 0
                ? t('listingImport.preview.confirmsAndReviews', { count: reviewCount })
                : t('listingImport.preview.confirms')}
            </Caption>
          )
        )}
        {hasTooManyDrafts && <Caption color="error">{t('listingImport.preview.tooManyDrafts')}</Caption>}
        {(isBlockedOffline || Boolean(saveAction.error)) && <ActionStatus error={saveAction.error} />}
        {saveCount > 0 ? (
          <Button
            label={saveAction.error ? t('listingBatch.resume') : t('listingImport.preview.save', { count: saveCount })}
            onPress={saveAction.runAction}
            isBusy={saveAction.isRunning}
            isDisabled={isBlockedOffline || hasTooManyDrafts || excludeAction.isRunning}
          />
        ) : (
          <Button label={t('listingImport.file.pickAnother')} onPress={onChangeFile} />
        )}
      </ScreenFooter>
      {openFault && (
        <CorrectionSheet
          {...openFault}
          onCorrect={(value) => correctCell(openFault, value)}
          onClose={() => setOpenFault(undefined)}
        />
      )}
    </>
  );
}
