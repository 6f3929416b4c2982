import { DAY_MS, type PassVerdict, type VisitEntry, type VisitPass } from '@kezek/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../data/useFormatters';

/** `Today, 10:00–17:00`, or both dates for a pass that lasts a day or longer. */
export function formatValidity({ formatDateTime, formatTime }: Formatters, { validFrom, validTo }: VisitPass): string {
  return validTo - validFrom < DAY_MS
    ? `${formatDateTime(validFrom)}–${formatTime(validTo)}`
    : `${formatDateTime(validFrom)} – ${formatDateTime(validTo)}`;
}

export function formatVisit(t: TFunction, { formatRecentTime }: Formatters, entry: VisitEntry): string {
  return entry.out === null
    ? t('passes.insideSince', { time: formatRecentTime(entry.in) })
    : t('passes.visitTimes', { entry: formatRecentTime(entry.in), exit: formatRecentTime(entry.out) });
}

/** The line under a verdict that tells the guard why, or until when. */
export function formatVerdictDetail(
  t: TFunction,
  { formatRecentTime }: Formatters,
  verdict: PassVerdict,
  pass: VisitPass | undefined,
): string {
  if (!pass || verdict === 'unknown_code') return t('passes.details.unknown_code');
  if (verdict === 'refused') return pass.refusalReason ?? '';

  const instant = verdict === 'not_yet_valid' ? pass.validFrom : pass.validTo;
  return t(`passes.details.${verdict}`, { time: formatRecentTime(instant) });
}
