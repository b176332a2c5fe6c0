import { formatFloor, formatWaterDays } from '@house-hunting/domain/listings/listing-texts';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingFormValues } from '../../api/storage/listing-drafts';
import { joinParts } from '../../components/join-parts';
import {
  getAmenityAppearance,
  getFurnishingLabel,
  getListingTypeLabel,
  getToiletLabel,
} from '../../components/listing/listing-labels';
import type { FieldGroup } from '../../components/listing/rebase-draft';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Caption, Text } from '../../ui/text';
import type { EditConflict } from './use-draft-original';

function formatAmount(amountText: string): string {
  return /^\d/.test(amountText) ? `KES ${amountText}` : amountText;
}

/** A falsy text means that the field is not stated. */
type GroupRow = [label: string, formatValue: (values: ListingFormValues) => string | false];

function getGroupRows(): Record<FieldGroup, GroupRow> {
  return {
    photos: [
      t('listingForm.conflict.photos'),
      ({ photos }) => t('listingForm.conflict.photoCount', { count: photos.length }),
    ],
    size: [
      t('listingForm.details.type'),
      ({ type, bedrooms }) =>
        joinParts([type && getListingTypeLabel(type), bedrooms ? t('listing.bedrooms', { count: bedrooms }) : false]),
    ],
    title: [t('listingForm.details.title'), ({ title }) => title],
    rentKes: [t('listingForm.details.rent'), ({ rentKes }) => formatAmount(rentKes)],
    monthlyChargesKes: [
      t('listingForm.details.monthlyCharges'),
      ({ monthlyChargesKes }) => formatAmount(monthlyChargesKes),
    ],
    depositKes: [t('listingForm.details.deposits'), ({ depositKes }) => formatAmount(depositKes)],
    depositNote: [t('listingForm.details.depositNote'), ({ depositNote }) => depositNote],
    agentFeeKes: [t('listingParts.fields.agentFeeKes'), ({ agentFeeKes }) => formatAmount(agentFeeKes)],
    amenities: [
      t('listingForm.details.amenities'),
      ({ amenities }) => amenities.map((amenity) => getAmenityAppearance(amenity).label).join(', '),
    ],
    description: [t('listingForm.details.description'), ({ description }) => description],
    vacantUnitCount: [t('listingForm.details.vacantUnitCount'), ({ vacantUnitCount }) => String(vacantUnitCount)],
    waterDaysPerWeek: [
      t('listingForm.conflict.water'),
      ({ waterDaysPerWeek }) => waterDaysPerWeek !== null && formatWaterDays(waterDaysPerWeek),
    ],
    floor: [t('listingForm.facts.floor'), ({ floor }) => floor !== null && formatFloor(floor)],
    hasLift: [
      t('listingForm.facts.lift'),
      ({ hasLift }) => hasLift !== null && (hasLift ? t('listingForm.facts.hasLift') : t('listingForm.facts.noLift')),
    ],
    toilet: [t('listingForm.facts.toilet'), ({ toilet }) => toilet !== null && getToiletLabel(toilet)],
    furnishing: [
      t('listingParts.fields.furnishing'),
      ({ furnishing }) => furnishing !== null && getFurnishingLabel(furnishing),
    ],
    stageWalkMinutes: [
      t('listingForm.facts.stageWalk'),
      ({ stageWalkMinutes }) =>
        stageWalkMinutes !== null && t('listingForm.facts.minutes', { minuteCount: stageWalkMinutes }),
    ],
    availableFrom: [
      t('listingForm.facts.availableFrom'),
      ({ availableFrom }) => availableFrom !== null && formatDate(availableFrom),
    ],
    location: [t('listingForm.conflict.location'), ({ areaName, county }) => joinParts([areaName, county])],
    arrivalNote: [t('listingForm.location.arrivalNote'), ({ arrivalNote }) => arrivalNote],
    contacts: [
      t('listingForm.conflict.contacts'),
      ({ contacts }) => contacts.map(({ name, phone }) => joinParts([name, phone])).join(', '),
    ],
  };
}

interface ConflictSheetProps {
  conflict: EditConflict;
  onResolve(values: ListingFormValues): void;
  onClose(): void;
}

/** Shows what was saved since the draft was started, and lets the user keep or discard the draft's own changes. */
export function ConflictSheet({ conflict: { latest, rebase }, onResolve, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { values, newerGroups, editedGroups } = rebase;
  const groupRows = getGroupRows();
  const footer = (
    <>
      <Button label={t('listingForm.conflict.keep')} onPress={() => onResolve(values)} />
      <Button label={t('listingForm.conflict.discard')} variant="secondary" onPress={() => onResolve(latest.values)} />
    </>
  );

  return (
    <Sheet title={t('listingForm.conflict.title')} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{t('listingForm.conflict.message')}</Text>
      <Card>
        {newerGroups.map((group) => {
          const [label, formatValue] = groupRows[group];
          return (
            <Column key={group}>
              <Caption weight="bold">{label}</Caption>
              <Text>
                {t('listingForm.conflict.latestValue', { value: formatValue(latest.values) || t('common.notStated') })}
              </Text>
              {editedGroups.includes(group) && (
                <Text color="warning">
                  {t('listingForm.conflict.draftValue', { value: formatValue(values) || t('common.notStated') })}
                </Text>
              )}
            </Column>
          );
        })}
      </Card>
    </Sheet>
  );
}
