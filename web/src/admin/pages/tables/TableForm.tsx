import { adminCommands, type Table } from '@kezek/domain';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormModal, type RecordFormProps } from '../../components/FormModal';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useSendCommand } from '../../data/commands';
import { useActiveRecords } from '../../data/documents';

export function TableForm({ record: table, onClose }: RecordFormProps<Table>): ReactNode {
  const { t } = useTranslation();
  const sendCommand = useSendCommand();
  const tableNumbers = useActiveRecords('tables')
    .map(({ label }) => Number(label))
    .filter(Number.isInteger);
  const form = useSchemaForm(adminCommands.saveTable.input, {
    id: table?.id ?? null,
    label: table?.label ?? String(Math.max(0, ...tableNumbers) + 1),
  });

  return (
    <FormModal
      title={table ? t('tables.named', { label: table.label }) : t('tables.add')}
      form={form}
      onSubmit={(input) => sendCommand('saveTable', input)}
      onClose={onClose}
    >
      <TextInput
        label={t('tables.label')}
        description={t('tables.labelHint')}
        data-autofocus
        {...form.getInputProps('label')}
      />
    </FormModal>
  );
}
