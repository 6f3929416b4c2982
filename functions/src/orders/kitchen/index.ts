import type { kitchenCommands } from '@kezek/domain';
import type { CommandHandlers } from '../../pipeline/context';
import { advanceOrderItem } from './advanceOrderItem';
import { revertOrderItem } from './revertOrderItem';
import { setDishStop } from './setDishStop';

export const kitchenHandlers: CommandHandlers<typeof kitchenCommands> = {
  advanceOrderItem,
  revertOrderItem,
  setDishStop,
};
