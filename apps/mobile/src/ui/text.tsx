import { Children, createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { preventLineBreaks } from './prevent-line-breaks';
import { useColors } from './theme';
import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES, TYPOGRAPHY, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** A title is already large. At twice its size, its words no longer fit a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = { display: 1.3, title: 1.5 };

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the font scale of the texts in a bar that does not scroll, so that it leaves room for the content. */
export function CompactTextProvider({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** A sheet can be declared inside such a bar, but its content scrolls. */
export function FullSizeTextProvider({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? preventLineBreaks(child) : child))}
    </NativeText>
  );
}

export function Caption(textProps: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" {...textProps} />;
}

export function Heading(textProps: TextProps): ReactElement {
  return <Text variant="heading" role="heading" {...textProps} />;
}
