import type { bookingCommands } from '@kezek/domain';
import type { PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';

export const bookingHandlers: CommandHandlers<typeof bookingCommands> = {};

export const bookingRoutes: PlatformRoute[] = [];
