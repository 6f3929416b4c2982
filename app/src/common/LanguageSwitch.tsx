import { LOCALE_NAMES, LOCALES, type Locale } from '@kezek/domain';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../components/SegmentedControl';
import { useLocale } from '../i18n/useLocale';

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({ value: locale, label: LOCALE_NAMES[locale] }));

export function LanguageSwitch({ onChange }: { onChange: (locale: Locale) => void }): ReactNode {
  return <SegmentedControl options={LANGUAGE_OPTIONS} value={useLocale()} onChange={onChange} />;
}
