import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastAction } from '../../components/actions/use-toast-action';
import { SaveButton } from '../../components/listing/save-button';
import { useAppNavigation } from '../../components/routes';
import { OfflineBanner } from '../../components/screen/offline-banner';
import { StatusBarScrim } from '../../components/screen/status-bar-scrim';
import { useDevice } from '../../device/device-context';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface DetailHeaderProps {
  summary: ListingSummary;
  shareUrl: string | undefined;
  /** True once the photo has scrolled away. */
  isSolid: boolean;
}

export function DetailHeader({ summary, shareUrl, isSolid }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const device = useDevice();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const variant = isSolid ? 'surface' : 'floating';
  const shareAction = useToastAction(() =>
    device.shareText(
      t('listingDetail.shareText', {
        title: summary.title,
        area: summary.areaName,
        rent: formatKes(summary.rentKes),
        url: shareUrl ?? '',
      }),
    ),
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top }, isSolid && { backgroundColor: colors.background }]}>
      {!isSolid && <StatusBarScrim />}
      <OfflineBanner />
      <Row gap="sm" style={styles.buttons}>
        <IconButton icon={ArrowLeftIcon} label={t('common.goBack')} variant={variant} onPress={navigation.goBack} />
        <Column fill>
          {isSolid && (
            <Text variant="heading" numberOfLines={1}>
              {summary.title}
            </Text>
          )}
        </Column>
        {shareUrl !== undefined && (
          <IconButton
            icon={Share2Icon}
            label={t('listingDetail.share')}
            variant={variant}
            onPress={shareAction.runAction}
          />
        )}
        <SaveButton listing={summary} variant={variant} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  buttons: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
