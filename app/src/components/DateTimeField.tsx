import { formatDate } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useLocale } from '../i18n/useLocale';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useServices } from '../services/Services';
import { useTheme } from '../theme/theme';
import { Field, useFieldStyles } from './Field';
import { CalendarIcon, ClockIcon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'onClose'> {
  label: string;
  error?: string;
  isInitiallyOpen?: boolean;
}

/** Opens the platform's picker, which on iOS unfolds below the field and needs the full width. */
export function DateTimeField({
  label,
  error,
  isInitiallyOpen = false,
  mode,
  value,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { colors } = useTheme();
  const locale = useLocale();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const ModeIcon = mode === 'date' ? CalendarIcon : ClockIcon;
  const valueText = mode === 'date' ? formatDate(value, locale, 'withYear') : value;

  function handlePress(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} error={error}>
      <ScalePressable
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={handlePress}
        style={[styles.box, isOpen && styles.focusedBox, error !== undefined && styles.invalidBox]}
      >
        <ModeIcon size={20} color={colors.textSecondary} />
        <Text isTabular>{valueText}</Text>
      </ScalePressable>
      {isOpen && <DateTimePicker mode={mode} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
