import type { timeCommands } from '@kezek/domain';
import type { CommandHandlers } from '../pipeline/context';

export const timeHandlers: CommandHandlers<typeof timeCommands> = {};
