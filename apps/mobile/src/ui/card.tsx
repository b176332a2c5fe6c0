import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Column } from './layout';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING, type SpacingName } from './tokens';

interface CardProps {
  isFilled?: boolean;
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isFilled, gap = 'md', style, children }: PropsWithChildren<CardProps>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={gap} style={[styles.card, isFilled ? styles.filled : styles.outlined, style]}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { padding: SPACING.lg, borderRadius: RADIUS.card },
    filled: { backgroundColor: colors.surface },
    outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  }),
);
