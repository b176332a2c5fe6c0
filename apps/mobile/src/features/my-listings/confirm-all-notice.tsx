import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { useToastAction } from '../../components/actions/use-toast-action';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';

export function ConfirmAllNotice({ dueCount, isCompact }: { dueCount: number; isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const confirmAction = useToastAction(() =>
    applyChange(apiClient.confirmDueVacancies(), (t) => t('myListings.vacancy.allConfirmed')),
  );
  return (
    <Notice
      tone="warning"
      icon={CalendarCheckIcon}
      title={t('myListings.vacancy.dueTitle', { count: dueCount })}
      message={isCompact ? undefined : t('myListings.vacancy.dueMessage')}
    >
      <TextLink
        label={confirmAction.isRunning ? t('myListings.vacancy.confirming') : t('myListings.vacancy.confirmAll')}
        variant="caption"
        color="warning"
        onPress={confirmAction.runAction}
      />
    </Notice>
  );
}
