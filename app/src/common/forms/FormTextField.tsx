import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../components/TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Replaces the generic message when the value is invalid. */
  invalidMessage?: string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <TextField
          {...fieldProps}
          ref={ref}
          value={value ?? ''}
          onChangeText={onChange}
          error={error && (invalidMessage ?? error.message)}
        />
      )}
    />
  );
}
