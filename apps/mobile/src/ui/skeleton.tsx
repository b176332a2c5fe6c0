import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

const PULSE_MS = 800;

/** Pulses its `SkeletonBlock` children while content loads. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 16,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  const colors = useColors();
  return <View style={[styles.block, { width, height, backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.screen, overflow: 'hidden' },
  block: { borderRadius: RADIUS.card },
});
