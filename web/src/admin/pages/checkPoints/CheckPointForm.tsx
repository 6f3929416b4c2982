import { adminCommands, sortByName, type CheckPoint } from '@kezek/domain';
import { Select, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormModal, type RecordFormProps } from '../../components/FormModal';
import { toSelectOptions } from '../../components/toSelectOptions';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useSendCommand } from '../../data/commands';
import { useDocuments } from '../../data/documents';

export function CheckPointForm({ record: point, onClose }: RecordFormProps<CheckPoint>): ReactNode {
  const { t } = useTranslation();
  const sites = sortByName(useDocuments('sites').filter((site) => !site.isArchived));
  const sendCommand = useSendCommand();
  const form = useSchemaForm(adminCommands.saveCheckPoint.input, {
    id: point?.id ?? null,
    name: point?.name ?? '',
    siteId: point?.siteId ?? sites[0]?.id ?? null,
  });

  return (
    <FormModal
      title={point?.name ?? t('checkPoints.add')}
      form={form}
      onSubmit={(input) => sendCommand('saveCheckPoint', input)}
      onClose={onClose}
    >
      <TextInput label={t('records.name')} data-autofocus {...form.getInputProps('name')} />
      <Select
        label={t('checkPoints.site')}
        data={toSelectOptions(sites)}
        allowDeselect={false}
        {...form.getInputProps('siteId')}
      />
    </FormModal>
  );
}
