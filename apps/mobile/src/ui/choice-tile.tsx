import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Caption } from './text';
import { createThemedStyles, useColors } from './theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface ChoiceTileProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** For screen readers, when `title` alone is ambiguous. */
  label?: string;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A radio button in the shape of a tile. */
export function ChoiceTile({
  title,
  detail,
  icon: Icon,
  label = title,
  isSelected,
  onPress,
  style,
}: ChoiceTileProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const contentColor = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {Icon && <Icon size={24} color={colors[contentColor]} style={styles.icon} />}
      <Caption weight="bold" color={contentColor} align="center">
        {title}
      </Caption>
      {detail !== undefined && (
        <Caption color={isSelected ? 'primary' : 'textSecondary'} align="center">
          {detail}
        </Caption>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.control,
    },
    // A shadow thickens the border without moving the content.
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    icon: { marginVertical: SPACING.xs },
  }),
);
