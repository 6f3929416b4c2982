import { LOCALE_NAMES, LOCALES } from '@kezek/domain';
import { Global } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from './CallButton';
import { useGuestPage } from './guestQueries';
import { Ordering } from './Ordering';
import { CurrencyContext } from './Price';
import { QueryFallback } from './states';

export function GuestApp(): ReactNode {
  const { t, i18n } = useTranslation('guest');
  const pageQuery = useGuestPage();
  const page = pageQuery.data;

  return (
    <main className="stack">
      {page && <title>{page.businessName}</title>}
      <header className="row">
        <div className="grow">
          <h1>{page?.businessName}</h1>
          {page && (
            <p className="secondary">
              {page.tableLabel === null ? t('welcome') : t('table', { label: page.tableLabel })}
            </p>
          )}
        </div>
        <span className="language-select">
          <Global size={22} />
          <select
            aria-label={t('language')}
            value={i18n.language}
            onChange={(event) => void i18n.changeLanguage(event.target.value)}
          >
            {LOCALES.map((locale) => (
              <option key={locale} value={locale}>
                {LOCALE_NAMES[locale]}
              </option>
            ))}
          </select>
        </span>
      </header>
      {!page && <QueryFallback query={pageQuery} />}
      {page?.canCall && <CallButton callStatus={page.callStatus} isLarge={!page.canOrder} />}
      {page?.canOrder && (
        <CurrencyContext value={page.currency}>
          <Ordering />
        </CurrencyContext>
      )}
      <footer className="row caption">
        <img src="logo.svg" alt="" width={20} height={20} />
        Kezek
      </footer>
    </main>
  );
}
