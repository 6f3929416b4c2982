import type { MessageCatalog, TaskErrorCode, Translation } from '@kezek/domain';

export const taskMessages = {} satisfies MessageCatalog;

export const taskErrorMessages = {} satisfies Record<TaskErrorCode, Translation>;
