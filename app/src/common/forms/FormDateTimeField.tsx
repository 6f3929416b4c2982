import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateTimeField } from '../../components/DateTimeField';
import type { DateTimePickerProps } from '../../services/DateTimePicker';

interface FormDateTimeFieldProps<Input extends FieldValues, Output> extends Pick<DateTimePickerProps, 'mode'> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
}

export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateTimeFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField {...fieldProps} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
