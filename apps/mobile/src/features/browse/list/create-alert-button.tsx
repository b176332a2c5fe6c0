import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import BellPlusIcon from 'lucide-react-native/icons/bell-plus';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { useSearchAlerts } from '../../../api/shared-queries';
import { ActionButton } from '../../../components/actions/action-button';
import { useToastAction } from '../../../components/actions/use-toast-action';
import { useDevice } from '../../../device/device-context';
import { Notice } from '../../../ui/notice';
import { isSameSearch, useSearchFilters } from '../use-search-filters';

export function CreateAlertButton(): ReactElement {
  const apiClient = useApiClient();
  const device = useDevice();
  const [filters] = useSearchFilters();
  const { data, reloadData } = useSearchAlerts();
  const createAction = useToastAction(async () => {
    await apiClient.createSearchAlert(filters);
    device.triggerHaptic('success');
    await reloadData();
  });

  const alert = data?.searchAlerts.find((candidate) => isSameSearch(candidate.filters, filters));
  if (alert)
    return (
      <Notice
        tone="primary"
        icon={BellRingIcon}
        title="Alert is on"
        message={`We'll tell you about new homes like this until ${formatDate(alert.expiresAt)}.`}
      />
    );
  return (
    <ActionButton label="Tell me when one is listed" icon={BellPlusIcon} variant="secondary" action={createAction} />
  );
}
