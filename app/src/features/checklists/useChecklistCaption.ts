import { countRuns, type TodayChecklist } from '@kezek/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useTodayChecklists } from './useTodayChecklists';

/** `2 of 3 sent` */
export function formatSentCount(t: TFunction, checklists: TodayChecklist[]): string {
  if (checklists.length === 0) return t('checklists.noneToday');
  return t('checklists.sentCount', { done: countRuns(checklists).done, total: checklists.length });
}

export function useChecklistCaption(): string | undefined {
  const { t } = useTranslation();
  const checklists = useTodayChecklists().data;
  return checklists && formatSentCount(t, checklists);
}
