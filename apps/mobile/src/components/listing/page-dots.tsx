import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const MAX_DOT_COUNT = 5;

interface PageDotsProps {
  /** Infinity while the count is unknown. */
  pageCount: number;
  visibleIndex: number;
}

/** Lies on the bottom of a photo. A small dot at either end means that there may be more pages on that side. */
export function PageDots({ pageCount, visibleIndex }: PageDotsProps): ReactElement {
  const styles = useStyles();
  const dotCount = Math.min(pageCount, MAX_DOT_COUNT);
  const firstIndex = Math.max(0, Math.min(visibleIndex - Math.floor(MAX_DOT_COUNT / 2), pageCount - dotCount));
  const lastIndex = firstIndex + dotCount - 1;

  return (
    <View style={styles.row}>
      {Array.from({ length: dotCount }, (_, offset) => {
        const index = firstIndex + offset;
        const isTruncated = (index === firstIndex && index > 0) || (index === lastIndex && index < pageCount - 1);
        return (
          <View key={offset} style={[styles.dot, isTruncated && styles.small, index !== visibleIndex && styles.dim]} />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      bottom: SPACING.sm,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 7,
      paddingVertical: 5,
      borderRadius: RADIUS.pill,
      // White dots alone vanish on a white wall or floor.
      backgroundColor: colors.scrim,
      pointerEvents: 'none',
    },
    dot: {
      width: 6,
      height: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onScrim,
    },
    small: { width: 4, height: 4 },
    dim: { opacity: 0.6 },
  }),
);
