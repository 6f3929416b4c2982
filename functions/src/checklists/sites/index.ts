import type { siteCommands } from '@kezek/domain';
import type { CommandHandlers } from '../../pipeline/context';

export const siteHandlers: CommandHandlers<typeof siteCommands> = {};
