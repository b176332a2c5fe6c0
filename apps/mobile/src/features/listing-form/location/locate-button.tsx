import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PermissionSheet } from '../../../components/permission-sheet';
import { useDevice } from '../../../device/device-context';
import { IconText } from '../../../ui/icon-text';
import { useAnnouncement } from '../../../ui/use-announcement';
import type { Locator } from './use-locator';

interface LocateButtonProps {
  locator: Locator;
  placement: 'map' | 'footer';
}

/** Renders in only one `placement`: on the map, or in the footer where the system's button cannot scroll. */
export function LocateButton({ locator, placement }: LocateButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { location } = useDevice();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isShown = placement === 'map' ? location.canButtonScroll : !location.canButtonScroll && !isKeyboardVisible;
  if (!isShown) return null;
  return (
    <location.PreciseLocationButton
      label={t('listingForm.location.locate')}
      isFloating={placement === 'map'}
      onResult={locator.locatePhone}
      onError={() => locator.setFailure('unavailable')}
    />
  );
}

/** A failure is not a toast, because the system's button could cover one. */
export function LocateStatus({ locator }: { locator: Locator }): ReactElement {
  const { t } = useTranslation();
  const { failure, isLocating, setFailure } = locator;
  const errorMessage = failure && failure !== 'denied' ? t(`listingForm.location.failures.${failure}`) : undefined;
  const progressMessage = isLocating ? t('listingForm.location.locating') : undefined;
  useAnnouncement(errorMessage ?? progressMessage);

  return (
    <>
      {progressMessage && (
        <IconText icon={LocateFixedIcon} color="textSecondary">
          {progressMessage}
        </IconText>
      )}
      {errorMessage && (
        <IconText icon={CircleAlertIcon} color="error">
          {errorMessage}
        </IconText>
      )}
      {failure === 'denied' && <PermissionSheet kind="location" onClose={() => setFailure(undefined)} />}
    </>
  );
}
