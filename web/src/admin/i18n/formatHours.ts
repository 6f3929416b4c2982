/** Formats a duration as hours and minutes: `8:00`, `168:30`. */
export function formatHours(totalMinutes: number): string {
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
}
