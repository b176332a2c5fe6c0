import { LANGUAGE_NAMES, LANGUAGES } from '@house-hunting/domain/i18n/languages';
import { LEGAL_PAGE_NAMES } from '@house-hunting/domain/settings/settings-schemas';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiClient } from '../../api/api-context';
import { useSession } from '../../api/session-provider';
import { useAction } from '../../api/use-action';
import { useReloadQueries } from '../../api/use-api-query';
import { usePreference, useSetPreferences } from '../../api/use-preferences';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { useLanguage } from '../../i18n/language-provider';
import { MenuRow } from '../../ui/menu-row';
import { Notice } from '../../ui/notice';
import { RadioGroup, SelectionRow } from '../../ui/selection-controls';
import { Sheet } from '../../ui/sheet';
import { Caption, Text } from '../../ui/text';

interface AccountSheetProps {
  onClose(): void;
}

export function LanguageSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language, chooseLanguage } = useLanguage();
  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <Text color="textSecondary">{t('account.languageNote')}</Text>
      <RadioGroup
        choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        selectedValue={language}
        onSelect={chooseLanguage}
      />
    </Sheet>
  );
}

export function DataSaverSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  const isDataSaverOn = usePreference('isDataSaverOn');
  return (
    <Sheet title={t('account.dataSaver.title')} onClose={onClose}>
      <Text color="textSecondary">{t('account.dataSaver.message')}</Text>
      <SelectionRow
        role="checkbox"
        label={t('account.dataSaver.toggle')}
        isChecked={isDataSaverOn}
        onPress={() => setPreferences({ isDataSaverOn: !isDataSaverOn })}
      />
    </Sheet>
  );
}

export function BlockedUsersSheet({
  blockedUserCount,
  onClose,
}: AccountSheetProps & { blockedUserCount: number }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const reloadQueries = useReloadQueries();
  const unblockAction = useAction(async () => {
    await apiClient.unblockUsers();
    onClose();
    await reloadQueries('blockedUserCount', 'savedListings');
  });
  return (
    <ActionSheet
      title={t('account.blockedUsers.title')}
      message={t('account.blockedUsers.message', { count: blockedUserCount })}
      actionLabel={t('account.blockedUsers.unblock')}
      action={unblockAction}
      onClose={onClose}
    />
  );
}

export function LegalSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  return (
    <Sheet title={t('account.legal.title')} onClose={onClose}>
      <View>
        {LEGAL_PAGE_NAMES.map((pageName) => (
          <MenuRow
            key={pageName}
            icon={FileTextIcon}
            label={t(`legalTitles.${pageName}`)}
            onPress={() => openUrl(apiClient.getLegalPageUrl(pageName))}
          />
        ))}
      </View>
      <Caption>{t('account.legal.credits')}</Caption>
    </Sheet>
  );
}

export function SignOutSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const signOutAction = useAction(() => endSession('signed_out'));
  return (
    <ActionSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      actionLabel={t('account.signOut.action')}
      action={signOutAction}
      worksOffline
      onClose={onClose}
    />
  );
}

export function DeletionSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { endSession } = useSession();
  const setPreferences = useSetPreferences();
  const deleteAction = useAction(async () => {
    setPreferences({ deletionRequestedAtMs: Date.now() });
    await apiClient.requestDeletion();
    await endSession('deleted');
  });
  return (
    <ActionSheet
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      actionLabel={t('account.deletion.action')}
      isDestructive
      action={deleteAction}
      onClose={onClose}
    >
      <Notice
        tone="neutral"
        icon={ReceiptTextIcon}
        title={t('account.deletion.retainedTitle')}
        message={t('account.deletion.retained')}
      />
    </ActionSheet>
  );
}
