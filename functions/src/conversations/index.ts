import type { conversationCommands } from '@kezek/domain';
import type { PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';

export const conversationHandlers: CommandHandlers<typeof conversationCommands> = {};

export const conversationRoutes: PlatformRoute[] = [];
