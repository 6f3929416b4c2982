import {
  adminCommands,
  MAX_REQUEST_FIELD_COUNT,
  REQUEST_FIELD_KINDS,
  type RequestField,
  type RequestType,
} from '@kezek/domain';
import { Group, NumberInput, Paper, Select, SimpleGrid, Stack, Switch, TagsInput, TextInput } from '@mantine/core';
import { ArrowUp, Trash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AddButton, IconButton } from '../../components/controls';
import { FormModal, type RecordFormProps } from '../../components/FormModal';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useSendCommand } from '../../data/commands';

const { input: commandSchema } = adminCommands.saveRequestType;

// An empty NumberInput holds an empty string.
const formSchema = commandSchema.extend({
  dueMinutes: z.preprocess((value) => (value === '' ? null : value), commandSchema.shape.dueMinutes),
});

function createField(existingFields: RequestField[]): RequestField {
  const keyNumbers = existingFields.map(({ key }) => Number(/^field(\d+)$/.exec(key)?.[1] ?? 0));
  return { key: `field${Math.max(0, ...keyNumbers) + 1}`, label: '', kind: 'text', isRequired: false, options: [] };
}

export function RequestTypeForm({ record, onClose }: RecordFormProps<RequestType>): ReactNode {
  const { t } = useTranslation();
  const sendCommand = useSendCommand();
  const form = useSchemaForm(formSchema, {
    id: record?.id ?? null,
    name: record?.name ?? '',
    dueMinutes: record?.dueMinutes ?? '',
    fields: record?.fields ?? [],
  });
  const { fields } = form.values;
  const kindOptions = REQUEST_FIELD_KINDS.map((kind) => ({ value: kind, label: t(`requestTypes.kinds.${kind}`) }));

  function renderField(field: RequestField, index: number): ReactNode {
    const path = `fields.${index}`;

    return (
      <Paper key={index} bg="var(--background)" radius={16} p="md" pb="xs">
        <Stack gap="xs">
          <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="xs">
            <TextInput label={t('requestTypes.fieldLabel')} {...form.getInputProps(`${path}.label`)} />
            <Select
              label={t('requestTypes.fieldKind')}
              data={kindOptions}
              allowDeselect={false}
              {...form.getInputProps(`${path}.kind`)}
            />
            <TextInput
              label={t('requestTypes.fieldKey')}
              {...form.getInputProps(`${path}.key`)}
              error={form.errors[`${path}.key`] && t('requestTypes.invalidKey')}
            />
          </SimpleGrid>
          {field.kind === 'choice' && (
            <TagsInput
              label={t('requestTypes.options')}
              description={t('requestTypes.optionsHint')}
              splitChars={[';']}
              {...form.getInputProps(`${path}.options`)}
            />
          )}
          <Group gap={0}>
            <Switch
              label={t('requestTypes.required')}
              mr="auto"
              {...form.getInputProps(`${path}.isRequired`, { type: 'checkbox' })}
            />
            {index > 0 && (
              <IconButton
                label={t('records.moveUp')}
                icon={ArrowUp}
                onClick={() => form.reorderListItem('fields', { from: index, to: index - 1 })}
              />
            )}
            <IconButton label={t('common.remove')} icon={Trash} onClick={() => form.removeListItem('fields', index)} />
          </Group>
        </Stack>
      </Paper>
    );
  }

  return (
    <FormModal
      title={t('requestTypes.item')}
      form={form}
      size={720}
      secondaryAction={
        fields.length < MAX_REQUEST_FIELD_COUNT && (
          <AddButton
            variant="light"
            label={t('requestTypes.addField')}
            onClick={() => form.insertListItem('fields', createField(fields))}
          />
        )
      }
      onSubmit={(input) => sendCommand('saveRequestType', input)}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
        <TextInput label={t('records.name')} data-autofocus {...form.getInputProps('name')} />
        <NumberInput
          label={t('requestTypes.dueMinutes')}
          placeholder={t('requestTypes.noDueTime')}
          hideControls
          allowNegative={false}
          {...form.getInputProps('dueMinutes')}
        />
      </SimpleGrid>
      {fields.map(renderField)}
    </FormModal>
  );
}
