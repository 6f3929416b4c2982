import { DAY_MS, HOUR_MS, MINUTE_MS, type Shift, type TimeMark } from '@kezek/domain';
import { addCheckPoint, addOpenArrival, buildArrival, buildShift, buildWorkPeriod } from '../fixtures/timeRecords';
import type { SeedContext } from './SeedContext';
import { DEMO_STAFF } from './staff';

export const SEEDED_CHECK_POINT_CODE = 'WRKD2468';

type StaffKey = keyof typeof DEMO_STAFF;

const SHIFT_DURATION_MS = 8 * HOUR_MS;
const SHIFT_START_STEP_MS = 30 * MINUTE_MS;
/** Two weeks back and one ahead, with two days off a week. */
const SHIFT_DAY_OFFSETS = [-14, -12, -11, -10, -8, -7, -5, -4, -3, -1, 0, 2, 3, 4, 6, 7];
const INCOMPLETE_DAY_OFFSET = -3;

/** The administrator has no shifts, and the housekeeper has not arrived for today's. */
const SCHEDULES: { key: StaffKey; startedHoursAgo: number; lateMinutes?: number; hasIncompleteDay?: boolean }[] = [
  { key: 'waiter', startedHoursAgo: 5 },
  { key: 'secondWaiter', startedHoursAgo: 4, lateMinutes: 18 },
  { key: 'cook', startedHoursAgo: 6 },
  { key: 'courier', startedHoursAgo: 3, hasIncompleteDay: true },
  { key: 'manager', startedHoursAgo: 5 },
  { key: 'inspector', startedHoursAgo: 4 },
  { key: 'queueOperator', startedHoursAgo: 3 },
  { key: 'queueSupervisor', startedHoursAgo: 3 },
  { key: 'security', startedHoursAgo: 6 },
  { key: 'housekeeper', startedHoursAgo: 0.5 },
  { key: 'allRoles', startedHoursAgo: 5 },
];

async function seedSchedule(context: SeedContext, schedule: (typeof SCHEDULES)[number]): Promise<void> {
  const { business, staff, nowMs } = context;
  const employee = staff[schedule.key];
  const todayStartMs = nowMs - (nowMs % SHIFT_START_STEP_MS) - schedule.startedHoursAgo * HOUR_MS;
  const shifts = SHIFT_DAY_OFFSETS.map((dayOffset) => {
    const plannedStart = todayStartMs + dayOffset * DAY_MS;
    return buildShift(business, employee, plannedStart, plannedStart + SHIFT_DURATION_MS);
  });

  function buildPastMarks(shift: Shift, index: number): TimeMark[] {
    const arrival = buildArrival(business, employee, shift.plannedStart - ((index * 5) % 12) * MINUTE_MS, [shift]);
    const isIncomplete =
      schedule.hasIncompleteDay && shift.plannedStart === todayStartMs + INCOMPLETE_DAY_OFFSET * DAY_MS;
    return isIncomplete ? [arrival] : buildWorkPeriod(arrival, shift.plannedEnd + ((index * 37) % 80) * MINUTE_MS);
  }

  const { isOnShift = true }: { name: string; isOnShift?: boolean } = DEMO_STAFF[schedule.key];
  const arrivedAt = todayStartMs + (schedule.lateMinutes ?? -4) * MINUTE_MS;
  await Promise.all([
    business.setDocuments(
      'timeMarks',
      shifts.filter((shift) => shift.plannedEnd < todayStartMs).flatMap(buildPastMarks),
    ),
    isOnShift ? addOpenArrival(business, employee, arrivedAt, shifts) : business.setDocuments('shifts', shifts),
  ]);
}

export async function seedTime(context: SeedContext): Promise<void> {
  await Promise.all([
    addCheckPoint(context.business, SEEDED_CHECK_POINT_CODE),
    ...SCHEDULES.map((schedule) => seedSchedule(context, schedule)),
  ]);
}
