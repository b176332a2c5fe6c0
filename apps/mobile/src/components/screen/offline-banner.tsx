import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../api/api-context';
import { Row } from '../../ui/layout';
import { Caption, CompactTextProvider } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

/** Mounted once, whereas every screen in the stack has its own banner. */
export function OfflineAnnouncement(): null {
  const { t } = useTranslation();
  useAnnouncement(useIsOffline() ? t('common.offline') : undefined);
  return null;
}

export function OfflineBanner({ detail }: { detail?: string }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (!useIsOffline()) return null;
  return (
    <Row gap="sm" justify="center" role="alert" style={[styles.banner, { backgroundColor: colors.text }]}>
      <WifiOffIcon size={16} color={colors.background} />
      <CompactTextProvider>
        <Caption weight="bold" color="background" style={styles.text}>
          {t('common.offline')}
          {detail !== undefined && <Caption color="background"> · {detail}</Caption>}
        </Caption>
      </CompactTextProvider>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 6, paddingHorizontal: SPACING.md },
  text: { flexShrink: 1 },
});
