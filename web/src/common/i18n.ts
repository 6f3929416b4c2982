import { buildLocaleResources, LOCALES, selectLocale, type Locale, type MessageCatalog } from '@kezek/domain';
import { createInstance, type i18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { readStoredValue, writeStoredValue } from './storedValues';

const LOCALE_STORAGE_KEY = 'locale';

/** Starts in the language that was last chosen in this browser, or else in the browser's own. */
export function createI18n(namespace: 'translation' | 'guest', catalog: MessageCatalog): i18n {
  const instance = createInstance({
    lng: selectLocale([readStoredValue<string>(LOCALE_STORAGE_KEY) ?? '', ...navigator.languages]),
    resources: Object.fromEntries(
      LOCALES.map((locale) => [locale, { [namespace]: buildLocaleResources(catalog, locale) }]),
    ),
    initAsync: false,
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });

  instance.on('languageChanged', (locale) => {
    document.documentElement.lang = locale;
  });
  void instance.init();
  instance.on('languageChanged', (locale) => writeStoredValue(LOCALE_STORAGE_KEY, locale));
  return instance;
}

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}
