import XIcon from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { CompactTextProvider, FullSizeTextProvider, Heading } from './text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING, TRANSITION_MS } from './tokens';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose(): void;
  /** For content that has its own heading. */
  isTitleHidden?: boolean;
  footer?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  isTitleHidden,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useSafeAreaFrame();
  const offset = useSharedValue(windowHeight);

  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) })), [offset]);

  // On iOS a field beneath the sheet would otherwise keep the keyboard open.
  useEffect(() => {
    KeyboardController.dismiss();
  }, []);

  function dismissSheet(): void {
    offset.set(withTiming(windowHeight, { duration: TRANSITION_MS }, () => scheduleOnRN(onClose)));
  }

  /** iOS has no key that hides the keyboard of a multiline field, so a tap outside must not discard its text. */
  function handleScrimPress(): void {
    if (KeyboardController.isVisible()) KeyboardController.dismiss();
    else dismissSheet();
  }

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: (event) => offset.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (offset.get() > DISMISS_DRAG_DISTANCE) scheduleOnRN(dismissSheet);
      else offset.set(withTiming(0));
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Overlay label={title} onRequestClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
        <Pressable
          aria-hidden
          focusable={false}
          testID="sheet-scrim"
          onPress={handleScrimPress}
          style={[styles.container, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={dismissSheet}
          style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {!isTitleHidden && (
                <Row gap="md">
                  <Heading variant="title" style={styles.container}>
                    {title}
                  </Heading>
                  <IconButton icon={XIcon} label={t('common.close')} onPress={dismissSheet} />
                </Row>
              )}
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <FullSizeTextProvider>{children}</FullSizeTextProvider>
          </ScrollView>
          {footer !== undefined && (
            <View style={styles.footer}>
              <CompactTextProvider>{footer}</CompactTextProvider>
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { flex: 1 },
    scrim: { backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.background,
      // In the dark theme the scrim alone does not show the sheet's edge.
      boxShadow: `0 -1px 0 ${colors.border}`,
    },
    header: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingTop: 10, paddingBottom: SPACING.xs },
    handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    content: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.screen,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  }),
);
