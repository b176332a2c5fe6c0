import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import XIcon from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { CompactTextProvider, Heading } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../ui/tokens';
import { useAppNavigation } from '../routes';
import { OfflineBanner } from './offline-banner';

const NARROW_SCREEN_WIDTH = 350;

/** The root of a screen: the background, the top inset and the offline banner. */
export function Screen({ offlineDetail, children }: PropsWithChildren<{ offlineDetail?: string }>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <OfflineBanner detail={offlineDetail} />
      {children}
    </Column>
  );
}

/** The header of a pushed screen. `children` go at its end. */
export function ScreenHeader({
  title,
  isClose,
  children,
}: PropsWithChildren<{ title?: string; isClose?: boolean }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon={isClose ? XIcon : ArrowLeftIcon}
        label={isClose ? t('common.close') : t('common.goBack')}
        onPress={navigation.goBack}
      />
      <Column fill>
        {title !== undefined && (
          <Heading numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Heading>
        )}
      </Column>
      <CompactTextProvider>{children}</CompactTextProvider>
    </Row>
  );
}

export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { width } = useSafeAreaFrame();
  const styles = useStyles();
  return (
    <Row gap="xs" justify="space-between" wrap style={[styles.header, styles.tabHeader]}>
      <Heading
        variant={width < NARROW_SCREEN_WIDTH ? 'title' : 'display'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </Heading>
      <CompactTextProvider>{children}</CompactTextProvider>
    </Row>
  );
}

/** Holds a screen's main action above the home bar. */
export function ScreenFooter({ isPlain, children }: PropsWithChildren<{ isPlain?: boolean }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      style={[styles.footer, !isPlain && styles.footerBorder, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      <CompactTextProvider>{children}</CompactTextProvider>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
    tabHeader: { minHeight: 64, paddingTop: SPACING.lg, alignContent: 'center' },
    tabTitle: { flexShrink: 1 },
    footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md, backgroundColor: colors.background },
    footerBorder: { borderTopWidth: 1, borderColor: colors.border },
  }),
);
