import { TOILET_TYPES } from '@house-hunting/domain/listings/listing-enums';
import { MAX_FLOOR } from '@house-hunting/domain/listings/listing-input-schema';
import { formatDate, formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInDay } from 'date-fns/constants';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../../api/use-server-time';
import { formatFloor, formatWaterDays, getToiletLabel } from '../../../components/listing/listing-labels';
import { Button } from '../../../ui/button';
import { ChipGroup } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Section } from '../../../ui/layout';
import { Stepper } from '../../../ui/stepper';
import { Caption } from '../../../ui/text';
import { FormField } from '../form-field';
import type { FieldValues } from '../form-validation';

const MOVE_IN_SEARCH_DAY_COUNT = 75;

/** Today, then each 1st and 15th of a month that follows soon. */
function listMoveInDates(now: Date): string[] {
  const dates = Array.from({ length: MOVE_IN_SEARCH_DAY_COUNT }, (_, dayOffset) =>
    formatNairobiTime(now.getTime() + dayOffset * millisecondsInDay, 'yyyy-MM-dd'),
  );
  return dates.filter((date, dayOffset) => dayOffset === 0 || /-(01|15)$/.test(date));
}

interface OptionalChoiceProps<Value> {
  name: keyof FieldValues;
  label: string;
  options: readonly Value[];
  formatOption(option: Value): string;
}

/** Tapping the selected chip clears the field. A stored value that is not among `options` gets a chip too. */
function OptionalChoice<Value>({ name, label, options, formatOption }: OptionalChoiceProps<Value>): ReactElement {
  return (
    <FormField<Value | null> name={name}>
      {({ value, setValue }) => {
        const allOptions = value === null || options.includes(value) ? options : [value, ...options];
        return (
          <Field label={label}>
            <ChipGroup
              choices={allOptions.map((option) => ({ value: option, label: formatOption(option) }))}
              selectedValue={value}
              onSelect={(option) => setValue(option === value ? null : option)}
            />
          </Field>
        );
      }}
    </FormField>
  );
}

export function OptionalFacts(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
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
        name="waterDaysPerWeek"
        label={t('listingForm.facts.waterDays')}
        options={[7, 6, 5, 4, 3, 2, 1, 0]}
        formatOption={(dayCount) => (dayCount === 7 || dayCount === 0 ? formatWaterDays(dayCount) : String(dayCount))}
      />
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
