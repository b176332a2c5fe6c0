import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
  variant?: 'body' | 'caption';
  color?: ColorName;
}

/** A link that is not in the accent color is underlined, so that it still looks like a link. */
export function TextLink({ label, onPress, variant = 'body', color = 'primary' }: TextLinkProps): ReactElement {
  const verticalSlop = (MIN_TOUCH_SIZE - TYPOGRAPHY[variant].lineHeight) / 2;
  return (
    <Touchable
      hitSlop={{ top: verticalSlop, bottom: verticalSlop, left: SPACING.sm, right: SPACING.sm }}
      onPress={() => onPress()}
    >
      <Text variant={variant} weight="bold" color={color} style={color !== 'primary' && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ underlined: { textDecorationLine: 'underline' } });
