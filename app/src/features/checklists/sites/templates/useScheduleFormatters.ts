import { addDays, type ChecklistDefinition } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../data/useFormatters';

const REFERENCE_SUNDAY = '2023-12-31';

interface ScheduleFormatters {
  formatWeekday: (isoWeekday: number, style: 'weekday' | 'weekdayShort') => string;
  /** `Every day · by 10:00`, `Monday · by 18:00` */
  formatSchedule: (definition: ChecklistDefinition) => string;
}

export function useScheduleFormatters(): ScheduleFormatters {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatWeekday: ScheduleFormatters['formatWeekday'] = (isoWeekday, style) =>
    formatDate(addDays(REFERENCE_SUNDAY, isoWeekday), style);

  return {
    formatWeekday,
    formatSchedule: ({ weekday, dueTime }) =>
      t('sites.templates.scheduleSummary', {
        day: weekday === null ? t('sites.templates.repeats.daily') : formatWeekday(weekday, 'weekday'),
        time: dueTime,
      }),
  };
}
