import type { LocaleResources } from '@kezek/domain';
import type { adminCatalog } from './admin/i18n/adminCatalog';
import type { guestCatalog } from './guest/i18n/guestCatalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: LocaleResources<typeof adminCatalog>; guest: LocaleResources<typeof guestCatalog> };
  }
}
