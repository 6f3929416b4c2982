import { calculateRunningTotals, getWeekRange, getWorkDay, listDates, type WorkDay } from '@kezek/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { WarningIcon } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { createStylesHook, useTheme } from '../../theme/theme';

const MAX_BAR_HEIGHT = 54;
const MIN_BAR_HEIGHT = 4;
const MIN_SCALE_MINUTES = 8 * 60;

interface WeekChartProps {
  title: string;
  /** The chart shows this day's week. */
  selectedDay: WorkDay;
  days: WorkDay[];
  onDatePress: (date: string) => void;
}

/** A filled bar is time worked; an outlined one is a planned shift with none. An icon flags a missing departure. */
export function WeekChart({ title, selectedDay, days, onDatePress }: WeekChartProps): ReactNode {
  const { formatDate, formatDuration } = useFormatters();
  const styles = useStyles();
  const { colors } = useTheme();
  const nowMs = useNow();

  const bars = listDates(getWeekRange(selectedDay.date)).map((date) => {
    const day = getWorkDay(days, selectedDay.employeeId, date);
    const { workedMinutes } = calculateRunningTotals(day, nowMs);
    const isIncomplete = day.hasIncompleteArrival && workedMinutes === 0;
    const plannedMinutes = isIncomplete ? 0 : (day.shift?.standardMinutes ?? 0);
    return { date, workedMinutes, isIncomplete, barMinutes: workedMinutes || plannedMinutes };
  });
  const totalMinutes = bars.reduce((sum, bar) => sum + bar.workedMinutes, 0);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...bars.map((bar) => bar.barMinutes));

  return (
    <>
      <SectionTitle>{`${title} · ${formatDuration(totalMinutes)}`}</SectionTitle>
      <Card style={styles.chart}>
        {bars.map(({ date, workedMinutes, isIncomplete, barMinutes }) => {
          const isSelected = date === selectedDay.date;
          return (
            <ScalePressable
              key={date}
              aria-label={`${formatDate(date, 'long')}: ${formatDuration(workedMinutes)}`}
              aria-selected={isSelected}
              onPress={() => onDatePress(date)}
              style={styles.column}
            >
              <View style={styles.barArea}>
                {isIncomplete && <WarningIcon size={20} color={colors.tones.warning.foreground} variant="Bold" />}
                <View
                  style={[
                    styles.bar,
                    workedMinutes > 0 && (isSelected ? styles.selectedBar : styles.workedBar),
                    workedMinutes < barMinutes && styles.plannedBar,
                    { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * barMinutes) / scaleMinutes) },
                  ]}
                />
              </View>
              <Text variant={isSelected ? 'chip' : 'small'} tone={isSelected ? 'accent' : 'neutral'}>
                {formatDate(date, 'weekdayShort')}
              </Text>
            </ScalePressable>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flexDirection: 'row', gap: 0, paddingHorizontal: 8, paddingVertical: 14 },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  barArea: { height: MAX_BAR_HEIGHT, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  bar: { width: 26, borderRadius: 7, backgroundColor: colors.surfaceVariant },
  workedBar: { backgroundColor: colors.tones.accent.background },
  selectedBar: { backgroundColor: colors.brand },
  plannedBar: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.surface },
}));
