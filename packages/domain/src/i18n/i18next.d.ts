import 'i18next';
import type { DomainCatalog } from './initialize-i18n.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: DomainCatalog };
    strictKeyChecks: true;
  }
}
