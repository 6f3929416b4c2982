import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Shows the whole note. Renders nothing if there is none. */
export function AllergyNotice({ allergy }: { allergy: string | null }): ReactNode {
  const { t } = useTranslation();
  return allergy ? <Notice tone="danger" title={t('orders.allergy', { allergy })} /> : null;
}
