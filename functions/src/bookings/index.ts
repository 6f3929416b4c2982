import { bookingCommands, idSchema, newBookingSchema } from '@kezek/domain';
import { z } from 'zod';
import { definePlatformRoute, type PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';
import { cancelBooking } from './cancelBooking';
import { completeBooking } from './completeBooking';
import { createBooking } from './createBooking';
import { getBookingStatus } from './getBookingStatus';
import { handOverBooking } from './handOverBooking';
import { recordBookingArrival } from './recordBookingArrival';
import { redeemBookingPass } from './redeemBookingPass';
import { takeBooking } from './takeBooking';

export const bookingHandlers: CommandHandlers<typeof bookingCommands> = {
  createBooking,
  takeBooking,
  handOverBooking,
  completeBooking,
  cancelBooking,
  redeemBookingPass,
  recordBookingArrival,
};

export const bookingRoutes: PlatformRoute[] = [
  definePlatformRoute({
    method: 'post',
    path: '/bookings',
    modules: ['bookings'],
    input: newBookingSchema,
    handle: createBooking,
  }),
  definePlatformRoute({
    method: 'get',
    path: '/bookings/:bookingId',
    modules: ['bookings'],
    input: z.object({ bookingId: idSchema }),
    handle: getBookingStatus,
  }),
  definePlatformRoute({
    method: 'post',
    path: '/bookings/:bookingId/cancel',
    modules: ['bookings'],
    input: bookingCommands.cancelBooking.input,
    handle: (context, input) => cancelBooking(context, input).then(() => ({ status: 'cancelled' })),
  }),
];
