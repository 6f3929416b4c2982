import { calculateRunningTotals, getAttendanceStatus, type WorkDay } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { AttendanceChip } from './AttendanceChip';
import { ShiftProgressBar } from './ShiftProgressBar';
import { formatShift } from './timeText';

export function WorkSummaryCard({ title, day }: { title: string; day: WorkDay }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = useNow();
  const { shift, openArrival } = day;
  const { workedMinutes, overtimeMinutes } = calculateRunningTotals(day, nowMs);
  const lastMark = day.marks.at(-1);

  function formatCaption(): string {
    if (openArrival) return t('time.since', { time: formatters.formatTime(openArrival.at) });
    if (lastMark?.kind === 'departure') return t('time.leftAt', { time: formatters.formatTime(lastMark.at) });
    return formatShift(t, formatters, shift);
  }

  return (
    <Card>
      <View>
        <View style={layoutStyles.wrappingRow}>
          <Text variant="label" tone="neutral" style={layoutStyles.grow}>
            {title}
          </Text>
          <AttendanceChip status={getAttendanceStatus(day, nowMs)} overtimeMinutes={overtimeMinutes} />
        </View>
        <Text variant={useIsNarrowScreen() ? 'figure' : 'display'} isTabular style={styles.total}>
          {formatters.formatDuration(workedMinutes)}
        </Text>
      </View>
      <ShiftProgressBar shift={shift} workedMinutes={workedMinutes} />
      <View style={layoutStyles.wrappingRow}>
        <Text variant="caption" tone="neutral" style={layoutStyles.grow}>
          {formatCaption()}
        </Text>
        {shift && (
          <Text variant="caption" tone="neutral">
            {t('time.standard', { duration: formatters.formatDuration(shift.standardMinutes) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { marginTop: 4 } });
