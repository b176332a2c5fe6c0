import BellIcon from 'lucide-react-native/icons/bell';
import DownloadIcon from 'lucide-react-native/icons/download';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import HeartIcon from 'lucide-react-native/icons/heart';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useApiClient } from '../../api/api-context';
import { useSavedListings, useSearchAlerts } from '../../api/shared-queries';
import { useApiQuery } from '../../api/use-api-query';
import { usePreference } from '../../api/use-preferences';
import { useToastAction } from '../../components/actions/use-toast-action';
import { useAppNavigation } from '../../components/routes';
import { Screen, TabHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { Column, Divider } from '../../ui/layout';
import { MenuRow } from '../../ui/menu-row';
import { BlockedUsersSheet, DataSaverSheet, DeletionSheet, LegalSheet, SignOutSheet } from './account-sheets';
import { ProfileCard } from './profile-card';

type SheetName = 'dataSaver' | 'blockedUsers' | 'legal' | 'signOut' | 'deletion';

export function AccountScreen(): ReactElement {
  const navigation = useAppNavigation();
  const apiClient = useApiClient();
  const device = useDevice();
  const isDataSaverOn = usePreference('isDataSaverOn');
  const savedCount = useSavedListings().data?.savedListings.length;
  const alertCount = useSearchAlerts().data?.searchAlerts.length;
  const blockedUserCount =
    useApiQuery(['blockedUserCount'], () => apiClient.getBlockedUserCount()).data?.blockedUserCount ?? 0;
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const exportAction = useToastAction(async () => {
    const userData = await apiClient.exportUserData();
    await device.shareJsonFile('house-hunting-data.json', JSON.stringify(userData, null, 2));
  });

  return (
    <Screen>
      <TabHeader title="Account" />
      <ScreenBody>
        <ProfileCard />
        <Column gap="xs">
          <MenuRow
            icon={HeartIcon}
            label="Saved homes"
            value={savedCount?.toString()}
            onPress={() => navigation.navigate('SavedListings')}
          />
          <MenuRow
            icon={BellIcon}
            label="Search alerts"
            value={alertCount?.toString()}
            onPress={() => navigation.navigate('SearchAlerts')}
          />
          {blockedUserCount > 0 && (
            <MenuRow
              icon={EyeOffIcon}
              label="Hidden listers"
              value={String(blockedUserCount)}
              onPress={() => setOpenSheet('blockedUsers')}
            />
          )}
          <MenuRow
            icon={GaugeIcon}
            label="Data saver"
            value={isDataSaverOn ? 'On' : 'Off'}
            onPress={() => setOpenSheet('dataSaver')}
          />
          <Divider />
          <MenuRow icon={LifeBuoyIcon} label="Help and refunds" onPress={() => navigation.navigate('Help')} />
          <MenuRow icon={FileTextIcon} label="Privacy and terms" onPress={() => setOpenSheet('legal')} />
          <MenuRow
            icon={DownloadIcon}
            label="Download my data"
            value={exportAction.isRunning ? 'Preparing…' : undefined}
            onPress={exportAction.runAction}
          />
          <Divider />
          <MenuRow icon={LogOutIcon} label="Sign out" onPress={() => setOpenSheet('signOut')} />
          <MenuRow icon={TrashIcon} label="Delete my data" isDestructive onPress={() => setOpenSheet('deletion')} />
        </Column>
      </ScreenBody>
      {openSheet === 'dataSaver' && <DataSaverSheet onClose={closeSheet} />}
      {openSheet === 'blockedUsers' && <BlockedUsersSheet blockedUserCount={blockedUserCount} onClose={closeSheet} />}
      {openSheet === 'legal' && <LegalSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeletionSheet onClose={closeSheet} />}
    </Screen>
  );
}
