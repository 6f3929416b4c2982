import type { requestCommands } from '@kezek/domain';
import type { PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';

export const requestHandlers: CommandHandlers<typeof requestCommands> = {};

export const requestRoutes: PlatformRoute[] = [];
