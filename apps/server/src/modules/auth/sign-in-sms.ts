import type { Language } from '@house-hunting/domain/i18n/languages';
import { t } from 'i18next';

export function formatSignInCodeSms(code: string, lifetimeMinutes: number, language: Language): string {
  return t('sms.signInCode', { code, minutes: lifetimeMinutes, lng: language });
}
