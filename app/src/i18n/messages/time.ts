import type { MessageCatalog, TimeErrorCode, Translation } from '@kezek/domain';

export const timeMessages = {} satisfies MessageCatalog;

export const timeErrorMessages = {} satisfies Record<TimeErrorCode, Translation>;
