import type { MessageCatalog, QueueErrorCode, Translation } from '@kezek/domain';

export const queueMessages = {} satisfies MessageCatalog;

export const queueErrorMessages = {} satisfies Record<QueueErrorCode, Translation>;
