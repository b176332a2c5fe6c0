import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Heading } from './text';
import { useColors } from './theme';
import { SPACING, type SpacingName } from './tokens';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch' | 'baseline';
  justify?: 'center' | 'space-between' | 'flex-end';
}

export function Column({ gap, fill, align, justify, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap: gap && SPACING[gap], alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
    />
  );
}

export function Row({ wrap, style, ...columnProps }: ColumnProps & { wrap?: boolean }): ReactElement {
  return <Column align="center" {...columnProps} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** The text of a wrapping `Row`. With less than `minWidth` times the font scale, the controls after it move below it. */
export function TextColumn({
  minWidth,
  ...columnProps
}: Omit<ColumnProps, 'style'> & { minWidth: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Column {...columnProps} style={[styles.textColumn, { flexBasis: minWidth * fontScale }]} />;
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="md">
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  textColumn: { flexGrow: 1, maxWidth: '100%' },
  divider: { height: 1 },
});
