import { adminCommands } from '@kezek/domain';
import { TextInput } from '@mantine/core';
import type { ParseKeys } from 'i18next';
import type { FunctionComponent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendCommand } from '../data/commands';
import { FormModal, type RecordFormProps } from './FormModal';
import { useSchemaForm } from './useSchemaForm';

/** Creates the form of a record that has only a name. */
export function createNameForm(
  commandName: 'saveCategory' | 'saveStation' | 'saveQueueService',
  titleKey: ParseKeys,
): FunctionComponent<RecordFormProps<{ id: string; name: string }>> {
  return function NameForm({ record, onClose }) {
    const { t } = useTranslation();
    const sendCommand = useSendCommand();
    const form = useSchemaForm(adminCommands[commandName].input, { id: record?.id ?? null, name: record?.name ?? '' });

    return (
      <FormModal
        title={t(titleKey)}
        form={form}
        onSubmit={(input) => sendCommand(commandName, input)}
        onClose={onClose}
      >
        <TextInput label={t('records.name')} data-autofocus {...form.getInputProps('name')} />
      </FormModal>
    );
  };
}
