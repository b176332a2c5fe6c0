import { useEffect } from 'react';
import useSWR from 'swr';
import { useLanguage } from '../i18n/language-provider';
import { useApiClient, useIsOffline } from './api-context';
import { ignoreError } from './ignore-error';
import { toCacheKey } from './query-key';

const RETRY_INTERVAL_MS = 60_000;

/** Keeps the account's language, which its SMS use, equal to the app's. Retries on reconnection and every minute. */
export function AccountLanguageSync(): null {
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  const { language } = useLanguage();
  const { data: account, mutate } = useSWR(toCacheKey(['account']), () => apiClient.getAccount());
  const isOutdated = account !== undefined && account.language !== language;

  useEffect(() => {
    if (isOffline || !isOutdated) return undefined;
    const saveLanguage = (): Promise<unknown> =>
      apiClient
        .updateAccount({ language })
        .then((user) => mutate(user, { revalidate: false }))
        .catch(ignoreError);
    saveLanguage();
    const timer = setInterval(saveLanguage, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiClient, mutate, language, isOffline, isOutdated]);

  return null;
}
