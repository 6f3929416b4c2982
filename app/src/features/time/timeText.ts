import type { Shift, TimeMark } from '@kezek/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../data/useFormatters';

export function formatShiftHours({ formatTime }: Formatters, shift: Shift): string {
  return `${formatTime(shift.plannedStart)}–${formatTime(shift.plannedEnd)}`;
}

export function formatShift(t: TFunction, formatters: Formatters, shift: Shift | null): string {
  return shift ? t('time.shiftHours', { hours: formatShiftHours(formatters, shift) }) : t('time.noShift');
}

export function formatMarkSource(t: TFunction, mark: TimeMark): string {
  return [t(`time.methods.${mark.method}`), mark.locationName].filter(Boolean).join(' · ');
}

export function getTimeMarkSearchText(mark: TimeMark, t: TFunction, { formatTime }: Formatters): string {
  return [
    t(`time.kinds.${mark.kind}`),
    formatMarkSource(t, mark),
    formatTime(mark.at),
    ...mark.corrections.flatMap(({ managerName, reason }) => [managerName, reason]),
  ].join(' ');
}
