// The server never changes i18next's current language, because requests interleave. Each call names its language.
import { initializeI18n } from '@house-hunting/domain/i18n/initialize-i18n';
import { EN_CATALOG } from './en-catalog.ts';
import { SW_CATALOG } from './sw-catalog.ts';

initializeI18n({ en: EN_CATALOG, sw: SW_CATALOG });
