import type { TaskGroup, TaskStatus } from '@kezek/domain';
import {
  CalendarIcon,
  ClockIcon,
  HourglassIcon,
  PlayIcon,
  TaskIcon,
  TickCircleIcon,
  TimerIcon,
  type Icon,
} from '../../components/icons';
import type { Tone } from '../../theme/palettes';

interface Appearance {
  icon: Icon;
  tone: Tone;
}

export const GROUP_APPEARANCES: Record<TaskGroup, Appearance> = {
  overdue: { icon: TimerIcon, tone: 'danger' },
  today: { icon: ClockIcon, tone: 'accent' },
  later: { icon: CalendarIcon, tone: 'info' },
  undated: { icon: TaskIcon, tone: 'neutral' },
  finished: { icon: TickCircleIcon, tone: 'success' },
};

export const STATUS_APPEARANCES: Record<TaskStatus, Appearance> = {
  open: { icon: HourglassIcon, tone: 'neutral' },
  in_progress: { icon: PlayIcon, tone: 'info' },
  finished: GROUP_APPEARANCES.finished,
};
