import {
  addDays,
  calculateLateMinutes,
  getAdjacentShiftRange,
  getAttendanceStatus,
  getBusinessDate,
  getBusinessDayBounds,
  getCurrentWorkDay,
  isIncompleteArrival,
  sortByName,
  type AttendanceStatus,
  type StaffProfile,
  type TimeMark,
  type WorkDay,
} from '@kezek/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { combineQueries } from '../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters, type Formatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { useStaffProfiles } from '../../data/useStaffProfiles';
import { formatShift } from './timeText';
import { useWorkDays } from './useWorkDays';

const INCOMPLETE_LOOKBACK_DAY_COUNT = 45;
const STATUS_ORDER: AttendanceStatus[] = ['absent', 'incomplete', 'on_shift', 'expected', 'departed', 'no_shift'];

export const TEAM_FILTERS = ['all', 'onShift', 'late', 'incomplete'] as const;
export type TeamFilter = (typeof TEAM_FILTERS)[number];

/** Holds only primitives, so that a memoized row re-renders only when its own values change. */
export interface TeamEntry {
  id: string;
  employeeId: string;
  name: string;
  date: string;
  status: AttendanceStatus;
  lateMinutes: number;
  description: string;
}

function formatDaySummary(t: TFunction, formatters: Formatters, day: WorkDay): string {
  if (day.openArrival) return t('time.since', { time: formatters.formatTime(day.openArrival.at) });
  if (day.workedMinutes > 0) return `${t('time.worked')}: ${formatters.formatDuration(day.workedMinutes)}`;
  return formatShift(t, formatters, day.shift);
}

/** Each active employee's current day, and their recent incomplete arrivals, by filter. */
export function useTeamAttendance(): LiveQuery<Record<TeamFilter, TeamEntry[]>> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { business } = useSession();
  const nowMs = useNow();
  const lookbackDate = addDays(getBusinessDate(nowMs, business), -INCOMPLETE_LOOKBACK_DAY_COUNT);

  const staffProfiles = useStaffProfiles();
  const workDays = useWorkDays(null, getAdjacentShiftRange(nowMs, business));
  const unclosedArrivals = useLiveQuery({
    collection: 'timeMarks',
    where: [['incompleteAt', '>=', getBusinessDayBounds(lookbackDate, business).startMs]],
    orderBy: ['incompleteAt', 'desc'],
  });

  function buildCurrentEntry({ id, name }: StaffProfile, days: WorkDay[]): TeamEntry {
    const day = getCurrentWorkDay(days, id, nowMs, business);
    return {
      id,
      employeeId: id,
      name,
      date: day.date,
      status: getAttendanceStatus(day, nowMs),
      lateMinutes: calculateLateMinutes(day, nowMs),
      description: formatDaySummary(t, formatters, day),
    };
  }

  function buildIncompleteEntries({ id, employeeId, date, at }: TimeMark, profiles: StaffProfile[]): TeamEntry[] {
    const name = profiles.find((profile) => profile.id === employeeId)?.name;
    const description = formatters.formatDateTime(at);
    return name ? [{ id, employeeId, name, date, status: 'incomplete', lateMinutes: 0, description }] : [];
  }

  return combineQueries([staffProfiles, workDays, unclosedArrivals], (profiles, days, arrivals) => {
    const entries = sortByName(profiles)
      .map((profile) => buildCurrentEntry(profile, days))
      .sort((first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status));

    return {
      all: entries,
      onShift: entries.filter((entry) => entry.status === 'on_shift'),
      late: entries.filter((entry) => entry.lateMinutes > 0),
      incomplete: arrivals
        .filter((arrival) => isIncompleteArrival(arrival, nowMs))
        .flatMap((arrival) => buildIncompleteEntries(arrival, profiles)),
    };
  });
}
