import type { RunStatus } from '@kezek/domain';
import {
  ClipboardIcon,
  CloseCircleIcon,
  TickCircleIcon,
  TimerIcon,
  UploadIcon,
  WarningIcon,
  type Icon,
} from '../../components/icons';
import type { Tone } from '../../theme/palettes';

/** `queued` and `refused` are states of this phone's draft. */
export const RUN_APPEARANCES: Record<RunStatus | 'queued' | 'refused', { icon: Icon; tone: Tone }> = {
  pending: { icon: ClipboardIcon, tone: 'accent' },
  overdue: { icon: TimerIcon, tone: 'danger' },
  missed: { icon: CloseCircleIcon, tone: 'neutral' },
  done: { icon: TickCircleIcon, tone: 'success' },
  queued: { icon: UploadIcon, tone: 'info' },
  refused: { icon: WarningIcon, tone: 'danger' },
};
