import { init } from 'i18next';
import { EN_CATALOG } from './en-catalog.ts';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from './languages.ts';
import { SW_CATALOG } from './sw-catalog.ts';

export type DomainCatalog = typeof EN_CATALOG;

/** Initializes i18next's default instance with the domain's texts and the caller's `catalogs`. */
export function initializeI18n(catalogs: Record<Language, object>): void {
  init({
    resources: {
      en: { translation: { ...EN_CATALOG, ...catalogs.en } },
      sw: { translation: { ...SW_CATALOG, ...catalogs.sw } },
    },
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    supportedLngs: LANGUAGES,
    initAsync: false,
    // Screens and SMS are not HTML. A page escapes each text where it inserts it.
    interpolation: { escapeValue: false },
  });
}
