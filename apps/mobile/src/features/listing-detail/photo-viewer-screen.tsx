import { StatusBar } from 'expo-status-bar';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { usePreference } from '../../api/use-preferences';
import { ListingPhoto } from '../../components/listing/listing-photo';
import type { ScreenProps } from '../../components/routes';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { PhotoPager } from './photo-pager';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

function ZoomableView({
  isZoomed,
  onZoomChange,
  children,
}: PropsWithChildren<{ isZoomed: boolean; onZoomChange(isZoomed: boolean): void }>): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function settleScale(targetScale: number): void {
    'worklet';
    scale.set(withTiming(targetScale));
    if (targetScale === 1) offset.set(withTiming({ x: 0, y: 0 }));
    scheduleOnRN(onZoomChange, targetScale > 1);
  }

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => settleScale(scale.get()),
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => settleScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE),
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      const overflow = (scale.get() - 1) / 2;
      const { x, y } = offset.get();
      offset.set({
        x: clamp(x + changeX, -width * overflow, width * overflow),
        y: clamp(y + changeY, -height * overflow, height * overflow),
      });
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.page}>
        <Animated.View style={[styles.page, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { photos, initialIndex } = route.params;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDataSaverOn = usePreference('isDataSaverOn');
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Column fill style={{ backgroundColor: colors.photoBackdrop }}>
      <StatusBar style="light" />
      <PhotoPager
        photoCount={photos.photoUrls.length}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        counterBottom={insets.bottom + SPACING.screen}
        renderPhoto={(index) => (
          <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
            <ListingPhoto
              photos={photos}
              index={index}
              size={isDataSaverOn ? 'medium' : 'large'}
              isUncropped
              style={styles.page}
            />
          </ZoomableView>
        )}
      />
      <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
        <IconButton icon={XIcon} label={t('common.close')} variant="floating" onPress={navigation.goBack} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  closeButton: { position: 'absolute', left: SPACING.screen },
});
