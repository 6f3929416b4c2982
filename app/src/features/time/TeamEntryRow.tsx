import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useFormatters } from '../../data/useFormatters';
import { AttendanceChip } from './AttendanceChip';
import type { TeamEntry } from './useTeamAttendance';

export const TeamEntryRow = memo(function TeamEntryRow(entry: TeamEntry): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { employeeId, date, lateMinutes } = entry;

  return (
    <Card variant="row" style={layoutStyles.row} onPress={() => navigation.navigate('WorkDay', { employeeId, date })}>
      {!isNarrowScreen && <Avatar name={entry.name} />}
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{entry.name}</Text>
        <Text variant="caption" tone="neutral">
          {entry.description}
        </Text>
        {lateMinutes > 0 && (
          <Text variant="label" tone="danger">
            {t('time.team.lateBy', { duration: formatDuration(lateMinutes) })}
          </Text>
        )}
      </View>
      <AttendanceChip status={entry.status} />
    </Card>
  );
});
