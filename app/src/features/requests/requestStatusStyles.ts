import type { RequestStatus } from '@kezek/domain';
import { MessageQuestionIcon, ProfileTickIcon, TickSquareIcon, type Icon } from '../../components/icons';
import type { Tone } from '../../theme/palettes';

export const REQUEST_STATUS_STYLES: Record<RequestStatus, { tone: Tone; icon: Icon }> = {
  new: { tone: 'accent', icon: MessageQuestionIcon },
  taken: { tone: 'info', icon: ProfileTickIcon },
  done: { tone: 'success', icon: TickSquareIcon },
};
