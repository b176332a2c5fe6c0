import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import {
  formatSlotDay,
  formatSlotHours,
  formatViewingSlot,
  isSameSlot,
} from '@house-hunting/domain/viewings/viewing-slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceTile } from '../../ui/choice-tile';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface SlotFieldProps {
  slots: ViewingSlot[];
  selectedSlot: ViewingSlot | undefined;
  now: Date;
  onChange(slot: ViewingSlot | undefined): void;
}

/** One row of slots that scrolls sideways. Pressing the selected slot clears it. */
export function SlotField({ slots, selectedSlot, now, onChange }: SlotFieldProps): ReactElement | null {
  const { t } = useTranslation();
  if (slots.length === 0) return null;

  return (
    <Column gap="sm">
      <Caption weight="bold" color="text">
        {t('payment.pay.slotLabel')} <Caption>{t('payment.pay.optional')}</Caption>
      </Caption>
      <ScrollView
        role="radiogroup"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {slots.map((slot) => {
          const isSelected = isSameSlot(slot, selectedSlot ?? null);
          return (
            <ChoiceTile
              key={`${slot.date} ${slot.period}`}
              label={formatViewingSlot(slot, now)}
              title={formatSlotDay(slot, now)}
              detail={formatSlotHours(slot)}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? undefined : slot)}
            />
          );
        })}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.screen },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
