import { TextField } from '@kezek/app/src/components/TextField';
import type { DateTimePickerProps } from '@kezek/app/src/services/DateTimePicker';
import { dateSchema, timeOfDaySchema } from '@kezek/domain';
import type { ReactNode } from 'react';

/** A text field labelled with its format. It closes as soon as it holds a valid value. */
export function FakeDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  function handleChangeText(text: string): void {
    if (!(mode === 'date' ? dateSchema : timeOfDaySchema).safeParse(text).success) return;
    onChange(text);
    onClose();
  }

  return (
    <TextField
      label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
      placeholder={value}
      onChangeText={handleChangeText}
      autoFocus
    />
  );
}
