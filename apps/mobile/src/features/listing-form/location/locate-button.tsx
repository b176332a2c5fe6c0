import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAction } from '../../../api/use-action';
import { PermissionSheet } from '../../../components/permission-sheet';
import type { LocationGrant } from '../../../device/device';
import { useDevice } from '../../../device/device-context';
import { IconText } from '../../../ui/icon-text';
import { useAnnouncement } from '../../../ui/use-announcement';

/**
 * Goes in the form's footer, because Android draws the system's button above every view, even when it has scrolled
 * out of sight. For the same reason a failure is not a toast.
 */
export function LocateButton({ onLocate }: { onLocate(coordinates: Coordinates): void }): ReactElement | null {
  const { t } = useTranslation();
  const { location } = useDevice();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [failure, setFailure] = useState<'denied' | 'approximate' | 'unavailable'>();

  const locateAction = useAction(async (grant: LocationGrant) => {
    if (grant !== 'precise') return setFailure(grant);
    setFailure(undefined);
    const coordinates = await location.getCoordinates('precise');
    return coordinates ? onLocate(coordinates) : setFailure('unavailable');
  });

  const errorMessage = failure && failure !== 'denied' ? t(`listingForm.location.failures.${failure}`) : undefined;
  const progressMessage = locateAction.isRunning ? t('listingForm.location.locating') : undefined;
  useAnnouncement(errorMessage ?? progressMessage);

  if (isKeyboardVisible) return null;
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
      <location.PreciseLocationButton
        label={t('listingForm.location.locate')}
        onResult={locateAction.runAction}
        onError={() => setFailure('unavailable')}
      />
    </>
  );
}
