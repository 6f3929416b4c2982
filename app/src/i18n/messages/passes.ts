import type { MessageCatalog, PassErrorCode, Translation } from '@kezek/domain';

export const passMessages = {} satisfies MessageCatalog;

export const passErrorMessages = {} satisfies Record<PassErrorCode, Translation>;
