import type { LucideIcon } from 'lucide-react-native';
import XIcon from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { CompactTextProvider, Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** Given for a chip that toggles. Without it the chip is a button. */
  isSelected?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, icon: Icon, isSelected, accessibilityLabel }: ChipProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {Icon && <Icon size={16} color={colors[contentColor]} />}
      <Text variant="caption" weight="semibold" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.remove', { label })}
      hitSlop={SPACING.sm}
      onPress={onRemove}
      style={[styles.chip, styles.removable]}
    >
      <Text variant="badge" color="primary">
        {label}
      </Text>
      <XIcon size={14} color={colors.primary} />
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  choices: Choice<Value>[];
  selectedValue: unknown;
  onSelect(value: Value): void;
}

export function ChipGroup<Value>({ choices, selectedValue, onSelect }: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap style={styles.group}>
      {choices.map(({ value, label }, index) => (
        <Chip key={index} label={label} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
      ))}
    </Row>
  );
}

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        <CompactTextProvider>{children}</CompactTextProvider>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: CHIP_HEIGHT,
      minWidth: CHIP_HEIGHT,
      maxWidth: '100%',
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
    },
    selected: { borderColor: colors.text, backgroundColor: colors.text },
    removable: {
      minHeight: 32,
      borderWidth: 0,
      backgroundColor: colors.primaryContainer,
    },
    label: { flexShrink: 1 },
    group: { rowGap: SPACING.sm, columnGap: 6 },
    bar: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: 6 },
  }),
);
