import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { FONT_FAMILIES, TYPOGRAPHY, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

export function Caption(textProps: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" {...textProps} />;
}

export function Heading(textProps: TextProps): ReactElement {
  return <Text variant="heading" role="heading" {...textProps} />;
}
