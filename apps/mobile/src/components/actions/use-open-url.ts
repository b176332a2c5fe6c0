import { useDevice } from '../../device/device-context';
import { useToast } from '../../ui/toast';

/** Returns a function that opens the first of `urls` that an installed app handles. */
export function useOpenUrl(): (...urls: string[]) => Promise<void> {
  const device = useDevice();
  const showToast = useToast();

  return async function openFirstUrl(...[url, ...fallbackUrls]: string[]): Promise<void> {
    if (url === undefined) return showToast((t) => t('errors.noAppForLink'));
    return device.links.openUrl(url).catch(() => openFirstUrl(...fallbackUrls));
  };
}
