import type { TFunction } from 'i18next';
import type { QueryName } from '../../api/query-key';
import { useReloadQueries } from '../../api/use-api-query';
import { useSuccessToast } from './use-toast-action';

export type ApplyChange = <Result>(
  request: Promise<Result>,
  getSuccessMessage: (t: TFunction, result: Result) => string,
) => Promise<void>;

/** Returns a function that awaits a request, reloads the named queries whatever its outcome, and confirms success. */
export function useApplyChange(...queryNames: QueryName[]): ApplyChange {
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  return async (request, getSuccessMessage) => {
    const result = await request.finally(() => reloadQueries(...queryNames));
    showSuccess((t) => getSuccessMessage(t, result));
  };
}
