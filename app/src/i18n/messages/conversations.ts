import type { MessageCatalog } from '@kezek/domain';

export const conversationMessages = {} satisfies MessageCatalog;
