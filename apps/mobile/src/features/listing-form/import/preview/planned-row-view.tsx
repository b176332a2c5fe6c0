import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAmountInput } from '../../../../components/forms/format-amount-input';
import type { BadgeProps } from '../../../../ui/badge';
import { Caption } from '../../../../ui/text';
import { UnitSummary } from '../building-list';
import { listGapBadges } from '../gap-badges';
import type { PlannedRow } from '../import-plan';
import { getFaultCause } from './fault-messages';

/** More would take a second line. The list of drafts shows them all. */
const MAX_GAP_BADGE_COUNT = 2;

/** Whether saving the row sends its listing to a verifier. */
export function needsReview({ row: { changedFields = [], fields } }: PlannedRow): boolean {
  return fields.vacantUnitCount !== 0 && changedFields.some((name) => name !== 'vacantUnitCount');
}

function listBadges(plannedRow: PlannedRow): BadgeProps[] {
  const { row, status, draft } = plannedRow;
  const isChanged = status === 'new' || status === 'updated';
  const badges: BadgeProps[] = [
    { label: t([`listingImport.statuses.${status}`, 'common.unknownStatus']), tone: isChanged ? 'primary' : 'neutral' },
  ];
  if (needsReview(plannedRow)) badges.push({ label: t('listingImport.row.needsReview'), tone: 'warning' });
  if (row.update?.vacantUnitCount === 0) badges.push({ label: t('listingImport.row.markedLet'), tone: 'neutral' });
  return draft ? [...badges, ...listGapBadges(draft.values).slice(0, MAX_GAP_BADGE_COUNT)] : badges;
}

function PreviousValue({ value }: { value: string | number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Caption aria-label={t('listingImport.row.previous', { value })} style={styles.previous}>
        {value}
      </Caption>{' '}
    </>
  );
}

export function PlannedRowView({ plannedRow }: { plannedRow: PlannedRow }): ReactElement {
  const { t } = useTranslation();
  const { row, status, draft, previousDraft } = plannedRow;
  const { listing, rowNumber, changedFields = [], warnings = [] } = row;
  const { type, bedrooms = 0, rentKes = listing?.rentKes, depositKes } = row.fields;
  const { vacantUnitCount = listing?.vacantUnitCount ?? draft?.values.vacantUnitCount ?? 0 } = row.fields;

  const previousRent = previousDraft?.values.rentKes ?? formatAmountInput(listing?.rentKes);
  const previousCount = (previousDraft?.values ?? listing)?.vacantUnitCount ?? vacantUnitCount;
  const isUpdated = status === 'updated';
  const listingPhoto = listing?.photoUrl
    ? { id: listing.id, upload: { id: listing.id, url: listing.photoUrl } }
    : undefined;

  return (
    <UnitSummary
      photo={draft?.values.photos[0] ?? listingPhoto}
      title={type ? formatSize({ type, bedrooms }) : (listing?.title ?? '')}
      subtitle={type && (listing?.title ?? row.fields.title)}
      badges={listBadges(plannedRow)}
    >
      <Caption>
        {rentKes !== undefined && isUpdated && previousRent !== formatNumber(rentKes) && (
          <PreviousValue value={previousRent} />
        )}
        {rentKes !== undefined && `${formatKes(rentKes)} · `}
        {isUpdated && previousCount !== vacantUnitCount && <PreviousValue value={previousCount} />}
        {t('listingImport.row.vacantCount', { count: vacantUnitCount })}
      </Caption>
      {changedFields.includes('depositKes') && depositKes !== undefined && (
        <Caption>{t('listingImport.row.newDeposit', { amount: formatKes(depositKes) })}</Caption>
      )}
      {warnings.map((warning, index) => (
        <Caption key={index} color="warning">
          {t('listingImport.row.warning', { rowNumber, cause: getFaultCause(warning) })}
        </Caption>
      ))}
    </UnitSummary>
  );
}

const styles = StyleSheet.create({ previous: { textDecorationLine: 'line-through' } });
