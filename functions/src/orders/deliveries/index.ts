import type { deliveryCommands } from '@kezek/domain';
import type { PlatformRoute } from '../../http/routes';
import type { CommandHandlers } from '../../pipeline/context';

export const deliveryHandlers: CommandHandlers<typeof deliveryCommands> = {};

export const deliveryRoutes: PlatformRoute[] = [];
