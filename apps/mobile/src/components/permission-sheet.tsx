import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import type { PhotoSource } from '../device/device';
import { useDevice } from '../device/device-context';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Sheet } from '../ui/sheet';
import { useToastAction } from './actions/use-toast-action';

export type PermissionKind = PhotoSource | 'location';

const PERMISSION_CONTENT = {
  gallery: {
    icon: ImagesIcon,
    title: 'Allow access to photos',
    message: 'Photo access is off. Turn it on in Settings to add pictures of the home.',
  },
  camera: {
    icon: CameraIcon,
    title: 'Allow access to the camera',
    message: 'Camera access is off. Turn it on in Settings to take pictures of the home.',
  },
  location: {
    icon: LocateFixedIcon,
    title: 'Allow access to location',
    message: 'Location access is off. Turn it on in Settings, or type the name of the area instead.',
  },
};

export function PermissionSheet({ kind, onClose }: { kind: PermissionKind; onClose(): void }): ReactElement {
  const device = useDevice();
  const content = PERMISSION_CONTENT[kind];
  const openSettings = useToastAction(async () => {
    onClose();
    await device.links.openSettings();
  });

  return (
    <Sheet title={content.title} isTitleHidden onClose={onClose}>
      <EmptyState {...content}>
        <Button label="Open Settings" onPress={openSettings.runAction} />
        <Button label="Not now" variant="plain" onPress={onClose} />
      </EmptyState>
    </Sheet>
  );
}
