import type { checklistCommands } from '@kezek/domain';
import type { CommandHandlers } from '../pipeline/context';
import { sendChecklistRun } from './sendChecklistRun';

export const checklistHandlers: CommandHandlers<typeof checklistCommands> = { sendChecklistRun };
