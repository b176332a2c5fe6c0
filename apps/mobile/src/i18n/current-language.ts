import { selectLanguage, type Language } from '@house-hunting/domain/i18n/languages';
import i18next from 'i18next';

/** For code outside React. A component calls `useLanguage`. */
export function getCurrentLanguage(): Language {
  return selectLanguage(i18next.languages ?? []);
}
