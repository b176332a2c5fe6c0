import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import SheetIcon from 'lucide-react-native/icons/sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../api/api-context';
import { hasErrorCode } from '../../../api/api-error';
import { getErrorMessage } from '../../../api/error-messages';
import { useAction } from '../../../api/use-action';
import { ActionButton } from '../../../components/actions/action-button';
import { ActionStatus } from '../../../components/actions/action-status';
import { useToastAction } from '../../../components/actions/use-toast-action';
import { RowListSkeleton } from '../../../components/queries/skeletons';
import { ScreenFooter } from '../../../components/screen/screen';
import { ScreenBody } from '../../../components/screen/screen-body';
import type { PickedFile } from '../../../device/device';
import { useDevice } from '../../../device/device-context';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { IconText } from '../../../ui/icon-text';
import { Heading } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';

const TIP_NAMES = ['columns', 'buildings', 'nextWeek'] as const;

export function FileStep({ onPick }: { onPick(file: PickedFile): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const device = useDevice();
  const [isReading, setIsReading] = useState(false);

  const pickAction = useAction(async () => {
    const file = await device.pickFile();
    if (!file) return;
    setIsReading(true);
    await onPick(file).finally(() => setIsReading(false));
  });
  const templateAction = useToastAction(async () => {
    const { fileName, csv } = await apiClient.getImportTemplate();
    await device.shareFile(fileName, csv, 'csv');
  });

  const isRefused = hasErrorCode(pickAction.error, 'sheet_too_large', 'sheet_too_many_rows', 'sheet_unreadable');
  const refusalMessage = isRefused ? getErrorMessage(pickAction.error) : undefined;
  useAnnouncement(isReading ? t('listingImport.file.reading') : refusalMessage);

  if (isReading)
    return (
      <ScreenBody>
        <Heading variant="title">{t('listingImport.file.reading')}</Heading>
        <RowListSkeleton />
      </ScreenBody>
    );
  return (
    <>
      <ScreenBody>
        {isRefused ? (
          <EmptyState
            icon={CircleAlertIcon}
            tone="error"
            title={t('listingImport.file.refused')}
            message={refusalMessage}
          />
        ) : (
          <>
            <EmptyState
              icon={SheetIcon}
              title={t('listingImport.file.title')}
              message={t('listingImport.file.message')}
            />
            <Card isFilled>
              {TIP_NAMES.map((name) => (
                <IconText key={name} icon={CheckIcon} iconColor="primary">
                  {t(`listingImport.file.tips.${name}`)}
                </IconText>
              ))}
            </Card>
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <ActionStatus error={isRefused ? undefined : pickAction.error} />
        <ActionButton
          label={isRefused ? t('listingImport.file.pickAnother') : t('listingImport.file.pick')}
          action={pickAction}
        />
        <ActionButton label={t('listingImport.file.template')} variant="secondary" action={templateAction} />
      </ScreenFooter>
    </>
  );
}
