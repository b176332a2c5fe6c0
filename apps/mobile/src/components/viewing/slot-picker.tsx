import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import {
  formatSlotDay,
  formatSlotHours,
  formatViewingSlot,
  isSameSlot,
} from '@house-hunting/domain/viewings/viewing-slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceTile } from '../../ui/choice-tile';
import { Column, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface SlotPickerProps {
  /** Earliest first, as from `listViewingSlots`. */
  slots: ViewingSlot[];
  selectedSlot: ViewingSlot | null;
  now: Date;
  onSelect(slot: ViewingSlot): void;
}

/** One row for each day. For a sheet. */
export function SlotPicker({ slots, selectedSlot, now, onSelect }: SlotPickerProps): ReactElement {
  useTranslation();
  const firstSlotsOfDays = slots.filter((slot, index) => slot.date !== slots[index - 1]?.date);
  return (
    <Column role="radiogroup" gap="md">
      {firstSlotsOfDays.map((firstSlot) => (
        <Column key={firstSlot.date} gap="sm">
          <Caption weight="bold" color="text">
            {formatSlotDay(firstSlot, now)}
          </Caption>
          <Row gap="sm" align="stretch">
            {slots
              .filter(({ date }) => date === firstSlot.date)
              .map((slot) => (
                <ChoiceTile
                  key={slot.period}
                  label={formatViewingSlot(slot, now)}
                  title={formatSlotHours(slot)}
                  isSelected={isSameSlot(slot, selectedSlot)}
                  onPress={() => onSelect(slot)}
                  style={styles.dayTile}
                />
              ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ dayTile: { flex: 1, maxWidth: '32%', paddingHorizontal: SPACING.xs } });
