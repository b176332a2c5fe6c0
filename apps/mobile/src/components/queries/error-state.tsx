import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { isServerBusyError } from '../../api/busy-backoff';
import { getErrorMessage } from '../../api/error-messages';
import type { ApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';
import { DetailSkeleton } from './skeletons';

function getErrorContent(error: unknown): { icon: LucideIcon; title: string; message: string } {
  if (hasErrorCode(error, 'offline'))
    return { icon: WifiOffIcon, title: t('errors.query.offlineTitle'), message: t('errors.query.offlineMessage') };
  if (hasErrorCode(error, 'timeout'))
    return { icon: HourglassIcon, title: t('errors.query.timeoutTitle'), message: t('errors.query.timeoutMessage') };
  if (isServerBusyError(error))
    return { icon: HourglassIcon, title: t('errors.query.busyTitle'), message: t('errors.query.busyMessage') };
  return { icon: CircleAlertIcon, title: t('errors.query.failedTitle'), message: getErrorMessage(error) };
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState tone="neutral" {...getErrorContent(error)}>
      <Button label={t('common.retry')} variant="secondary" icon={RotateCwIcon} onPress={onRetry} />
    </EmptyState>
  );
}

/** The placeholder of a query that has no data yet. */
export function QueryFallback({ query, skeleton }: { query: ApiQuery<unknown>; skeleton: ReactElement }): ReactElement {
  return query.error && !query.isValidating ? <ErrorState error={query.error} onRetry={query.reloadData} /> : skeleton;
}

/** The compact form of `ErrorState`. It renders nothing unless the query has failed. */
export function ErrorNotice({ query }: { query: ApiQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error || query.isValidating) return null;
  return (
    <Notice tone="neutral" {...getErrorContent(query.error)}>
      <TextLink label={t('common.retry')} variant="caption" onPress={query.reloadData} />
    </Notice>
  );
}

/** `QueryFallback` for one section of a screen, where `ErrorState` would push Retry out of view. */
export function SectionFallback({ query }: { query: ApiQuery<unknown> }): ReactElement {
  return query.error && !query.isValidating ? <ErrorNotice query={query} /> : <DetailSkeleton />;
}

/** Goes above cached data that could not be reloaded. The offline banner covers a missing connection. */
export function ReloadNotice({ query }: { query: ApiQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  // It stays during the automatic retries, so that the content below does not jump.
  if (isServerBusyError(query.error))
    return <Notice tone="warning" {...getErrorContent(query.error)} message={t('errors.query.updatingSoon')} />;
  if (!query.error || query.isValidating || hasErrorCode(query.error, 'offline')) return null;
  return (
    <Notice tone="warning" {...getErrorContent(query.error)} message={t('errors.query.outOfDate')}>
      <TextLink label={t('common.retry')} variant="caption" color="warning" onPress={query.reloadData} />
    </Notice>
  );
}
