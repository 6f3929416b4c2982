import { useTranslation } from 'react-i18next';
import { usePassLists } from './usePassLists';

export function usePassCaption(): string | undefined {
  const { t } = useTranslation();
  const lists = usePassLists().data;
  if (!lists) return undefined;

  if (lists.inside.length > 0) return t('passes.insideCount', { total: lists.inside.length });
  return lists.expected.length > 0 ? t('passes.expectedCount', { total: lists.expected.length }) : t('passes.idle');
}
