import { formatMoney, type Currency } from '@kezek/domain';
import { createContext, use, type ReactNode } from 'react';
import { useLocale } from '../common/i18n';

export const CurrencyContext = createContext<Currency>('KZT');

export function Price({ minorUnits }: { minorUnits: number }): ReactNode {
  const locale = useLocale();
  return <b className="price">{formatMoney(minorUnits, use(CurrencyContext), locale)}</b>;
}
