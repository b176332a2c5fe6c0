import type { ImportUpdateResult } from '@house-hunting/domain/imports/import-update-schemas';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../components/routes';
import { ScreenFooter } from '../../../../components/screen/screen';
import { Button } from '../../../../ui/button';
import { Card } from '../../../../ui/card';
import { DetailRow } from '../../../../ui/detail-row';
import { EmptyState } from '../../../../ui/empty-state';
import { Notice } from '../../../../ui/notice';
import { useAnnouncement } from '../../../../ui/use-announcement';
import { BuildingList, type BuildingListItem } from '../building-list';
import type { ImportPlan, PlannedRow } from '../import-plan';
import { needsReview } from './planned-row-view';

interface ImportSummaryProps {
  plan: ImportPlan;
  results: ImportUpdateResult[];
  /** The rows that the lister left out, which `plan` lacks. */
  excludedCount: number;
}

export function ImportSummary({ plan, results, excludedCount }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resultsById = new Map(results.map((result) => [result.listingId, result]));
  const findResult = ({ row }: PlannedRow): ImportUpdateResult | undefined =>
    row.update && resultsById.get(row.update.listingId);
  const savedRows = plan.rows.filter((row) => row.draft ?? findResult(row)?.outcome === 'applied');

  const totals = [
    { name: 'refused', count: results.filter(({ outcome }) => outcome !== 'applied').length },
    { name: 'new', count: savedRows.filter(({ status }) => status === 'new').length },
    { name: 'updated', count: savedRows.filter(({ status }) => status === 'updated').length },
    { name: 'inReview', count: savedRows.filter((row) => needsReview(row) && findResult(row)?.isInReview).length },
    { name: 'confirmed', count: savedRows.filter(({ status, draft }) => status === 'unchanged' && !draft).length },
    { name: 'faulty', count: plan.rows.filter(({ status }) => status === 'faulty').length + excludedCount },
    { name: 'missing', count: plan.missingItems.length },
  ] as const;
  const shownTotals = totals.filter(({ count }) => count > 0);

  const failureItems = plan.rows.flatMap((plannedRow): BuildingListItem[] => {
    const outcome = findResult(plannedRow)?.outcome;
    if (outcome === undefined || outcome === 'applied') return [];
    const { rowNumber, listing } = plannedRow.row;
    const title = t('listingImport.rowCause', { rowNumber, cause: listing?.title ?? '' });
    const message = t([`listingImport.outcomes.${outcome}`, 'listingImport.outcomes.listing_changed']);
    const render = (): ReactElement => <Notice tone="error" icon={CircleAlertIcon} title={title} message={message} />;
    return [{ key: String(rowNumber), type: 'plain', render }];
  });

  const hasDrafts = savedRows.some(({ draft }) => draft);
  const title = t('listingImport.summary.title', { count: savedRows.length });
  useAnnouncement(title);
  return (
    <>
      <BuildingList
        items={failureItems}
        header={
          <>
            <EmptyState
              icon={savedRows.length > 0 ? CheckIcon : CircleAlertIcon}
              tone={savedRows.length > 0 ? 'primary' : 'error'}
              title={title}
              message={hasDrafts ? t('listingImport.summary.draftMessage') : undefined}
            />
            {shownTotals.length > 0 && (
              <Card isFilled gap="sm">
                {shownTotals.map(({ name, count }) => (
                  <DetailRow key={name} label={t(`listingImport.summary.totals.${name}`)} value={String(count)} />
                ))}
              </Card>
            )}
          </>
        }
      />
      <ScreenFooter>
        {hasDrafts ? (
          <Button label={t('listingImport.summary.openDrafts')} onPress={() => navigation.replace('ImportedDrafts')} />
        ) : (
          <Button label={t('listingImport.done')} onPress={navigation.goBack} />
        )}
      </ScreenFooter>
    </>
  );
}
