import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface BatchFailureSheetProps {
  doneCount: number;
  totalCount: number;
  message: string;
  failures: { title: string; error: unknown }[];
  onClose(): void;
}

/** Lists the items that failed in a finished batch. */
export function BatchFailureSheet({
  doneCount,
  totalCount,
  message,
  failures,
  onClose,
}: BatchFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('listingBatch.progress', { doneCount, totalCount })}
      onClose={onClose}
      footer={<Button label={t('common.close')} variant="secondary" onPress={onClose} />}
    >
      <Text color="textSecondary">{message}</Text>
      {failures.map(({ title, error }, index) => (
        <Notice key={index} tone="error" icon={CircleAlertIcon} title={title} message={getErrorMessage(error)} />
      ))}
    </Sheet>
  );
}
