import type { checklistCommands } from '@kezek/domain';
import type { CommandHandlers } from '../pipeline/context';

export const checklistHandlers: CommandHandlers<typeof checklistCommands> = {};
