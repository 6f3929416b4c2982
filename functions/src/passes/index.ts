import type { passCommands } from '@kezek/domain';
import type { PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';

export const passHandlers: CommandHandlers<typeof passCommands> = {};

export const passRoutes: PlatformRoute[] = [];
