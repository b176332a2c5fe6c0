import { useState, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

/** Scrolling content with the screen's margins. */
export function ScreenBody({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

export function RefreshableBody({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh(): Promise<unknown> }>): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  return <ScreenBody refreshControl={refreshControl}>{children}</ScreenBody>;
}

interface FormBodyProps {
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps the focused field and `footer` above the keyboard. */
export function FormBody({
  footer,
  scrollRef,
  contentStyle,
  children,
}: PropsWithChildren<FormBodyProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + MIN_TOUCH_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer ?? <View style={{ height: insets.bottom }} />}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
