import { createTextSchema, type CommandInput, type CommandName } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';
import { useSchemaForm } from './useSchemaForm';

interface TextPromptSheetProps<Name extends CommandName> {
  title: string;
  subtitle?: string;
  fieldLabel: string;
  maxLength: number;
  /** Common answers, each filled in with one tap. */
  suggestions?: string[];
  submitLabel: string;
  isDestructive?: boolean;
  command: Name;
  buildInput: (text: string) => CommandInput<Name>;
  /** Also called after the command succeeds. */
  onClose: () => void;
  onSuccess?: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Runs a command that needs one required text: a reason, a resolution or a report. */
export function TextPromptSheet<Name extends CommandName>(props: TextPromptSheetProps<Name>): ReactNode {
  const {
    title,
    subtitle,
    fieldLabel,
    maxLength,
    suggestions,
    submitLabel,
    isDestructive,
    buildInput,
    onClose,
    onSuccess,
  } = props;
  const command = useCommand(props.command);
  const offlineReason = useOfflineReason();
  const { control, handleSubmit, setValue } = useSchemaForm(z.object({ text: createTextSchema(maxLength) }), {
    text: '',
  });
  const text = useWatch({ control, name: 'text' });

  function handleSuccess(): void {
    onClose();
    onSuccess?.();
  }

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      isDirty={text.trim() !== '' && !suggestions?.includes(text)}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={command.isPending}
          disabledReason={offlineReason}
          onPress={handleSubmit((values) => command.execute(buildInput(values.text), { onSuccess: handleSuccess }))}
        />
      }
    >
      {props.children}
      {suggestions && (
        <ChipGroup
          variant="field"
          options={suggestions.map((label) => ({ label, value: label }))}
          value={text}
          onChange={(value) => setValue('text', value, { shouldValidate: true })}
        />
      )}
      <FormTextField control={control} name="text" label={fieldLabel} multiline />
    </FormSheet>
  );
}
