import { getShiftPlan, getTimeOfDay, type WorkDay } from '@kezek/domain';

/** The planned times, as `09:00–18:00`, and the marks, as `09:02–13:00, 14:00–?`. */
export function describeWorkDay(day: WorkDay, timezone: string): { shiftText: string; marksText: string } {
  const plan = day.shift && getShiftPlan(day.shift, timezone);
  const intervals = day.marks.flatMap((mark, index) => {
    const nextMark = day.marks[index + 1];
    const departureTime = nextMark?.kind === 'departure' ? getTimeOfDay(nextMark.at, timezone) : '?';
    return mark.kind === 'arrival' ? `${getTimeOfDay(mark.at, timezone)}–${departureTime}` : [];
  });

  return { shiftText: plan ? `${plan.startTime}–${plan.endTime}` : '', marksText: intervals.join(', ') };
}
