import type { kitchenCommands } from '@kezek/domain';
import type { CommandHandlers } from '../../pipeline/context';

export const kitchenHandlers: CommandHandlers<typeof kitchenCommands> = {};
