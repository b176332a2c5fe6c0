import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Text } from './text';
import { useColors } from './theme';
import { CONTROL_HEIGHT, SPACING } from './tokens';
import { Touchable } from './touchable';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  value?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function MenuRow({ icon: Icon, label, onPress, value, isDestructive, isDisabled }: MenuRowProps): ReactElement {
  const colors = useColors();
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.row, isDisabled && styles.disabled]}>
      <Icon size={22} color={colors[color]} />
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && <Caption>{value}</Caption>}
      <ChevronRightIcon size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  disabled: { opacity: 0.45 },
});
