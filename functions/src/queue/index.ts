import type { queueCommands } from '@kezek/domain';
import type { PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';

export const queueHandlers: CommandHandlers<typeof queueCommands> = {};

export const queueRoutes: PlatformRoute[] = [];
