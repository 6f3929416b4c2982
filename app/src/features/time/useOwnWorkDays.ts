import { getBusinessDate, getCurrentWorkDay, type WorkDay } from '@kezek/domain';
import { combineQueries } from '../../data/queries/combineQueries';
import type { LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { useWorkWeek } from './useWorkDays';

interface OwnWorkDays {
  currentDay: WorkDay;
  days: WorkDay[];
}

/** Home, the Time tab and the reminder share these two listeners. Nothing is read where Time is off. */
export function useOwnWorkDays(): LiveQuery<OwnWorkDays> {
  const { business, employee } = useSession();
  const nowMs = useNow();
  const workWeek = useWorkWeek(employee.id, getBusinessDate(nowMs, business));

  return combineQueries([workWeek], (days) => ({
    currentDay: getCurrentWorkDay(days, employee.id, nowMs, business),
    days,
  }));
}
