import { getCalendarDate, type PassVerdict, type VisitEntry, type VisitPass } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useConnectivityMonitor } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';

interface PassFormatters {
  /** `Today, 10:00–17:00`, or `Yesterday, 22:00 – Today, 06:00` across midnight. */
  formatPeriod: (startMs: number, endMs: number) => string;
  /** `Inside since 10:02` or `Left 11:40` */
  formatPresence: (entry: VisitEntry) => string;
  /** The line under a verdict that tells the guard why, or until when. */
  formatVerdictDetail: (verdict: PassVerdict, pass: VisitPass | undefined) => string;
}

export function usePassFormatters(): PassFormatters {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormatters();
  const { timezone } = useSession().business;
  const monitor = useConnectivityMonitor();

  /** Adds the date if it differs from today's. "Yesterday" would need declension within a sentence. */
  function formatInlineTime(instant: number): string {
    const date = getCalendarDate(instant, timezone);
    const isToday = date === getCalendarDate(monitor.getServerNowMs(), timezone);
    return isToday ? formatTime(instant) : `${formatDate(date, 'short')}, ${formatTime(instant)}`;
  }

  return {
    // A period that ends exactly at midnight stays within its first date.
    formatPeriod: (startMs, endMs) =>
      getCalendarDate(startMs, timezone) === getCalendarDate(endMs - 1, timezone)
        ? `${formatDateTime(startMs)}–${formatTime(endMs)}`
        : `${formatDateTime(startMs)} – ${formatDateTime(endMs)}`,

    formatPresence: (entry) =>
      entry.out === null
        ? t('passes.insideSince', { time: formatInlineTime(entry.in) })
        : t('passes.leftAt', { time: formatInlineTime(entry.out) }),

    formatVerdictDetail(verdict, pass) {
      if (!pass || verdict === 'unknown_code') return t('passes.details.unknown_code');
      if (verdict === 'refused') return pass.refusalReason ?? '';

      const instant = verdict === 'not_yet_valid' ? pass.validFrom : pass.validTo;
      return t(`passes.details.${verdict}`, { time: formatInlineTime(instant) });
    },
  };
}
