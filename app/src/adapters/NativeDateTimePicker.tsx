import { getCalendarDate, getInstant, getTimeOfDay } from '@kezek/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../i18n/useLocale';
import type { DateTimePickerProps } from '../services/DateTimePicker';

// The picker edits a wall-clock value, so it runs in UTC, where the phone's zone data cannot shift it.
const PICKER_TIMEZONE = 'UTC';
const TIME_PICKER_DATE = '2027-01-01';

type PickerMode = DateTimePickerProps['mode'];

function parseValue(mode: PickerMode, value: string): Date {
  const [date, timeOfDay] = mode === 'date' ? [value, '12:00'] : [TIME_PICKER_DATE, value];
  return new Date(getInstant(date, timeOfDay, PICKER_TIMEZONE));
}

function formatValue(mode: PickerMode, date: Date): string {
  const formatInstant = mode === 'date' ? getCalendarDate : getTimeOfDay;
  return formatInstant(date.getTime(), PICKER_TIMEZONE);
}

/** The library's component resets the open dialog to `value` whenever a render passes it a new callback. */
function AndroidPickerDialog({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const handleDismiss = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((date: Date) => {
    onClose();
    onChange(formatValue(mode, date));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

function IosPickerWheel({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  const locale = useLocale();

  return (
    <DateTimePicker
      mode={mode}
      value={parseValue(mode, value)}
      timeZoneName={PICKER_TIMEZONE}
      display="spinner"
      locale={locale === 'en' ? 'en-GB' : locale}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPickerDialog {...props} /> : <IosPickerWheel {...props} />;
}
