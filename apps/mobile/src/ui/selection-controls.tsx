import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from './chip';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface SelectionRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onPress(): void;
}

/** The box or circle alone. Its parent has the role and handles the press. */
export function SelectionIndicator({ role, isChecked }: Pick<SelectionRowProps, 'role' | 'isChecked'>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.indicator, role === 'radio' && styles.round, isChecked && styles.checked]}>
      {isChecked && <CheckIcon size={15} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

export function SelectionRow({ role, label, isChecked, onPress }: SelectionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <SelectionIndicator role={role} isChecked={isChecked} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

interface RadioGroupProps<Value> {
  choices: Choice<Value>[];
  selectedValue: unknown;
  onSelect(value: Value): void;
}

export function RadioGroup<Value>({ choices, selectedValue, onSelect }: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {choices.map(({ value, label }, index) => (
        <SelectionRow
          key={index}
          role="radio"
          label={label}
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: SPACING.sm,
    },
    indicator: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: 7,
      borderColor: colors.inputBorder,
    },
    round: { borderRadius: RADIUS.pill },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flex: 1 },
  }),
);
