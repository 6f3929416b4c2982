import type { AttendanceStatus } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockIcon, TickCircleIcon, TimerIcon, WarningIcon, type Icon } from '../../components/icons';
import { StatusChip } from '../../components/StatusChip';
import type { Tone } from '../../theme/palettes';

const STATUS_APPEARANCE: Record<AttendanceStatus, { tone: Tone; icon?: Icon }> = {
  on_shift: { tone: 'success', icon: TickCircleIcon },
  incomplete: { tone: 'warning', icon: WarningIcon },
  absent: { tone: 'danger', icon: TimerIcon },
  expected: { tone: 'info', icon: ClockIcon },
  departed: { tone: 'neutral' },
  no_shift: { tone: 'neutral' },
};

interface AttendanceChipProps {
  status: AttendanceStatus;
  /** Shown instead of the status when above zero. */
  overtimeMinutes?: number;
}

export function AttendanceChip({ status, overtimeMinutes = 0 }: AttendanceChipProps): ReactNode {
  const { t } = useTranslation();

  if (overtimeMinutes > 0) {
    return <StatusChip tone="warning" icon={TimerIcon} label={t('time.overtime', { minutes: overtimeMinutes })} />;
  }
  return <StatusChip {...STATUS_APPEARANCE[status]} label={t(`time.statuses.${status}`)} />;
}
