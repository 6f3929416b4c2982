import { z } from 'zod';
import { idSchema, phoneInputSchema, type CommandContracts } from '../core';

const windowReferenceSchema = z.object({ windowId: idSchema });
export const ticketReferenceSchema = z.object({ ticketId: idSchema });
export const newTicketSchema = z.object({ phone: phoneInputSchema, serviceId: idSchema });

export const queueCommands = {
  /** `replacedOperatorId` confirms taking the window over from that colleague. */
  takeWindow: {
    permission: 'queue.serve',
    input: windowReferenceSchema.extend({ replacedOperatorId: idSchema.nullable().default(null) }),
  },
  leaveWindow: { permission: 'queue.serve', input: windowReferenceSchema },
  createTicket: {
    permission: 'queue.serve',
    input: newTicketSchema,
    result: ticketReferenceSchema.extend({ number: z.string() }),
  },
  callNextTicket: { permission: 'queue.serve', input: windowReferenceSchema, result: ticketReferenceSchema },
  repeatTicketCall: { permission: 'queue.serve', input: ticketReferenceSchema },
  startTicket: { permission: 'queue.serve', input: ticketReferenceSchema },
  finishTicket: { permission: 'queue.serve', input: ticketReferenceSchema },
  markTicketNoShow: { permission: 'queue.serve', input: ticketReferenceSchema },
  handOverTicket: { permission: 'queue.supervise', input: ticketReferenceSchema.extend({ colleagueId: idSchema }) },
  moveTicket: {
    permission: 'queue.supervise',
    input: ticketReferenceSchema.extend({ direction: z.enum(['up', 'down']) }),
  },
  cancelTicket: { permission: 'queue.supervise', input: ticketReferenceSchema },
} satisfies CommandContracts;
