import type { SiteStatus } from '@kezek/domain';
import { BuildingIcon, TickCircleIcon, WarningIcon, type Icon } from '../../../components/icons';
import type { Tone } from '../../../theme/palettes';

export const SITE_APPEARANCES: Record<SiteStatus, { tone: Tone; icon: Icon }> = {
  idle: { tone: 'neutral', icon: BuildingIcon },
  pending: { tone: 'accent', icon: BuildingIcon },
  overdue: { tone: 'danger', icon: WarningIcon },
  done: { tone: 'success', icon: TickCircleIcon },
};
