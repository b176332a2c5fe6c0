import type { QueryName } from '../../api/query-key';
import { useReloadQueries } from '../../api/use-api-query';
import { useSuccessToast } from './use-toast-action';

export type ApplyChange = (request: Promise<unknown>, successMessage: string) => Promise<void>;

/** Returns a function that awaits a request, reloads the named queries whatever its outcome, and confirms success. */
export function useApplyChange(...queryNames: QueryName[]): ApplyChange {
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  return async (request, successMessage) => {
    await request.finally(() => reloadQueries(...queryNames));
    showSuccess(successMessage);
  };
}
