import { MINUTE_MS } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../common/forms/FormDateTimeField';
import { Card } from '../../components/Card';
import { TimerIcon } from '../../components/icons';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatters } from '../../data/useFormatters';
import type { RequestFormOutput, RequestFormValues } from './requestFormSchema';
import { formatTimeSpan } from './requestText';

interface RequestDueCardProps {
  control: Control<RequestFormValues, unknown, RequestFormOutput>;
  defaultDueMinutes: number | null;
}

export function RequestDueCard({ control, defaultDueMinutes }: RequestDueCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { value: hasDueTime, onChange } = useController({ control, name: 'hasDueTime' }).field;
  const duration = defaultDueMinutes && formatTimeSpan(t, formatters, defaultDueMinutes * MINUTE_MS);

  return (
    <Card>
      <SwitchRow
        icon={TimerIcon}
        title={t('requests.setDueTime')}
        subtitle={duration ? t('requests.defaultDue', { duration }) : undefined}
        value={hasDueTime}
        onChange={onChange}
      />
      {hasDueTime && (
        <>
          <FormDateTimeField control={control} name="dueDate" mode="date" label={t('requests.dueDate')} />
          <FormDateTimeField control={control} name="dueTime" mode="time" label={t('requests.dueTime')} />
        </>
      )}
    </Card>
  );
}
