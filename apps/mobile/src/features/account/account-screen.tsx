import { LANGUAGE_NAMES } from '@house-hunting/domain/i18n/languages';
import BellIcon from 'lucide-react-native/icons/bell';
import DownloadIcon from 'lucide-react-native/icons/download';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import GlobeIcon from 'lucide-react-native/icons/globe';
import HeartIcon from 'lucide-react-native/icons/heart';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useSavedListings, useSearchAlerts } from '../../api/shared-queries';
import { useApiQuery } from '../../api/use-api-query';
import { usePreference } from '../../api/use-preferences';
import { useIsGuest } from '../../api/viewer-context';
import { useToastAction } from '../../components/actions/use-toast-action';
import { useAppNavigation } from '../../components/routes';
import { Screen, TabHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { useLanguage } from '../../i18n/language-provider';
import { Column, Divider } from '../../ui/layout';
import { MenuRow } from '../../ui/menu-row';
import {
  BlockedUsersSheet,
  DataSaverSheet,
  DeletionSheet,
  LanguageSheet,
  LegalSheet,
  SignOutSheet,
} from './account-sheets';
import { GuestCard } from './guest-card';
import { ProfileCard } from './profile-card';

type SheetName = 'language' | 'dataSaver' | 'blockedUsers' | 'legal' | 'signOut' | 'deletion';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const apiClient = useApiClient();
  const device = useDevice();
  const { language } = useLanguage();
  const isGuest = useIsGuest();
  const isDataSaverOn = usePreference('isDataSaverOn');
  const savedCount = useSavedListings().data?.savedListings.length;
  const alertCount = useSearchAlerts().data?.searchAlerts.length;
  const blockedUserCount =
    useApiQuery(isGuest ? null : ['blockedUserCount'], () => apiClient.getBlockedUserCount()).data?.blockedUserCount ??
    0;
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const exportAction = useToastAction(async () => {
    const userData = await apiClient.exportUserData();
    await device.shareFile('house-hunting-data.json', JSON.stringify(userData, null, 2), 'json');
  });

  return (
    <Screen>
      <TabHeader title={t('account.title')} />
      <ScreenBody>
        {isGuest ? <GuestCard /> : <ProfileCard />}
        <Column gap="xs">
          <MenuRow
            icon={HeartIcon}
            label={t('account.savedHomes')}
            value={savedCount?.toString()}
            onPress={() => navigation.navigate('SavedListings')}
          />
          {!isGuest && (
            <MenuRow
              icon={BellIcon}
              label={t('account.searchAlerts')}
              value={alertCount?.toString()}
              onPress={() => navigation.navigate('SearchAlerts')}
            />
          )}
          {blockedUserCount > 0 && (
            <MenuRow
              icon={EyeOffIcon}
              label={t('account.blockedUsers.title')}
              value={String(blockedUserCount)}
              onPress={() => setOpenSheet('blockedUsers')}
            />
          )}
          <MenuRow
            icon={GlobeIcon}
            label={t('account.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setOpenSheet('language')}
          />
          <MenuRow
            icon={GaugeIcon}
            label={t('account.dataSaver.title')}
            value={isDataSaverOn ? t('account.dataSaver.on') : t('account.dataSaver.off')}
            onPress={() => setOpenSheet('dataSaver')}
          />
          <Divider />
          <MenuRow icon={LifeBuoyIcon} label={t('account.help.title')} onPress={() => navigation.navigate('Help')} />
          <MenuRow icon={FileTextIcon} label={t('account.legal.title')} onPress={() => setOpenSheet('legal')} />
          {!isGuest && (
            <>
              <MenuRow
                icon={DownloadIcon}
                label={t('account.exportData')}
                value={exportAction.isRunning ? t('account.preparingExport') : undefined}
                onPress={exportAction.runAction}
              />
              <Divider />
              <MenuRow icon={LogOutIcon} label={t('account.signOut.action')} onPress={() => setOpenSheet('signOut')} />
              <MenuRow
                icon={TrashIcon}
                label={t('account.deletion.action')}
                isDestructive
                onPress={() => setOpenSheet('deletion')}
              />
            </>
          )}
        </Column>
      </ScreenBody>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'dataSaver' && <DataSaverSheet onClose={closeSheet} />}
      {openSheet === 'blockedUsers' && <BlockedUsersSheet blockedUserCount={blockedUserCount} onClose={closeSheet} />}
      {openSheet === 'legal' && <LegalSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeletionSheet onClose={closeSheet} />}
    </Screen>
  );
}
