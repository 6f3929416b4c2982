export const LOCALES = ['ru', 'kk', 'en', 'zh'] as const;
export type Locale = (typeof LOCALES)[number];

export const LOCALE_NAMES: Record<Locale, string> = { ru: 'Русский', kk: 'Қазақша', en: 'English', zh: '中文' };

/** Kazakh and Chinese nouns keep one form after a numeral. */
interface PluralTranslation {
  en: { one: string; other: string };
  ru: { one: string; few: string; many: string };
  kk: string;
  zh: string;
}

/** One text in all four languages, so that a missing language or plural form is a type error. */
export type Translation = Record<Locale, string> | PluralTranslation;

export interface MessageCatalog {
  [key: string]: Translation | MessageCatalog;
}

/** The shape that i18next derives its typed keys from. */
export type LocaleResources<Catalog> = {
  [Key in keyof Catalog]: Catalog[Key] extends { zh: string } ? string : LocaleResources<Catalog[Key]>;
};

function isTranslation(entry: Translation | MessageCatalog): entry is Translation {
  return typeof entry.zh === 'string';
}

/** Extracts one language from `catalog` in i18next's format, where plural forms are `key_one`, `key_few` and so on. */
export function buildLocaleResources(catalog: MessageCatalog, locale: Locale): Record<string, unknown> {
  const entries = Object.entries(catalog).flatMap(([key, entry]): [string, unknown][] => {
    if (!isTranslation(entry)) return [[key, buildLocaleResources(entry, locale)]];

    const text = entry[locale];
    if (typeof text === 'string') return [[key, text]];
    return Object.entries(text).map(([pluralForm, pluralText]) => [`${key}_${pluralForm}`, pluralText]);
  });
  return Object.fromEntries(entries);
}

/** Returns the first supported language among BCP 47 `languageTags`, or Russian. */
export function selectLocale(languageTags: readonly string[]): Locale {
  const supportedLocales = languageTags.flatMap((tag) => LOCALES.filter((locale) => tag.split('-')[0] === locale));
  return supportedLocales[0] ?? 'ru';
}
