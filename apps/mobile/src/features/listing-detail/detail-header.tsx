import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToastAction } from '../../components/actions/use-toast-action';
import { formatShareText } from '../../components/listing/listing-labels';
import { SaveButton } from '../../components/listing/save-button';
import { PhotoHeader } from '../../components/screen/photo-header';
import { useDevice } from '../../device/device-context';
import { IconButton } from '../../ui/icon-button';

interface DetailHeaderProps {
  summary: ListingSummary;
  shareUrl: string | undefined;
  /** True once the photo has scrolled away. */
  isSolid: boolean;
}

export function DetailHeader({ summary, shareUrl, isSolid }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const variant = isSolid ? 'surface' : 'floating';
  const shareAction = useToastAction(() => device.shareText(formatShareText(summary, shareUrl ?? '')));

  return (
    <PhotoHeader title={summary.title} isSolid={isSolid}>
      {shareUrl !== undefined && (
        <IconButton
          icon={Share2Icon}
          label={t('listingDetail.share')}
          variant={variant}
          onPress={shareAction.runAction}
        />
      )}
      <SaveButton listing={summary} variant={variant} />
    </PhotoHeader>
  );
}
