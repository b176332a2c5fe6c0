import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/api-context';
import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { useDevice } from '../../device/device-context';
import { IconText } from '../../ui/icon-text';
import { useAnnouncement } from '../../ui/use-announcement';

/** Goes above an action's button. It says why the action is disabled, or why it failed. */
export function ActionStatus({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const isOffline = useIsOffline();
  const errorMessage = error && !hasErrorCode(error, 'offline') ? getErrorMessage(error) : undefined;
  useAnnouncement(errorMessage);

  useEffect(() => {
    if (error) device.triggerHaptic('error');
  }, [device, error]);

  if (isOffline)
    return (
      <IconText icon={WifiOffIcon} color="textSecondary">
        {t('errors.codes.offline')}
      </IconText>
    );
  if (!error) return null;
  return (
    <IconText icon={CircleAlertIcon} color="error">
      {errorMessage ?? t('errors.connectionDropped')}
    </IconText>
  );
}
