import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog closes itself. */
  onClose: () => void;
}

export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
