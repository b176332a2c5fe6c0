import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../api/api-context';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { useAppNavigation } from '../routes';
import { OfflineBanner } from './offline-banner';
import { StatusBarScrim } from './status-bar-scrim';

const HEADER_HEIGHT = 60;

/** Tracks whether a photo at the top of a ScrollView has passed under the `PhotoHeader`. */
export function usePhotoScroll(photoHeight: number): { isPhotoHidden: boolean; scrollProps: ScrollViewProps } {
  const insets = useSafeAreaInsets();
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const hidingOffset = photoHeight - RADIUS.sheet - insets.top - HEADER_HEIGHT;
  return {
    isPhotoHidden,
    scrollProps: {
      scrollEventThrottle: 50,
      onScroll: (event) => setIsPhotoHidden(event.nativeEvent.contentOffset.y > hidingOffset),
    },
  };
}

interface PhotoHeaderProps {
  title: string;
  /** True once the photo has scrolled away. Only then is `title` shown. */
  isSolid: boolean;
  isClose?: boolean;
}

/** The header of a screen that starts with a photo. `children` go at its end. */
export function PhotoHeader({ title, isSolid, isClose, children }: PropsWithChildren<PhotoHeaderProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        isSolid && { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.border },
      ]}
    >
      {!isSolid && !isOffline && <StatusBarScrim />}
      {/* The background hides the strip of photo that the banner would cut off. */}
      <View style={[{ paddingTop: insets.top }, isOffline && { backgroundColor: colors.background }]}>
        <OfflineBanner />
      </View>
      <Row gap="sm" style={styles.buttons}>
        <IconButton
          icon={isClose ? XIcon : ArrowLeftIcon}
          label={isClose ? t('common.close') : t('common.goBack')}
          variant={isSolid ? 'surface' : 'floating'}
          onPress={navigation.goBack}
        />
        <Column fill>
          {isSolid && (
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {title}
            </Text>
          )}
        </Column>
        {children}
      </Row>
    </View>
  );
}

/** The content below the photo, whose rounded top edge overlaps it. */
export function PhotoPanel({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <Column gap="lg" style={[styles.panel, { backgroundColor: colors.background }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  buttons: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  panel: {
    marginTop: -RADIUS.sheet,
    padding: SPACING.screen,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
