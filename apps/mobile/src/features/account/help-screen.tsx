import { LEGAL_PAGE_TITLES } from '@house-hunting/domain/settings/settings-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useApiClient } from '../../api/api-context';
import { useAppSettings } from '../../api/shared-queries';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { DepositWarning, VERIFICATION_TEXT } from '../../components/booking/safety-notices';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { MenuRow } from '../../ui/menu-row';
import { Heading, Text } from '../../ui/text';

export function HelpScreen(): ReactElement {
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  const settings = useAppSettings();
  const reportDeadline = settings
    ? `within ${formatCount(settings.lockHours, 'hour')} of paying`
    : 'before the reservation ends';

  const topics = [
    {
      title: 'How does booking work?',
      text: 'You pay a small fee by M-Pesa. The home is then reserved for you, and you get its contacts, exact pin and directions. The fee is not part of the rent.',
    },
    { title: 'What does Verified mean?', text: VERIFICATION_TEXT },
    {
      title: 'How do I get a refund?',
      text: `If the home is already let, not as listed or has wrong contacts, open the booking and tap Report problem ${reportDeadline}. A verifier decides, and we send refunds to the number that paid.`,
    },
    {
      title: 'I paid and got nothing',
      text: 'M-Pesa can take a few minutes to confirm, so look in My Bookings first. Every payment ends as a reservation or a refund. If yours has not, email us the M-Pesa receipt.',
    },
  ];

  return (
    <Screen>
      <ScreenHeader title="Help and refunds" />
      <ScreenBody>
        <DepositWarning />
        {topics.map(({ title, text }) => (
          <Column key={title} gap="xs">
            <Heading>{title}</Heading>
            <Text color="textSecondary">{text}</Text>
          </Column>
        ))}
        <MenuRow
          icon={FileTextIcon}
          label={LEGAL_PAGE_TITLES.refunds}
          onPress={() => openUrl(apiClient.getLegalPageUrl('refunds'))}
        />
      </ScreenBody>
      {settings && (
        <ScreenFooter>
          <Button
            label="Email us"
            icon={MailIcon}
            variant="secondary"
            onPress={() => openUrl(`mailto:${settings.supportEmail}`)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
