import { TOILET_TYPES } from '@house-hunting/domain/listings/listing-enums';
import { MAX_FLOOR } from '@house-hunting/domain/listings/listing-input-schema';
import { formatFloor } from '@house-hunting/domain/listings/listing-texts';
import { formatDate, formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInDay } from 'date-fns/constants';
import { useFormikContext } from 'formik';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../../api/use-server-time';
import { getToiletLabel } from '../../../components/listing/listing-labels';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/layout';
import { Stepper } from '../../../ui/stepper';
import { Caption } from '../../../ui/text';
import { FormField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { OptionalChoice } from './optional-choice';

const MOVE_IN_SEARCH_DAY_COUNT = 75;

/** Today, then each 1st and 15th of a month that follows soon. */
function listMoveInDates(now: Date): string[] {
  const dates = Array.from({ length: MOVE_IN_SEARCH_DAY_COUNT }, (_, dayOffset) =>
    formatNairobiTime(now.getTime() + dayOffset * millisecondsInDay, 'yyyy-MM-dd'),
  );
  return dates.filter((date, dayOffset) => dayOffset === 0 || /-(01|15)$/.test(date));
}

function hasOptionalFact({ toilet, floor, hasLift, stageWalkMinutes, availableFrom }: FieldValues): boolean {
  return [toilet, floor, hasLift, stageWalkMinutes, availableFrom].some((fact) => fact !== null);
}

export function OptionalFacts(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<FieldValues>();
  const [isOpen, setIsOpen] = useState(hasOptionalFact(values));
  const now = useServerTime();
  if (!isOpen)
    return (
      <Button label={t('listingForm.facts.open')} icon={PlusIcon} variant="secondary" onPress={() => setIsOpen(true)} />
    );

  const moveInDates = listMoveInDates(now);
  return (
    <Section title={t('listingForm.facts.heading')}>
      <Caption>{t('listingForm.facts.hint')}</Caption>
      <OptionalChoice
        name="toilet"
        label={t('listingForm.facts.toilet')}
        options={TOILET_TYPES}
        formatOption={getToiletLabel}
      />
      <FormField<number | null> name="floor">
        {({ value, setValue }) => (
          <Stepper
            label={t('listingForm.facts.floor')}
            value={value ?? -1}
            valueText={value === null ? t('common.notStated') : formatFloor(value)}
            min={-1}
            max={MAX_FLOOR}
            onChange={(floor) => setValue(floor < 0 ? null : floor)}
          />
        )}
      </FormField>
      <OptionalChoice
        name="hasLift"
        label={t('listingForm.facts.lift')}
        options={[true, false]}
        formatOption={(hasLift) => (hasLift ? t('listingForm.facts.hasLift') : t('listingForm.facts.noLift'))}
      />
      <OptionalChoice
        name="stageWalkMinutes"
        label={t('listingForm.facts.stageWalk')}
        options={[2, 5, 10, 15, 20, 30]}
        formatOption={(minuteCount) => t('listingForm.facts.minutes', { minuteCount })}
      />
      <OptionalChoice
        name="availableFrom"
        label={t('listingForm.facts.availableFrom')}
        options={moveInDates}
        formatOption={(date) => (date === moveInDates[0] ? t('listingForm.facts.now') : formatDate(date))}
      />
    </Section>
  );
}
