import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { ColumnsStep } from './columns-step';
import { FileStep } from './file-step';
import { PreviewStep } from './preview/preview-step';
import { needsAssignments, useSheetPreview } from './use-sheet-preview';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { sheet, readFile, changeOptions, assignColumns, clearSheet } = useSheetPreview();
  const [isEditingColumns, setIsEditingColumns] = useState(false);

  function renderStep(): ReactElement {
    if (!sheet) return <FileStep onPick={readFile} />;
    if (!isEditingColumns && !needsAssignments(sheet))
      return (
        <PreviewStep
          sheet={sheet}
          onChangeOptions={changeOptions}
          onEditColumns={() => setIsEditingColumns(true)}
          onChangeFile={clearSheet}
        />
      );
    return (
      <ColumnsStep
        key={sheet.preview.worksheetIndex}
        sheet={sheet}
        onAssign={(assignments) => assignColumns(assignments).then(() => setIsEditingColumns(false))}
        onSelectWorksheet={(worksheetIndex) =>
          changeOptions({ worksheetIndex, assignments: [], corrections: [], excludedRowNumbers: [] })
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={sheet?.fileName ?? t('listingImport.title')} isClose />
      {renderStep()}
    </Screen>
  );
}
