import FileTextIcon from 'lucide-react-native/icons/file-text';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useAppSettings } from '../../api/shared-queries';
import { ActionStatus } from '../../components/actions/action-status';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { DepositWarning } from '../../components/booking/safety-notices';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { MenuRow } from '../../ui/menu-row';
import { Heading, Text } from '../../ui/text';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  const settings = useAppSettings();
  const composeEmail = (address: string): Promise<void> => openUrl(`mailto:${address}`);
  const refundAnswer = settings
    ? t('account.help.refundAnswer', { duration: t('common.duration.hours', { count: settings.lockHours }) })
    : t('account.help.refundAnswerWithoutDuration');

  const topics = [
    { title: t('account.help.bookingQuestion'), text: t('account.help.bookingAnswer') },
    { title: t('account.help.verifiedQuestion'), text: t('bookingParts.verification') },
    { title: t('account.help.refundQuestion'), text: refundAnswer },
    { title: t('account.help.missingBookingQuestion'), text: t('account.help.missingBookingAnswer') },
  ];

  return (
    <Screen>
      <ScreenHeader title={t('account.help.title')} />
      <ScreenBody>
        <DepositWarning />
        {topics.map(({ title, text }, index) => (
          <Column key={index} gap="xs">
            <Heading>{title}</Heading>
            <Text color="textSecondary">{text}</Text>
          </Column>
        ))}
        <MenuRow
          icon={FileTextIcon}
          label={t('legalTitles.refunds')}
          onPress={() => openUrl(apiClient.getLegalPageUrl('refunds'))}
        />
      </ScreenBody>
      <ScreenFooter>
        {!settings && <ActionStatus error={undefined} />}
        <Button
          label={t('account.help.email')}
          icon={MailIcon}
          variant="secondary"
          isDisabled={!settings}
          onPress={() => settings && composeEmail(settings.supportEmail)}
        />
      </ScreenFooter>
    </Screen>
  );
}
