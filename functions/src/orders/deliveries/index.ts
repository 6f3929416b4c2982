import {
  deliveryAbortSchema,
  deliveryReferenceSchema,
  idSchema,
  newDeliverySchema,
  type deliveryCommands,
} from '@kezek/domain';
import { z } from 'zod';
import { definePlatformRoute, type PlatformRoute } from '../../http/routes';
import type { CommandHandlers } from '../../pipeline/context';
import { cancelDelivery } from './cancelDelivery';
import { completeDelivery } from './completeDelivery';
import { createDelivery } from './createDelivery';
import { failDelivery } from './failDelivery';
import { getDeliveryProgress } from './getDeliveryProgress';
import { handOverDelivery } from './handOverDelivery';
import { listDeliveryDishes } from './listDeliveryDishes';
import { pickUpDelivery } from './pickUpDelivery';
import { returnDelivery } from './returnDelivery';
import { takeDelivery } from './takeDelivery';

export const deliveryHandlers: CommandHandlers<typeof deliveryCommands> = {
  takeDelivery,
  returnDelivery,
  handOverDelivery,
  pickUpDelivery,
  completeDelivery,
  failDelivery,
};

export const deliveryRoutes: PlatformRoute[] = [
  definePlatformRoute({
    method: 'get',
    path: '/dishes',
    modules: ['orders'],
    input: z.object({ categoryId: idSchema.optional() }),
    handle: listDeliveryDishes,
  }),
  definePlatformRoute({
    method: 'post',
    path: '/deliveries',
    modules: ['orders'],
    input: newDeliverySchema,
    handle: createDelivery,
  }),
  definePlatformRoute({
    method: 'get',
    path: '/deliveries/:deliveryId',
    modules: ['orders'],
    input: deliveryReferenceSchema,
    handle: getDeliveryProgress,
  }),
  definePlatformRoute({
    method: 'post',
    path: '/deliveries/:deliveryId/cancel',
    modules: ['orders'],
    input: deliveryAbortSchema,
    handle: cancelDelivery,
  }),
];
