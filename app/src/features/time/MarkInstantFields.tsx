import { getCalendarDate, getInstant, getTimeOfDay } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/DateTimeField';
import { useSession } from '../../data/session/sessionContexts';

interface MarkInstantFieldsProps {
  instant: number;
  onChange: (instant: number) => void;
}

export function MarkInstantFields({ instant, onChange }: MarkInstantFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().business;
  const date = getCalendarDate(instant, timezone);
  const timeOfDay = getTimeOfDay(instant, timezone);

  return (
    <>
      <DateTimeField
        label={t('time.editor.date')}
        mode="date"
        value={date}
        onChange={(nextDate) => onChange(getInstant(nextDate, timeOfDay, timezone))}
      />
      <DateTimeField
        label={t('time.editor.time')}
        mode="time"
        value={timeOfDay}
        onChange={(nextTimeOfDay) => onChange(getInstant(date, nextTimeOfDay, timezone))}
      />
    </>
  );
}
