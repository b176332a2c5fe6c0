import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, useColors } from './theme';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, type ColorName } from './tokens';
import { Touchable } from './touchable';

const BUTTON_SIZE = 44;

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** `floating` is for a button over a photo or map. */
  variant?: 'surface' | 'floating' | 'plain';
  /** Fills the icon with this color. */
  fillColor?: ColorName;
  hasDot?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  fillColor,
  hasDot,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const strokeColor = fillColor ?? 'text';
  return (
    <Touchable
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - BUTTON_SIZE) / 2}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon size={20} color={colors[strokeColor]} fill={fillColor ? colors[fillColor] : 'none'} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    surface: { backgroundColor: colors.surface },
    floating: { backgroundColor: colors.background, boxShadow: FLOATING_SHADOW },
    plain: {},
    dot: {
      position: 'absolute',
      top: 8,
      right: 9,
      width: 12,
      height: 12,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.error,
    },
  }),
);
