import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Caption, CompactTextProvider } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useOpenUrl } from '../actions/use-open-url';
import type { MapFailureCause } from './map-messages';

const WEB_VIEW_STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.webview';

/** Replaces a map that cannot be shown. It scrolls, because a small map's height does not fit large text. */
export function MapFailure({ cause }: { cause: MapFailureCause }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openUrl = useOpenUrl();
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
      <MapIcon size={24} color={colors.textSecondary} />
      <CompactTextProvider>
        <Caption align="center">{t(`common.map.failures.${cause}`)}</Caption>
        {cause === 'outdatedWebView' && (
          <TextLink label={t('common.map.openStore')} onPress={() => openUrl(WEB_VIEW_STORE_URL)} />
        )}
      </CompactTextProvider>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
  },
});
