import { initializeI18n } from '../src/i18n/initialize-i18n.ts';

initializeI18n({ en: {}, sw: {} });
