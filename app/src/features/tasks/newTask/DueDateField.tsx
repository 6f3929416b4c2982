import { addDays } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateTimeField } from '../../../components/DateTimeField';
import { Field } from '../../../components/Field';
import { useCalendarDate } from '../taskQueries';

interface DueDateFieldProps {
  value: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useCalendarDate();
  const tomorrow = addDays(today, 1);

  return (
    <>
      <Field label={t('tasks.fields.dueDate')}>
        <ChipGroup
          variant="field"
          options={[
            { value: '', label: t('tasks.groups.undated') },
            { value: today, label: t('common.dates.today') },
            { value: tomorrow, label: t('common.dates.tomorrow') },
            { value: value !== null && value > tomorrow ? value : addDays(today, 7), label: t('tasks.groups.later') },
          ]}
          value={value ?? ''}
          onChange={(dueDate) => onChange(dueDate || null)}
        />
      </Field>
      {value !== null && <DateTimeField label={t('tasks.fields.date')} mode="date" value={value} onChange={onChange} />}
    </>
  );
}
