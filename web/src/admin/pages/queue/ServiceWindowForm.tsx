import { adminCommands, type ServiceWindow } from '@kezek/domain';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../../components/controls';
import { FormModal, type RecordFormProps } from '../../components/FormModal';
import { toSelectOptions } from '../../components/toSelectOptions';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useSendCommand } from '../../data/commands';
import { useActiveRecords } from '../../data/documents';

export function ServiceWindowForm({ record, onClose }: RecordFormProps<ServiceWindow>): ReactNode {
  const { t } = useTranslation();
  const services = useActiveRecords('queueServices');
  const sendCommand = useSendCommand();
  const form = useSchemaForm(adminCommands.saveServiceWindow.input, {
    id: record?.id ?? null,
    label: record?.label ?? '',
    serviceIds: record?.serviceIds ?? services.map(({ id }) => id),
  });

  return (
    <FormModal
      title={t('windows.item')}
      form={form}
      onSubmit={(input) => sendCommand('saveServiceWindow', input)}
      onClose={onClose}
    >
      <TextInput label={t('records.name')} data-autofocus {...form.getInputProps('label')} />
      <ChipSelect
        label={t('queueServices.title')}
        description={t(services.length > 0 ? 'windows.servicesHint' : 'windows.noServices')}
        options={toSelectOptions(services)}
        {...form.getInputProps('serviceIds')}
      />
    </FormModal>
  );
}
