import { DAY_MS, getCalendarDate, type PassVerdict, type VisitEntry, type VisitPass } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useConnectivityMonitor } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';

interface PassFormatters {
  /** `Today, 10:00–17:00`, or both dates for a pass that lasts a day or longer. */
  formatValidity: (pass: VisitPass) => string;
  /** `Inside since 10:02` or `In 10:12 · out 11:40` */
  formatVisit: (entry: VisitEntry) => string;
  /** The line under a verdict that tells the guard why, or until when. */
  formatVerdictDetail: (verdict: PassVerdict, pass: VisitPass | undefined) => string;
}

export function usePassFormatters(): PassFormatters {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormatters();
  const { timezone } = useSession().business;
  const monitor = useConnectivityMonitor();

  /** Adds the date if it differs from that of `referenceMs`. "Yesterday" would need declension within a sentence. */
  function formatInlineTime(instant: number, referenceMs = monitor.getServerNowMs()): string {
    const date = getCalendarDate(instant, timezone);
    const isSameDate = date === getCalendarDate(referenceMs, timezone);
    return isSameDate ? formatTime(instant) : `${formatDate(date, 'short')}, ${formatTime(instant)}`;
  }

  return {
    formatValidity: ({ validFrom, validTo }) =>
      validTo - validFrom < DAY_MS
        ? `${formatDateTime(validFrom)}–${formatTime(validTo)}`
        : `${formatDateTime(validFrom)} – ${formatDateTime(validTo)}`,

    formatVisit: (entry) =>
      entry.out === null
        ? t('passes.insideSince', { time: formatInlineTime(entry.in) })
        : t('passes.visitTimes', { entry: formatInlineTime(entry.in), exit: formatInlineTime(entry.out, entry.in) }),

    formatVerdictDetail(verdict, pass) {
      if (!pass || verdict === 'unknown_code') return t('passes.details.unknown_code');
      if (verdict === 'refused') return pass.refusalReason ?? '';

      const instant = verdict === 'not_yet_valid' ? pass.validFrom : pass.validTo;
      return t(`passes.details.${verdict}`, { time: formatInlineTime(instant) });
    },
  };
}
