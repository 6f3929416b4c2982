import type { orderCommands } from '@kezek/domain';
import type { GuestRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';

export const orderHandlers: CommandHandlers<typeof orderCommands> = {};

export const orderGuestRoutes: GuestRoute[] = [];
