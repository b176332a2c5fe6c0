import InfoIcon from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../ui/card';
import { Chip } from '../../../../ui/chip';
import { Row } from '../../../../ui/layout';
import { Notice } from '../../../../ui/notice';
import { Text } from '../../../../ui/text';
import { TextLink } from '../../../../ui/text-link';
import { BuildingHeader, BuildingList, toBuildingItems, type BuildingListItem } from '../building-list';
import { CountTiles } from '../count-tiles';
import type { ImportPlan, PlannedRow } from '../import-plan';
import { PlannedRowView } from './planned-row-view';

/** The others would push every building off the screen. The "To fix" tile shows them all. */
const MAX_UNFILTERED_FAULT_COUNT = 2;

type Filter = 'new' | 'updated' | 'faulty' | 'unchanged' | 'missing';

interface PreviewListProps {
  plan: ImportPlan;
  /** Go after the filter chips. */
  chips: ReactNode;
  renderFaultyRow(plannedRow: PlannedRow): ReactElement;
}

function toUnitItems(rows: PlannedRow[]): BuildingListItem[] {
  return toBuildingItems(rows, {
    getBuildingKey: ({ building }) => building.key,
    getUnitKey: ({ row }) => String(row.rowNumber),
    renderHeader: ({ building }, { length }) => (
      <BuildingHeader name={building.name} areaName={building.areaName} unitCount={length} />
    ),
    renderUnit: (plannedRow) => <PlannedRowView plannedRow={plannedRow} />,
  });
}

export function PreviewList({ plan, chips, renderFaultyRow }: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedFilter, setFilter] = useState<Filter>();
  const listRows = (...statuses: PlannedRow['status'][]): PlannedRow[] =>
    plan.rows.filter(({ status }) => statuses.includes(status));
  const rowsByFilter = {
    new: listRows('new'),
    updated: listRows('updated'),
    faulty: listRows('faulty'),
    unchanged: listRows('unchanged', 'not_vacant'),
    missing: plan.missingItems,
  };
  // Fixing the last faulty row empties its filter.
  const filter = selectedFilter && rowsByFilter[selectedFilter].length > 0 ? selectedFilter : undefined;

  function toFaultItems(rows: PlannedRow[]): BuildingListItem[] {
    return rows.map((row) => ({ key: String(row.row.rowNumber), type: 'plain', render: () => renderFaultyRow(row) }));
  }

  function listItems(): BuildingListItem[] {
    if (filter === 'faulty') return toFaultItems(rowsByFilter.faulty);
    if (filter === 'missing')
      return plan.missingItems.map(({ id, title }) => ({
        key: id,
        type: 'plain',
        render: () => (
          <Card>
            <Text weight="bold">{title}</Text>
          </Card>
        ),
      }));
    if (filter) return toUnitItems(rowsByFilter[filter]);
    return [
      ...toFaultItems(rowsByFilter.faulty.slice(0, MAX_UNFILTERED_FAULT_COUNT)),
      ...toUnitItems([...listRows('new', 'updated'), ...rowsByFilter.unchanged]),
    ];
  }

  const header = (
    <>
      <CountTiles
        tiles={(['new', 'updated', 'faulty'] as const).map((value) => ({
          value,
          label: t(`listingImport.tiles.${value}`),
          count: rowsByFilter[value].length,
        }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <Row gap="sm" wrap>
        {rowsByFilter.unchanged.length > 0 && (
          <Chip
            label={t('listingImport.preview.unchangedCount', { count: rowsByFilter.unchanged.length })}
            isSelected={filter === 'unchanged'}
            onPress={() => setFilter(filter === 'unchanged' ? undefined : 'unchanged')}
          />
        )}
        {chips}
      </Row>
      {plan.missingItems.length > 0 && (!filter || filter === 'missing') && (
        <Notice
          tone="neutral"
          icon={InfoIcon}
          title={t('listingImport.preview.missingTitle', { count: plan.missingItems.length })}
          message={t('listingImport.preview.missingMessage')}
        >
          <TextLink
            label={filter ? t('listingImport.preview.showSheet') : t('listingImport.preview.showMissing')}
            variant="caption"
            onPress={() => setFilter(filter ? undefined : 'missing')}
          />
        </Notice>
      )}
      {plan.rows.length === 0 && !filter && (
        <Notice
          tone="warning"
          icon={InfoIcon}
          title={t('listingImport.preview.emptyTitle')}
          message={t('listingImport.preview.emptyMessage')}
        />
      )}
    </>
  );
  return <BuildingList items={listItems()} header={header} />;
}
