import { formatCount } from '@house-hunting/domain/text/format-count';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import type { ListingFormValues } from '../../api/storage/listing-drafts';
import { joinParts } from '../../components/join-parts';
import {
  formatFloor,
  formatSize,
  formatWaterDays,
  getAmenityAppearance,
  getListingTypeLabel,
  getToiletLabel,
  NOT_STATED,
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
const GROUP_ROWS: Record<FieldGroup, [label: string, formatValue: (values: ListingFormValues) => string | false]> = {
  photos: ['Photos', ({ photos }) => formatCount(photos.length, 'photo')],
  size: ['Type', (values) => joinParts([getListingTypeLabel(values.type), values.bedrooms > 0 && formatSize(values)])],
  title: ['Title', ({ title }) => title],
  rentKes: ['Rent per month', ({ rentKes }) => formatAmount(rentKes)],
  monthlyChargesKes: ['Monthly extras', ({ monthlyChargesKes }) => formatAmount(monthlyChargesKes)],
  depositKes: ['Deposits', ({ depositKes }) => formatAmount(depositKes)],
  depositNote: ['Deposit note', ({ depositNote }) => depositNote],
  amenities: [
    'Amenities',
    ({ amenities }) => amenities.map((amenity) => getAmenityAppearance(amenity).label).join(', '),
  ],
  description: ['Description', ({ description }) => description],
  vacantUnitCount: ['Vacant units', ({ vacantUnitCount }) => String(vacantUnitCount)],
  waterDaysPerWeek: ['Water', ({ waterDaysPerWeek }) => waterDaysPerWeek !== null && formatWaterDays(waterDaysPerWeek)],
  floor: ['Floor', ({ floor }) => floor !== null && formatFloor(floor)],
  hasLift: ['Lift', ({ hasLift }) => hasLift !== null && (hasLift ? 'Has a lift' : 'No lift')],
  toilet: ['Toilet', ({ toilet }) => toilet !== null && getToiletLabel(toilet)],
  stageWalkMinutes: [
    'Walk to the stage',
    ({ stageWalkMinutes }) => stageWalkMinutes !== null && `${stageWalkMinutes} min`,
  ],
  availableFrom: ['Available from', ({ availableFrom }) => availableFrom !== null && formatDate(availableFrom)],
  location: ['Pin and area', ({ areaName, county }) => joinParts([areaName, county])],
  arrivalNote: ['How to find it', ({ arrivalNote }) => arrivalNote],
  contacts: ['Contacts', ({ contacts }) => contacts.map(({ name, phone }) => joinParts([name, phone])).join(', ')],
};

interface ConflictSheetProps {
  conflict: EditConflict;
  onResolve(values: ListingFormValues): void;
  onClose(): void;
}

/** Shows what was saved since the draft was started, and lets the user keep or discard the draft's own changes. */
export function ConflictSheet({ conflict: { latest, rebase }, onResolve, onClose }: ConflictSheetProps): ReactElement {
  const { values, newerGroups, editedGroups } = rebase;
  const footer = (
    <>
      <Button label="Keep my changes" onPress={() => onResolve(values)} />
      <Button label="Discard my changes" variant="secondary" onPress={() => onResolve(latest.values)} />
    </>
  );

  return (
    <Sheet title="This listing has changed" footer={footer} onClose={onClose}>
      <Text color="textSecondary">
        These details were saved while you had this draft. They stay, except where you changed them too.
      </Text>
      <Card>
        {newerGroups.map((group) => {
          const [label, formatValue] = GROUP_ROWS[group];
          return (
            <Column key={group}>
              <Caption weight="bold">{label}</Caption>
              <Text>Now: {formatValue(latest.values) || NOT_STATED}</Text>
              {editedGroups.includes(group) && (
                <Text color="warning">Your change: {formatValue(values) || NOT_STATED}</Text>
              )}
            </Column>
          );
        })}
      </Card>
    </Sheet>
  );
}
