import type { TimeMark, WorkDay } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../common/QueryContent';
import { Screen } from '../../common/Screen';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { HourglassIcon, MapIcon, TeamIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useHasPermission, useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { IncompleteDayRow } from './IncompleteDayRow';
import { MarkCard } from './MarkCard';
import { MissedDepartureSheet } from './MissedDepartureSheet';
import { TimeMarkList } from './TimeMarkList';
import { formatShiftHours } from './timeText';
import { useOwnWorkDays } from './useOwnWorkDays';
import { WeekChart } from './WeekChart';
import { WorkSummaryCard } from './WorkSummaryCard';

export function TimeScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { business, employee } = useSession();
  const isNarrowScreen = useIsNarrowScreen();
  const canManageTime = useHasPermission('time.manage');
  const ownWorkDays = useOwnWorkDays();
  const [reportedArrival, setReportedArrival] = useState<TimeMark | null>(null);
  const day = ownWorkDays.data?.currentDay;
  useMarkReadWhileFocused(({ refId }) => !!day?.marks.some((mark) => mark.id === refId));

  function formatSubtitle({ date, shift }: WorkDay): string {
    const dateText = formatters.formatDate(date, isNarrowScreen ? 'medium' : 'long');
    return shift ? t('time.dateWithShift', { date: dateText, hours: formatShiftHours(formatters, shift) }) : dateText;
  }

  return (
    <Screen
      title={t('modules.time')}
      subtitle={day && formatSubtitle(day)}
      actions={
        <>
          {!business.enabledModules.includes('checklists') && (
            <IconButton icon={MapIcon} label={t('time.siteMap')} onPress={() => navigation.navigate('SiteMap')} />
          )}
          {canManageTime && (
            <IconButton icon={TeamIcon} label={t('time.team.title')} onPress={() => navigation.navigate('TeamTime')} />
          )}
        </>
      }
    >
      <QueryContent query={ownWorkDays}>
        {({ currentDay, days }) => (
          <>
            <WorkSummaryCard title={t('time.workedToday')} day={currentDay} />
            <MarkCard openArrival={currentDay.openArrival} />
            {days
              .filter(({ date, hasIncompleteArrival }) => hasIncompleteArrival && date !== currentDay.date)
              .map((incompleteDay) => (
                <IncompleteDayRow key={incompleteDay.date} day={incompleteDay} />
              ))}
            <TimeMarkList title={t('time.todayMarks')} marks={currentDay.marks} />
            {currentDay.openArrival && (
              <Card variant="row" onPress={() => setReportedArrival(currentDay.openArrival)}>
                <ListRow icon={HourglassIcon} tone="neutral" title={t('time.missedDeparture.action')} hasChevron />
              </Card>
            )}
            <WeekChart
              title={t('time.thisWeek')}
              selectedDay={currentDay}
              days={days}
              onDatePress={(date) => navigation.navigate('WorkDay', { employeeId: employee.id, date })}
            />
          </>
        )}
      </QueryContent>
      {reportedArrival && <MissedDepartureSheet arrival={reportedArrival} onClose={() => setReportedArrival(null)} />}
    </Screen>
  );
}
