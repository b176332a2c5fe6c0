import type { TFunction } from 'i18next';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption } from './text';
import { createThemedStyles } from './theme';
import { COMPACT_MAX_FONT_SCALE, FLOATING_SHADOW, RADIUS, SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useRequiredContext } from './use-required-context';

const TOAST_DURATION_MS = 4000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 96;

/** A function, so that a visible toast follows a change of language. */
export type ToastMessage = (t: TFunction) => string;
type ShowToast = (getMessage: ToastMessage) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ getMessage: ToastMessage }>();
  const showToast = useCallback<ShowToast>((getMessage) => setToast({ getMessage }), []);
  const message = toast?.getMessage(t);
  useAnnouncement(message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {message !== undefined && (
        <KeyboardStickyView style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Caption weight="semibold" color="background" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {message}
          </Caption>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SPACING.screen,
      right: SPACING.screen,
      padding: SPACING.lg,
      borderRadius: RADIUS.control,
      backgroundColor: colors.text,
      boxShadow: FLOATING_SHADOW,
      pointerEvents: 'none',
    },
  }),
);
