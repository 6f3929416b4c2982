import type { MessageCatalog } from '@kezek/domain';

export const analyticsMessages = {} satisfies MessageCatalog;
