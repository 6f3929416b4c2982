import type { queueCommands } from '@kezek/domain';
import type { CommandHandlers } from '../pipeline/context';
import { callNextTicket } from './callNextTicket';
import { cancelTicket } from './cancelTicket';
import { createTicket } from './createTicket';
import { finishTicket } from './finishTicket';
import { handOverTicket } from './handOverTicket';
import { leaveWindow } from './leaveWindow';
import { markTicketNoShow } from './markTicketNoShow';
import { moveTicket } from './moveTicket';
import { repeatTicketCall } from './repeatTicketCall';
import { startTicket } from './startTicket';
import { takeWindow } from './takeWindow';

export { queueRoutes } from './queueRoutes';

export const queueHandlers: CommandHandlers<typeof queueCommands> = {
  takeWindow,
  leaveWindow,
  createTicket,
  callNextTicket,
  repeatTicketCall,
  startTicket,
  finishTicket,
  markTicketNoShow,
  handOverTicket,
  moveTicket,
  cancelTicket,
};
