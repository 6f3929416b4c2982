import { adminCommands, buildShiftFromPlan, formatDate, isOvernightPlan, type ShiftPlan } from '@kezek/domain';
import { Alert, Button, Group, NumberInput, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { FormModal } from '../../components/FormModal';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useCommand, useSendCommand } from '../../data/commands';
import { useSession } from '../../data/contexts';
import { formatHours } from '../../i18n/formatHours';

export interface ShiftSelection {
  employeeName: string;
  plan: ShiftPlan;
  isSaved: boolean;
}

export function ShiftForm({
  employeeName,
  plan,
  isSaved,
  onClose,
}: ShiftSelection & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { business } = useSession();
  const sendCommand = useSendCommand();
  const deletion = useCommand('deleteShift');
  const form = useSchemaForm(adminCommands.saveShift.input, { ...plan });
  const { data: validPlan } = adminCommands.saveShift.input.safeParse(form.values);
  const standardMinutes = validPlan ? buildShiftFromPlan(validPlan, business.timezone).standardMinutes : 0;

  const deleteButton = (
    <Button color="danger" loading={deletion.isPending} onClick={() => deletion.mutate(plan, { onSuccess: onClose })}>
      {t('records.delete')}
    </Button>
  );

  return (
    <FormModal
      title={employeeName}
      form={form}
      secondaryAction={isSaved && deleteButton}
      onSubmit={(input) => sendCommand('saveShift', input)}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed" fw={500}>
        {formatDate(plan.date, locale, 'long')}
      </Text>
      <Group grow align="flex-start" gap="xs">
        <TextInput type="time" label={t('shifts.start')} data-autofocus {...form.getInputProps('startTime')} />
        <TextInput type="time" label={t('shifts.end')} {...form.getInputProps('endTime')} />
        <NumberInput
          label={t('shifts.break')}
          hideControls
          allowNegative={false}
          {...form.getInputProps('breakMinutes')}
        />
      </Group>
      {validPlan && standardMinutes > 0 && (
        <Alert color="info" role="status">
          {t('shifts.standardHours', { hours: formatHours(standardMinutes) })}{' '}
          {isOvernightPlan(validPlan) && t('shifts.overnight')}
        </Alert>
      )}
    </FormModal>
  );
}
