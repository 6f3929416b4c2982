import type { TimeMarkKind } from '@kezek/domain';
import { LoginIcon, LogoutIcon, type Icon } from '../../components/icons';
import type { Tone } from '../../theme/palettes';

export const MARK_APPEARANCE: Record<TimeMarkKind, { icon: Icon; tone: Tone }> = {
  arrival: { icon: LoginIcon, tone: 'success' },
  departure: { icon: LogoutIcon, tone: 'accent' },
};
