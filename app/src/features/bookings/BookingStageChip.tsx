import { getBookingStage, type Booking, type BookingStage } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockIcon, CloseCircleIcon, LoginIcon, TickCircleIcon, TimerIcon, type Icon } from '../../components/icons';
import { StatusChip } from '../../components/StatusChip';
import { useNow } from '../../data/useNow';
import type { Tone } from '../../theme/palettes';

const STAGE_STYLES: Record<BookingStage, { tone: Tone; icon: Icon }> = {
  expected: { tone: 'info', icon: ClockIcon },
  late: { tone: 'warning', icon: TimerIcon },
  arrived: { tone: 'success', icon: LoginIcon },
  completed: { tone: 'neutral', icon: TickCircleIcon },
  cancelled: { tone: 'danger', icon: CloseCircleIcon },
};

/** It has its own timer, so the row around it does not re-render. */
export function BookingStageChip({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const stage = getBookingStage(booking, useNow());
  return <StatusChip label={t(`bookings.stages.${stage}`)} {...STAGE_STYLES[stage]} />;
}
