import { getCalendarDate, getInstant, getTimeOfDay } from '@kezek/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../i18n/useLocale';
import type { DateTimePickerProps } from '../services/DateTimePicker';

// The picker edits a wall-clock value, so it runs in UTC, where the phone's zone data cannot shift it.
const PICKER_TIMEZONE = 'UTC';
const TIME_PICKER_DATE = '2027-01-01';

/** A dialog on Android and an inline wheel on iOS. */
export function NativeDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const locale = useLocale();
  const isDialog = Platform.OS === 'android';
  const instant =
    mode === 'date'
      ? getInstant(value, '12:00', PICKER_TIMEZONE)
      : getInstant(TIME_PICKER_DATE, value, PICKER_TIMEZONE);

  function handleValueChange(_event: unknown, date: Date): void {
    const formatValue = mode === 'date' ? getCalendarDate : getTimeOfDay;
    if (isDialog) onClose();
    onChange(formatValue(date.getTime(), PICKER_TIMEZONE));
  }

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(instant)}
      timeZoneName={PICKER_TIMEZONE}
      display={isDialog ? 'default' : 'spinner'}
      locale={locale === 'en' ? 'en-GB' : locale}
      is24Hour
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
