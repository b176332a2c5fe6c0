import type {
  Session,
  UpdateAccountInput,
  User,
  VerifyCodeInput,
} from '@house-hunting/domain/accounts/account-schemas';
import type { NotificationPage } from '@house-hunting/domain/notifications/notification-schemas';
import type { AppSettings, LegalPageName } from '@house-hunting/domain/settings/settings-schemas';
import { getCurrentLanguage } from '../../i18n/current-language';
import type { HttpClient } from '../http-client';

/** Settings, sign-in, the account and its notifications. */
export interface AccountEndpoints {
  getHealth(): Promise<unknown>;
  getAppSettings(): Promise<AppSettings>;
  getLegalPageUrl(pageName: LegalPageName): string;
  /** The URL of a public page, for sharing. It has no language, so the recipient's applies. */
  getPageUrl(path: string): string;

  sendCode(phone: string): Promise<void>;
  verifyCode(input: VerifyCodeInput): Promise<Session>;
  signOut(token: string): Promise<void>;
  getAccount(): Promise<User>;
  updateAccount(input: UpdateAccountInput): Promise<User>;
  exportUserData(): Promise<unknown>;
  requestDeletion(): Promise<void>;
  listNotifications(cursor?: string): Promise<NotificationPage>;
  markNotificationsRead(lastId: number): Promise<void>;
}

export function createAccountEndpoints({ sendRequest }: HttpClient, baseUrl: string): AccountEndpoints {
  return {
    getHealth: () => sendRequest('GET', '/health'),
    getAppSettings: () => sendRequest('GET', '/settings'),
    getPageUrl: (path) => baseUrl + path,
    getLegalPageUrl: (pageName) => `${baseUrl}/legal/${pageName}?lang=${getCurrentLanguage()}`,

    sendCode: (phone) => sendRequest('POST', '/auth/send-code', { data: { phone } }),
    verifyCode: (data) => sendRequest('POST', '/auth/verify', { data }),
    signOut: (token) => sendRequest('POST', '/auth/sign-out', { token }),
    getAccount: () => sendRequest('GET', '/account'),
    updateAccount: (data) => sendRequest('PATCH', '/account', { data }),
    exportUserData: () => sendRequest('GET', '/account/data'),
    requestDeletion: () => sendRequest('POST', '/account/deletion-request'),
    listNotifications: (cursor) => sendRequest('GET', '/notifications', { params: { cursor } }),
    markNotificationsRead: (lastId) => sendRequest('POST', '/notifications/mark-read', { data: { lastId } }),
  };
}
