import { calculateSiteProgress } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useTodayChecklists } from './useTodayChecklists';

export function useChecklistCaption(): string | undefined {
  const { t } = useTranslation();
  const checklists = useTodayChecklists().data;
  if (!checklists) return undefined;

  const { doneCount, totalCount } = calculateSiteProgress(checklists);
  return totalCount === 0 ? t('checklists.noneToday') : t('sites.progress', { doneCount, totalCount });
}
