import { calculateRunningTotals, getAttendanceStatus } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openModule } from '../../common/modules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ClockIcon, LoginIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { SkeletonRow } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { AttendanceChip } from './AttendanceChip';
import { ShiftProgressBar } from './ShiftProgressBar';
import { formatShift } from './timeText';
import { useOwnWorkDays } from './useOwnWorkDays';

/** Home's summary of the day: the hours so far, or before the first mark the way to make it. */
export function ShiftCard(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { data, status } = useOwnWorkDays();
  const openTime = (): void => openModule(navigation, 'time');

  if (!data) {
    return (
      status === 'loading' && (
        <Card>
          <SkeletonRow />
        </Card>
      )
    );
  }

  const { shift, marks } = data.currentDay;
  const attendanceStatus = getAttendanceStatus(data.currentDay, nowMs);
  const { workedMinutes, overtimeMinutes } = calculateRunningTotals(data.currentDay, nowMs);

  if (marks.length === 0) {
    return (
      <Card>
        <ListRow
          icon={ClockIcon}
          tone={attendanceStatus === 'absent' ? 'danger' : 'accent'}
          title={t(attendanceStatus === 'absent' ? 'time.arrivalDue' : 'time.notOnShift')}
          subtitle={formatShift(t, formatters, shift)}
        />
        <Button
          label={t('time.mark.arrival')}
          icon={LoginIcon}
          size="compact"
          variant={shift ? 'primary' : 'secondary'}
          onPress={openTime}
        />
      </Card>
    );
  }

  return (
    <Card onPress={openTime}>
      <View style={layoutStyles.wrappingRow}>
        <Text variant="figure" isTabular style={layoutStyles.grow}>
          {formatters.formatDuration(workedMinutes)}
          {shift && overtimeMinutes === 0 && (
            <Text variant="caption" tone="neutral">
              {` ${t('time.ofStandard', { duration: formatters.formatDuration(shift.standardMinutes) })}`}
            </Text>
          )}
        </Text>
        <AttendanceChip status={attendanceStatus} overtimeMinutes={overtimeMinutes} />
      </View>
      <ShiftProgressBar shift={shift} workedMinutes={workedMinutes} />
    </Card>
  );
}
