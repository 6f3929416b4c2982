import { CHECKLIST_REPEATS, getIsoWeekday, type ChecklistDefinition } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../components/ChipGroup';
import { DateTimeField } from '../../../../components/DateTimeField';
import { Field } from '../../../../components/Field';
import { LocationIcon } from '../../../../components/icons';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useBusinessDate } from '../../../../data/useNow';
import { useScheduleFormatters } from './useScheduleFormatters';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** When and where the checklist is filled in. */
export function TemplateScheduleFields({ control }: { control: Control<ChecklistDefinition> }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useScheduleFormatters();
  const businessDate = useBusinessDate();
  const repeat = useController({ control, name: 'repeat' }).field;
  const weekday = useController({ control, name: 'weekday' }).field;
  const dueTime = useController({ control, name: 'dueTime' }).field;
  const onSiteOnly = useController({ control, name: 'onSiteOnly' }).field;

  function handleRepeatChange(value: ChecklistDefinition['repeat']): void {
    repeat.onChange(value);
    weekday.onChange(value === 'weekly' ? (weekday.value ?? getIsoWeekday(businessDate)) : null);
  }

  return (
    <>
      <Field label={t('sites.templates.repeat')}>
        <ChipGroup
          variant="field"
          options={CHECKLIST_REPEATS.map((value) => ({ value, label: t(`sites.templates.repeats.${value}`) }))}
          value={repeat.value}
          onChange={handleRepeatChange}
        />
      </Field>
      {repeat.value === 'weekly' && (
        <Field label={t('sites.templates.weekday')}>
          <SegmentedControl
            options={ISO_WEEKDAYS.map((day) => ({ value: String(day), label: formatWeekday(day, 'weekdayShort') }))}
            value={String(weekday.value)}
            onChange={(day) => weekday.onChange(Number(day))}
          />
        </Field>
      )}
      <DateTimeField
        mode="time"
        label={t('sites.templates.dueTime')}
        value={dueTime.value}
        onChange={dueTime.onChange}
      />
      <SwitchRow
        icon={LocationIcon}
        tone="info"
        title={t('sites.templates.onSiteOnly')}
        subtitle={t('sites.templates.onSiteOnlyHint')}
        value={onSiteOnly.value}
        onChange={onSiteOnly.onChange}
      />
    </>
  );
}
