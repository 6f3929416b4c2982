import { idSchema, orderContentSchema, type orderCommands } from '@kezek/domain';
import { z } from 'zod';
import { defineGuestRoute, type GuestRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';
import { cancelBill } from './bills/cancelBill';
import { openBill } from './bills/openBill';
import { payBill } from './bills/payBill';
import { handOverOrder } from './handOverOrder';
import { confirmOrder } from './qr/confirmOrder';
import { createGuestOrder } from './qr/createGuestOrder';
import { getGuestOrderProgress } from './qr/getGuestOrderProgress';
import { rejectOrder } from './qr/rejectOrder';
import { sendOrder } from './sendOrder';
import { serveOrderItems, undoServeOrderItems } from './serveOrderItems';
import { closeTable } from './tables/closeTable';
import { handOverTable } from './tables/handOverTable';
import { mergeTables } from './tables/mergeTables';
import { moveTable } from './tables/moveTable';
import { releaseTable } from './tables/releaseTable';
import { unmergeTables } from './tables/unmergeTables';
import { voidOrderItem } from './voidOrderItem';

export const orderHandlers: CommandHandlers<typeof orderCommands> = {
  sendOrder,
  confirmOrder,
  rejectOrder,
  serveOrderItems,
  undoServeOrderItems,
  voidOrderItem,
  handOverOrder,
  handOverTable,
  mergeTables,
  unmergeTables,
  moveTable,
  releaseTable,
  closeTable,
  openBill,
  cancelBill,
  payBill,
};

export const orderGuestRoutes: GuestRoute[] = [
  defineGuestRoute({
    method: 'post',
    path: '/orders',
    modules: ['orders'],
    input: orderContentSchema,
    handle: createGuestOrder,
  }),
  defineGuestRoute({
    method: 'get',
    path: '/orders/:orderToken',
    modules: ['orders'],
    input: z.object({ orderToken: idSchema }),
    handle: getGuestOrderProgress,
  }),
];
