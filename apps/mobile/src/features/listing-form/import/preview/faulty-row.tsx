import { MAX_IMPORT_CORRECTION_LENGTH } from '@house-hunting/domain/imports/import-limits';
import type { ImportFault, ImportRow } from '@house-hunting/domain/imports/import-preview-schemas';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../../api/use-action';
import { ActionSheet } from '../../../../components/actions/action-sheet';
import { Column, Row } from '../../../../ui/layout';
import { Notice } from '../../../../ui/notice';
import { TextField } from '../../../../ui/text-field';
import { TextLink } from '../../../../ui/text-link';
import { getFaultAdvice, getFaultCause, getFaultFieldLabel, isCorrectable } from './fault-messages';

export interface RowFault {
  rowNumber: number;
  fault: ImportFault;
}

interface FaultyRowProps {
  row: ImportRow;
  isDisabled: boolean;
  /** Undefined once the limit of corrections is reached. */
  onFix: ((rowFault: RowFault) => void) | undefined;
  onExclude(rowNumber: number): void;
}

export function FaultyRow({
  row: { rowNumber, faults = [] },
  isDisabled,
  onFix,
  onExclude,
}: FaultyRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {faults.map((fault, index) => (
        <Notice
          key={index}
          tone="error"
          icon={CircleAlertIcon}
          title={t('listingImport.rowCause', { rowNumber, cause: getFaultCause(fault) })}
          message={getFaultAdvice(fault)}
        >
          {!isDisabled && (
            <Row gap="xl" wrap>
              {onFix && isCorrectable(fault) && (
                <TextLink
                  label={t('listingImport.fix.open')}
                  variant="caption"
                  color="error"
                  onPress={() => onFix({ rowNumber, fault })}
                />
              )}
              <TextLink
                label={t('listingImport.fix.exclude')}
                variant="caption"
                color="error"
                onPress={() => onExclude(rowNumber)}
              />
            </Row>
          )}
        </Notice>
      ))}
    </Column>
  );
}

interface CorrectionSheetProps extends RowFault {
  /** Resolves with the cell's remaining fault. */
  onCorrect(value: string): Promise<ImportFault | undefined>;
  onClose(): void;
}

export function CorrectionSheet({ rowNumber, fault, onCorrect, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState('');
  const [remainingFault, setRemainingFault] = useState<ImportFault>();
  const correctAction = useAction(async () => {
    const nextFault = await onCorrect(value);
    if (nextFault) setRemainingFault(nextFault);
    else onClose();
  });
  return (
    <ActionSheet
      title={t('listingImport.fix.title', { rowNumber })}
      message={t('listingImport.fix.message')}
      actionLabel={t('listingImport.fix.open')}
      action={correctAction}
      onClose={onClose}
    >
      <TextField
        label={getFaultFieldLabel(fault)}
        hint={getFaultCause(fault)}
        error={remainingFault && (remainingFault.message ?? getFaultCause(remainingFault))}
        value={value}
        maxLength={MAX_IMPORT_CORRECTION_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setValue}
        onSubmitEditing={() => correctAction.runAction()}
      />
    </ActionSheet>
  );
}
