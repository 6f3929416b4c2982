import { DAY_MS, getRequestUrgency, type ServiceRequest } from '@kezek/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../data/useFormatters';

/** `25 min`, or `3 days` once hours would be hard to read. */
export function formatTimeSpan(t: TFunction, formatters: Formatters, durationMs: number): string {
  const dayCount = Math.floor(durationMs / DAY_MS);
  return dayCount >= 2 ? t('common.units.days', { count: dayCount }) : formatters.formatElapsed(durationMs);
}

/** `Overdue 5 min`, `Due in 8 min` or `Due: 19:30`; with no due time, when the request was received. */
export function formatDueText(
  t: TFunction,
  formatters: Formatters,
  { dueAt, createdAt }: ServiceRequest,
  nowMs: number,
): string {
  if (dueAt === null) return t('requests.receivedAt', { time: formatters.formatRecentTime(createdAt) });

  const urgency = getRequestUrgency(dueAt, nowMs);
  if (urgency === 'normal') return t('requests.dueAt', { time: formatters.formatRecentTime(dueAt) });

  const duration = formatTimeSpan(t, formatters, Math.abs(dueAt - nowMs));
  return t(urgency === 'overdue' ? 'requests.overdueBy' : 'requests.dueIn', { duration });
}
