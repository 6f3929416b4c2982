import { newTicketSchema, ticketReferenceSchema } from '@kezek/domain';
import { z } from 'zod';
import { definePlatformRoute, type PlatformRoute } from '../http/routes';
import { cancelTicket } from './cancelTicket';
import { createTicket } from './createTicket';
import { getTicketStatus } from './getTicketStatus';
import { listQueueServices } from './listQueueServices';

export const queueRoutes: PlatformRoute[] = [
  definePlatformRoute({
    method: 'get',
    path: '/queue-services',
    modules: ['queue'],
    input: z.object({}),
    handle: listQueueServices,
  }),
  definePlatformRoute({
    method: 'post',
    path: '/tickets',
    modules: ['queue'],
    input: newTicketSchema,
    handle: createTicket,
  }),
  definePlatformRoute({
    method: 'get',
    path: '/tickets/:ticketId',
    modules: ['queue'],
    input: ticketReferenceSchema,
    handle: getTicketStatus,
  }),
  definePlatformRoute({
    method: 'post',
    path: '/tickets/:ticketId/cancel',
    modules: ['queue'],
    input: ticketReferenceSchema,
    handle: async (context, input) => {
      await cancelTicket(context, input);
      return { ticketId: input.ticketId, status: 'cancelled' };
    },
  }),
];
