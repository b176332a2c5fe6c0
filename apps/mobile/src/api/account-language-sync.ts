import { useCallback } from 'react';
import useSWR from 'swr';
import { useLanguage } from '../i18n/language-provider';
import { useApiClient } from './api-context';
import { toCacheKey } from './query-key';
import { useBackgroundTask } from './use-background-task';

/** Keeps the account's language, which its SMS use, equal to the app's. */
export function AccountLanguageSync(): null {
  const apiClient = useApiClient();
  const { language } = useLanguage();
  const { data: account, mutate } = useSWR(toCacheKey(['account']), () => apiClient.getAccount());
  const isOutdated = account !== undefined && account.language !== language;

  const saveLanguage = useCallback(async () => {
    await mutate(await apiClient.updateAccount({ language }), { revalidate: false });
  }, [apiClient, mutate, language]);
  useBackgroundTask(saveLanguage, isOutdated);

  return null;
}
