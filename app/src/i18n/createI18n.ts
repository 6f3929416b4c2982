// Hermes has no Intl.PluralRules; without it i18next silently picks the wrong Russian plural form.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/kk.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import { buildLocaleResources, type Locale, type LocaleResources } from '@kezek/domain';
import { createInstance, type i18n } from 'i18next';
import { catalog } from './catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: LocaleResources<typeof catalog> };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance({
    lng: locale,
    resources: { [locale]: { translation: buildLocaleResources(catalog, locale) } },
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
