import { addDays, listDates } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { IconButton } from '../../components/IconButton';
import { CalendarIcon } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { createStylesHook, GUTTER, RADIUS } from '../../theme/theme';

const FUTURE_DAY_COUNT = 13;

interface DayStripProps {
  today: string;
  value: string;
  onChange: (date: string) => void;
}

/** Yesterday and the next two weeks. Any other date is chosen from the calendar, and is then listed first. */
export function DayStrip({ today, value, onChange }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const nearbyDates = listDates({ startDate: addDays(today, -1), endDate: addDays(today, FUTURE_DAY_COUNT) });
  const dates = nearbyDates.includes(value) ? nearbyDates : [value, ...nearbyDates];

  return (
    <View style={styles.strip}>
      <IconButton icon={CalendarIcon} label={t('bookings.chooseDate')} onPress={() => setIsCalendarOpen(true)} />
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {dates.map((date) => {
          const isSelected = date === value;
          return (
            <ScalePressable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'long')}
              onPress={() => onChange(date)}
              style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
            >
              <Text variant="small" tone="neutral" style={isSelected && styles.selectedText}>
                {formatDate(date, 'weekdayShort')}
              </Text>
              <Text variant="heading" isTabular style={isSelected && styles.selectedText}>
                {formatDate(date, nearbyDates.includes(date) ? 'dayOfMonth' : 'short')}
              </Text>
            </ScalePressable>
          );
        })}
      </ScrollView>
      {isCalendarOpen && (
        <BottomSheet
          title={t('bookings.chooseDate')}
          onClose={() => setIsCalendarOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsCalendarOpen(false)} />}
        >
          <DateTimeField label={t('bookings.date')} mode="date" value={value} onChange={onChange} />
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -GUTTER },
  days: { gap: 6, paddingRight: GUTTER },
  day: {
    minWidth: 48,
    alignItems: 'center',
    padding: 7,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.brand },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  selectedText: { color: colors.onPrimary },
}));
