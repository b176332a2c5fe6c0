import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { CONTROL_HEIGHT, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'surface', content: 'text' },
  tonal: { container: 'primaryContainer', content: 'primary' },
  destructive: { container: 'errorContainer', content: 'error' },
  inverse: { container: 'text', content: 'background' },
  floating: { container: 'background', content: 'text' },
  outlined: { container: 'background', content: 'text' },
  plain: { container: undefined, content: 'text' },
} as const;

const SMALL_BUTTON_HEIGHT = 40;

export interface ButtonProps {
  label: string;
  /** What a screen reader says, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of its row. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  fill,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { container, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isSmall ? (MIN_TOUCH_SIZE - SMALL_BUTTON_HEIGHT) / 2 : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        container && { backgroundColor: colors[container] },
        (variant === 'floating' || variant === 'inverse') && styles.floating,
        variant === 'outlined' && [styles.outlined, { borderColor: colors.border }],
        // The outline separates it from a dark photo.
        variant === 'inverse' && [styles.outlined, { borderColor: colors.background }],
        fill && styles.fill,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Row gap="sm" style={isBusy && styles.hidden}>
        {Icon && <Icon size={isSmall ? 16 : 18} color={colors[content]} />}
        <Text variant={isSmall ? 'caption' : 'body'} weight="bold" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { minHeight: SMALL_BUTTON_HEIGHT, borderRadius: 12 },
  floating: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
  outlined: { borderWidth: 1 },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
