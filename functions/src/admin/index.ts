import type { adminCommands } from '@kezek/domain';
import type { CommandHandlers } from '../pipeline/context';

export const adminHandlers: CommandHandlers<typeof adminCommands> = {};
