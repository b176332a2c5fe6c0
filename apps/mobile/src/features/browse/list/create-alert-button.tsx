import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import BellPlusIcon from 'lucide-react-native/icons/bell-plus';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../api/api-context';
import { useSearchAlerts } from '../../../api/shared-queries';
import { ActionButton } from '../../../components/actions/action-button';
import { useAccountAction } from '../../../components/actions/use-account-action';
import { useToastAction } from '../../../components/actions/use-toast-action';
import { useDevice } from '../../../device/device-context';
import { Notice } from '../../../ui/notice';
import { isSameSearch, useSearchFilters } from '../use-search-filters';

export function CreateAlertButton(): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const device = useDevice();
  const [search] = useSearchFilters();
  // Without `maxRides` the workplace changes no match, so the server need not store it.
  const filters = search.maxRides ? search : { ...search, workplace: undefined };
  const { data, reloadData } = useSearchAlerts();
  const createAction = useToastAction(async () => {
    await apiClient.createSearchAlert(filters);
    device.triggerHaptic('success');
    await reloadData();
  });

  const createAlert = useAccountAction('alert', createAction.runAction);

  const alert = data?.searchAlerts.find((candidate) => isSameSearch(candidate.filters, filters));
  if (alert)
    return (
      <Notice
        tone="primary"
        icon={BellRingIcon}
        title={t('browse.alerts.activeTitle')}
        message={t('browse.alerts.activeMessage', { date: formatDate(alert.expiresAt) })}
      />
    );
  return (
    <ActionButton
      label={t('browse.alerts.create')}
      icon={BellPlusIcon}
      variant="secondary"
      action={{ ...createAction, runAction: async () => createAlert() }}
    />
  );
}
