import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/api-error';
import { isServerBusyError } from '../../api/busy-backoff';
import { getErrorMessage } from '../../api/error-messages';
import type { ApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';

function getErrorContent(error: unknown): { icon: LucideIcon; title: string; message: string } {
  if (hasErrorCode(error, 'offline'))
    return { icon: WifiOffIcon, title: 'No connection', message: 'This will load as soon as you are back online.' };
  if (hasErrorCode(error, 'timeout'))
    return { icon: HourglassIcon, title: 'This is taking too long', message: 'Check your connection and try again.' };
  if (isServerBusyError(error))
    return { icon: HourglassIcon, title: "We're very busy", message: 'This will load by itself in a moment.' };
  return { icon: CircleAlertIcon, title: "Couldn't load this", message: getErrorMessage(error) };
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  return (
    <EmptyState tone="neutral" {...getErrorContent(error)}>
      <Button label="Retry" variant="secondary" icon={RotateCwIcon} onPress={onRetry} />
    </EmptyState>
  );
}

/** The placeholder of a query that has no data yet. */
export function QueryFallback({ query, skeleton }: { query: ApiQuery<unknown>; skeleton: ReactElement }): ReactElement {
  return query.error && !query.isValidating ? <ErrorState error={query.error} onRetry={query.reloadData} /> : skeleton;
}

/** Goes above cached data that could not be reloaded. The offline banner covers a missing connection. */
export function ReloadNotice({ query }: { query: ApiQuery<unknown> }): ReactElement | null {
  // It stays during the automatic retries, so that the content below does not jump.
  if (isServerBusyError(query.error))
    return <Notice tone="warning" {...getErrorContent(query.error)} message="What you see will update in a moment." />;
  if (!query.error || query.isValidating || hasErrorCode(query.error, 'offline')) return null;
  return (
    <Notice tone="warning" {...getErrorContent(query.error)} message="What you see may be out of date.">
      <TextLink label="Retry" variant="caption" color="warning" onPress={query.reloadData} />
    </Notice>
  );
}
