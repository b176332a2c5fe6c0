import type { ApiClient } from '../../api/api-client';
import { ApiError, hasErrorCode } from '../../api/api-error';

/** Reports every failure except a limit as "Couldn't send code, try again". */
export async function sendCode(apiClient: ApiClient, phone: string): Promise<void> {
  await apiClient.sendCode(phone).catch((error: unknown) => {
    throw hasErrorCode(error, 'code_rate_limited', 'sign_in_locked')
      ? error
      : new ApiError('code_send_failed', String(error));
  });
}
