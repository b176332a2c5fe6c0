import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function DepositWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={TriangleAlertIcon}
      title={t('bookingParts.depositWarning.title')}
      message={t('bookingParts.depositWarning.message')}
    />
  );
}
