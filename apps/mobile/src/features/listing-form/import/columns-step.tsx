import { IMPORT_FIELDS, type ImportField } from '@house-hunting/domain/imports/import-fields';
import type { ImportOptions } from '@house-hunting/domain/imports/import-option-schemas';
import type { ImportColumn } from '@house-hunting/domain/imports/import-preview-schemas';
import { t } from 'i18next';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../api/use-action';
import { ActionButton } from '../../../components/actions/action-button';
import { ActionStatus } from '../../../components/actions/action-status';
import { useToastAction } from '../../../components/actions/use-toast-action';
import { joinParts } from '../../../components/join-parts';
import { ScreenFooter } from '../../../components/screen/screen';
import { ScreenBody } from '../../../components/screen/screen-body';
import { Badge } from '../../../ui/badge';
import { ChipGroup } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Column, Divider, Row, TextColumn } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Caption, Heading, Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { LoadedSheet } from './use-sheet-preview';

interface ColumnsStepProps {
  sheet: LoadedSheet;
  onAssign(assignments: NonNullable<ImportOptions['assignments']>): Promise<unknown>;
  onSelectWorksheet(worksheetIndex: number): Promise<unknown>;
}

const MIN_NAME_WIDTH = 120;

function getFieldLabel(field: ImportField | null): string {
  return field ? t([`importFields.${field}`, 'listingImport.columns.unknown']) : t('listingImport.columns.unused');
}

function getColumnName({ header, index }: ImportColumn): string {
  return header || t('listingImport.columns.unnamed', { number: index + 1 });
}

function ColumnRow({ column, onPress }: { column: ImportColumn; onPress(): void }): ReactElement {
  useTranslation();
  const colors = useColors();
  return (
    <Touchable onPress={onPress}>
      <Row gap="sm" style={styles.row}>
        <Row fill gap="sm" wrap>
          <TextColumn minWidth={MIN_NAME_WIDTH}>
            <Text weight="bold" numberOfLines={2}>
              {getColumnName(column)}
            </Text>
            <Caption numberOfLines={1}>{joinParts(column.sampleValues)}</Caption>
          </TextColumn>
          <View style={styles.badge}>
            <Badge label={getFieldLabel(column.field)} tone={column.field ? 'primary' : 'warning'} />
          </View>
        </Row>
        <ChevronRightIcon size={18} color={colors.textSecondary} />
      </Row>
      <Divider />
    </Touchable>
  );
}

export function ColumnsStep({ sheet, onAssign, onSelectWorksheet }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const { preview, options } = sheet;
  // The unmatched columns come first, and keep their position once they are assigned.
  const [columns, setColumns] = useState(() =>
    [...preview.columns].sort((first, second) => Number(first.field !== null) - Number(second.field !== null)),
  );
  const [openColumn, setOpenColumn] = useState<ImportColumn>();
  const worksheetAction = useToastAction(onSelectWorksheet);

  const assignAction = useAction(() => {
    const isListerChoice = ({ index, field }: ImportColumn): boolean =>
      field === null ||
      preview.columns.some((column) => column.index === index && column.field !== field) ||
      (options.assignments ?? []).some(({ columnIndex }) => columnIndex === index);
    return onAssign(columns.filter(isListerChoice).map(({ index, field }) => ({ columnIndex: index, field })));
  });

  /** A field has one column, so its previous column becomes unused. */
  function assignField(columnIndex: number, field: ImportField | null): void {
    setColumns(
      columns.map((column) => {
        if (column.index === columnIndex) return { ...column, field };
        return column.field === field ? { ...column, field: null } : column;
      }),
    );
    setOpenColumn(undefined);
  }

  const missingFields = preview.missingFields.filter((name) => !columns.some(({ field }) => field === name));
  return (
    <>
      <ScreenBody>
        <Column gap="xs">
          <Heading variant="title">{t('listingImport.columns.title')}</Heading>
          <Text color="textSecondary">{t('listingImport.columns.message')}</Text>
        </Column>
        {preview.worksheetNames.length > 1 && (
          <Field label={t('listingImport.columns.worksheet')}>
            <ChipGroup
              choices={preview.worksheetNames.map((label, value) => ({ label, value }))}
              selectedValue={preview.worksheetIndex}
              onSelect={worksheetAction.runAction}
            />
          </Field>
        )}
        {missingFields.length > 0 && (
          <Notice
            tone="warning"
            icon={CircleAlertIcon}
            title={t('listingImport.columns.missing')}
            message={missingFields.map((name) => t(`listingImport.columns.required.${name}`)).join('\n')}
          />
        )}
        <View>
          {columns.map((column) => (
            <ColumnRow key={column.index} column={column} onPress={() => setOpenColumn(column)} />
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <ActionStatus error={assignAction.error} />
        <ActionButton label={t('listingBatch.resume')} action={assignAction} isDisabled={worksheetAction.isRunning} />
      </ScreenFooter>
      {openColumn && (
        <Sheet
          title={t('listingImport.columns.question', { name: getColumnName(openColumn) })}
          onClose={() => setOpenColumn(undefined)}
        >
          <Caption numberOfLines={2}>{joinParts(openColumn.sampleValues)}</Caption>
          <ChipGroup
            choices={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: getFieldLabel(value) }))}
            selectedValue={openColumn.field}
            onSelect={(field) => assignField(openColumn.index, field)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md }, badge: { maxWidth: '100%' } });
