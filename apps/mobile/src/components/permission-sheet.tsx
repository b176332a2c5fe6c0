import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../device/device';
import { useDevice } from '../device/device-context';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Sheet } from '../ui/sheet';
import { useToastAction } from './actions/use-toast-action';

export type PermissionKind = PhotoSource | 'location';

export const PERMISSION_ICONS = { gallery: ImagesIcon, camera: CameraIcon, location: LocateFixedIcon };

export function PermissionSheet({ kind, onClose }: { kind: PermissionKind; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const title = t(`common.permissions.${kind}.title`);
  const openSettings = useToastAction(async () => {
    onClose();
    await device.links.openSettings();
  });

  return (
    <Sheet title={title} isTitleHidden onClose={onClose}>
      <EmptyState icon={PERMISSION_ICONS[kind]} title={title} message={t(`common.permissions.${kind}.message`)}>
        <Button label={t('common.permissions.openSettings')} onPress={openSettings.runAction} />
        <Button label={t('common.notNow')} variant="plain" onPress={onClose} />
      </EmptyState>
    </Sheet>
  );
}
