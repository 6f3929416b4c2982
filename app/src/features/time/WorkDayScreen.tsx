import { getWorkDay, type TimeMark } from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../common/QueryContent';
import { Screen } from '../../common/Screen';
import { Button } from '../../components/Button';
import { AddSquareIcon } from '../../components/icons';
import { combineQueries } from '../../data/queries/combineQueries';
import { useHasPermission } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useStaffName } from '../../data/useStaffProfiles';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { AddMarkSheet } from './AddMarkSheet';
import { CorrectMarkSheet } from './CorrectMarkSheet';
import { DateStepper } from './DateStepper';
import { TimeMarkList } from './TimeMarkList';
import { formatShift } from './timeText';
import { useWorkWeek } from './useWorkDays';
import { WeekChart } from './WeekChart';
import { WorkSummaryCard } from './WorkSummaryCard';

/** One employee's marks on any date: one's own, or for a manager anyone's, with corrections. */
export function WorkDayScreen({ route }: StaticScreenProps<{ employeeId: string; date: string }>): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const canManageTime = useHasPermission('time.manage');
  const [correctedMark, setCorrectedMark] = useState<TimeMark | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const { employeeId, date } = route.params;
  const employeeName = useStaffName(employeeId);
  const workWeek = combineQueries([useWorkWeek(employeeId, date)], (days) => ({
    days,
    day: getWorkDay(days, employeeId, date),
  }));
  const loadedDay = workWeek.data?.day;
  useMarkReadWhileFocused(({ refId }) => !!loadedDay?.marks.some((mark) => mark.id === refId));

  const showDate = (nextDate: string): void => navigation.navigate('WorkDay', { employeeId, date: nextDate });

  return (
    <Screen
      title={employeeName ?? t('modules.time')}
      subtitle={loadedDay ? formatShift(t, formatters, loadedDay.shift) : '…'}
      toolbar={<DateStepper date={date} onChange={showDate} />}
      footer={
        canManageTime && <Button label={t('time.editor.add')} icon={AddSquareIcon} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryContent query={workWeek}>
        {({ day, days }) => (
          <>
            <WorkSummaryCard title={t('time.worked')} day={day} />
            <TimeMarkList
              title={t('time.marks')}
              marks={day.marks}
              onCorrectPress={canManageTime ? setCorrectedMark : undefined}
            />
            <WeekChart title={t('time.week')} selectedDay={day} days={days} onDatePress={showDate} />
          </>
        )}
      </QueryContent>
      {correctedMark && <CorrectMarkSheet mark={correctedMark} onClose={() => setCorrectedMark(null)} />}
      {isAdding && loadedDay && <AddMarkSheet day={loadedDay} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
