import 'i18next';
import type { DomainCatalog } from '@house-hunting/domain/i18n/initialize-i18n';
import type { EN_CATALOG } from './en-catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: DomainCatalog & typeof EN_CATALOG };
    strictKeyChecks: true;
  }
}
