import { formatKes } from '@house-hunting/domain/money/kes';
import { RENT_BUCKET_BOUNDS_KES, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { Row } from '../../../ui/layout';
import { createThemedStyles } from '../../../ui/theme';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens';

export type RentRange = Pick<SearchFilters, 'min' | 'max'>;

const BUCKET_COUNT = RENT_BUCKET_BOUNDS_KES.length;
const HISTOGRAM_HEIGHT = 56;

/** A thumb rests on a bucket boundary, from 0 (no minimum) to `BUCKET_COUNT` (no maximum). */
function getBoundaryIndex(amountKes: number): number {
  const index = RENT_BUCKET_BOUNDS_KES.findIndex((boundKes) => boundKes >= amountKes);
  return index === -1 ? BUCKET_COUNT : index;
}

interface ThumbProps {
  label: string;
  index: number;
  bucketWidth: number;
  onMove(index: number): void;
}

function Thumb({ label, index, bucketWidth, onMove }: ThumbProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragStartIndex = useSharedValue(index);
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-2, 2],
    onBegin: () => dragStartIndex.set(index),
    onUpdate: (event) => onMove(dragStartIndex.get() + Math.round(event.translationX / bucketWidth)),
  });
  const amountKes = RENT_BUCKET_BOUNDS_KES[index];

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={BUCKET_COUNT}
        aria-valuenow={index}
        aria-valuetext={amountKes ? formatKes(amountKes) : t('browse.filters.any')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => onMove(index + (event.nativeEvent.actionName === 'increment' ? 1 : -1))}
        style={[styles.thumbTarget, { left: index * bucketWidth }]}
      >
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

export function RentRangeSlider({
  bucketCounts,
  range,
  onChange,
}: {
  bucketCounts: number[];
  range: RentRange;
  onChange(range: RentRange): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [bucketWidth, setBucketWidth] = useState(0);
  const minIndex = getBoundaryIndex(range.min ?? 0);
  const maxIndex = getBoundaryIndex(range.max ?? Infinity);
  const largestCount = Math.max(1, ...bucketCounts);

  return (
    <View style={styles.container}>
      <Row
        align="flex-end"
        style={styles.histogram}
        onLayout={(event) => setBucketWidth(event.nativeEvent.layout.width / BUCKET_COUNT)}
      >
        {bucketCounts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index >= minIndex && index < maxIndex && styles.selectedBar,
              { height: Math.ceil((count / largestCount) * HISTOGRAM_HEIGHT) },
            ]}
          />
        ))}
      </Row>
      <View
        style={[styles.selectedTrack, { left: minIndex * bucketWidth, width: (maxIndex - minIndex) * bucketWidth }]}
      />
      <Thumb
        label={t('browse.filters.lowestRent')}
        index={minIndex}
        bucketWidth={bucketWidth}
        onMove={(index) =>
          onChange({ ...range, min: RENT_BUCKET_BOUNDS_KES[clamp(index, 0, maxIndex - 1)] || undefined })
        }
      />
      <Thumb
        label={t('browse.filters.highestRent')}
        index={maxIndex}
        bucketWidth={bucketWidth}
        onMove={(index) =>
          onChange({ ...range, max: RENT_BUCKET_BOUNDS_KES[clamp(index, minIndex + 1, BUCKET_COUNT)] })
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: {
      height: HISTOGRAM_HEIGHT + MIN_TOUCH_SIZE / 2,
      marginHorizontal: -SPACING.sm,
      marginBottom: -SPACING.xs,
    },
    histogram: {
      height: HISTOGRAM_HEIGHT,
      marginHorizontal: MIN_TOUCH_SIZE / 2,
      gap: 2,
      borderBottomWidth: 2,
      borderColor: colors.border,
    },
    bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.border },
    selectedBar: { backgroundColor: colors.primary },
    selectedTrack: {
      position: 'absolute',
      top: HISTOGRAM_HEIGHT - 2,
      height: 3,
      marginLeft: MIN_TOUCH_SIZE / 2,
      backgroundColor: colors.primary,
    },
    thumbTarget: {
      position: 'absolute',
      bottom: 0,
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    thumb: {
      width: 28,
      height: 28,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.onScrim,
      boxShadow: FLOATING_SHADOW,
    },
  }),
);
