import type { LucideIcon } from 'lucide-react-native';
import BellIcon from 'lucide-react-native/icons/bell';
import BuildingComplexIcon from 'lucide-react-native/icons/building-complex';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CameraIcon from 'lucide-react-native/icons/camera';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PhoneIcon from 'lucide-react-native/icons/phone';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, TabHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { SignInButton } from '../../components/sign-in-button';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconText } from '../../ui/icon-text';
import { Column } from '../../ui/layout';

function Benefits({ benefits }: { benefits: [icon: LucideIcon, text: string][] }): ReactElement {
  return (
    <Card isFilled>
      <Column gap="md">
        {benefits.map(([icon, text], index) => (
          <IconText key={index} icon={icon} iconColor="primary">
            {text}
          </IconText>
        ))}
      </Column>
    </Card>
  );
}

export function GuestBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('bookings.list.title')} />
      <ScreenBody>
        <EmptyState icon={KeyRoundIcon} title={t('guest.bookings.title')}>
          <SignInButton />
        </EmptyState>
        <Benefits
          benefits={[
            [CalendarCheckIcon, t('guest.bookings.reserve')],
            [PhoneIcon, t('guest.bookings.contacts')],
            [ShieldCheckIcon, t('guest.bookings.refund')],
          ]}
        />
      </ScreenBody>
    </Screen>
  );
}

export function GuestListingsScreen({ onAddListing }: { onAddListing(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('myListings.title')} />
      <ScreenBody>
        <EmptyState icon={BuildingComplexIcon} title={t('guest.listings.title')}>
          <Button label={t('myListings.empty.action')} onPress={onAddListing} />
          <SignInButton variant="secondary" />
        </EmptyState>
        <Benefits
          benefits={[
            [CameraIcon, t('guest.listings.post')],
            [ShieldCheckIcon, t('guest.listings.review')],
            [PhoneIcon, t('guest.listings.contacts')],
          ]}
        />
      </ScreenBody>
    </Screen>
  );
}

export function GuestNotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScreenBody>
        <EmptyState icon={BellIcon} title={t('guest.notifications.title')} message={t('guest.notifications.message')}>
          <SignInButton />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
