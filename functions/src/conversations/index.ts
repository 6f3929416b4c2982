import type { conversationCommands, ModuleName } from '@kezek/domain';
import { definePlatformRoute, type PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';
import { conversationQuerySchema, listConversations } from './listConversations';
import { listMessages, messageQuerySchema } from './listMessages';
import { markThreadRead } from './markThreadRead';
import { clientMessageSchema, receiveClientMessage } from './receiveClientMessage';
import { sendMessage } from './sendMessage';

const MESSAGES_PATH = '/conversations/:threadType/:threadId/messages';
const CONVERSATION_MODULES: ModuleName[] = ['requests', 'bookings', 'passes'];

export const conversationHandlers: CommandHandlers<typeof conversationCommands> = { sendMessage, markThreadRead };

export const conversationRoutes: PlatformRoute[] = [
  definePlatformRoute({
    method: 'post',
    path: MESSAGES_PATH,
    modules: CONVERSATION_MODULES,
    input: clientMessageSchema,
    handle: receiveClientMessage,
  }),
  definePlatformRoute({
    method: 'get',
    path: MESSAGES_PATH,
    modules: CONVERSATION_MODULES,
    input: messageQuerySchema,
    handle: listMessages,
  }),
  definePlatformRoute({
    method: 'get',
    path: '/conversations',
    modules: CONVERSATION_MODULES,
    input: conversationQuerySchema,
    handle: listConversations,
  }),
];
