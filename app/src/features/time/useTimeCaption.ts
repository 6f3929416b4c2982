import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../data/useFormatters';
import { useOwnWorkDays } from './useOwnWorkDays';

export function useTimeCaption(): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const day = useOwnWorkDays().data?.currentDay;
  if (!day) return undefined;

  const { shift, openArrival, marks } = day;
  if (openArrival && shift) return t('time.until', { time: formatTime(shift.plannedEnd) });
  if (openArrival) return t('time.since', { time: formatTime(openArrival.at) });
  if (shift && marks.length === 0) return t('time.startsAt', { time: formatTime(shift.plannedStart) });
  return t('time.statuses.departed');
}
