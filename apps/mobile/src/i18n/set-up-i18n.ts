// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { initializeI18n } from '@house-hunting/domain/i18n/initialize-i18n';
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { EN_CATALOG } from './en-catalog';
import { SW_CATALOG } from './sw-catalog';

addPlugin(initReactI18next);
initializeI18n({ en: EN_CATALOG, sw: SW_CATALOG });
