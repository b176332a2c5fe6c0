import { initializeI18n } from '@house-hunting/domain/i18n/initialize-i18n';
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { EN_CATALOG } from './en-catalog';
import { PluralRules } from './plural-rules';
import { SW_CATALOG } from './sw-catalog';

// Hermes has no Intl.PluralRules, which i18next requires.
if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });

addPlugin(initReactI18next);
initializeI18n({ en: EN_CATALOG, sw: SW_CATALOG });
