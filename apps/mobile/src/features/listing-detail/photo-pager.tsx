import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';

interface PhotoPagerProps {
  photoCount: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  counterBottom: number;
  renderPhoto(index: number): ReactElement;
}

/** Fills its parent. Only the visible photo, the next one and those already seen are rendered, and so downloaded. */
export function PhotoPager({
  photoCount,
  initialIndex = 0,
  isScrollEnabled = true,
  counterBottom,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [seenRange, setSeenRange] = useState({ first: initialIndex, last: initialIndex });

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(event.nativeEvent.contentOffset.x / width);
    if (index === visibleIndex) return;
    setVisibleIndex(index);
    setSeenRange({ first: Math.min(seenRange.first, index), last: Math.max(seenRange.last, index) });
  }

  return (
    <Column fill>
      <ScrollView
        ref={scrollRef}
        aria-label={t('listingDetail.photos')}
        role="group"
        horizontal
        pagingEnabled
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: visibleIndex * width, animated: false })}
      >
        {Array.from({ length: photoCount }, (_, index) => (
          <View key={index} style={{ width }}>
            {index >= seenRange.first && index <= seenRange.last + 1 && renderPhoto(index)}
          </View>
        ))}
      </ScrollView>
      {photoCount > 1 && (
        <View style={[styles.counter, { bottom: counterBottom }]}>
          <Text
            variant="badge"
            color="onScrim"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >{`${visibleIndex + 1} / ${photoCount}`}</Text>
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    counter: {
      position: 'absolute',
      right: SPACING.screen,
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.scrim,
      pointerEvents: 'none',
    },
  }),
);
