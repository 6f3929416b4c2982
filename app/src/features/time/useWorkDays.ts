import { addDays, getWeekRange, summarizeWorkDays, type DateRange, type WorkDay } from '@kezek/domain';
import { combineQueries } from '../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useNow } from '../../data/useNow';

/** An arrival on a long shift can stay open until two dates later. */
const OPEN_ARRIVAL_DAY_COUNT = 2;

/** The work days of one employee, or with a null `employeeId` of the whole team. */
export function useWorkDays(employeeId: string | null, { startDate, endDate }: DateRange): LiveQuery<WorkDay[]> {
  const nowMs = useNow();
  const where: ['date' | 'employeeId', '==' | '>=' | '<=', string][] = [
    ['date', '>=', startDate],
    ['date', '<=', endDate],
  ];
  if (employeeId) where.push(['employeeId', '==', employeeId]);

  const markQuery = useLiveQuery({ collection: 'timeMarks', where });
  const shiftQuery = useLiveQuery({ collection: 'shifts', where });
  return combineQueries([markQuery, shiftQuery], (marks, shifts) => summarizeWorkDays(marks, shifts, nowMs));
}

/** The week of `date`, with the adjacent dates whose shifts can reach into it. */
export function useWorkWeek(employeeId: string, date: string): LiveQuery<WorkDay[]> {
  const week = getWeekRange(date);
  return useWorkDays(employeeId, {
    startDate: addDays(week.startDate, -OPEN_ARRIVAL_DAY_COUNT),
    endDate: addDays(week.endDate, 1),
  });
}
